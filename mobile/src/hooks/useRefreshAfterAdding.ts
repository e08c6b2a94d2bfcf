import { useEffect } from 'react';

import { MINUTE_MS, SECOND_MS } from '@evenbrief/core/contract/time';

import { refreshFeeds } from '@/services/personal/feeds/refresh';
import { callsWithin } from '@/services/personal/key/allowance';
import { useFollows } from '@/stores/follows';

/** By the number of calls in the last few minutes. One of those may be the key's check. */
const DELAYS_MS = [SECOND_MS, SECOND_MS, 4 * SECOND_MS, 20 * SECOND_MS];
const LONGEST_DELAY_MS = MINUTE_MS;

const refresh = (): void => void refreshFeeds('opening');

/**
 * The first city or topic gets its stories at once. Later ones wait for a longer and longer pause,
 * or for the reader to leave the screen, so that adding thirty does not cost thirty calls.
 */
export function useRefreshAfterAdding(): void {
  const follows = useFollows();
  useEffect(() => {
    const timer = setTimeout(
      refresh,
      DELAYS_MS[callsWithin(15 * MINUTE_MS).length] ?? LONGEST_DELAY_MS
    );
    return () => clearTimeout(timer);
  }, [follows]);
  useEffect(() => refresh, []);
}
