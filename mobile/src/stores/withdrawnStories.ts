import { z } from 'zod';

import { createSavedStore } from './savedStore';

/** The stories that the server last listed as withdrawn. */
export const useWithdrawnStories = createSavedStore({
  name: 'withdrawn-stories',
  version: 1,
  schema: z.object({ ids: z.array(z.string()) }),
  initial: () => ({ ids: [] }),
});
