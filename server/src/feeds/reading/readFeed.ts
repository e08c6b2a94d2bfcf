import { decodeText } from '../../http/decodeText.ts';
import { readerAddress, webAddress } from '../../http/links.ts';
import { FEED_LIMITS } from '../feedLimits.ts';
import { articleText, shorten } from './articleText.ts';
import { readDate } from './dates.ts';
import { isGarbled, plainLine } from './plainText.ts';
import { readDocument } from './readDocument.ts';

import type { Entry } from './formats.ts';

const MAX_LABELS = 30;
const MAX_LABEL_LENGTH = 200;

export interface FeedSource {
  bytes: Uint8Array;
  /** From the Content-Type header. */
  charset?: string;
  /** Where the bytes came from. A file has none. */
  url?: string;
}

export interface FeedItem {
  title: string | null;
  /** As the feed gives it, unless that is not http(s). Relative only in a file. */
  link: string | null;
  /** What a reader is given. Null when the item cannot be used. */
  url: string | null;
  guid: string | null;
  publishedAt: Date | null;
  text: string;
  /** A paragraph could not be decoded, and is left out of `text`. */
  hasLostText?: boolean;
  byline: string | null;
  categories: string[];
}

export interface Feed {
  /** In document order, usable or not. */
  items: FeedItem[];
  /** One line for each thing that was wrong with an item. */
  problems: string[];
  ttlMinutes: number | undefined;
}

const rebase = (base: string | undefined, outer: string | undefined): string | undefined =>
  (base && webAddress(base, outer)?.href) || outer;

function readLink(written: string | undefined, base: string | undefined): string | null {
  const link = written
    ?.replace(/<!\[CDATA\[|\]\]>|\p{Cc}/gu, '')
    .replace(/&(amp|#0?38);/g, '&')
    .trim();
  if (!link) return null;
  if (URL.canParse(link)) return webAddress(link) ? link : null;
  // Any words at all would resolve against the feed's address.
  if (/[\s<>]|^#|^\w*:/.test(link)) return null;
  if (link.startsWith('www.')) return `https://${link}`;
  return base ? (webAddress(link, base)?.href ?? null) : link;
}

function readLabels(written: (string | undefined)[]): string[] {
  const labels = written.slice(0, MAX_LABELS).map((label) => plainLine(label));
  return [...new Set(labels)].filter((label) => label && label.length <= MAX_LABEL_LENGTH);
}

function readItem(entry: Entry, base: string | undefined, homePage: string | undefined): FeedItem {
  const title = shorten(plainLine(entry.title), FEED_LIMITS.titleLength);
  const link = readLink(entry.link, rebase(entry.base, base));
  const isUsable = link && title && !isGarbled(title);
  return {
    title: title || null,
    link,
    url: isUsable
      ? (readerAddress(entry.originalLink ?? '') ?? readerAddress(link, homePage))
      : null,
    guid: entry.id ?? null,
    publishedAt: entry.dates.values().map(readDate).find(Boolean) ?? null,
    ...articleText(entry.summary, entry.content),
    byline: shorten(readLabels(entry.authors).join(', '), MAX_LABEL_LENGTH) || null,
    categories: readLabels(entry.categories),
  };
}

function findProblem(
  item: FeedItem,
  entry: Entry,
  earlier: FeedItem | undefined
): string | undefined {
  if (!item.title) return 'has no title';
  if (isGarbled(item.title)) {
    return 'has a title that cannot be decoded: a wrong or missing encoding, or a custom entity';
  }
  if (!item.url) return 'has no http(s) link';
  if (earlier && earlier.title !== item.title) return 'has the link of an earlier item';
  if (item.hasLostText) return 'has a paragraph that cannot be decoded, which is left out';
  const date = entry.dates.find(Boolean);
  return date && !item.publishedAt
    ? `has an unreadable or ambiguous date (${shorten(plainLine(date), 40)})`
    : undefined;
}

/** Reads RSS, RDF, Atom or JSON Feed. Throws a `FeedError` when the document is none of them. */
export function readFeed({ bytes, charset, url }: FeedSource): Feed {
  const document = readDocument(decodeText(bytes, charset));
  const base = rebase(document.base, url);
  const homePage = rebase(document.homePage, base);

  const problems: string[] = [];
  const byUrl = new Map<string | null, FeedItem>();
  const items = document.entries.map((entry, index) => {
    const item = readItem(entry, base, homePage);
    const problem = findProblem(item, entry, byUrl.get(item.url));
    byUrl.set(item.url, item);
    if (problem) problems.push(`item ${index + 1} ${problem}`);
    return item;
  });
  problems.push(...Array<string>(document.malformedItems).fill('an item is empty or malformed'));
  return { items, problems, ttlMinutes: document.ttlMinutes };
}
