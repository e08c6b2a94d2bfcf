import { z } from 'zod';

import { tidyText } from '../contract/fields.ts';
import { normaliseCategory } from './categories.ts';
import { splitSentences } from './text/sentences.ts';

import type { Category } from '../contract/categories.ts';

/** A story as the model wrote it. Nothing in it has been checked. */
export interface Draft {
  headline: string;
  facts: string[];
  category: Category;
  sourceIdx: number[];
}

export interface Answer {
  drafts: Draft[];
  /** The model closed its list, so it left out on purpose whatever is missing. */
  isComplete: boolean;
}

const MAX_ANSWER_LENGTH = 200_000;
const MAX_DRAFTED_FACTS = 10;
const MAX_DEPTH = 6;
const MUSING = /<(think|thinking|reasoning)>[\s\S]*?(?:<\/\1>|$)/gi;
// A string never spans lines here, so a stray quotation mark cannot hide the rest of the answer.
const STRING_OR_BRACE = /\\["\\]|"(?:[^"\\\n]|\\.)*"(?=\s*[:,\]}])|[{}]/g;

/** Takes off the bullets, wrapping quotation marks, credits and citations that models add. */
function plainText(text: string): string {
  return tidyText(text)
    .replace(/^(?:[-*•,]|\d[.)]) /, '')
    .replace(/^(".*")\.? [-–] [\p{L} ]{2,30}$/u, '$1')
    .replace(/^"+([^"]*(?: "[^"]*"[^"]*)?)"$/, '$1')
    .replace(/^'((?:[^']|'(?=\w))*)'?$/, '$1')
    .replace(/\*\*| ?\[\d+(?:, ?\d+)*\]| ?\((?:source|idx|report)s?:? [\d, ]+\)/gi, '');
}

/** A fact stands alone, so a word that tied it to the sentence before it can go. */
function withoutConnective(fact: string): string {
  return fact.replace(/^(?:But|And|However,|Meanwhile,|Additionally,) (.)/, (_, first: string) =>
    first.toUpperCase()
  );
}

const textSchema = z.string().transform(plainText).catch('');
const indexSchema = z.union([z.int(), z.string().regex(/^\d+$/).transform(Number)]).catch(-1);
const draftSchema = z.object({
  headline: textSchema,
  facts: z
    .array(textSchema)
    .transform((facts) =>
      facts.flatMap(splitSentences).slice(0, MAX_DRAFTED_FACTS).map(withoutConnective)
    ),
  category: textSchema.transform((name) => normaliseCategory(name) ?? 'society'),
  sourceIdx: z.array(indexSchema).catch([]),
});
const listSchema = z.object({ stories: z.array(z.unknown()) });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.replace(/(["\d\]}]),(?=\s*[\]}])/g, '$1'));
  } catch {
    return undefined;
  }
}

/** Every balanced `{…}` that is valid JSON, so that a broken story costs only itself. */
function objectsIn(text: string): unknown[] {
  const objects: unknown[] = [];
  let starts: number[] = [];
  for (const { 0: mark, index } of text.matchAll(STRING_OR_BRACE)) {
    if (mark === '{') starts = [...starts.slice(-MAX_DEPTH), index];
    const start = mark === '}' ? starts.pop() : undefined;
    if (start !== undefined) objects.push(parseJson(text.slice(start, index + 1)));
  }
  return objects;
}

/** Reads `{stories: […]}`, a bare list or a lone story out of whatever else the model wrote. */
export function readAnswer(text: string): Answer {
  const answer = text.slice(0, MAX_ANSWER_LENGTH).replace(MUSING, '');
  const objects = objectsIn(answer);
  return {
    drafts: objects.flatMap((object) => draftSchema.safeParse(object).data ?? []),
    isComplete:
      objects.some((object) => listSchema.safeParse(object).success) ||
      Array.isArray(parseJson(answer)),
  };
}
