import { foldedWords } from '@evenbrief/core/filtering/phrases';
import { parse } from 'csv-parse/sync';

import { ROW_FIELDS } from './feedRow.ts';

import type { FeedRow, RowField } from './feedRow.ts';

const DELIMITERS = [',', ';', '\t', '|'];
/** A title or notes may stand above the headings. */
const ROWS_SEARCHED_FOR_HEADINGS = 20;

/** Without spaces or punctuation. Where a sheet has several, the earliest in the list is taken. */
const HEADINGS: Record<RowField, string> = {
  name: 'publisher publishername name outlet publication source sourcename newspaper title feedname',
  url: 'feedurl feedaddress feedlink xmlurl rssurl rssfeedurl rsslink rssfeed rss feed url address link',
  country: 'countrycode country',
  ownership: 'ownership',
  reach: 'reach scope',
  section: 'section',
  city: 'city town',
  region: 'region state province',
  commentary: 'commentary',
};

function findColumns(cells: string[]): Map<RowField, number> {
  const written = cells.map((cell) => foldedWords(cell).join(''));
  const columns = new Map<RowField, number>();
  for (const field of ROW_FIELDS) {
    const heading = HEADINGS[field].split(' ').find((each) => written.includes(each));
    if (heading) columns.set(field, written.indexOf(heading));
  }
  return columns;
}

function readTable(text: string, delimiter: string, to?: number): string[][] {
  return parse(text, {
    delimiter,
    to,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    skip_records_with_error: to !== undefined,
  });
}

/** Throws an `Error` that says what is wrong with the file. */
export function readCsv(text: string): FeedRow[] {
  for (const delimiter of DELIMITERS) {
    const top = readTable(text, delimiter, ROWS_SEARCHED_FOR_HEADINGS).map(findColumns);
    const headingRow = top.findIndex((columns) => columns.has('name') && columns.has('url'));
    const columns = top[headingRow];
    if (!columns) continue;

    const table = readTable(text, delimiter);
    return table.flatMap((cells, index) => {
      const fields = [...columns].flatMap(([field, column]) => {
        const value = cells[column]?.trim();
        return value ? [[field, value] as const] : [];
      });
      // Sheets that were pasted together repeat their headings.
      const isHeadings = findColumns(cells).get('url') === columns.get('url');
      if (index <= headingRow || isHeadings || fields.length === 0) return [];
      return { place: `row ${index + 1}`, ...Object.fromEntries(fields) };
    });
  }
  throw new Error('has no row of headings. Head one column "name" and another "url"');
}
