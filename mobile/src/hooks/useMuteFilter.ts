import { currentMuteFilter, usePreferences } from '@/stores/preferences';

import type { MuteFilter } from '@evenbrief/core/filtering/mutes';

export function useMuteFilter(): MuteFilter {
  return usePreferences(currentMuteFilter);
}
