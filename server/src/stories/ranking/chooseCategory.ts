import { CATEGORIES } from '@evenbrief/core/contract/categories';

import { deskOf, isDeadly } from './category.ts';
import { bestCategory, scoreClues } from './categoryClues.ts';
import { CATEGORY_EXAMPLES } from './categoryExamples.ts';

import type { Embedder } from '../../models/embedder.ts';
import type { Filed } from './category.ts';
import type { CategoryScores } from './categoryClues.ts';
import type { Category } from '@evenbrief/core/contract/categories';
import type { CheckedStory } from '@evenbrief/core/editorial/types';

/** Each witness shares its votes among the categories. Any two can outvote a third. */
const VOTES = { model: 0.25, desks: 0.7, words: 1.2, meaning: 1 };
const REPORTS_READ = 6;
const LEAD_LENGTH = 250;
const WEIGHT_OF_LEAD = 0.4;
/** Clues of this weight in every title get half of the words' votes. */
const FEW_CLUES = 0.7;
/** A category that is this much closer in meaning than another gets e times its votes. */
const CLEAR_LEAD = 0.04;
/** Meaning casts all its votes when the closest category is this far ahead of the average. */
const SURE_LEAD = 0.15;

type Drafted = Pick<CheckedStory, 'headline' | 'facts' | 'category'>;
type Examples = { category: Category; vectors: Float32Array[] }[];

const examplesByEmbedder = new WeakMap<Embedder, Examples>();

const sum = (values: Iterable<number>): number => [...values].reduce((a, b) => a + b, 0);

async function embedExamples(embedder: Embedder): Promise<Examples> {
  const examples =
    examplesByEmbedder.get(embedder) ??
    (await Promise.all(
      Object.entries(CATEGORY_EXAMPLES).map(async ([category, texts]) => ({
        category: category as Category,
        vectors: await embedder.embed(texts.split(/;\s+/)),
      }))
    ));
  examplesByEmbedder.set(embedder, examples);
  return examples;
}

function cosine(a: Float32Array, b: Float32Array): number {
  let product = 0;
  for (let index = 0; index < a.length; index++) product += (a[index] ?? 0) * (b[index] ?? 0);
  return product;
}

async function scoreMeaning(text: string, embedder: Embedder): Promise<CategoryScores> {
  const examples = await embedExamples(embedder);
  const [story = new Float32Array()] = await embedder.embed([text]);
  const likenesses = examples.map(({ vectors }) => {
    const cosines = vectors.map((vector) => cosine(story, vector)).sort((a, b) => b - a);
    return (sum(cosines.slice(0, 2)) + sum(cosines) / cosines.length) / 3;
  });
  const lead = Math.max(...likenesses) - sum(likenesses) / likenesses.length;
  const odds = likenesses.map((likeness) => Math.exp(likeness / CLEAR_LEAD));
  const scale = Math.min(1, lead / SURE_LEAD) / sum(odds);
  return new Map(examples.map(({ category }, index) => [category, scale * (odds[index] ?? 0)]));
}

/**
 * Small models guess categories badly, so the model's is one vote beside the publishers' desks, the
 * reports' words and the story's meaning.
 */
export async function chooseCategory(
  { headline, facts, category: drafted }: Drafted,
  allReports: Filed[],
  embedder: Embedder
): Promise<Category> {
  const reports = allReports.slice(0, REPORTS_READ);
  const votes: CategoryScores = new Map();
  function cast(scores: Iterable<[Category | undefined, number]>, each: number): void {
    for (const [category, score] of scores)
      if (category) votes.set(category, (votes.get(category) ?? 0) + each * score);
  }

  cast([[CATEGORIES.find((name) => name === drafted), 1]], VOTES.model);
  cast(
    reports.map((report) => [deskOf(report), 1]),
    VOTES.desks / reports.length
  );
  const words = scoreClues(
    reports.flatMap(({ title, text }) => [
      [title, 1],
      [text.slice(0, LEAD_LENGTH), WEIGHT_OF_LEAD],
    ])
  );
  cast(words, VOTES.words / (sum(words.values()) + FEW_CLUES * Math.sqrt(reports.length)));
  const lines = new Set([headline, ...reports.slice(0, 3).map(({ title }) => title), facts[0]]);
  // Grouping reports an embedder that cannot run. A story need not wait for it.
  const meaning = await scoreMeaning([...lines].join('. '), embedder).catch(() => new Map());
  cast(meaning, VOTES.meaning);

  if (reports.some(({ title }) => isDeadly(title))) votes.delete('sports');
  return bestCategory(votes);
}
