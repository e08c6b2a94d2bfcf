import { storySchema } from '@evenbrief/core/contract/story';
import { z } from 'zod';

import { forgetRead } from './readingHistory';
import { createSavedStore } from './savedStore';
import { hasSeen } from './seenLines';

import type { Story } from '@evenbrief/core/contract/story';

export const useWithdrawnStories = createSavedStore({
  name: 'withdrawn-stories',
  version: 1,
  schema: () =>
    z.object({
      /** The stories that the server last listed as withdrawn. */
      ids: z.array(z.string()),
      /** Enough to tell the reader about those that they had read, without repeating a word of them. */
      untold: z.array(storySchema.pick({ category: true, publishedAt: true })),
    }),
  initial: () => ({ ids: [], untold: [] }),
});

export function noteWithdrawals(ids: string[], onPhone: Story[]): void {
  const known = useWithdrawnStories.getState();
  if (ids.join() === known.ids.join()) return;
  const read = onPhone
    .filter(({ id }) => ids.includes(id) && hasSeen(id))
    .map(({ category, publishedAt }) => ({ category, publishedAt }));
  useWithdrawnStories.setState({ ids, untold: [...known.untold, ...read] });
  forgetRead(ids);
}

export function dismissWithdrawal(): void {
  useWithdrawnStories.setState(({ untold }) => ({ untold: untold.slice(1) }));
}
