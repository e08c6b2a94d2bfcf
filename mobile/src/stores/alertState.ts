import { z } from 'zod';

import { createSavedStore } from './savedStore';

export const useAlertState = createSavedStore({
  name: 'alerts',
  version: 1,
  schema: () =>
    z.object({
      isPermissionDenied: z.boolean(),
      hasSeenTopicChoice: z.boolean(),
      lastShown: z
        .object({
          id: z.string(),
          storyId: z.string().default(''),
          at: z.number(),
          /** The headline and the fact, a line each. */
          wording: z.string(),
        })
        .nullable(),
    }),
  initial: () => ({ isPermissionDenied: false, hasSeenTopicChoice: false, lastShown: null }),
});
