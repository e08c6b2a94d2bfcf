import { availableCoverage, isInScope } from '@evenbrief/core/filtering/scope';
import { draftFeeds } from '@evenbrief/core/following/draftFeeds';
import { checkKey } from '@evenbrief/core/model/checkKey';
import { ModelError } from '@evenbrief/core/model/modelClient';
import { randomUUID } from 'expo-crypto';

import { t } from '@/i18n';
import { isOnline } from '@/services/network';
import { queryClient } from '@/services/queryClient';
import { publishersQuery } from '@/services/serverStatus';
import { cachedStories, prefetchTimeline } from '@/services/timeline';
import { useBuiltStories, useFeedRecords, useUpdatingFeeds } from '@/stores/feeds';
import { useFollows } from '@/stores/follows';
import { useKeyState } from '@/stores/keyState';
import { usePreferences } from '@/stores/preferences';

import {
  callsWithin,
  countCall,
  isWaitingForQuota,
  noteSuccess,
  verdictOn,
  waitForTurn,
} from '../key/allowance';
import { keySignal, readerModel } from '../key/savedKey';
import { fetchBacklogs } from './backlogs';
import {
  dropExpiredStories,
  findTwins,
  followedFeeds,
  isFollowed,
  keepStories,
  recordOf,
  recordProgress,
} from './ledger';
import { isDue, LEAST_GAP_MS, TRIGGERS } from './schedule';
import { reportFailure, sendToKeySetup, waitForQuota } from './setbacks';

import type { Trigger } from './schedule';
import type { Story } from '@evenbrief/core/contract/story';
import type { FeedDesk } from '@evenbrief/core/following/draftFeeds';
import type { Feed } from '@evenbrief/core/following/types';
import type { ModelClient } from '@evenbrief/core/model/modelClient';

/** Days that were saved under an earlier choice of coverage can still hold other stories. */
function storiesInScope(): Story[] {
  const chosen = usePreferences.getState();
  const countries = queryClient.getQueryData<{ countries: string[] }>(
    publishersQuery.queryKey
  )?.countries;
  const coverage = countries ? availableCoverage(chosen, countries) : chosen;
  return cachedStories().filter((story) => isInScope(story, coverage));
}

function phoneDesk(model: ModelClient, signal: AbortSignal): FeedDesk {
  return {
    model,
    signal,
    isFollowed,
    shelf: () => ({ published: storiesInScope(), built: useBuiltStories.getState().stories }),
    keepStories(stories) {
      keepStories(stories);
      noteSuccess();
    },
    record: recordProgress,
    waitForTurn: () => waitForTurn(signal),
    countCall,
    callsMade: () => callsWithin(LEAST_GAP_MS).length,
    newId: randomUUID,
    now: () => Date.now(),
  };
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

/** False if a call failed. */
async function update(feeds: Feed[], desk: FeedDesk, trigger: Trigger): Promise<boolean> {
  useUpdatingFeeds.setState({ ids: feeds.map(({ id }) => id) });
  try {
    // The timeline comes first, so that the key never pays for a story that the server has told.
    const [backlogs] = await Promise.all([fetchBacklogs(feeds, desk.signal), prefetchTimeline()]);
    if (desk.signal.aborted) return false;
    findTwins(cachedStories());
    const failure = await draftFeeds(backlogs, desk);
    if (failure) reportFailure(failure, trigger, () => void refreshFeeds('retry'));
    return !failure;
  } finally {
    useUpdatingFeeds.setState({ ids: [] });
  }
}

/** When the wait for a quota is over and there is nothing to write, a test call tells if it is back. */
async function tryKeyAgain({ model, signal }: FeedDesk): Promise<void> {
  const error = await checkKey(model, signal).catch((thrown: unknown) => thrown ?? true);
  if (signal.aborted) return;
  if (!error) noteSuccess();
  else if (error instanceof ModelError) useKeyState.setState(verdictOn(error) ?? {});
}

async function sweep(trigger: Trigger): Promise<void> {
  await Promise.all(
    [useKeyState, useFollows, useFeedRecords, useBuiltStories, usePreferences].map((store) =>
      store.load()
    )
  );
  dropExpiredStories();

  const signal = keySignal();
  const status = (): string => useKeyState.getState().status;
  const feeds = dueFeeds(trigger);
  if (!isOnline() || status() === 'none' || status() === 'invalid') return;
  if (isWaitingForQuota()) return feeds.length > 0 ? waitForQuota(feeds, trigger) : undefined;
  if (feeds.length === 0 && status() === 'valid') return;

  const model = await readerModel();
  if (signal.aborted) return;
  if (!model) {
    useKeyState.setState({
      status: 'invalid',
      obstacle: null,
      reason: t('personal.key.unreadable'),
    });
    return sendToKeySetup(t('personal.toasts.keyRefused'));
  }

  const desk = phoneDesk(model, signal);
  const wentWell = feeds.length === 0 || (await update(feeds, desk, trigger));
  if (wentWell && !signal.aborted && status() === 'quota') await tryKeyAgain(desk);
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
