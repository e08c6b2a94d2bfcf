import { useSyncExternalStore } from 'react';

import { onlineManager } from '@tanstack/react-query';

import { isOnline } from '@/services/network';

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, isOnline);
}
