import { tidyText } from '@evenbrief/core/contract/fields';
import { compile } from 'html-to-text';

import { FEED_LIMITS } from '../feedLimits.ts';

/** Publishing systems escape text that is already escaped, sometimes twice over. */
const MAX_ESCAPE_LAYERS = 4;
const PARAGRAPH_BREAK = '\u2029';
/** Private-use characters stand around the text of links until link-only lines are removed. */
const LINK_START = '\uE000';
const LINK_END = '\uE001';

/** CDATA markers that were themselves escaped, and a tag that the summary's end cut short. */
const STRAY_MARKUP = /<!\[CDATA\[|\]\]>|<(\/\w*|[a-z][\w-]*( [\w-]*)?|(?<=><))(…|\.{3})?$/g;
/** UTF-8 read as Latin-1, where the second byte is one that tidying would turn into a space. */
const HIDDEN_GARBLING = /[Â-ß][\u0080-\u009F]|â[\u0080-\u009F]{2}|[Â-Å]\u00A0/g;
const COMMON_TAG =
  /^(a|b|i|u|p|br|hr|em|strong|span|font|div|img|ul|ol|li|h[1-6]|table|t[rdh]|blockquote|figure|script|style|iframe|wbr)$/;
const NOT_PROSE =
  'img picture figure figcaption script style noscript template iframe object embed video audio svg form button nav aside footer head title .wp-caption .wp-caption-text .caption .feedflare .twitter-tweet .instagram-media';
const BLOCKS = 'h1 h2 h3 h4 h5 h6 ul ol li dl dt dd blockquote hr table tr td th pre';

const convert = compile({
  wordwrap: false,
  limits: { maxDepth: 100, ellipsis: '' },
  selectors: [
    { selector: 'a', format: 'inlineSurround', options: { prefix: LINK_START, suffix: LINK_END } },
    ...BLOCKS.split(' ').map((selector) => ({ selector, format: 'block' })),
    ...NOT_PROSE.split(' ').map((selector) => ({ selector, format: 'skip' })),
  ],
});

/** Protects what only looks like markup, as in "p<0.05", "<Untitled>" or "cash&notes". */
function escapeLookalikes(markup: string): string {
  const closed = new Set(markup.toLowerCase().match(/(?<=<\/)[\w:-]+/g));
  return markup
    .replace(/<([a-z][\w:-]*)(?=(\s+[\w:-]+=|\s*\/>)?)/gi, (start, name: string, rest?: string) => {
      const tag = name.toLowerCase();
      return rest || closed.has(tag) || COMMON_TAG.test(tag) ? start : `&lt;${name}`;
    })
    .replace(/&(?!#?\w+;)/g, '&amp;');
}

/** Without block markup, line breaks are the paragraphs, unless the text is hard-wrapped. */
function markParagraphs(markup: string): string {
  if (/<(p|br)\b/i.test(markup)) return markup;
  const isWrapped = /[^\s>][ \t\r]*\n[ \t]*\p{Ll}/u.test(markup);
  return markup.replace(isWrapped ? /\n[ \t\r]*\n/g : /\n/g, `\n${PARAGRAPH_BREAK}\n`);
}

function readLines(markup: string): string[] {
  let text = markParagraphs(markup.slice(0, FEED_LIMITS.markupLength));
  for (let layer = 0; layer < MAX_ESCAPE_LAYERS; layer++) {
    if (!/<[a-z/!?]|&#?\w+;|\]\]>/i.test(text)) break;
    const html = escapeLookalikes(text.replace(STRAY_MARKUP, ''));
    text = convert(html).replaceAll('\n', PARAGRAPH_BREAK);
  }
  return text
    .replace(HIDDEN_GARBLING, '\uFFFD')
    .replace(/[\u00AD\u200B\u202A-\u202E\u2060-\u2069\uFEFF]/g, '')
    .split(PARAGRAPH_BREAK)
    .map(tidyText);
}

const withoutLinkMarks = (line: string): string => tidyText(line.replace(/[\uE000\uE001]/g, ''));

/** A link that stands alone, or after the last sentence, points at other content. */
function withoutPointer(line: string): string {
  if (!line.includes(LINK_START)) return line;
  if (!/[\p{L}\p{N}]/u.test(line.replace(/\uE000[^\uE000\uE001]{0,200}\uE001/g, ''))) return '';
  return line.replace(/(?<=[^A-Z][.!?…]["”’\]]?) ?\uE000[^\uE000\uE001]{0,40}\uE001$/, '');
}

/** For titles and names. */
export function plainLine(markup: string | undefined): string {
  return withoutLinkMarks(readLines(markup ?? '').join(' '));
}

/** The prose of an item, without pictures, captions, scripts or lists of other articles. */
export function plainParagraphs(markup: string | undefined): string[] {
  return readLines(markup ?? '')
    .map((line) => withoutLinkMarks(withoutPointer(line)))
    .filter(Boolean);
}

/** Whether text holds undecodable bytes, twice-encoded UTF-8 or an entity that the feed defined for itself. */
export function isGarbled(text: string): boolean {
  return /\uFFFD|[Â-Å][¡-ª¬-º¼-¿‚ƒ„†‡ˆ‰‹™›œžŸ]|[ÂÃ][«»]|Ð[°-¿]|â€|&[a-z]\w*;/.test(text);
}
