import { timestampSchema } from '@evenbrief/core/contract/fields';
import { z } from 'zod';

import { forgetRead } from './readingHistory';
import { createSavedStore } from './savedStore';
import { forgetSeen, sightingOf } from './seenLines';

import type { Story } from '@evenbrief/core/contract/story';

/** Whatever the phone still knew of a story when it was withdrawn. */
export interface Withdrawal {
  id?: string;
  headline?: string;
  category?: string;
  publishedAt?: string;
  /** Its reports, by which a story that it was merged into can be found. */
  urls?: string[];
}

export const useWithdrawnStories = createSavedStore<{ ids: string[]; untold: Withdrawal[] }>({
  name: 'withdrawn-stories',
  version: 1,
  schema: () =>
    z.object({
      /** The stories that the server last listed as withdrawn. */
      ids: z.array(z.string()),
      /** Those that had reached the reader, until the notice is dismissed. */
      untold: z.array(
        z
          .object({
            id: z.string(),
            headline: z.string(),
            category: z.string(),
            publishedAt: timestampSchema,
            urls: z.array(z.string()),
          })
          .partial()
      ),
    }),
  initial: () => ({ ids: [], untold: [] }),
});

/** A story that was only heard, or that has left the phone, is named by the record of its lines. */
export function noteWithdrawals(ids: string[], onPhone: Story[]): void {
  const known = useWithdrawnStories.getState();
  if (ids.join() === known.ids.join()) return;
  const untold = ids.flatMap((id): Withdrawal[] => {
    const sighting = sightingOf(id);
    const story = onPhone.find((each) => each.id === id);
    const headline = sighting?.headline ?? story?.headline;
    if (!sighting || !headline || known.ids.includes(id)) return [];
    const urls = story?.sources.map(({ url }) => url);
    return [{ id, headline, category: story?.category, publishedAt: story?.publishedAt, urls }];
  });
  useWithdrawnStories.setState({ ids, untold: [...known.untold, ...untold] });
  forgetRead(ids);
  forgetSeen(ids);
}

/** The operator can restore a story, and its notice must not then stand above it. */
export function notePublished(stories: Story[]): void {
  const { untold } = useWithdrawnStories.getState();
  const stillTrue = untold.filter(({ id }) => !stories.some((story) => story.id === id));
  if (stillTrue.length < untold.length) useWithdrawnStories.setState({ untold: stillTrue });
}

export function dismissWithdrawal(withdrawal: Withdrawal): void {
  useWithdrawnStories.setState(({ untold }) => ({
    untold: untold.filter((each) => each !== withdrawal),
  }));
}
