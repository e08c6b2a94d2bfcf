import { catalogFeeds, coveredCountries } from '../../catalog/catalog.ts';
import { checkCatalog } from '../../feeds/checkCatalog.ts';
import { SetupError } from '../../setupError.ts';

import type { Catalog } from '../../catalog/catalog.ts';
import type { Settings } from '../../settings.ts';
import type { Finding } from './finding.ts';

export function describeCatalog(catalog: Catalog): string {
  const feeds = catalogFeeds(catalog).length;
  if (feeds === 0)
    throw new SetupError('It has no feed. Add some to CATALOG_FILE: see docs/feeds.md.');
  const countries = coveredCountries(catalog).length;
  return `Publishers: ${catalog.length}. Feeds: ${feeds}. Countries with national news: ${countries}.`;
}

/** So many feeds, spread evenly over the catalogue. */
function sampleOf(catalog: Catalog, size: number): Catalog {
  const all = catalogFeeds(catalog);
  const count = Math.min(size, all.length);
  const urls = new Set(
    Array.from({ length: count }, (_, index) => all[Math.floor((index * all.length) / count)]?.url)
  );
  return catalog.map((each) => ({ ...each, feeds: each.feeds.filter(({ url }) => urls.has(url)) }));
}

export async function checkFeeds(
  catalog: Catalog,
  settings: Settings,
  sampleSize: number
): Promise<Omit<Finding, 'part'>> {
  const checks = await checkCatalog(sampleOf(catalog, sampleSize), settings);
  const bad = checks.filter(({ status, dead }) => status === 'failing' || dead);
  const summary = `Working: ${checks.length - bad.length} of ${checks.length} tried, out of ${catalogFeeds(catalog).length}.`;
  if (bad.length === 0) return { outcome: 'ok', lines: [summary] };

  const advice = checks.every(({ status }) => status === 'failing')
    ? 'None answered. Check the network, HTTPS_PROXY, and FEED_PRIVATE_HOSTS for feeds of your own.'
    : 'Mend or remove them. "feeds check --write <file>" writes a catalogue without the dead ones.';
  const lines = bad.map(
    ({ publisher, url, lastError }) => `${publisher}, ${url}: ${lastError ?? 'has only old items'}`
  );
  return { outcome: 'failed', lines: [summary, ...lines, advice] };
}
