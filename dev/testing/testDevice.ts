import { randomUUID } from 'node:crypto';

import { DEVICE_ID_HEADER } from '@evenbrief/core/contract/protocol';

import type { Profile } from '@evenbrief/core/contract/profile';
import type { Catalog } from '@evenbrief/server/catalog/catalog';
import type { Api } from '@evenbrief/server/http/route';
import type { InjectOptions, LightMyRequestResponse } from 'fastify';

export interface TestDevice {
  id: string;
  request(url: string, options?: InjectOptions): Promise<LightMyRequestResponse>;
  saveProfile(fields?: Partial<Profile>): Promise<LightMyRequestResponse>;
}

/** A phone with an identifier of its own, which calls the API without a socket. */
export function createTestDevice(api: Api, defaults: InjectOptions = {}): TestDevice {
  const id = randomUUID();
  const request: TestDevice['request'] = (url, options) =>
    api.inject({
      ...defaults,
      ...options,
      url,
      headers: { [DEVICE_ID_HEADER]: id, ...defaults.headers, ...options?.headers },
    });
  return {
    id,
    request,
    saveProfile: (fields) =>
      request('/profile', { method: 'POST', payload: { scope: 'both', country: 'US', ...fields } }),
  };
}

/** A catalogue that gives these countries national coverage, for tests that poll nothing. */
export function catalogCovering(...countries: string[]): Catalog {
  return countries.map((country) => ({
    name: `${country} Courier`,
    country,
    feeds: [{ url: `https://courier.example/${country}`, reach: 'national' }],
  }));
}
