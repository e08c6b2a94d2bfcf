import { DEVICE_ID_HEADER } from '@evenbrief/core/contract/protocol';
import { DAY_MS, MINUTE_MS } from '@evenbrief/core/contract/time';
import rateLimit from '@fastify/rate-limit';
import { z } from 'zod';

import { hashDeviceId } from '../storage/profiles.ts';
import { ApiError } from './errors.ts';
import { createReaderLookup } from './readers.ts';

import type { Context } from '../services.ts';
import type { Api } from './route.ts';
import type { CreateRateLimitOptions } from '@fastify/rate-limit';
import type { FastifyReply, FastifyRequest } from 'fastify';

// A carrier can put thousands of readers, few of them active at once, behind one address.
const ALLOWANCES_PER_ADDRESS = 50;
const NEW_PROFILE_ALLOWANCES_PER_DAY = 4;
const COUNTERS_KEPT = 100_000;

type Limit = (request: FastifyRequest, reply: FastifyReply) => Promise<void>;

export function createLimit(api: Api, what: string, options: CreateRateLimitOptions): Limit {
  const count = api.createRateLimit(options);
  return async (request, reply) => {
    const state = await count(request);
    if (state.isAllowed || !state.isExceeded) return;
    reply.header('retry-after', state.ttlInSeconds);
    throw new ApiError(429, `Too many ${what}. Try again in ${state.ttlInSeconds} s.`);
  };
}

/**
 * Works out who is asking, and holds them to the rate limits. A registered device has an allowance
 * of its own. Unknown identifiers share their address's, so inventing them gains nothing.
 */
export async function registerGate(api: Api, context: Context): Promise<void> {
  const allowance = context.settings.RATE_LIMIT_PER_MINUTE;
  await api.register(rateLimit, {
    global: false,
    max: allowance,
    timeWindow: MINUTE_MS,
    cache: COUNTERS_KEPT,
  });
  const limitAddress = createLimit(api, 'requests from this address', {
    max: allowance * ALLOWANCES_PER_ADDRESS,
  });
  const limitStrangers = createLimit(api, 'requests from unregistered devices', {});
  const limitDevice = createLimit(api, 'requests', {
    keyGenerator: (request) => request.reader.deviceHash,
  });
  const limitNewProfiles = createLimit(api, 'new profiles from this address', {
    max: allowance * NEW_PROFILE_ALLOWANCES_PER_DAY,
    timeWindow: DAY_MS,
  });
  const findReader = createReaderLookup(context);

  api.decorateRequest('reader');
  api.addHook('onRequest', async (request, reply) => {
    await limitAddress(request, reply);
    const { config } = request.routeOptions;
    if (config.anonymous || request.is404) return;

    const deviceId = request.headers[DEVICE_ID_HEADER];
    if (typeof deviceId !== 'string' || !z.regexes.guid.test(deviceId)) {
      throw new ApiError(400, 'X-Device-Id: must be a UUID');
    }
    request.reader = await findReader(hashDeviceId(deviceId));
    if (request.reader.isRegistered) return limitDevice(request, reply);

    await limitStrangers(request, reply);
    if (request.method === 'POST' && config.url === '/profile')
      await limitNewProfiles(request, reply);
  });
}
