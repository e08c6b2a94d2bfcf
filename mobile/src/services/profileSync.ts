import { muteSchema } from '@evenbrief/core/contract/profile';
import { HOUR_MS, MINUTE_MS } from '@evenbrief/core/contract/time';
import { onlineManager } from '@tanstack/react-query';
import { z } from 'zod';

import { useFollows } from '@/stores/follows';
import { usePreferences } from '@/stores/preferences';
import { createSavedStore } from '@/stores/savedStore';

import { request, retryDelayMs } from './api';
import { isOnline, onForeground } from './network';
import { sessionSignal } from './session';
import { reloadAllDays } from './timeline';

import type { MuteRule, Profile } from '@evenbrief/core/contract/profile';

/** Identifiers that were reset, until the server confirms that it has deleted them. */
const useAbandonedIds = createSavedStore({
  name: 'abandoned-ids',
  version: 1,
  schema: () => z.object({ ids: z.array(z.guid()) }),
  initial: () => ({ ids: [] }),
  survivesReset: true,
});

/** Every mute that the server may have applied to the days on this phone. */
const useServerMutes = createSavedStore({
  name: 'server-mutes',
  version: 1,
  schema: () => z.object({ mutes: z.array(muteSchema) }),
  initial: () => ({ mutes: [] }),
});

/** A server that was restored from a backup holds an older profile, and cannot know it. */
const TRUSTED_MS = HOUR_MS;

// Not saved, so that the profile is sent again at each launch.
let lastAccepted: { fingerprint: string; at: number } | undefined;
let lastFlush = Promise.resolve(true);

function currentProfile(): Profile {
  const { deviceId, createdAt, onlyMyTopics, mutes, ...choices } = usePreferences.getState();
  const topics = choices.alertsOn && onlyMyTopics ? useFollows.getState().topics : [];
  return {
    ...choices,
    mutes: mutes.map(({ kind, value }) => ({ kind, value })),
    topics: topics.map((topic) => topic.label),
  };
}

async function sendProfile(): Promise<void> {
  if (usePreferences.getState().alertsOn) await useFollows.load();
  const session = sessionSignal();
  const { deviceId } = usePreferences.getState();
  const profile = currentProfile();
  const fingerprint = deviceId + JSON.stringify(profile);
  if (
    fingerprint === lastAccepted?.fingerprint &&
    Math.abs(Date.now() - lastAccepted.at) < TRUSTED_MS
  ) {
    return;
  }

  const isLifted = (held: MuteRule): boolean =>
    !profile.mutes.some(({ kind, value }) => kind === held.kind && value === held.value);
  const lifted = useServerMutes.getState().mutes.filter(isLifted);
  // Noted first, because the server may accept a profile whose reply never arrives.
  useServerMutes.setState({ mutes: [...profile.mutes, ...lifted] });
  lastAccepted = undefined;
  await request({ method: 'POST', path: '/profile', body: profile, deviceId, retry: false });
  if (session.aborted) return;

  lastAccepted = { fingerprint, at: Date.now() };
  useServerMutes.setState({ mutes: profile.mutes });
  if (lifted.length > 0) void reloadAllDays();
}

async function deleteAbandonedProfiles(): Promise<void> {
  for (const deviceId of useAbandonedIds.getState().ids) {
    await request({ method: 'DELETE', path: '/profile', deviceId, retry: false });
    useAbandonedIds.setState(({ ids }) => ({ ids: ids.filter((id) => id !== deviceId) }));
  }
}

/**
 * Brings the server up to date, and says whether it now is. Flushes run one at a time, so an older
 * profile never overwrites a newer one, or comes back after its deletion.
 */
export function flushProfile(): Promise<boolean> {
  lastFlush = lastFlush.then(async () => {
    await Promise.all([usePreferences.load(), useAbandonedIds.load(), useServerMutes.load()]);
    if (!isOnline() || usePreferences.isUnread()) return false;
    const outcomes = await Promise.allSettled([deleteAbandonedProfiles(), sendProfile()]);
    return outcomes.every(({ status }) => status === 'fulfilled');
  });
  return lastFlush;
}

/** For when the server turns out to have lost the profile. */
export function resendProfile(): Promise<boolean> {
  lastAccepted = undefined;
  return flushProfile();
}

/** Has the server delete an identifier's profile, however many launches that takes. */
export async function abandonProfile(deviceId: string): Promise<void> {
  await useAbandonedIds.load();
  useAbandonedIds.setState(({ ids }) => ({ ids: [...new Set([...ids, deviceId])] }));
}

/** Sends the profile now and after every change, until it gets through. Returns a way to stop. */
export function startProfileSync(): () => void {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let latestAttempt = 0;

  async function sync(): Promise<void> {
    clearTimeout(retryTimer);
    const attempt = ++latestAttempt;
    // Changes made while a flush is under way share the next one.
    await lastFlush;
    if (attempt !== latestAttempt) return;
    failures = (await flushProfile()) ? 0 : failures + 1;
    if (failures > 0 && attempt === latestAttempt && isOnline()) {
      retryTimer = setTimeout(sync, Math.min(retryDelayMs(failures), MINUTE_MS));
    }
  }

  const subscriptions = [
    usePreferences.subscribe(sync),
    useFollows.subscribe(sync),
    onlineManager.subscribe(sync),
    onForeground(sync),
  ];
  void sync();
  return () => {
    latestAttempt++;
    clearTimeout(retryTimer);
    subscriptions.forEach((stop) => stop());
  };
}
