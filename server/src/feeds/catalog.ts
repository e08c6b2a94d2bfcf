import { readFile } from 'node:fs/promises';

export interface CatalogFeed {
  url: string;
  reach: 'global' | 'national' | 'local';
  section?: string;
  city?: string;
  region?: string;
}
export interface CatalogPublisher {
  name: string;
  country: string;
  feeds: CatalogFeed[];
}
export type Catalog = CatalogPublisher[];

export async function loadCatalog(file: string): Promise<Catalog> {
  return JSON.parse(await readFile(file, 'utf8')) as Catalog;
}

/** The countries that have national coverage. */
export function coveredCountries(catalog: Catalog): string[] {
  const national = catalog.filter(({ feeds }) => feeds.some((feed) => feed.reach === 'national'));
  return [...new Set(national.map((publisher) => publisher.country))].sort();
}
