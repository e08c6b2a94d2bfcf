import { tidyText } from '@evenbrief/core/contract/fields';
import { LIMITS } from '@evenbrief/core/contract/limits';
import { ownershipSchema } from '@evenbrief/core/contract/status';
import { foldText } from '@evenbrief/core/filtering/phrases';
import JSON5 from 'json5';
import { z } from 'zod';

import { webAddress } from '../http/links.ts';
import { formatOf, readText, refusal } from './catalogFile.ts';

const regionNames = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });

const text = z
  .string({ error: ({ input }) => (input === undefined ? 'is missing' : 'must be text') })
  .overwrite(tidyText);
const optional = (schema: z.ZodString): z.ZodOptional<z.ZodType<string | undefined>> =>
  schema
    .nullable()
    .transform((value) => value || undefined)
    .optional();

function isFeedAddress(value: string): boolean {
  const url = webAddress(value);
  return url !== undefined && !url.username && !url.password;
}

const feedSchema = z.object(
  {
    url: text
      .refine(isFeedAddress, 'must be an http(s) address with no user name or password')
      .transform((value) => new URL(value).href),
    reach: text
      .toLowerCase()
      .pipe(z.enum(['global', 'national', 'local'], 'must be global, national or local')),
    section: optional(text.toLowerCase()),
    city: optional(text),
    region: optional(text),
    /** Everything in this feed is opinion. */
    commentary: z.boolean('must be true or false').optional(),
  },
  'must be an object with a url and a reach'
);

export const publisherSchema = z.object(
  {
    // A publisher mute holds the name.
    name: text
      .min(1, 'is empty')
      .max(LIMITS.muteMaxLength, `must have at most ${LIMITS.muteMaxLength} characters`),
    country: text
      .toUpperCase()
      .refine(
        (code) => /^[A-Z]{2}$/.test(code) && regionNames.of(code),
        'must be a two-letter country code, such as GB'
      )
      // Turns UK into GB, which is what phones report.
      .transform((code) => new Intl.Locale(`und-${code}`).region ?? code),
    ownership: optional(text.toLowerCase())
      .pipe(z.enum(ownershipSchema.options, 'must be state or public').optional())
      .optional(),
    /** Needed only when a publisher's name and all of its addresses change at once. */
    formerly: z.array(text, 'must be a list of names').optional(),
    commentary: feedSchema.shape.commentary,
    feeds: z.array(feedSchema, 'must be a list of feeds'),
  },
  'must be an object with a name, a country and feeds'
);

const catalogSchema = z.array(publisherSchema, 'must be a JSON array of publishers');

export type CatalogFeed = z.infer<typeof feedSchema>;
export type CatalogPublisher = z.infer<typeof publisherSchema>;
export type Catalog = CatalogPublisher[];

/** A feed together with what its publisher's entry says. */
export interface PublisherFeed extends CatalogFeed {
  publisher: string;
  country: string;
}

function withPlainKeys(_key: string, value: unknown): unknown {
  if (!value || typeof value !== 'object' || Array.isArray(value)) return value;
  const fields = Object.entries(value).map(([key, field]) => [key.trim().toLowerCase(), field]);
  return Object.fromEntries(fields);
}

/** Such as `publisher 3 (Harbour Post), feed 2: url is missing`. */
function describeMistake(json: unknown, { path, message }: z.core.$ZodIssue): string {
  const [publisher, , feed] = path;
  if (typeof publisher !== 'number') return message;
  const name = text.safeParse((json as { name?: unknown }[])[publisher]?.name).data;
  const place = [`publisher ${publisher + 1}${name ? ` (${name})` : ''}`];
  if (typeof feed === 'number') place.push(`feed ${feed + 1}`);
  const field = path.at(-1);
  return `${place.join(', ')}: ${typeof field === 'string' ? `${field} ` : ''}${message}`;
}

/** Entries with one name are one publisher, or it would count as two newsrooms. */
function mergeNamesakes(catalog: Catalog): Catalog {
  const byName = new Map<string, CatalogPublisher>();
  for (const { commentary, ...publisher } of catalog) {
    const key = `${foldText(publisher.name)} ${publisher.country}`;
    const merged = byName.get(key) ?? { ...publisher, feeds: [] };
    merged.feeds.push(
      ...publisher.feeds.map((feed) => (commentary ? { ...feed, commentary } : feed))
    );
    if (publisher.ownership) merged.ownership ??= publisher.ownership;
    if (publisher.formerly)
      merged.formerly = [...new Set([...(merged.formerly ?? []), ...publisher.formerly])];
    byName.set(key, merged);
  }
  return [...byName.values()];
}

/** One entry for each publisher that has a feed, and each address once. */
export function tidyCatalog(catalog: Catalog): Catalog {
  const seen = new Set<string>();
  const isFirst = ({ url }: CatalogFeed): boolean => !seen.has(url) && !!seen.add(url);
  const distinct = catalog.map((publisher) => ({
    ...publisher,
    feeds: publisher.feeds.filter(isFirst),
  }));
  return mergeNamesakes(distinct).filter(({ feeds }) => feeds.length > 0);
}

export const catalogAsJson = (catalog: Catalog): string => JSON.stringify(catalog, null, 2);

/** Throws a `SetupError` with one line for each mistake. */
export async function loadCatalog(file: string): Promise<Catalog> {
  const fileName = `CATALOG_FILE ${file}`;
  const refuse = (mistake: string): Error => refusal(fileName, [mistake]);

  const source = await readText(file, fileName);
  const format = formatOf(source);
  if (format === 'OPML' || format === 'CSV' || format === 'a workbook') {
    throw refuse(
      `is ${format}, and a catalogue is JSON. Make one from OPML or CSV with "npm run --silent admin -- feeds import <file>"`
    );
  }
  if (source.includes('\uFFFD')) throw refuse('has undecodable characters. Save it as UTF-8');
  let json: unknown;
  try {
    json = JSON5.parse(source, withPlainKeys);
  } catch (error) {
    throw refuse(`is not valid JSON (${(error as SyntaxError).message.replace('JSON5: ', '')})`);
  }

  const { data, error } = catalogSchema.safeParse(json);
  if (data) return mergeNamesakes(data);
  throw refusal(
    fileName,
    error.issues.map((issue) => describeMistake(json, issue))
  );
}

/** Every feed once. An address that is listed twice keeps its first entry. */
export function catalogFeeds(catalog: Catalog): PublisherFeed[] {
  const byUrl = new Map<string, PublisherFeed>();
  for (const { name, country, commentary, feeds } of catalog) {
    for (const feed of feeds) {
      if (!byUrl.has(feed.url))
        byUrl.set(feed.url, { commentary, ...feed, publisher: name, country });
    }
  }
  return [...byUrl.values()];
}

/** The countries that have national coverage: any with a national feed that carries news. */
export function coveredCountries(catalog: Catalog): string[] {
  const national = catalog.filter(
    ({ commentary, feeds }) =>
      !commentary && feeds.some((feed) => feed.reach === 'national' && !feed.commentary)
  );
  return [...new Set(national.map((publisher) => publisher.country))].sort();
}
