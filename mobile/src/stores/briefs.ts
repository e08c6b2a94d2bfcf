import { briefSchema, briefsSchema } from '@evenbrief/core/contract/brief';
import { z } from 'zod';
import { create } from 'zustand';

import { createSavedStore } from './savedStore';

import type { Brief } from '@evenbrief/core/contract/brief';

export type DownloadState = 'downloading' | 'saved' | 'failed';

/** The server's last list of briefs. */
export const useBriefList = createSavedStore({
  name: 'briefs',
  version: 1,
  schema: () =>
    briefsSchema.extend({
      etag: z.string().nullable(),
      /** Briefs that are saved on the phone, from editions that the reader had before. */
      others: z.array(briefSchema),
    }),
  initial: () => ({ briefs: [], etag: null, others: [] }),
});

/** A day's brief: the wanted country's if the phone has it, or else the one that was last listed. */
export function briefOn(
  { briefs, others }: { briefs: Brief[]; others: Brief[] },
  day: string,
  wantedCountry: string
): Brief | undefined {
  return (
    [...briefs, ...others].find(({ date, country }) => date === day && country === wantedCountry) ??
    briefs.find(({ date }) => date === day)
  );
}

/** How the last request for the list went. Only an answer or a 404 shows that a brief is not ready. */
export const useBriefListCheck = create<'pending' | 'answered' | 'notFound' | 'failed'>(
  () => 'pending'
);

/** By brief id. */
export const useDownloads = create<Partial<Record<string, DownloadState>>>(() => ({}));

export const isSaved = (briefId: string): boolean => useDownloads.getState()[briefId] === 'saved';
