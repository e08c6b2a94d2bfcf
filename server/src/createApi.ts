import { errorSchema } from '@evenbrief/core/contract/fields';
import { DEVICE_ID_HEADER } from '@evenbrief/core/contract/protocol';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import etag from '@fastify/etag';
import swagger from '@fastify/swagger';
import fastify, { LogController } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';

import manifest from '../package.json' with { type: 'json' };
import { registerAlertRoutes } from './alerts/alertRoutes.ts';
import { registerBriefRoutes } from './briefs/briefRoutes.ts';
import { registerReportRoutes } from './corrections/reportRoutes.ts';
import { answerWithError, ApiError } from './http/errors.ts';
import { registerGate } from './http/gate.ts';
import { countRequest } from './http/metrics.ts';
import { PIPELINE } from './pipeline.ts';
import { registerPlaceRoutes } from './places/placeRoutes.ts';
import { registerProfileRoutes } from './profiles/profileRoutes.ts';
import { registerStatusRoutes } from './status/statusRoutes.ts';
import { createPageSender } from './timeline/sendPage.ts';
import { registerStoryRoutes } from './timeline/storyRoutes.ts';
import { registerThreadRoutes } from './timeline/threadRoutes.ts';

import type { Api } from './http/route.ts';
import type { Context } from './services.ts';
import type { FastifyBaseLogger, onRequestHookHandler } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

// The largest valid profile, with 200 mutes of 100 escaped characters, is about 130 kB.
const BODY_LIMIT_BYTES = 160 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;

/** A blank parameter, as in `?day=&scope=`, counts as left out. */
function parseQuery(query: string): Record<string, string> {
  const parameters: Record<string, string> = {};
  new URLSearchParams(query).forEach((value, name) => {
    if (value !== '') parameters[name] = value;
  });
  return parameters;
}

/** Many HTTP clients name a content type on a POST or DELETE that has no body. */
const ignoreTypeOfEmptyBody: onRequestHookHandler = ({ raw: { headers } }, _reply, done) => {
  if (!Number(headers['content-length']) && !headers['transfer-encoding'])
    delete headers['content-type'];
  done();
};

/** Unless a route says otherwise. A phone's HTTP cache would keep requests past a reset. */
const forbidStoring: onRequestHookHandler = (_request, reply, done) => {
  reply.header('cache-control', 'no-store');
  done();
};

export async function createApi(context: Context): Promise<Api> {
  const api: Api = fastify({
    loggerInstance: context.log as FastifyBaseLogger,
    // Request logs would hold addresses and search terms.
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: (log) => log,
    trustProxy: context.settings.TRUST_PROXY.length > 0 && context.settings.TRUST_PROXY,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    frameworkErrors: answerWithError,
    routerOptions: { querystringParser: parseQuery },
  }).withTypeProvider<ZodTypeProvider>();

  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(answerWithError);
  api.setNotFoundHandler(() => {
    throw new ApiError(404, 'There is no such route. See /openapi.json.');
  });
  api.addHook('onRoute', ({ schema }) => {
    if (schema)
      schema.response = { '4xx': errorSchema, '5xx': errorSchema, ...(schema.response ?? {}) };
  });
  api.addHook('onRequest', ignoreTypeOfEmptyBody);
  api.addHook('onRequest', forbidStoring);
  if (context.settings.METRICS_PORT !== undefined) api.addHook('onResponse', countRequest);

  // No cookies are involved, so any origin may read what any phone may.
  await api.register(cors, {
    methods: ['GET', 'HEAD', 'POST', 'DELETE'],
    exposedHeaders: 'etag, retry-after',
    maxAge: 86_400,
  });
  await api.register(etag, { weak: true });
  await api.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await api.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      info: { title: 'Evenbrief API', version: manifest.version },
      components: {
        securitySchemes: { device: { type: 'apiKey', in: 'header', name: DEVICE_ID_HEADER } },
      },
      security: [{ device: [] }],
    },
  });
  await registerGate(api, context);

  registerProfileRoutes(api, context);
  const sendPage = createPageSender(context);
  registerStoryRoutes(api, context, sendPage);
  registerThreadRoutes(api, context, sendPage);
  registerReportRoutes(api, context);
  registerStatusRoutes(api, context, PIPELINE);
  registerAlertRoutes(api, context);
  registerBriefRoutes(api, context);
  await registerPlaceRoutes(api, context);
  api.get('/openapi.json', { config: { anonymous: true }, schema: { hide: true } }, () =>
    api.swagger()
  );
  return api;
}
