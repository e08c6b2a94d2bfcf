import { resolve } from 'node:path';

import ipaddr from 'ipaddr.js';
import { z } from 'zod';

import { SetupError } from './setupError.ts';

const wholeNumber = (min: number, max: number): z.ZodType<number> => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
};
const oneOf = <const T extends string>(...values: T[]): z.ZodType<T> =>
  z
    .string()
    .toLowerCase()
    .pipe(z.literal(values, `must be one of ${values.join(', ')}`));
const path = (fallback: string): z.ZodType<string> =>
  z
    .string()
    .default(fallback)
    .transform((value) => resolve(value));
const list = z
  .string()
  .transform((value) => value.toLowerCase().match(/[^\s,]+/g) ?? ([] as string[]));
const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http(s) address' });
const proxyAddress = z
  .string()
  .overwrite((value) => (value.includes('://') ? value : `http://${value}`))
  .pipe(z.url({ protocol: /^(https?|socks5?)$/, error: 'must look like http://host:port' }));
const isNetwork = (entry: string): boolean =>
  entry === 'loopback' ||
  (/[.:]/.test(entry) && (ipaddr.isValid(entry) || ipaddr.isValidCIDR(entry)));

const settingsSchema = z.object({
  DATABASE_URL: z
    .string('is not set. Give the PostgreSQL address: postgres://user:password@host/database')
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database'),
  ROLE: oneOf('all', 'api', 'worker').default('all'),
  HOST: z.string().default('0.0.0.0'),
  PORT: wholeNumber(0, 65535).default(3000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: wholeNumber(0, 65535).optional(),
  TRUST_PROXY: list
    .refine((entries) => entries.every(isNetwork), 'must list IP addresses, ranges or "loopback"')
    .default([]),
  RATE_LIMIT_PER_MINUTE: wholeNumber(1, 1e9).default(240),
  LOG_LEVEL: oneOf('debug', 'info', 'warn', 'error', 'silent').default('info'),
  MEDIA_DIR: path('data/media'),
  MODELS_DIR: path('data/models'),
  CATALOG_FILE: path(resolve(import.meta.dirname, '../catalog/publishers.json')),
  FEED_POLL_SECONDS: wholeNumber(1, 86_400).default(300),
  FEED_PRIVATE_HOSTS: list.default([]),
  FEED_CONTACT_URL: webAddress.optional(),
  HTTPS_PROXY: proxyAddress.optional(),
  HTTP_PROXY: proxyAddress.optional(),
  NO_PROXY: z.string().optional(),
  MODEL_URL: webAddress.optional(),
  MODEL_NAME: z.string().optional(),
  MODEL_KEY: z.string().optional(),
  MODEL_TIMEOUT_SECONDS: wholeNumber(1, 3600).default(180),
  MODEL_DAILY_TOKENS: wholeNumber(1, 1e12).optional(),
});

export type Settings = z.infer<typeof settingsSchema>;

/** A blank variable counts as unset. Messages never repeat a value, which could be a secret. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).map(([name, value]) => [
    // By custom, these are read in lower case too.
    /^(https?|no)_proxy$/.test(name) && value ? name.toUpperCase() : name,
    value?.trim() || undefined,
  ]);
  const result = settingsSchema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}`);
  throw new SetupError([...new Set(lines)].join('\n'));
}
