import { ModelError } from '@evenbrief/core/model/modelClient';

import { meteredModel } from '../models/meteredModel.ts';
import { readDecisions } from './answer.ts';
import { editorRequest } from './prompt.ts';

import type { Context } from '../services.ts';
import type { EditorData } from './prompt.ts';
import type { ModelClient } from '@evenbrief/core/model/modelClient';

const item = (n: number, by: string, title: string) => ({
  n,
  time: '01-01 11:00',
  by: `${by}, global`,
  title,
});

/** Items 1 and 3 are one new event, item 2 is the story that exists, and item 4 is another event. */
export const PLAIN_BRIEFING: EditorData = {
  now: '2020-01-01 12:00',
  countries: [],
  threads: [],
  stories: [
    {
      id: 's1',
      time: '01-01 09:00',
      event: 'Japanese central bank raises interest rates',
      consequence: 5,
    },
  ],
  groups: [
    { items: [item(1, 'Post', 'Railway bridge collapses in Portugal, killing 40 people')] },
    { items: [item(2, 'Herald', 'Interest rates raised by Japanese central bank')] },
    { items: [item(3, 'Courier', 'Forty people killed as railway bridge collapses in Portugal')] },
    { items: [item(4, 'Signal', 'Ethiopia and Eritrea sign peace treaty')] },
  ],
};

const provenModels = new WeakSet<ModelClient>();

/**
 * A weak model can give answers that are well formed and meaningless, which would skip real news
 * for good. So each process first sets it an easy case. Rejects with a `ModelError` if it fails.
 */
export async function requireAbleEditor(context: Context): Promise<void> {
  if (provenModels.has(context.model)) return;
  const request = { ...editorRequest(PLAIN_BRIEFING), signal: context.signal };
  const { text } = await meteredModel(context).complete(request);
  const decisions = readDecisions(text, {
    items: new Map([1, 2, 3, 4].map((n) => [n, n])),
    storyIds: new Map([['s1', 's1']]),
  }).map(({ kind, items }) => `${kind} ${items.toSorted().join(' ')}`);

  const seesTheRepeat = decisions.includes('same 2') || decisions.includes('update 2');
  if (!decisions.includes('new 1 3') || !seesTheRepeat) {
    throw new ModelError('bad-answer', 'It cannot sort four plain reports into their events.');
  }
  provenModels.add(context.model);
}
