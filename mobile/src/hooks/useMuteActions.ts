import { mute, unmute } from '@/services/muting';
import { isSameMute, usePreferences } from '@/stores/preferences';

import type { MuteRule } from '@evenbrief/core/contract/profile';

interface MuteActions {
  isMuted(rule: MuteRule): boolean;
  /** False if the mute was refused, in which case a toast says why. */
  mute(rule: MuteRule): boolean;
  toggle(rule: MuteRule): void;
}

export function useMuteActions(): MuteActions {
  const mutes = usePreferences((preferences) => preferences.mutes);
  const isMuted = (rule: MuteRule): boolean => mutes.some((each) => isSameMute(each, rule));
  return { isMuted, mute, toggle: (rule) => (isMuted(rule) ? unmute : mute)(rule) };
}
