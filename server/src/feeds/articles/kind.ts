import { foldText } from '@evenbrief/core/filtering/phrases';

import { KIND_MARKS } from './kindMarks.ts';

import type { ArticleKind } from '../../storage/schema/articles.ts';
import type { PublisherFeed } from '../catalog.ts';
import type { FeedItem } from '../reading/readFeed.ts';

type Item = Pick<FeedItem, 'text' | 'byline' | 'categories'> & { title: string; url: string };
type Origin = Pick<PublisherFeed, 'publisher' | 'section' | 'commentary'>;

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
  // A name that the summary spells in the ordinary way is what the report is about.
  const prose = text.replace(/\p{Lu}{2,}/gu, '');
  return writer.includes(name) || !foldText(prose.slice(0, 300)).includes(name);
}

/** The names under which the publisher filed the item: host, folders, categories and section. */
function filedUnder({ url, categories }: Item, section: string | undefined): string[] {
  const { hostname, pathname } = new URL(url);
  const subdomains = hostname.split('.').slice(0, -2);
  const folders = pathname.split('/').filter(Boolean).slice(0, -1);
  const labels = [...categories, section ?? ''].flatMap((label) => label.split(/[/|>:]/));
  return [...subdomains, ...folders, ...labels].map((name) =>
    foldText(name.replaceAll('_', ' ').replaceAll('&', 'and'))
  );
}

/** Goes by the marks that publishers put on their own pieces. Only `news` can be a source. */
export function articleKind(item: Item, origin: Origin): ArticleKind {
  if (origin.commentary) return 'opinion';
  const sections = filedUnder(item, origin.section);
  const path = new URL(item.url).pathname.toLowerCase();
  const marked = KIND_MARKS.find(
    (marks) =>
      sections.some((section) => marks.section.test(section)) ||
      marks.title.some((mark) => mark.test(item.title)) ||
      marks.text.some((mark) => mark.test(item.text)) ||
      marks.path?.test(path) ||
      marks.byline?.test(item.byline ?? '')
  );
  return marked?.kind ?? (isSigned(item, origin.publisher) ? 'opinion' : 'news');
}
