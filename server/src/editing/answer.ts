import { countrySchema, tidyText } from '@evenbrief/core/contract/fields';
import { normaliseCategory } from '@evenbrief/core/editorial/categories';
import { readJson } from '@evenbrief/core/editorial/readJson';
import { shorten } from '@evenbrief/core/editorial/text/shorten';
import { z } from 'zod';

import type { StoryRecord } from '../storage/schema/storyRecords.ts';

const EVENT_LENGTH = 200;

export type Labels = Pick<StoryRecord, 'event' | 'category' | 'scope' | 'country' | 'consequence'>;

export type Decision<Item> = { items: Item[] } & (
  | { kind: 'skip' | 'wait' }
  | { kind: 'same'; storyId: string }
  | { kind: 'update'; storyId: string; labels: Labels; thread?: string }
  /** `storyId` is an earlier story on the same subject. */
  | { kind: 'new'; storyId?: string; labels: Labels; thread?: string }
);

const regionNames = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });

const wholeNumber = z
  .union([z.number(), z.string().trim().min(1)])
  .transform(Number)
  .pipe(z.int());
const anyList = z.array(z.unknown()).catch([]);
const optionalText = z.string().transform(tidyText).optional().catch(undefined);

const citationSchema = z.object({ items: anyList, story: optionalText });
const newsSchema = citationSchema.extend({
  event: z.string().transform(tidyText).pipe(z.string().min(1)),
  thread: optionalText,
  category: optionalText,
  country: countrySchema
    // Turns UK into GB.
    .transform((code) => new Intl.Locale(`und-${code}`).region ?? code)
    .refine((code) => code !== 'ZZ' && regionNames.of(code) !== undefined)
    .nullable()
    .catch(null),
  scope: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.enum(['global', 'national'])),
  consequence: wholeNumber.pipe(z.int().min(0).max(10)),
});
const answerSchema = z
  .object({ update: anyList, new: anyList, same: anyList, wait: anyList, skip: anyList })
  .partial()
  .catch({});

/**
 * The decisions that are sound: they cite items and stories that were shown, and every value is in
 * its range. An item that no such decision cites stays unjudged.
 */
export function readDecisions<Item>(
  text: string,
  shown: { items: Map<number, Item>; storyIds: Map<string, string> }
): Decision<Item>[] {
  const answer = answerSchema.parse(readJson(text));
  const unclaimed = new Map(shown.items);
  const decisions: Decision<Item>[] = [];
  const idOf = (story = ''): string | undefined => shown.storyIds.get(story.toLowerCase());

  /** An item that is cited twice goes to the first decision. */
  function claim(numbers: unknown[]): Item[] {
    return numbers.flatMap((value) => {
      const n = wholeNumber.safeParse(value).data ?? 0;
      const item = unclaimed.get(n);
      unclaimed.delete(n);
      return item === undefined ? [] : [item];
    });
  }

  for (const kind of ['update', 'new'] as const) {
    for (const entry of answer[kind] ?? []) {
      const { data } = newsSchema.safeParse(entry);
      if (!data || (data.scope === 'national' && !data.country)) continue;
      const { scope, country, consequence, thread } = data;
      const category = normaliseCategory(data.category ?? '');
      const event = shorten(data.event, EVENT_LENGTH);
      const news = { labels: { event, category, scope, country, consequence }, thread };
      const storyId = idOf(data.story);
      if (kind === 'new') decisions.push({ kind, storyId, ...news, items: claim(data.items) });
      else if (storyId) decisions.push({ kind, storyId, ...news, items: claim(data.items) });
    }
  }
  for (const entry of answer.same ?? []) {
    const { data } = citationSchema.safeParse(entry);
    const storyId = idOf(data?.story);
    if (data && storyId) decisions.push({ kind: 'same', storyId, items: claim(data.items) });
  }
  for (const kind of ['wait', 'skip'] as const) {
    decisions.push({ kind, items: claim(answer[kind] ?? []) });
  }
  return decisions.filter(({ items }) => items.length > 0);
}
