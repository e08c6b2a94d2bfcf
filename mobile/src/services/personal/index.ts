import { onlineManager } from '@tanstack/react-query';

import { useKeyState } from '@/stores/keyState';
import { usePreferences } from '@/stores/preferences';

import { onForeground } from '../network';
import { refreshFeeds } from './feeds/refresh';
import { clearLeftoverKey, removeKey } from './key/savedKey';

import type { KeyState } from '@/stores/keyState';

/** A timer may fire a moment early by the wall clock. */
const TIMER_SLACK_MS = 250;

/** Keeps cities and topics fresh while the app is open. Returns a way to stop. */
export function startPersonalFeeds(): () => void {
  const refreshStale = (): void => void refreshFeeds('opening');
  let quotaTimer: ReturnType<typeof setTimeout> | undefined;

  function resumeAfterQuota({ status, waitUntil }: KeyState): void {
    clearTimeout(quotaTimer);
    // Once the wait is over, a try that fails for another reason must not be repeated at once.
    if (status === 'quota' && waitUntil + TIMER_SLACK_MS > Date.now())
      quotaTimer = setTimeout(refreshStale, waitUntil - Date.now() + TIMER_SLACK_MS);
  }

  const stops = [
    onForeground(refreshStale),
    onlineManager.subscribe((isOnline) => isOnline && refreshStale()),
    useKeyState.subscribe(resumeAfterQuota),
    usePreferences.subscribe(({ scope, country }, before) => {
      if (scope !== before.scope || country !== before.country) refreshStale();
    }),
    () => clearTimeout(quotaTimer),
  ];
  resumeAfterQuota(useKeyState.getState());
  // A keychain that cannot be cleared now is tried again at the next launch.
  clearLeftoverKey().then(refreshStale, refreshStale);
  return () => stops.forEach((stop) => stop());
}

export function refreshPersonalFeeds(): Promise<void> {
  return refreshFeeds('pull');
}

/** Deletes the key and ends all work on it. The saved stores empty themselves. */
export function resetPersonal(): Promise<void> {
  return removeKey();
}
