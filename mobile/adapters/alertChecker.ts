import { AppState } from 'react-native';

import { alertCheckSchema } from '@evenbrief/core/contract/alert';
import { LIMITS } from '@evenbrief/core/contract/limits';
import { PROFILE_MISSING } from '@evenbrief/core/contract/protocol';
import { MINUTE_MS } from '@evenbrief/core/contract/time';

import { isAlertMuted, saveAlertedStory } from '@/services/alertedStory';
import { notePermissionDenied } from '@/services/alerts';
import { ApiError, request } from '@/services/api';
import { onForeground } from '@/services/network';
import { flushProfile, resendProfile } from '@/services/profileSync';
import { useAlertState } from '@/stores/alertState';
import { usePreferences } from '@/stores/preferences';
import { noteLinesTold } from '@/stores/seenLines';

import type { AlertChannel } from '@/services/alertChannel';
import type { Alert } from '@evenbrief/core/contract/alert';

/** The place where the one alert is shown. */
export interface Notifier {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Replaces the alert that is showing. */
  show(alert: Alert): Promise<void>;
  /** Changes its words without a sound. One that the reader has dismissed stays away. */
  reword(alert: Alert): Promise<void>;
  clear(): Promise<void>;
  onOpen: AlertChannel['onReceive'];
}

interface AlertChecker extends AlertChannel {
  /** Asks the server once, and says whether that worked. Needs no screen. */
  check(): Promise<boolean>;
}

// Nothing is pushed, so there is no address to register. Every phone has the same token.
const POLLING_TOKEN = 'polling';
// The server spaces alerts too, but one that came late could be close to the next.
const LEAST_GAP_MS = LIMITS.alertGapMinutes * MINUTE_MS;

const areAlertsOn = (): boolean => usePreferences.getState().alertsOn;

const linesOf = (wording: string): string[] => wording.split('\n').filter(Boolean);

async function present(alert: Alert, notifier: Notifier): Promise<void> {
  const { id, storyId, headline, fact } = alert;
  const { lastShown } = useAlertState.getState();
  const wording = [headline, fact].join('\n');
  if (id === lastShown?.id) {
    if (wording !== lastShown.wording) {
      await notifier.reword(alert);
      useAlertState.setState({ lastShown: { ...lastShown, wording } });
      await noteLinesTold({ id: storyId, headline }, linesOf(wording));
    }
  } else if (!lastShown || Math.abs(Date.now() - lastShown.at) >= LEAST_GAP_MS) {
    await notifier.show(alert);
    useAlertState.setState({ lastShown: { id, storyId, at: Date.now(), wording } });
    await noteLinesTold({ id: storyId, headline }, linesOf(wording));
  }
  await saveAlertedStory(storyId, linesOf(wording));
}

/** Needs no server, so that a mute made offline takes the alert down too. */
async function clearIfMuted(notifier: Notifier): Promise<void> {
  const { lastShown } = useAlertState.getState();
  if (lastShown && isAlertMuted(lastShown.storyId, linesOf(lastShown.wording))) {
    await notifier.clear();
  }
}

async function fetchAlert(): Promise<Alert | null> {
  const ask = (): Promise<{ alert: Alert | null }> =>
    request({
      method: 'POST',
      path: '/alerts/check',
      params: { registered: 'true' },
      schema: alertCheckSchema,
      retry: false,
    });
  const { alert } = await ask().catch(async (error) => {
    const isProfileLost = error instanceof ApiError && error.code === PROFILE_MISSING;
    if (isProfileLost && (await resendProfile())) return ask();
    throw error;
  });
  return alert;
}

async function checkOnce(notifier: Notifier): Promise<boolean> {
  await Promise.all([usePreferences.load(), useAlertState.load()]);
  if (areAlertsOn() && !(await notifier.hasPermission())) notePermissionDenied();
  const { mutes } = usePreferences.getState();
  // The server decides, so it must first hear of any mute made while it was out of reach.
  if (!areAlertsOn() || !(await flushProfile())) return false;

  const alert = await fetchAlert();
  if (!alert || !areAlertsOn()) {
    // Withdrawn, muted or no longer fresh.
    await notifier.clear();
  } else if (mutes === usePreferences.getState().mutes) {
    // An answer that predates a mute waits for the next check.
    await present(alert, notifier);
  }
  return true;
}

/** A channel that asks our server each minute while the app is in the foreground. */
export function createAlertChecker(notifier: Notifier): AlertChecker {
  let lastCheck = Promise.resolve(true);
  let stopChecking: (() => void) | undefined;

  // One at a time, so that the timer and the background task cannot both show an alert.
  const check = (): Promise<boolean> =>
    (lastCheck = lastCheck.then(() => checkOnce(notifier)).catch(() => false));

  function startChecking(): () => void {
    const timer = setInterval(() => AppState.currentState !== 'background' && check(), MINUTE_MS);
    const stopWatching = onForeground(check);
    const stopWatchingMutes = usePreferences.subscribe((now, before) => {
      // If the system refuses, the next check clears it.
      if (now.mutes !== before.mutes) clearIfMuted(notifier).catch(() => undefined);
    });
    void check();
    return () => {
      clearInterval(timer);
      stopWatching();
      stopWatchingMutes();
    };
  }

  return {
    check,
    register: async () => ((await notifier.requestPermission()) ? POLLING_TOKEN : null),
    isAllowed: notifier.hasPermission,
    onReceive: notifier.onOpen,
    async setEnabled(enabled) {
      stopChecking?.();
      stopChecking = enabled ? startChecking() : undefined;
      if (!enabled) await notifier.clear();
    },
  };
}
