import { useSyncExternalStore } from 'react';

import { notifyManager } from '@tanstack/react-query';

import { queryClient } from '@/services/queryClient';
import { cachedDays } from '@/services/timeline/dayQueries';

import type { HeldDay } from '@/services/timeline/dayQueries';

const subscribe = (onChange: () => void): (() => void) =>
  queryClient.getQueryCache().subscribe(notifyManager.batchCalls(onChange));

/** The days that are in memory. It fetches nothing. */
export function useCachedDays(): ReadonlyMap<string, HeldDay> {
  return useSyncExternalStore(subscribe, cachedDays);
}
