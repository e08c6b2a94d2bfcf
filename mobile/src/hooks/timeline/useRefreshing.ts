import { useEffect, useEffectEvent, useState } from 'react';

import { MINUTE_MS, SECOND_MS } from '@evenbrief/core/contract/time';
import { focusManager } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';

import { t } from '@/i18n';
import { refreshBriefs } from '@/services/briefs';
import { onForeground } from '@/services/network';
import { refreshPersonalFeeds } from '@/services/personal';
import { refreshTimeline } from '@/services/timeline';
import { hideToast, showToast, useToast } from '@/stores/toast';

import type { Arrivals } from './useArrivals';
import type { Days } from './useDays';

const CHECK_EVERY_MS = 5 * MINUTE_MS;
// A new server has no stories for its first minutes.
const CHECK_WHILE_EMPTY_MS = 15 * SECOND_MS;

type Gesture = 'pull' | 'tap';

interface Refreshing {
  /** How the reader asked for the refresh that they are waiting for, if they are. */
  awaited: Gesture | undefined;
  refresh(gesture?: Gesture): void;
}

/**
 * Refreshes when the reader asks, and quietly in between. New stories go straight in only when the
 * reader is at the top and has just asked or come back.
 */
export function useRefreshing(days: Days, arrivals: Arrivals, isAtTop: () => boolean): Refreshing {
  const [awaited, setAwaited] = useState<Gesture>();
  const { connection, failedAt } = days;

  async function refresh(gesture: Gesture = 'tap'): Promise<void> {
    if (isAtTop()) arrivals.release();
    else arrivals.hold();
    setAwaited(gesture);
    void refreshBriefs();
    void refreshPersonalFeeds();
    await refreshTimeline({ wholeWeek: true });
    setAwaited(undefined);
  }

  const checkQuietly = useEffectEvent(() => {
    if (!focusManager.isFocused() || connection === 'retrying') return;
    arrivals.hold();
    void refreshTimeline();
  });
  const hasNoNews = days.stories.length === 0 && days.loadedTo === null;
  useEffect(() => {
    const timer = setInterval(checkQuietly, hasNoNews ? CHECK_WHILE_EMPTY_MS : CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, [hasNoNews]);

  const welcomeBack = useEffectEvent(() => (isAtTop() ? arrivals.release() : arrivals.hold()));
  useEffect(() => onForeground(() => welcomeBack()), []);

  const navigation = useNavigation();
  const offerRetry = useEffectEvent(() => {
    // On another screen, the toast would seem to be about what the reader is doing there.
    if (connection === 'offline' || !navigation.isFocused()) return;
    showToast({
      message: t('timeline.failedToast'),
      tone: 'danger',
      action: { label: t('common.retry'), onPress: refresh },
    });
  });
  useEffect(() => {
    if (failedAt > 0) offerRetry();
    else if (useToast.getState().toast?.message === t('timeline.failedToast')) hideToast();
  }, [failedAt]);

  // Nobody watches a spinner through the retries: the saved feed is there to read.
  return { awaited: connection === 'ok' ? awaited : undefined, refresh };
}
