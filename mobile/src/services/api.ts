import { errorSchema } from '@evenbrief/core/contract/fields';
import { DEVICE_ID_HEADER } from '@evenbrief/core/contract/protocol';
import { MINUTE_MS, SECOND_MS } from '@evenbrief/core/contract/time';
import { retryAfterMs } from '@evenbrief/core/model/retryAfter';
import axios, { isAxiosError, isCancel } from 'axios';
import axiosRetry from 'axios-retry';

import { usePreferences } from '@/stores/preferences';

import { isOnline } from './network';
import { getServices } from './services';
import { sessionSignal } from './session';

import type { AxiosError, AxiosResponse } from 'axios';
import type { z } from 'zod';

const RETRIES = 3;
const FIRST_TIMEOUT_MS = 8 * SECOND_MS;
// The saved feed is on screen by now, so a slow connection may take the time that it needs.
const RETRY_TIMEOUT_MS = 15 * SECOND_MS;
const NOT_MODIFIED = 304;
const TOO_MANY_REQUESTS = 429;

type ApiFailure = 'unreachable' | 'refused' | 'invalid' | 'cancelled';

export class ApiError extends Error {
  readonly kind: ApiFailure;
  readonly status: number | undefined;
  /** The server's own name for the error. */
  readonly code: string | undefined;

  constructor(kind: ApiFailure, response?: Pick<AxiosResponse, 'status' | 'data'>) {
    const reported = errorSchema.safeParse(response?.data).data?.error;
    super(reported?.message ?? `The request failed: ${kind}.`);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = response?.status;
    this.code = reported?.code;
  }
}

interface ApiRequest<T> {
  path: string;
  /** What the answer must look like. Without it, the answer is ignored. */
  schema?: z.ZodType<T>;
  method?: 'GET' | 'POST' | 'DELETE';
  params?: Record<string, string | undefined>;
  body?: unknown;
  signal?: AbortSignal;
  /** Whether to try again after 2, 4 and 8 s when the server is away or busy. */
  retry?: boolean;
  onRetry?: () => void;
  /** Speaks for this identifier, and is not cancelled by a reset. */
  deviceId?: string;
}

/** 2, 4 and 8 s for the first, second and third retry. */
export const retryDelayMs = (retry: number): number => 2 ** retry * SECOND_MS;

const isServerAway = (error: AxiosError): boolean =>
  !isCancel(error) && (error.response?.status || 500) >= 500;

const requestedWaitMs = ({ response }: AxiosError): number =>
  retryAfterMs(response?.headers['retry-after'], Date.now()) ?? 0;

// Readers behind one carrier's address share an allowance, so any of them can be asked to wait.
const isBrieflyLimited = (error: AxiosError): boolean =>
  error.response?.status === TOO_MANY_REQUESTS && requestedWaitMs(error) <= MINUTE_MS;

const http = axios.create({
  timeout: FIRST_TIMEOUT_MS,
  validateStatus: (status) => (status >= 200 && status < 300) || status === NOT_MODIFIED,
});
axiosRetry(http, {
  retryCondition: (error) => (isServerAway(error) || isBrieflyLimited(error)) && isOnline(),
  retryDelay: (retry, error) =>
    Math.max(retryDelayMs(retry), Math.min(requestedWaitMs(error), MINUTE_MS)),
  shouldResetTimeout: true,
});

/** The full address of a path on our server. A full address is left as it is. */
export function apiAddress(pathOrUrl: string): string {
  if (/^https?:/i.test(pathOrUrl)) return pathOrUrl;
  return getServices().config.apiUrl.replace(/\/+$/, '') + pathOrUrl;
}

async function send(options: ApiRequest<unknown>, etag?: string | null): Promise<AxiosResponse> {
  const stop = new AbortController();
  const abort = (): void => stop.abort();
  const signals = [options.signal, options.deviceId ? undefined : sessionSignal()];
  signals.forEach((signal) =>
    signal?.aborted ? abort() : signal?.addEventListener('abort', abort)
  );

  try {
    await usePreferences.load();
    return await http.request({
      method: options.method,
      url: apiAddress(options.path),
      params: options.params,
      data: options.body,
      signal: stop.signal,
      headers: {
        [DEVICE_ID_HEADER]: options.deviceId ?? usePreferences.getState().deviceId,
        'if-none-match': etag ?? undefined,
      },
      'axios-retry': {
        retries: options.retry === false ? 0 : RETRIES,
        onRetry(_count, _error, config) {
          config.timeout = RETRY_TIMEOUT_MS;
          options.onRetry?.();
        },
      },
    });
  } catch (error) {
    if (stop.signal.aborted) throw new ApiError('cancelled');
    if (!isAxiosError(error)) throw error;
    throw new ApiError(isServerAway(error) ? 'unreachable' : 'refused', error.response);
  } finally {
    signals.forEach((signal) => signal?.removeEventListener('abort', abort));
  }
}

function readAnswer<T>(response: AxiosResponse, schema?: z.ZodType<T>): T {
  const parsed = schema?.safeParse(response.data);
  if (parsed?.error) throw new ApiError('invalid', response);
  return parsed?.data as T;
}

/** Calls our server. Rejects with an `ApiError`. */
export async function request<T = void>(options: ApiRequest<T>): Promise<T> {
  return readAnswer(await send(options), options.schema);
}

/** A conditional GET. Null means that the answer tagged `etag` is still current. */
export async function revalidate<T>(
  options: ApiRequest<T>,
  etag?: string | null
): Promise<{ data: T; etag: string | null } | null> {
  const response = await send(options, etag);
  if (etag && response.status === NOT_MODIFIED) return null;
  return { data: readAnswer(response, options.schema), etag: response.headers.etag ?? null };
}
