import { withoutQuotations } from '@evenbrief/core/editorial/text/quotations';
import { foldText } from '@evenbrief/core/filtering/phrases';

import { KIND_MARKS } from './kindMarks.ts';

import type { PublisherFeed } from '../../catalog/catalog.ts';
import type { ArticleKind } from '../../storage/schema/articles.ts';
import type { FeedItem } from '../reading/readFeed.ts';

type Item = Pick<FeedItem, 'text' | 'byline' | 'categories'> & { title: string; url: string };
type Origin = Pick<PublisherFeed, 'publisher' | 'section' | 'commentary'>;

const OPENING_LENGTH = 300;
/** A feed with so many unmarked columns holds nothing else, however plainly a piece opens. */
const ALL_COMMENTARY = { columns: 3, share: 0.75 };

const NAME_PART = String.raw`\p{Lu}[\p{L}'’.-]*`;
const NAME = `${NAME_PART}(?: (?:van|von|de|del|der|al|bin))*(?: ${NAME_PART}){1,2}`;
const SIGNED_AT_END = new RegExp(` \\| (${NAME})(?:(?:,| and) (?:${NAME}|others))*$`, 'u');

const CAPITALS = String.raw`((?:Ma?c)?[A-Z][A-Z'’-]+(?: (?:Ma?c)?[A-Z][A-Z'’-]+){1,3})`;
const SIGNED_IN_CAPITALS = new RegExp(
  `^${CAPITALS}(?::| reviews )|(?:writes|says|warns|argues|asks|[Bb]y|:) ${CAPITALS}$|(?:writes|warns|argues) ${CAPITALS}`
);
/** Words that show a phrase to be a label, a place or a masthead, and not a columnist's name. */
const NOT_A_NAME =
  /\b(the|breaking|news|just|in|exclusive|updated?s?|alert|warning|watch|live|report|latest|story|full|list|top|new|us|uk|eu|un|world|national|local|city|county|state|police|court|election|budget|weather|storm|traffic|fire|crash|war|crisis|missing|sports?|cup|league|business|politics|markets?|times|post|herald|daily|today|journal|gazette|tribune|star|press|online|magazine|tv|radio)\b/i;

/** Papers mark a column by putting its writer's name in the title. */
function isSigned({ title, byline, text }: Item, publisher: string): boolean {
  const folded = foldText(title);
  const masthead = foldText(publisher);
  const isMasthead = (name: string): boolean => name.includes(masthead) || masthead.includes(name);
  const writer = foldText(byline ?? '').replace(/^by /, '');
  if (writer.includes(' ') && !isMasthead(writer) && !NOT_A_NAME.test(writer)) {
    if (folded.startsWith(`${writer}:`) || folded.endsWith(`| ${writer}`)) return true;
  }

  const hasLowerCase = /\p{Ll}/u.test(title);
  const match = hasLowerCase && (SIGNED_AT_END.exec(title) ?? SIGNED_IN_CAPITALS.exec(title));
  const name = match && foldText(match.slice(1).find(Boolean) ?? '');
  if (!name || NOT_A_NAME.test(name) || isMasthead(name)) return false;
  if (writer && !isMasthead(writer)) return writer.includes(name);
  // A name that the summary spells in the ordinary way is what the report is about.
  const opening = foldText(text.slice(0, OPENING_LENGTH).replace(/\p{Lu}{2,}/gu, ''));
  return !opening.includes(name) || opening.includes(`by ${name}`);
}

const REPORTING =
  /\b(sa(ys?|id|ying)|t(ells?|old)|according to|announc|warn|urg(e|ing)|call(s|ed)? (for|on)|rul(e|ing)|order|report|stud(y|ies)|f(inds?|ound)|claim|demand|insist|argu|recommend|suggest|advis|vot(e|ing)|police|court|judge|officials?|regulat|takes? effect|laws?\b)|(:| [-–]) [\p{L}.-]+( [\p{L}.-]+){0,3}$/imu;
const PRESCRIBING = /\b(should(n['’]t)?|ought to|must|needs? to|it(['’]s| is) time)\b/i;
const PARTICULARS = /\d|\b(Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)day\b/;
const FIRST_PERSON =
  /(?<!\p{Lu}\p{L}+ )\bI(['’](m|ve|d|ll))? \p{L}|(^|[.:?!] )(We|Our|My|Let['’]s)\b(?! \p{Lu})|\b(we|our|my)\b/mu;
const OWN_VIEW =
  /(^|[.?!] )(I (think|believe)|In (my|our) (view|opinion)|We (must|should|need|deserve))\b/m;
const CREDITS_SPEAKER = /\b(sa(ys?|id)|t(ells?|old))\b|:/;
const QUOTED = /(^|\s)['‘"“]/;

/** An unmarked column: it gives its own view, or prescribes with no source, day or figure. */
function readsAsArgument({ title, text }: Item): boolean {
  // A summary can be cut inside a quotation, which then never closes.
  const [ownOpening = ''] = text.slice(0, OPENING_LENGTH).split(QUOTED);
  if (OWN_VIEW.test(ownOpening) && !CREDITS_SPEAKER.test(`${title}\n${ownOpening}`)) return true;
  if (PARTICULARS.test(text) || REPORTING.test(`${title}\n${text}`)) return false;
  const ownTitle = withoutQuotations(title);
  const signs = [PRESCRIBING, FIRST_PERSON];
  return (
    ownTitle.startsWith('Why ') ||
    signs.some((sign) => sign.test(ownTitle)) ||
    signs.every((sign) => sign.test(ownOpening))
  );
}

const sectionName = (name: string): string =>
  foldText(name.replaceAll('_', ' ').replaceAll('&', 'and'));

/** Goes by the marks that publishers put on their own pieces. */
function markedKind(item: Item, origin: Origin): ArticleKind | undefined {
  const { hostname, pathname } = new URL(item.url);
  if (origin.commentary || hostname.startsWith('opinion.')) return 'opinion';

  const path = pathname.toLowerCase();
  const soleCategory = item.categories.length === 1 ? item.categories : [];
  const folders = [
    ...path.split('/').filter(Boolean).slice(0, -1),
    origin.section ?? '',
    ...soleCategory,
  ].map(sectionName);
  const tags = item.categories.flatMap((category) => category.split(/[/|>:]/)).map(sectionName);

  return KIND_MARKS.find(
    (marks) =>
      folders.some((name) => marks.section.test(name) || marks.folder?.test(name)) ||
      tags.some((name) => marks.section.test(name)) ||
      (marks.title.some((mark) => mark.test(item.title)) && !marks.subject?.test(item.text)) ||
      marks.text.some((mark) => mark.test(item.text)) ||
      marks.path?.test(path) ||
      marks.byline?.test(item.byline ?? '')
  )?.kind;
}

/** Only `news` can be a source. */
export function articleKind(item: Item, origin: Origin): ArticleKind {
  const marked = markedKind(item, origin);
  if (marked) return marked;
  return isSigned(item, origin.publisher) || readsAsArgument(item) ? 'opinion' : 'news';
}

/** Finds the commentary publisher that the catalogue does not name as one. */
export function isAllCommentary(items: Item[], origin: Origin): boolean {
  const { length } = items.filter((item) => readsAsArgument(item) && !markedKind(item, origin));
  return length >= Math.max(ALL_COMMENTARY.columns, ALL_COMMENTARY.share * items.length);
}
