import { briefsSchema } from '@evenbrief/core/contract/brief';
import { z } from 'zod';
import { create } from 'zustand';

import { createSavedStore } from './savedStore';

export type DownloadState = 'downloading' | 'saved' | 'failed';

/** The briefs as the server last listed them. */
export const useBriefList = createSavedStore({
  name: 'briefs',
  version: 1,
  schema: () => briefsSchema.extend({ etag: z.string().nullable() }),
  initial: () => ({ briefs: [], etag: null }),
});

/** How the last request for the list went. Only an answer shows that a brief is not ready. */
export const useBriefListCheck = create<'pending' | 'answered' | 'failed'>(() => 'pending');

/** By brief id. */
export const useDownloads = create<Partial<Record<string, DownloadState>>>(() => ({}));
