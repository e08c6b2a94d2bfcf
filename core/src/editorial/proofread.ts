import { z } from 'zod';

import { readJson } from './readJson.ts';

import type { Source } from '../contract/story.ts';
import type { ModelClient } from '../model/modelClient.ts';
import type { Card } from './types.ts';

export const FAULTS = [
  'unsupported',
  'misleading',
  'outdated',
  'loaded',
  'repeat',
  'unclear',
  'not-news',
] as const;

export interface Objection {
  /** 0 is the headline, and 1 the first fact. */
  line: number;
  text: string;
  fault: (typeof FAULTS)[number];
  reason: string;
}

/** With its sources, the proofreader also sees who published each passage, and when. */
export type ProofCard = Card & { sources?: Source[] };

const answerSchema = z.object({
  cards: z.array(
    z.object({
      card: z.int(),
      faults: z.array(z.object({ line: z.int(), fault: z.enum(FAULTS), reason: z.string() })),
    })
  ),
});

/** One call. For each card its objections, or null if the model did not answer for it. */
export async function proofreadCards(
  cards: ProofCard[],
  { model, signal }: { model: ModelClient; signal?: AbortSignal }
): Promise<(Objection[] | null)[]> {
  const { text } = await model.complete({
    system: `Check each card against its passages. Answer {"cards":[{"card":index,"faults":[{"line":0 for the headline,"fault":"${FAULTS.join('|')}","reason":""}]}]}`,
    user: JSON.stringify({ cards }),
    maxTokens: 2000,
    signal,
  });
  const answers = answerSchema.safeParse(readJson(text)).data?.cards ?? [];
  return cards.map(
    ({ headline, facts }, at) =>
      answers
        .find(({ card }) => card === at)
        ?.faults.map((each) => ({ ...each, text: [headline, ...facts][each.line] ?? '' })) ?? null
  );
}
