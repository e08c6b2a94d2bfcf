import { timestampSchema } from '@evenbrief/core/contract/fields';
import { z } from 'zod';

import { createSavedStore } from './savedStore';

/** When the newest story on show was published, in this visit and in the one before. */
export const useVisits = createSavedStore({
  name: 'visits',
  version: 1,
  schema: () =>
    z.object({ current: timestampSchema.nullable(), previous: timestampSchema.nullable() }),
  initial: () => ({ current: null, previous: null }),
});

export function beginVisit(): void {
  useVisits.setState(({ current }) => ({ previous: current }));
}

export function noteNewestShown(publishedAt: string): void {
  if (publishedAt > (useVisits.getState().current ?? '')) {
    useVisits.setState({ current: publishedAt });
  }
}
