import { AxiosError } from 'axios';

import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';

interface TestRequest {
  /** As in `GET /stories`. */
  route: string;
  params: Record<string, string>;
  headers: Record<string, string>;
  body: unknown;
  at: number;
}

/** An answer, a connection that fails at once, or one that stays silent until its timeout. */
type Reply =
  | { status?: number; body?: unknown; etag?: string; retryAfter?: string }
  | 'unreachable'
  | 'silent';
type Handler = (request: TestRequest) => Reply | Promise<Reply>;

const QUIET_SERVER: Record<string, Handler> = {
  'GET /stories': () => ({ body: { stories: [], olderDay: null } }),
  'GET /briefs': () => ({ body: { briefs: [] } }),
  'GET /publishers': () => ({ body: { publishers: [], countries: ['US', 'GB'] } }),
  'GET /health': () => ({
    body: { status: 'ok', lastIngestAt: new Date().toISOString(), idle: true },
  }),
  'POST /alerts/check': () => ({ body: { alert: null } }),
  'POST /profile': () => ({ status: 204 }),
  'DELETE /profile': () => ({ status: 204 }),
};

let handlers = QUIET_SERVER;
let received: TestRequest[] = [];

/** Answers every request that the app makes under Jest. */
export const testServer = {
  on(route: string, handler: Handler) {
    handlers = { ...handlers, [route]: handler };
  },
  requests: (route: string) => received.filter((request) => request.route === route),
  reset() {
    handlers = QUIET_SERVER;
    received = [];
  },
};

const describeRequest = (config: InternalAxiosRequestConfig): TestRequest => ({
  route: `${config.method?.toUpperCase()} ${new URL(config.url ?? '').pathname}`,
  params: config.params ?? {},
  headers: config.headers.toJSON(true),
  body: config.data && JSON.parse(config.data),
  at: Date.now(),
});

export const testAdapter: AxiosAdapter = async (config) => {
  const request = describeRequest(config);
  received.push(request);
  const reply = (await handlers[request.route]?.(request)) ?? { status: 404 };
  if (reply === 'silent') await new Promise((resolve) => setTimeout(resolve, config.timeout));
  if (typeof reply === 'string') throw new AxiosError(reply, AxiosError.ERR_NETWORK, config);

  const { status = 200, body, etag, retryAfter } = reply;
  const response = {
    status,
    statusText: '',
    data: JSON.stringify(body),
    headers: { etag, 'retry-after': retryAfter },
    config,
  };
  if (config.validateStatus?.(status) ?? true) return response;
  throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
};
