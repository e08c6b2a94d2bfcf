import { z } from 'zod';

import { tidyText } from '../contract/fields.ts';
import { normaliseCategory } from './categories.ts';
import { readJsonParts } from './readJson.ts';
import { splitSentences } from './text/sentences.ts';

import type { Category } from '../contract/categories.ts';

export interface DraftLine {
  text: string;
  /** The numbers of the prompt's sentences that it claims to rest on. */
  cites: number[];
}

/** A story as the model wrote it. Nothing in it has been checked. */
export interface Draft {
  headline: DraftLine;
  facts: DraftLine[];
  spareHeadline?: DraftLine;
  /** Undefined if the answer has no such list, as one in the spec's shape has not. */
  spareFacts?: DraftLine[];
  category: Category;
  sourceIdx: number[];
  /** The earlier lines that the model holds to be no longer true. */
  outdated: string[];
  /** The prompt's label for the recent story that this one updates. */
  updates: string;
}

export interface Answer {
  drafts: Draft[];
  /** The model closed its list, so it left out on purpose whatever is missing. */
  isComplete: boolean;
}

const MAX_DRAFTED_FACTS = 10;
const MAX_DEPTH = 5;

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

function toFacts(facts: string[], cites: number[][]): DraftLine[] {
  return facts
    .flatMap((fact, at) =>
      splitSentences(fact).map((text) => ({
        text: withoutConnective(text),
        cites: cites[at] ?? [],
      }))
    )
    .slice(0, MAX_DRAFTED_FACTS);
}

const textSchema = z.string().transform(plainText).catch('');
/** Models give a number as a number or as text. Anything else becomes one that matches nothing. */
export const indexSchema = z
  .union([z.int(), z.string().regex(/^\d+$/).transform(Number)])
  .catch(-1);
const indexesSchema = z.union([z.array(indexSchema), z.int().transform((one) => [one])]).catch([]);
const draftSchema = z
  .object({
    headline: textSchema,
    facts: z.array(textSchema),
    category: textSchema.transform((name) => normaliseCategory(name) ?? 'society'),
    sourceIdx: indexesSchema,
    headlineCites: indexesSchema,
    factCites: z.array(indexesSchema).catch([]),
    spareHeadline: textSchema,
    spareHeadlineCites: indexesSchema,
    spareFacts: z.array(textSchema).optional().catch(undefined),
    spareCites: z.array(indexesSchema).catch([]),
    outdated: z.array(textSchema).catch([]),
    updates: textSchema,
  })
  .transform(({ category, sourceIdx, outdated, updates, ...lines }): Draft => ({
    category,
    sourceIdx,
    outdated,
    updates,
    headline: { text: lines.headline, cites: lines.headlineCites },
    facts: toFacts(lines.facts, lines.factCites),
    ...(lines.spareHeadline && {
      spareHeadline: { text: lines.spareHeadline, cites: lines.spareHeadlineCites },
    }),
    ...(lines.spareFacts && { spareFacts: toFacts(lines.spareFacts, lines.spareCites) }),
  }));
const listSchema = z.union([z.array(z.unknown()), z.object({ stories: z.array(z.unknown()) })]);

function draftsIn(value: unknown, depth = 0): Draft[] {
  if (typeof value !== 'object' || value === null || depth > MAX_DEPTH) return [];
  const draft = draftSchema.safeParse(value).data;
  return draft ? [draft] : Object.values(value).flatMap((inner) => draftsIn(inner, depth + 1));
}

/** Reads `{stories: […]}`, a bare list or a lone story out of whatever else the model wrote. */
export function readAnswer(text: string): Answer {
  const parts = readJsonParts(text);
  return {
    drafts: parts.flatMap(({ value }) => draftsIn(value)),
    isComplete: parts.some(({ value, isWhole }) => isWhole && listSchema.safeParse(value).success),
  };
}
