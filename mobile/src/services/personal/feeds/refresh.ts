import { ModelError } from '@evenbrief/core/model/modelClient';
import { router } from 'expo-router';

import { t } from '@/i18n';
import { isOnline } from '@/services/network';
import { cachedStories, prefetchTimeline } from '@/services/timeline';
import { useBuiltStories, useFeedRecords, useUpdatingFeeds } from '@/stores/feeds';
import { useFollows } from '@/stores/follows';
import { useKeyState } from '@/stores/keyState';
import { showToast } from '@/stores/toast';

import { clearQuotaIfOver, countCall, learnPace, verdictOn, waitForTurn } from '../key/allowance';
import { keySignal, readerModel } from '../key/savedKey';
import { fetchBacklogs, stillToDraft } from './backlogs';
import { nextBatch } from './batches';
import { draftBatch } from './draftBatch';
import {
  dropExpiredStories,
  followedFeeds,
  recordOf,
  recordRefresh,
  recordSetback,
  yieldToPublished,
} from './ledger';
import { isDue, TRIGGERS } from './schedule';

import type { Backlog } from './batches';
import type { Feed } from './feed';
import type { Trigger } from './schedule';
import type { KeyState } from '@/stores/keyState';
import type { ModelClient } from '@evenbrief/core/model/modelClient';

const SMALLEST_SCALE = 0.25;

/** How far calls have had to shrink to fit each service. */
const scales = new WeakMap<ModelClient, number>();

function askForKey(verdict: Partial<KeyState>): void {
  useKeyState.setState(verdict);
  showToast({
    message: t('personal.toasts.keyRefused'),
    tone: 'danger',
    action: { label: t('personal.prompt.fix'), onPress: () => router.navigate('/key-setup') },
  });
}

function waitForQuota(feeds: Feed[], trigger: Trigger): void {
  const isNews = feeds.every((feed) => recordOf(feed).setback?.kind !== 'quota');
  recordSetback(feeds, 'quota', '');
  if (isNews || trigger !== 'opening') showToast({ message: t('personal.toasts.quota') });
}

/** The first `batchSize` of `feeds` were in the call that failed. */
function giveUp(error: ModelError, feeds: Feed[], batchSize: number, trigger: Trigger): void {
  const verdict = verdictOn(error);
  if (verdict?.status === 'invalid') return askForKey(verdict);
  if (verdict) {
    learnPace(error);
    useKeyState.setState(verdict);
    return waitForQuota(feeds, trigger);
  }
  const paidFor = error.kind === 'bad-answer' || error.kind === 'too-large' ? batchSize : 0;
  const reason = error.kind === 'bad-answer' ? t('personal.feed.unreadable') : error.message;
  recordSetback(feeds.slice(0, paidFor), 'unusable', reason);
  recordSetback(feeds.slice(paidFor), 'failed', reason);
  showToast({
    message: t('personal.toasts.updateFailed'),
    action: { label: t('common.retry'), onPress: () => void refreshFeeds('retry') },
  });
}

async function draftAll(
  backlogs: Backlog[],
  model: ModelClient,
  trigger: Trigger,
  signal: AbortSignal
): Promise<void> {
  for (let queue = stillToDraft(backlogs); queue.length > 0; queue = stillToDraft(queue)) {
    await waitForTurn(signal);
    if (signal.aborted) return;
    // The reader may have removed feeds during the wait.
    queue = stillToDraft(queue);
    if (queue.length === 0) return;

    const scale = scales.get(model) ?? 1;
    const batch = nextBatch(queue, scale);
    countCall();
    const error = await draftBatch(batch, model, signal).catch((thrown: unknown) =>
      // Any other error's text is not known to be free of the key.
      thrown instanceof ModelError ? thrown : new ModelError('bad-answer', '')
    );
    if (signal.aborted) return;

    if (!error || error.flaggedInput) {
      // Headlines that the service's moderation objects to would be refused every time.
      if (error) recordRefresh(batch);
      queue = queue.slice(batch.length);
    } else if (error.kind === 'too-large' && scale > SMALLEST_SCALE) {
      scales.set(model, scale / 2);
    } else {
      return giveUp(
        error,
        queue.map(({ feed }) => feed),
        batch.length,
        trigger
      );
    }
  }
}

/** Longest without news first, so that a quota that runs out starves no feed twice. */
function dueFeeds(trigger: Trigger): Feed[] {
  const lastServed = (feed: Feed): number => {
    const { setback, refreshedAt } = recordOf(feed);
    return setback?.kind === 'unusable' ? setback.at : (refreshedAt ?? 0);
  };
  return followedFeeds()
    .filter((feed) => isDue(recordOf(feed), trigger))
    .sort((a, b) => lastServed(a) - lastServed(b));
}

async function sweep(trigger: Trigger): Promise<void> {
  await Promise.all(
    [useKeyState, useFollows, useFeedRecords, useBuiltStories].map((store) => store.load())
  );
  dropExpiredStories();
  clearQuotaIfOver();

  const signal = keySignal();
  const { status } = useKeyState.getState();
  const feeds = dueFeeds(trigger);
  if (feeds.length === 0 || !isOnline() || status === 'none' || status === 'invalid') return;
  if (status === 'quota') return waitForQuota(feeds, trigger);

  const model = await readerModel();
  if (signal.aborted) return;
  if (!model) return askForKey({ status: 'invalid', reason: t('personal.key.unreadable') });

  useUpdatingFeeds.setState({ ids: feeds.map(({ id }) => id) });
  try {
    // The timeline comes first, so that the key never pays for a story that the server has told.
    const [backlogs] = await Promise.all([fetchBacklogs(feeds, signal), prefetchTimeline()]);
    if (signal.aborted) return;
    yieldToPublished(cachedStories());
    await draftAll(backlogs, model, trigger, signal);
  } finally {
    useUpdatingFeeds.setState({ ids: [] });
  }
}

const requested = new Set<Trigger>();
let lastSweep: Promise<void> = Promise.resolve();

/** Refreshes the cities and topics that are due. Requests made during a sweep share the next. */
export function refreshFeeds(trigger: Trigger): Promise<void> {
  requested.add(trigger);
  async function next(): Promise<void> {
    const strongest = TRIGGERS.filter((each) => requested.has(each)).at(-1);
    requested.clear();
    if (strongest) await sweep(strongest);
  }
  lastSweep = lastSweep.then(next, next);
  return lastSweep;
}
