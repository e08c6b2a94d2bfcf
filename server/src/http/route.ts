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

const OFFSET = /^([+-](?:[01]\d|2[0-3])):?([0-5]\d)?$/;

// Checking a zone builds an Intl formatter, which costs more than the rest of a request.
const knownZones = new Set<string>();

function isZone(name: string): boolean {
  if (OFFSET.test(name) || knownZones.has(name)) return true;
  // Intl takes further spellings of offsets, which are not names.
  if (/^[a-z]/.test(name) && IANAZone.isValidZone(name)) knownZones.add(name);
  return knownZones.has(name);
}

/**
 * Luxon keeps a formatter for good for each spelling of a zone that it meets. So names are
 * lower-cased, and an offset becomes one such as `utc+05:30`, which Luxon needs no formatter for.
 */
export const timeZoneSchema = z
  .string()
  .trim()
  .toLowerCase()
  .overwrite((name) => name.replace('−', '-'))
  .refine(isZone, 'must be an IANA time zone, such as Europe/London')
  .overwrite((name) => name.replace(OFFSET, (_, hours, minutes = '00') => `utc${hours}:${minutes}`))
  .default('utc');

export const idParamsSchema = z.object({ id: z.string().regex(/^[\w-]+$/, 'is not an id') });
