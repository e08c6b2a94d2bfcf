import { readReport } from '@evenbrief/core/editorial/readReport';
import { isTitleCase, namesIn } from '@evenbrief/core/editorial/text/names';
import { countShared } from '@evenbrief/core/editorial/text/terms';
import { termSet } from '@evenbrief/core/editorial/text/vocabulary';

import type { Development } from '../storage/schema/events.ts';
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
  sign overturn reopen evacuate collapse topple overthrow seize ceasefire`);

/** The terms of each report that earlier drafts read. */
export type Knowledge = ReadonlySet<string>[];

export function knowledgeOf(drafts: Pick<Development, 'drafted'>[]): Knowledge {
  return drafts
    .flatMap(({ drafted }) => Object.values(drafted))
    .flatMap(({ terms }) => (terms.length > 0 ? [new Set(terms)] : []));
}

/** Whether a sentence gives a new figure, turn or name, or is more than a rewording can explain. */
export function isNews({ terms, tokens }: Sentence, knowledge: Knowledge): boolean {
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
  if (added.some((term) => TURNS.has(term))) return true;

  const hasNewName =
    !isTitleCase(tokens) &&
    namesIn(tokens).some((name) => name.every(({ term }) => isUnknown(term)));
  return hasNewName
    ? added.length >= NEW_SHARE_WITH_NAME * terms.size
    : added.length >= Math.max(MIN_NEW_TERMS, NEW_SHARE * terms.size);
}

/** Whether a title gives a turn or a figure that none of the earlier ones has. */
export function takesTurn({ terms }: Sentence, earlier: Sentence[]): boolean {
  return [...terms].some(
    (term) =>
      (TURNS.has(term) || term.startsWith('#')) && !earlier.some((title) => title.terms.has(term))
  );
}

export function bringsNews(report: Report, knowledge: Knowledge): boolean {
  return readReport(report)
    .sentences.slice(0, SENTENCES_READ)
    .some((sentence) => isNews(sentence, knowledge));
}
