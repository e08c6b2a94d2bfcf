import { foldText, spacedWords } from '../../filtering/phrases.ts';
import { findQuotations } from '../text/quotations.ts';

import type { Sentence } from '../text/terms.ts';
import type { Passage } from './check.ts';

const RELATIVE_DATE = /\b(?:last|next|this) (?:night|week|weekend|month|year)\b/g;

function hasWords({ sentences }: Passage, words: string): boolean {
  return sentences.some(({ text }) => spacedWords(text).includes(spacedWords(words)));
}

export function quotationFault(claim: Sentence, passage: Passage): string | null {
  const invented = findQuotations(claim.text)
    // Style decides on which side of the closing mark a comma or full stop goes.
    .map((quotation) => quotation.replace(/[.,;!?]\s?$/, ''))
    .find((quotation) => !hasWords(passage, quotation));
  return invented ? `The source does not have the exact words "${invented}".` : null;
}

export function dateFault(claim: Sentence, passage: Passage): string | null {
  const invented =
    claim.tokens.find(({ kind, term }) => kind === 'date' && !passage.terms.has(term))?.written ??
    foldText(claim.text)
      .match(RELATIVE_DATE)
      ?.find((date) => !hasWords(passage, date));
  return invented ? `The source does not give the date "${invented}".` : null;
}
