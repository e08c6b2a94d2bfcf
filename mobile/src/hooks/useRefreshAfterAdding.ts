import { useEffect } from 'react';

import { MINUTE_MS, SECOND_MS } from '@evenbrief/core/contract/time';

import { refreshFeeds } from '@/services/personal/feeds/refresh';
import { callsWithin } from '@/services/personal/key/allowance';
import { useFollows } from '@/stores/follows';
import { useKeyState } from '@/stores/keyState';

/** By the number of recent calls since the key was checked. */
const DELAYS_MS = [SECOND_MS, 4 * SECOND_MS, 20 * SECOND_MS];
const LONGEST_DELAY_MS = MINUTE_MS;
const RECENT_MS = 15 * MINUTE_MS;

const refresh = (): void => void refreshFeeds('opening');

function delayMs(): number {
  const checkedAt = Date.parse(useKeyState.getState().checkedAt ?? '');
  const calls = callsWithin(RECENT_MS).filter((at) => at > checkedAt);
  return DELAYS_MS[calls.length] ?? LONGEST_DELAY_MS;
}

/**
 * The first city or topic gets its stories at once. Later ones wait for a longer and longer pause,
 * or for the reader to leave the screen, so that adding thirty does not cost thirty calls.
 */
export function useRefreshAfterAdding(): void {
  const follows = useFollows();
  useEffect(() => {
    const timer = setTimeout(refresh, delayMs());
    return () => clearTimeout(timer);
  }, [follows]);
  useEffect(() => refresh, []);
}
