import { z } from 'zod';

import { createSavedStore } from './savedStore';

/** How the front page is laid out. The server has no use for it, so it is not in the profile. */
export const useLayout = createSavedStore({
  name: 'layout',
  version: 1,
  schema: () => z.object({ isHeadlinesOnly: z.boolean() }),
  holdsChoices: true,
  initial: () => ({ isHeadlinesOnly: false }),
});
