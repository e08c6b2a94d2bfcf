import { FeedError, IS_WEB_PAGE } from '../feedError.ts';
import { FEED_LIMITS } from '../feedLimits.ts';
import { parseDocument } from './formats.ts';

import type { Document, Entry } from './formats.ts';

const ROOT = /<(rss|feed|rdf:RDF)(\s[^<>]{0,4000})?>/i;
const BEFORE_ITEM = /(?=<(?:item|entry)[\s>])/i;
const UNSAFE_ENTITY = /<!ENTITY[^<>]{0,200}(&[a-z]|\bSYSTEM\b)/;
const WHOLE_ITEM = /^.*<\/(item|entry)\s*>/is;

function refuseTooMany(count: number): void {
  if (count > FEED_LIMITS.items) throw new FeedError(`has more than ${FEED_LIMITS.items} items`);
}

/** Reads each item as a feed of its own, so that a broken one cannot take others with it. */
function readSeparately(text: string, pieces: string[]): Entry[] {
  const [root, name = ''] = ROOT.exec(text) ?? [];
  if (!root) return [];
  const wrap = (item: string): string => {
    if (/rss/i.test(name)) return `<channel>${item}</channel>`;
    return /rdf/i.test(name) ? `<channel><title>-</title></channel>${item}` : item;
  };
  return pieces.flatMap((piece) => {
    const item = WHOLE_ITEM.exec(piece)?.[0];
    return (item && parseDocument(`${root}${wrap(item)}</${name}>`)?.entries) || [];
  });
}

const isCutOff = (text: string): boolean => ROOT.test(text) && !/<\/(rss|feed|rdf:RDF)/i.test(text);

function whyUnreadable(text: string): string {
  if (!text.trim()) return 'is empty';
  if (ROOT.test(text)) return 'is malformed or cut-off XML';
  if (/<(!doctype html|html|head|body)\b/i.test(text)) return IS_WEB_PAGE;
  return /^\s*[[{]/.test(text)
    ? 'is malformed JSON, or JSON that is not a JSON Feed'
    : 'is not an RSS, Atom or JSON feed';
}

export function readDocument(text: string): Document & { malformedItems: number } {
  // Declared entities are never expanded, and only an attack nests them or loads them from outside.
  if (UNSAFE_ENTITY.test(text.slice(0, Math.max(0, text.search(ROOT))))) {
    throw new FeedError('declares nested or external XML entities');
  }
  const pieces = /^\s*\{/.test(text) ? [] : text.split(BEFORE_ITEM, FEED_LIMITS.items + 2).slice(1);
  refuseTooMany(pieces.length);
  const whole = parseDocument(text);
  let entries = whole?.entries ?? [];
  refuseTooMany(entries.length);

  // An unclosed tag or CDATA section either fails the document or swallows the next items.
  if (entries.length < pieces.length) {
    const separate = readSeparately(text, pieces);
    if (separate.length >= entries.length) entries = separate;
  }
  if (entries.length === 0 && (!whole || pieces.length > 0 || isCutOff(text))) {
    throw new FeedError(whyUnreadable(text));
  }
  return { ...whole, entries, malformedItems: Math.max(0, pieces.length - entries.length) };
}
