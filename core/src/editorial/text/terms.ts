import { tokenise } from './tokens.ts';

import type { Token } from './tokens.ts';

/** A sentence read once, so that every check can use it. */
export interface Sentence {
  text: string;
  tokens: Token[];
  terms: ReadonlySet<string>;
}

export function termsIn(tokens: Token[]): string[] {
  return tokens.map((token) => token.term).filter(Boolean);
}

/** Stems without stop words. A figure is `#` and its value, and a day or month `@` and its name. */
export function contentTerms(text: string): string[] {
  return termsIn(tokenise(text));
}

export function readSentence(text: string): Sentence {
  const tokens = tokenise(text);
  return { text, tokens, terms: new Set(termsIn(tokens)) };
}

export function countShared(terms: Iterable<string>, others: ReadonlySet<string>): number {
  let shared = 0;
  for (const term of terms) if (others.has(term)) shared += 1;
  return shared;
}

/** The share of `terms` that `others` has too, from 0 to 1. */
export function coverage(terms: ReadonlySet<string>, others: ReadonlySet<string>): number {
  return terms.size === 0 ? 0 : countShared(terms, others) / terms.size;
}

export function allTerms(sentences: Sentence[]): ReadonlySet<string> {
  return new Set(sentences.flatMap((sentence) => [...sentence.terms]));
}
