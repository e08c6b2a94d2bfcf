import { randomUUID } from 'node:crypto';

import { alertCheckSchema } from '@evenbrief/core/contract/alert';
import { DEVICE_ID_HEADER } from '@evenbrief/core/contract/protocol';
import { healthSchema } from '@evenbrief/core/contract/status';

import type { Alert } from '@evenbrief/core/contract/alert';
import type { Profile } from '@evenbrief/core/contract/profile';
import type { Health } from '@evenbrief/core/contract/status';

const TIMEOUT_MS = 15_000;

export interface Answer {
  status: number;
  headers: Headers;
  body: unknown;
}

export interface Phone {
  id: string;
  request(path: string, method?: string, body?: unknown): Promise<Answer>;
  register(fields?: Partial<Profile>): Promise<Answer>;
  checkAlert(): Promise<Alert | null>;
  health(): Promise<Health>;
}

/** A reader who calls one API process over HTTP, by way of a proxy if given an `address`. */
export function createPhone(
  apiUrl: string,
  { id = randomUUID(), address }: { id?: string; address?: string } = {}
): Phone {
  const request: Phone['request'] = async (path, method = 'GET', body) => {
    const response = await fetch(apiUrl + path, {
      method,
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(TIMEOUT_MS),
      headers: {
        [DEVICE_ID_HEADER]: id,
        ...(address && { 'x-forwarded-for': address }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
    });
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
  };
  return {
    id,
    request,
    register: (fields) =>
      request('/profile', 'POST', { scope: 'both', country: 'US', alertsOn: true, ...fields }),
    checkAlert: async () =>
      alertCheckSchema.parse((await request('/alerts/check', 'POST')).body).alert,
    health: async () => healthSchema.parse((await request('/health')).body),
  };
}
