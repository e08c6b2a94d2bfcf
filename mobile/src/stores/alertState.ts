import { z } from 'zod';

import { createSavedStore } from './savedStore';

export const useAlertState = createSavedStore({
  name: 'alerts',
  version: 1,
  schema: () =>
    z.object({
      isPermissionDenied: z.boolean(),
      hasSeenTopicChoice: z.boolean(),
      lastShown: z.object({ id: z.string(), at: z.number(), wording: z.string() }).nullable(),
    }),
  initial: () => ({ isPermissionDenied: false, hasSeenTopicChoice: false, lastShown: null }),
});
