import { LIMITS } from '@evenbrief/core/contract/limits';
import { muteSchema } from '@evenbrief/core/contract/profile';
import { WORLD } from '@evenbrief/core/contract/protocol';
import { createMuteFilter } from '@evenbrief/core/filtering/mutes';
import { foldText } from '@evenbrief/core/filtering/phrases';
import { randomUUID } from 'expo-crypto';

import { preferencesSchema } from '@/services/savedSchemas';
import { deviceRegion } from '@/utils/deviceRegion';

import { createSavedStore } from './savedStore';

import type { savedMuteSchema } from '@/services/savedSchemas';
import type { MuteRule } from '@evenbrief/core/contract/profile';
import type { MuteFilter } from '@evenbrief/core/filtering/mutes';
import type { z } from 'zod';

export type Mute = z.infer<typeof savedMuteSchema>;
export type Preferences = z.infer<typeof preferencesSchema>;

export const usePreferences = createSavedStore<Preferences>({
  name: 'preferences',
  version: 1,
  schema: () => preferencesSchema,
  holdsChoices: true,
  initial: () => ({
    deviceId: randomUUID(),
    createdAt: new Date().toISOString(),
    scope: 'both',
    country: deviceRegion() ?? WORLD,
    theme: 'system',
    alertsOn: false,
    pushToken: null,
    onlyMyTopics: true,
    bannerDismissed: false,
    mutes: [],
  }),
});

export function updatePreferences(
  changes: Partial<Omit<Preferences, 'deviceId' | 'createdAt' | 'mutes'>>
): void {
  usePreferences.setState(changes);
}

type NamedMute = MuteRule & Pick<Mute, 'formerNames'>;

const underEveryName = ({ kind, value, formerNames = [] }: NamedMute): MuteRule[] =>
  [value, ...formerNames].map((name) => ({ kind, value: name }));

export function isSameMute(saved: NamedMute, rule: MuteRule): boolean {
  return underEveryName(saved).some(
    ({ kind, value }) => kind === rule.kind && foldText(value) === foldText(rule.value)
  );
}

export type MuteOutcome = 'added' | 'duplicate' | 'limit' | 'invalid';

/** Puts a removed mute back in its old place. */
export function restoreMute(mute: Mute): MuteOutcome {
  const { mutes } = usePreferences.getState();
  if (mutes.some((each) => isSameMute(each, mute))) return 'duplicate';
  if (mutes.length >= LIMITS.mutes) return 'limit';
  usePreferences.setState({
    mutes: [...mutes, mute].sort((a, b) => Date.parse(a.addedAt) - Date.parse(b.addedAt)),
  });
  return 'added';
}

export function addMute(rule: MuteRule): MuteOutcome {
  const { data } = muteSchema.safeParse(rule);
  if (!data || !foldText(data.value)) return 'invalid';
  return restoreMute({ ...data, id: randomUUID(), addedAt: new Date().toISOString() });
}

export function removeMute(rule: MuteRule): void {
  usePreferences.setState(({ mutes }) => ({
    mutes: mutes.filter((mute) => !isSameMute(mute, rule)),
  }));
}

const filters = new WeakMap<Mute[], MuteFilter>();

/** The same object until the mutes change. */
export function currentMuteFilter(): MuteFilter {
  const { mutes } = usePreferences.getState();
  const filter = filters.get(mutes) ?? createMuteFilter(mutes.flatMap(underEveryName));
  filters.set(mutes, filter);
  return filter;
}
