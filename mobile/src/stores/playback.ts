import { z } from 'zod';
import { create } from 'zustand';

import { bookmarkSchema } from '@/services/savedSchemas';

import { createSavedStore } from './savedStore';

import type { Brief } from '@evenbrief/core/contract/brief';

export type PlaybackStatus = 'idle' | 'loading' | 'playing' | 'paused' | 'ended' | 'error';

const BOOKMARKS_KEPT = 14;

export type Bookmark = z.infer<typeof bookmarkSchema>;

export const usePlayback = create<{ brief: Brief | null; status: PlaybackStatus }>(() => ({
  brief: null,
  status: 'idle',
}));

/** In seconds. A store of its own, so that a tick reaches only what shows the time. */
export const usePosition = create<number>(() => 0);

/** What playback remembers across restarts. */
export const useListening = createSavedStore({
  name: 'listening',
  version: 1,
  schema: () =>
    z.object({
      /** The latest first. */
      bookmarks: z.array(bookmarkSchema),
      /** Whether the latest brief is still in the player bar. */
      isDocked: z.boolean(),
      speed: z.number(),
    }),
  initial: () => ({ bookmarks: [], isDocked: false, speed: 1 }),
});

/** Whether the reader expects to be hearing the brief. */
export const isRunning = (status: PlaybackStatus): boolean =>
  status === 'playing' || status === 'loading';

type Slot = Pick<Brief, 'country' | 'date'>;

/** A brief that is made again gets a new id, but keeps its country and date. */
export const isSameSlot = (a: Slot, b: Slot): boolean =>
  a.country === b.country && a.date === b.date;

export const bookmarkOf = (bookmarks: Bookmark[], brief: Brief): Bookmark | undefined =>
  bookmarks.find((bookmark) => isSameSlot(bookmark, brief));

export function saveBookmark(brief: Brief, positionSec: number, isFinished = false): void {
  const { id: briefId, country, date, chapters } = brief;
  const storyId = chapters.find((chapter) => positionSec < chapter.endSec)?.storyId;
  useListening.setState(({ bookmarks }) => ({
    isDocked: !isFinished,
    bookmarks: [
      { briefId, country, date, positionSec, storyId, isFinished },
      ...bookmarks.filter((bookmark) => !isSameSlot(bookmark, brief)),
    ].slice(0, BOOKMARKS_KEPT),
  }));
}

export function bookmarkedPosition(brief: Brief): number {
  const bookmark = bookmarkOf(useListening.getState().bookmarks, brief);
  if (!bookmark || bookmark.isFinished) return 0;
  if (bookmark.briefId === brief.id) return bookmark.positionSec;
  return brief.chapters.find((chapter) => chapter.storyId === bookmark.storyId)?.startSec ?? 0;
}
