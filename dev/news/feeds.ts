import type { Coverage, FeedFormat, StandInFeed } from '../publishers/standInFeed.ts';

const WORLD: Coverage = { reach: 'global', section: 'world' };
const HOME: Coverage = { reach: 'national' };
const OPINION: Coverage = { reach: 'national', section: 'opinion' };
const beat = (section: string): Coverage => ({ reach: 'global', section });
const town = (city: string, region: string): Coverage => ({ reach: 'local', city, region });

const feedsOf = (
  publisher: string,
  country: string,
  format: FeedFormat,
  desks: Record<string, Coverage>
): StandInFeed[] =>
  Object.entries(desks).map(([id, coverage]) => ({ id, publisher, country, format, coverage }));

/** Every publisher is invented. The news files name a feed by its key here. */
export const FICTIONAL_FEEDS: StandInFeed[] = [
  feedsOf('Meridian Wire', 'CH', 'rss', { wire: WORLD, 'wire-business': beat('business') }),
  feedsOf('The Plainsward Courier', 'US', 'rss', {
    'courier-world': WORLD,
    courier: HOME,
    'courier-opinion': OPINION,
  }),
  feedsOf('Two Coasts Ledger', 'US', 'json', { ledger: HOME }),
  feedsOf('The Albion Dispatch', 'GB', 'atom', {
    'dispatch-world': WORLD,
    dispatch: HOME,
    'dispatch-opinion': OPINION,
  }),
  feedsOf('Northmere Broadcasting', 'GB', 'rss', { northmere: HOME }),
  feedsOf('The Laurentide Post', 'CA', 'rdf', { laurentide: WORLD }),
  feedsOf('Wattle Coast Herald', 'AU', 'atom', { herald: WORLD }),
  feedsOf('The Deccan Lantern', 'IN', 'rss', { lantern: WORLD }),
  feedsOf('Escarpment Signal', 'KE', 'json', { signal: WORLD }),
  feedsOf('The Straits Compass', 'SG', 'rdf', { compass: WORLD }),

  feedsOf('Lumen Field Notes', 'NL', 'atom', { lumen: beat('science') }),
  feedsOf('Touchline Almanac', 'IE', 'rss', { touchline: beat('sports') }),
  feedsOf('Marquee Notebook', 'CA', 'json', { marquee: beat('entertainment') }),

  feedsOf('Lamar Prairie Gazette', 'US', 'rss', { 'paris-texas': town('Paris', 'Texas') }),
  feedsOf('Willamette Lamplighter', 'US', 'atom', { portland: town('Portland', 'Oregon') }),
  feedsOf('Aireside Chronicle', 'GB', 'rss', { leeds: town('Leeds', 'England') }),
  feedsOf('Chebucto Foghorn', 'CA', 'json', { halifax: town('Halifax', 'Nova Scotia') }),
  feedsOf('Quayside Bulletin', 'FR', 'rdf', { 'paris-france': town('Paris', 'Île-de-France') }),
].flat();
