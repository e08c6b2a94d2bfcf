import { MINUTE_MS } from '@evenbrief/core/contract/time';
import { focusManager } from '@tanstack/react-query';
import { z } from 'zod';

import { createSavedStore } from './savedStore';

/** A shorter absence, such as reading a source or taking a call, does not end a visit. */
const VISIT_GAP_MS = 30 * MINUTE_MS;

const initial = () => ({ startedAt: 0, activeAt: 0, lookedAt: null, lookedBeforeAt: null });

/** Times are in milliseconds. They are saved, because a phone may end the app during a visit. */
export const useVisits = createSavedStore({
  name: 'visits',
  version: 2,
  schema: () =>
    z.object({
      startedAt: z.number(),
      /** When the app was last in front. */
      activeAt: z.number(),
      /** When the newest news that the reader has had on screen was fetched. */
      lookedAt: z.number().nullable(),
      /** What `lookedAt` was when this visit began. */
      lookedBeforeAt: z.number().nullable(),
    }),
  migrations: {
    2: ({ current }: { current: string | null }) => ({
      ...initial(),
      lookedAt: current === null ? null : Date.parse(current),
    }),
  },
  initial,
});

/** Begins a visit, unless the reader was here a short while ago. */
export function arrive(): void {
  const { activeAt, lookedAt } = useVisits.getState();
  const now = Date.now();
  // A clock that was set back begins one too, so that no visit starts in the future.
  if (now >= activeAt && now - activeAt < VISIT_GAP_MS) return;
  useVisits.setState({ startedAt: now, activeAt: now, lookedBeforeAt: lookedAt });
}

/** Follows the reader's comings and goings. Returns a way to stop. */
export function watchVisits(): () => void {
  function stay(): void {
    arrive();
    useVisits.setState({ activeAt: Date.now() });
  }
  stay();
  // An app that is killed gets no word of leaving.
  const timer = setInterval(() => focusManager.isFocused() && stay(), MINUTE_MS);
  const stopListening = focusManager.subscribe(stay);
  // A reset empties the store, and the next minute must not begin a visit that follows this one.
  const stopWatching = useVisits.subscribe(({ startedAt }) => startedAt === 0 && arrive());
  return () => {
    clearInterval(timer);
    stopListening();
    stopWatching();
  };
}

export function noteLooked(fetchedAt: number): void {
  if (fetchedAt !== useVisits.getState().lookedAt) useVisits.setState({ lookedAt: fetchedAt });
}
