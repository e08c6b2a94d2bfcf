import { IANAZone } from 'luxon';
import { z } from 'zod';

import type { Reader } from './readers.ts';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

declare module 'fastify' {
  interface FastifyRequest {
    /** Not set on anonymous routes. */
    reader: Reader;
  }
  interface FastifyContextConfig {
    /** The route also answers without a device identifier. */
    anonymous?: boolean;
  }
}

// Checking a zone builds an Intl formatter, which costs more than the rest of a request.
const knownZones = new Set<string>();

function isZone(name: string): boolean {
  if (!knownZones.has(name) && IANAZone.isValidZone(name)) knownZones.add(name);
  return knownZones.has(name);
}

/** Lower-cased, so that spellings of one zone cannot fill the caches that are keyed by it. */
export const timeZoneSchema = z
  .string()
  .trim()
  .toLowerCase()
  .refine(isZone, 'must be an IANA time zone, such as Europe/London')
  .default('utc');

export const idParamsSchema = z.object({ id: z.string().regex(/^[\w-]+$/, 'is not an id') });
