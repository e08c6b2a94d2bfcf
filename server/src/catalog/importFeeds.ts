import { foldText } from '@evenbrief/core/filtering/phrases';
import countries from 'world-countries/countries.json' with { type: 'json' };

import { publisherSchema, tidyCatalog } from './catalog.ts';
import { formatOf, readText, refusal } from './catalogFile.ts';
import { readCsv } from './csv.ts';
import { readOpml } from './opml.ts';

import type { Catalog } from './catalog.ts';
import type { FeedRow } from './feedRow.ts';

export interface ImportOptions {
  /** For the feeds that name none. */
  country?: string;
  encoding?: string;
}

const COUNTRY_CODES = new Map(
  countries.flatMap(({ cca2, cca3, name, altSpellings }) =>
    [...altSpellings, name.official, name.common, cca3].map((each) => [foldText(each), cca2])
  )
);
const TRUTH = new Map([
  ...['true', 'yes', 'y', '1', 'x'].map((word) => [word, true] as const),
  ...['false', 'no', 'n', '0'].map((word) => [word, false] as const),
]);

/** People leave out "https://", and some feed readers write "feed:" in its place or before it. */
function withScheme(address: string): string {
  const plain = address.replace(/^feed:(?=https?:)/i, '').replace(/^feed:/i, 'http:');
  return /^[\w-]+(\.[\w-]+)*\.[a-z]{2,}(\/|$)/i.test(plain) ? `https://${plain}` : plain;
}

/** The row as a catalogue would have it, still unchecked. */
function toEntry(row: FeedRow, options: ImportOptions): unknown {
  const { name, ownership, url, section, city, region, commentary } = row;
  const { country = options.country, reach = city ? 'local' : 'national' } = row;
  return {
    name,
    country: country && (COUNTRY_CODES.get(foldText(country)) ?? country),
    ownership,
    feeds: [
      {
        url: url && withScheme(url),
        reach,
        section,
        city,
        region,
        commentary: commentary && (TRUTH.get(commentary.toLowerCase()) ?? commentary),
      },
    ],
  };
}

function readRows(text: string): FeedRow[] {
  if (!text.trim()) throw new Error('is empty');
  const format = formatOf(text);
  if (format === 'a workbook') throw new Error('is a workbook. Save it as "CSV UTF-8"');
  if (format === 'JSON' || format === 'XML') throw new Error(`is ${format}, not OPML or CSV`);
  if (text.includes('\uFFFD')) {
    throw new Error(
      'has undecodable characters. Save it as UTF-8, or name its encoding, such as --encoding windows-1252'
    );
  }
  const rows = format === 'OPML' ? readOpml(text) : readCsv(text);
  if (rows.length === 0) throw new Error('lists no feeds');
  return rows;
}

/** Reads an OPML or CSV list of feeds. Throws a `SetupError` with one line for each mistake. */
export async function importFeeds(file: string, options: ImportOptions = {}): Promise<Catalog> {
  const text = await readText(file, file, options.encoding);
  let rows: FeedRow[];
  try {
    rows = readRows(text);
  } catch (error) {
    throw refusal(file, [(error as Error).message]);
  }
  if (!options.country && rows.every(({ country }) => !country)) {
    throw refusal(file, ['names no countries. Give one for all its feeds, such as --country GB']);
  }

  const mistakes: string[] = [];
  const publishers = rows.flatMap((row) => {
    const { data, error } = publisherSchema.safeParse(toEntry(row, options));
    const place = row.name ? `${row.place} (${row.name})` : row.place;
    for (const { path, message } of error?.issues ?? []) {
      mistakes.push(`${place}: ${String(path.at(-1))} ${message}`);
    }
    return data ?? [];
  });
  if (mistakes.length > 0) throw refusal(file, mistakes);
  return tidyCatalog(publishers);
}
