import { readReport } from '@evenbrief/core/editorial/readReport';
import { isTitleCase, namesIn } from '@evenbrief/core/editorial/text/names';
import { countShared, readSentence } from '@evenbrief/core/editorial/text/terms';
import { termSet } from '@evenbrief/core/editorial/text/vocabulary';

import { isTelling } from './grouping/cluster.ts';
import { isProspect } from './prospects.ts';

import type { Development } from '../storage/schema/events.ts';
import type { EventReport } from './eventReports.ts';
import type { Sentence } from '@evenbrief/core/editorial/text/terms';
import type { Report } from '@evenbrief/core/editorial/types';

/** A long event's reports hold nearly every word between them, so only the closest few are asked. */
const CLOSEST_REPORTS = 4;
/** The title and about as much as the model is shown. */
const SENTENCES_READ = 6;
const NEW_SHARE = 0.65;
const NEW_SHARE_WITH_NAME = 0.4;
const MIN_NEW_TERMS = 4;

/** One such word can be the whole news: "Police arrest suspect" after "Police seek suspect". */
const TURNS = termSet(`arrest charge indict convict acquit sentence pardon release rescue die kill
  resign oust impeach appoint elect flee capture surrender withdraw lift cancel approve reject veto
  sign overturn reopen evacuate collapse topple overthrow seize ceasefire win lose survive`);

export const isTurn = (term: string): boolean => TURNS.has(term);
export const isTurnOrFigure = (term: string): boolean => isTurn(term) || term.startsWith('#');

/** The terms of each report that earlier drafts read. */
export type Knowledge = ReadonlySet<string>[];

/** What sentences make known. A turn that they only foresee is still news when it comes. */
export function settledTerms(sentences: Sentence[]): string[] {
  return sentences.flatMap(({ text, terms }) =>
    [...terms].filter((term) => !TURNS.has(term) || !isProspect(text))
  );
}

export function knowledgeOf(drafts: Pick<Development, 'drafted'>[]): Knowledge {
  return drafts
    .flatMap(({ drafted }) => Object.values(drafted))
    .flatMap(({ terms }) => (terms.length > 0 ? [new Set(terms)] : []));
}

/** Whether a sentence gives a new figure, turn or name, or is more than a rewording can explain. */
export function isNews({ text, terms, tokens }: Sentence, knowledge: Knowledge): boolean {
  const isUnknown = (term: string): boolean => !knowledge.some((known) => known.has(term));
  if (tokens.some(({ figure, term }) => figure && isUnknown(term))) return true;

  const closest = knowledge
    .map((known) => ({ known, shared: countShared(terms, known) }))
    .sort((a, b) => b.shared - a.shared)
    .slice(0, CLOSEST_REPORTS);
  // A rewrite on a later day has to name the day.
  const added = [...terms].filter(
    (term) => !term.startsWith('@') && !closest.some(({ known }) => known.has(term))
  );
  if (added.some((term) => TURNS.has(term)) && !isProspect(text)) return true;

  const hasNewName =
    !isTitleCase(tokens) &&
    namesIn(tokens).some((name) => name.every(({ term }) => isUnknown(term)));
  return hasNewName
    ? added.length >= NEW_SHARE_WITH_NAME * terms.size
    : added.length >= Math.max(MIN_NEW_TERMS, NEW_SHARE * terms.size);
}

/** Whether a title gives a turn or a figure that none of the earlier ones has. */
export function takesTurn(
  { terms }: Sentence,
  earlier: Sentence[],
  counts = isTurnOrFigure
): boolean {
  const told = new Set(settledTerms(earlier));
  return [...terms].some((term) => counts(term) && !told.has(term));
}

export function bringsNews(report: Report, knowledge: Knowledge): boolean {
  return readReport(report)
    .sentences.slice(0, SENTENCES_READ)
    .some((sentence) => isNews(sentence, knowledge));
}

/** A report's title, and any turn or figure in its opening sentences. */
export function leadingTerms(report: Report, sentences = 0): string[] {
  const { title, body } = readReport(report);
  return [
    ...settledTerms(title ? [title] : []),
    ...settledTerms(body.slice(0, sentences)).filter(isTurnOrFigure),
  ];
}

/**
 * The terms with which at least so many newsrooms lead. Each side piece on a big story finds words of
 * its own, whereas real news puts the same new words into several titles.
 */
export function agreedTerms(reports: EventReport[], least: number, sentences = 0): string[] {
  const newsrooms = new Map<string, Set<string>>();
  for (const report of reports) {
    for (const term of leadingTerms(report, sentences))
      newsrooms.set(term, (newsrooms.get(term) ?? new Set()).add(report.newsroom));
  }
  return [...newsrooms].flatMap(([term, { size }]) =>
    size >= least && isTelling(term) ? term : []
  );
}

/** The reports whose titles give a turn that this fact gives. */
export function confirming<Item extends Report>(fact: string, reports: Item[]): Item[] {
  const turns = settledTerms([readSentence(fact)]).filter(isTurn);
  return reports.filter((report) => leadingTerms(report).some((term) => turns.includes(term)));
}
