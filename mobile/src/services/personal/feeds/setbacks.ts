import { router } from 'expo-router';

import { t } from '@/i18n';
import { useKeyState } from '@/stores/keyState';
import { showToast } from '@/stores/toast';

import { learnPace, verdictOn } from '../key/allowance';
import { recordOf, recordSetback } from './ledger';

import type { Trigger } from './schedule';
import type { DraftingFailure } from '@evenbrief/core/following/draftFeeds';
import type { Feed } from '@evenbrief/core/following/types';

export function sendToKeySetup(message: string): void {
  showToast({
    message,
    tone: 'danger',
    action: { label: t('personal.prompt.fix'), onPress: () => router.navigate('/key-setup') },
  });
}

export function waitForQuota(feeds: Feed[], trigger: Trigger): void {
  const isNews =
    feeds.length > 0 && feeds.every((feed) => recordOf(feed).setback?.kind !== 'quota');
  recordSetback(feeds, 'quota', '');
  if (!isNews && trigger === 'opening') return;
  if (useKeyState.getState().obstacle) sendToKeySetup(t('personal.toasts.noCredit'));
  else showToast({ message: t('personal.toasts.quota') });
}

/** Notes what a failed call says about the key and the feeds, and tells the reader. */
export function reportFailure(
  { error, unserved, inCall }: DraftingFailure,
  trigger: Trigger,
  retry: () => void
): void {
  const verdict = verdictOn(error);
  if (verdict) {
    learnPace(error);
    useKeyState.setState(verdict);
    if (verdict.status === 'quota') waitForQuota(unserved, trigger);
    else sendToKeySetup(t('personal.toasts.keyRefused'));
    return;
  }
  if (error.obstacle && !error.flaggedInput) {
    useKeyState.setState({ obstacle: error.obstacle, reason: error.message });
    recordSetback(unserved, 'failed', error.message);
    return sendToKeySetup(t(`personal.key.obstacles.${error.obstacle}.title`));
  }
  // Every feed has had its turn, and what is left over waits for the next refresh.
  if (unserved.length === 0) return;

  const wasPaidFor =
    error.kind === 'bad-answer' || error.kind === 'too-large' || error.flaggedInput;
  const paidFor = wasPaidFor ? inCall : [];
  const isUnreadable = error.kind === 'bad-answer' && !error.flaggedInput;
  const reason = isUnreadable ? t('personal.feed.unreadable') : error.message;
  recordSetback(paidFor, 'unusable', reason);
  recordSetback(
    unserved.filter((feed) => !paidFor.includes(feed)),
    'failed',
    reason
  );
  showToast({
    message: t('personal.toasts.updateFailed'),
    action: { label: t('common.retry'), onPress: retry },
  });
}
