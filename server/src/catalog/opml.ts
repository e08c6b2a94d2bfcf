import { generateOpml, parseOpml } from 'feedsmith';

import { webAddress } from '../http/links.ts';
import { ROW_FIELDS } from './feedRow.ts';

import type { Catalog } from './catalog.ts';
import type { FeedRow } from './feedRow.ts';
import type { Opml } from 'feedsmith';

/** OPML allows attributes of one's own. With these, an export can be imported whole. */
const OWN_ATTRIBUTES = ROW_FIELDS.filter((field) => field !== 'url');
const TITLE_SEPARATOR = / +[-–—|>»·:]+ +|: +/;

type Outline = Opml.Outline<string, typeof OWN_ATTRIBUTES>;

/** Outlines at any depth, without the folders that hold them. */
function feedsIn(outlines: Outline[] = []): Outline[] {
  return outlines
    .filter(({ isComment }) => !isComment)
    .flatMap((outline) => {
      const isFeed = outline.xmlUrl || /^(rss|atom)$/i.test(outline.type ?? '');
      return [...(isFeed ? [outline] : []), ...feedsIn(outline.outlines)];
    });
}

const addressOf = ({ xmlUrl, url }: Outline): string | undefined => xmlUrl ?? url;
const titleOf = ({ text, title }: Outline): string => text ?? title ?? '';
const siteOf = (outline: Outline): string | undefined =>
  webAddress(outline.htmlUrl ?? addressOf(outline) ?? '')?.hostname.replace(/^www\./, '');

/**
 * Feed readers name a feed such as "Harbour Post - World". Where all the feeds of a site share one
 * part of their titles, that is the publisher, or it would count as several newsrooms.
 */
function splitTitle(outline: Outline, sameSite: Outline[]): Pick<FeedRow, 'name' | 'section'> {
  const partsOf = (each: Outline): string[] => titleOf(each).split(TITLE_SEPARATOR);
  const [first = outline, ...others] = sameSite;
  const shared = partsOf(first).filter((part) => others.every((o) => partsOf(o).includes(part)));
  const rest = partsOf(outline).filter((part) => !shared.includes(part));
  if (!shared[0] || shared.length === Math.max(...sameSite.map((o) => partsOf(o).length))) {
    return { name: titleOf(outline) };
  }
  return { name: shared[0], section: rest[0] };
}

/** Throws an `Error` that says what is wrong with the file. */
export function readOpml(text: string): FeedRow[] {
  if (!/<\/opml\s*>/i.test(text)) throw new Error('is cut off: it has no </opml>');
  const { body } = parseOpml(text, { extraOutlineAttributes: OWN_ATTRIBUTES });
  const outlines = feedsIn(body?.outlines);
  const bySite = Map.groupBy(outlines, (outline) => siteOf(outline) ?? outline);
  return outlines.map((outline, index) => ({
    place: `feed ${index + 1}`,
    url: addressOf(outline),
    ...(!outline.name && splitTitle(outline, bySite.get(siteOf(outline) ?? outline) ?? [])),
    ...Object.fromEntries(
      OWN_ATTRIBUTES.filter((field) => outline[field]).map((field) => [field, outline[field]])
    ),
  }));
}

export function writeOpml(catalog: Catalog): string {
  const outlines = catalog.flatMap(({ name, country, ownership, feeds }) =>
    feeds.map(({ url, commentary, ...feed }) => ({
      text: [name, feed.section ?? feed.city].filter(Boolean).join(' - '),
      type: 'rss',
      xmlUrl: url,
      name,
      country,
      ownership,
      ...feed,
      commentary: commentary?.toString(),
    }))
  );
  return generateOpml(
    { head: { title: 'Evenbrief feeds' }, body: { outlines } },
    { extraOutlineAttributes: OWN_ATTRIBUTES }
  );
}
