import { STATUS_CODES } from 'node:http';

import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';

import { isDatabaseUnavailable } from '../storage/database.ts';

import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

export class ApiError extends Error {
  readonly statusCode: number;
  /** Takes the place of the status's name where the app must tell causes apart. */
  readonly code: string | undefined;

  constructor(statusCode: number, message: string, code?: string) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
  }
}

const nameOf = (status: number): string =>
  (STATUS_CODES[status] ?? 'error').toLowerCase().replaceAll(' ', '_');

function send(reply: FastifyReply, status: number, message: string, code = nameOf(status)): void {
  reply
    .code(status)
    .type('application/json')
    .header('cache-control', 'no-store')
    .send({ error: { code, message } });
}

export function answerWithError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply
): void {
  const { statusCode = 500, message, validationContext } = error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const faults = error.validation.slice(0, 5).map((fault) => {
      const name = fault.instancePath.slice(1).replaceAll('/', '.') || validationContext;
      return `${name}: ${fault.message}`;
    });
    send(reply, 400, faults.join('; '));
  } else if (statusCode < 500) {
    send(reply, statusCode, message, error instanceof ApiError ? error.code : undefined);
  } else if (isDatabaseUnavailable(error)) {
    send(reply.header('retry-after', 2), 503, 'The database is unavailable. Try again shortly.');
  } else {
    // The route's pattern, never its address, which can hold search terms.
    request.log.error({ err: error, route: request.routeOptions.url }, 'a request failed');
    send(reply, 500, 'The server failed to answer.');
  }
}
