import { parseFeed } from 'feedsmith';

import type { AtomFeed, JsonFeed, RdfFeed, RssFeed } from 'feedsmith';

/** One item in the same shape for every format, still as the publisher wrote it. */
export interface Entry {
  title?: string;
  link?: string;
  /** Where `link` leads, when that is a click counter. */
  originalLink?: string;
  base?: string;
  id?: string;
  /** Best first. */
  dates: (string | undefined)[];
  summary?: string;
  content?: string;
  authors: (string | undefined)[];
  categories: (string | undefined)[];
}

export interface Document {
  entries: Entry[];
  base?: string;
  homePage?: string;
  ttlMinutes?: number;
}

function pageLink(links: AtomFeed.Link<string>[] = []): string | undefined {
  const pages = links.filter(({ rel = 'alternate', href }) => rel === 'alternate' && href);
  return (pages.find(({ type = 'html' }) => type.includes('html')) ?? pages[0])?.href;
}

const ifAddress = (id: string | undefined): string | undefined =>
  id && /^(https?:\/\/|\/)/i.test(id) ? id : undefined;

function fromAtom(entry: AtomFeed.Entry<string>): Entry {
  const { dc, dcterms, media } = entry;
  return {
    title: entry.title?.value ?? dc?.titles?.[0],
    link: pageLink(entry.links) ?? ifAddress(entry.id),
    originalLink: entry.feedburner?.origLink,
    base: entry.xml?.base,
    id: entry.id,
    dates: [
      entry.published,
      dcterms?.issued?.[0],
      dc?.dates?.[0],
      dcterms?.created?.[0],
      entry.updated,
      dcterms?.modified?.[0],
    ],
    summary:
      entry.summary?.value ?? dc?.descriptions?.[0] ?? media?.groups?.[0]?.description?.value,
    content: entry.content?.value,
    authors: dc?.creators ?? entry.authors?.map(({ name }) => name) ?? [],
    categories: entry.categories?.map(({ label, term }) => label ?? term) ?? dc?.subjects ?? [],
  };
}

function fromRss(item: RssFeed.Item<string> & RdfFeed.Item<string>): Entry {
  const { guid, dc, dcterms, feedburner, xml } = item;
  const extensions = fromAtom({ ...item.atom, dc, dcterms, feedburner, xml });
  const id = guid?.value ?? item.rdf?.about;
  return {
    ...extensions,
    title: item.title ?? extensions.title,
    link: item.link ?? extensions.link ?? (guid?.isPermaLink === false ? undefined : ifAddress(id)),
    id: id ?? extensions.id,
    dates: [item.pubDate, ...extensions.dates],
    summary: item.description ?? extensions.summary,
    content: item.content?.encoded ?? extensions.content,
    authors: [...extensions.authors, ...(item.authors ?? []).map(({ name }) => name)],
    categories: [...extensions.categories, ...(item.categories ?? []).map(({ name }) => name)],
  };
}

function fromJson(item: JsonFeed.Item<string>): Entry {
  return {
    title: item.title,
    link: item.url ?? ifAddress(item.id) ?? item.external_url,
    id: item.id,
    dates: [item.date_published, item.date_modified],
    summary: item.summary,
    content: item.content_html ?? item.content_text,
    authors: item.authors?.map(({ name }) => name) ?? [],
    categories: item.tags ?? [],
  };
}

/** Undefined when the text is not a feed, or too broken to read as a whole. */
export function parseDocument(text: string): Document | undefined {
  let parsed;
  try {
    parsed = parseFeed(text);
  } catch {
    return undefined;
  }
  const { format, feed } = parsed;
  switch (format) {
    case 'json':
      return { entries: (feed.items ?? []).map(fromJson), homePage: feed.home_page_url };
    case 'atom':
      return {
        entries: (feed.entries ?? []).map(fromAtom),
        base: feed.xml?.base,
        homePage: pageLink(feed.links),
      };
    default:
      return {
        entries: (feed.items ?? []).map(fromRss),
        base: feed.xml?.base,
        homePage: feed.link,
        ttlMinutes: format === 'rss' ? feed.ttl : undefined,
      };
  }
}
