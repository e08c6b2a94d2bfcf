import fastify from 'fastify';
import { collectDefaultMetrics, Counter, register, Registry } from 'prom-client';

import type { FastifyInstance, onResponseHookHandler } from 'fastify';

const requests = new Counter({
  name: 'evenbrief_requests_total',
  help: 'API requests answered',
  labelNames: ['route', 'status'],
});
const requestSeconds = new Counter({
  name: 'evenbrief_request_seconds_total',
  help: 'Time spent answering API requests',
  labelNames: ['route'],
});

export const countRequest: onResponseHookHandler = (request, reply, done) => {
  const route = request.routeOptions.url ?? 'unknown';
  requests.inc({ route, status: reply.statusCode });
  requestSeconds.inc({ route }, reply.elapsedTime / 1000);
  done();
};

/** A server of its own, so that the public port never shows metrics. */
export function createMetricsServer(): FastifyInstance {
  const processMetrics = new Registry();
  collectDefaultMetrics({ register: processMetrics });
  return fastify().get('/metrics', (_request, reply) => {
    reply.type(register.contentType);
    return Registry.merge([register, processMetrics]).metrics();
  });
}
