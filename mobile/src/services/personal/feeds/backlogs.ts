import { headlinesSchema } from '@evenbrief/core/contract/places';
import { isTeaser } from '@evenbrief/core/editorial/wording/teasers';
import { readsAsOpinion } from '@evenbrief/core/editorial/wording/wording';

import { t } from '@/i18n';
import { request } from '@/services/api';
import { cachedStories } from '@/services/timeline';
import { useBuiltStories } from '@/stores/feeds';
import { currentMuteFilter } from '@/stores/preferences';

import { articleMark } from './feed';
import { isFollowed, recordOf, recordRefresh, recordSetback } from './ledger';

import type { Backlog } from './batches';
import type { Feed } from './feed';

const PARALLEL_REQUESTS = 5;

async function fetchBacklog(feed: Feed, signal: AbortSignal): Promise<Backlog> {
  const { label, city } = feed;
  const params = city ? { q: city.name, region: city.region, country: city.country } : { q: label };
  const { headlines } = await request({
    path: '/headlines',
    params,
    schema: headlinesSchema,
    signal,
  });

  // A muted headline is not marked as seen, so it is drafted if the mute is lifted.
  const mutes = currentMuteFilter();
  const wanted = headlines.filter(
    ({ publisher, title }) => !mutes.mutesPublisher(publisher) && !mutes.mutesText(title)
  );
  const seen = new Set(recordOf(feed).seen);
  const unseen = wanted.filter((headline) => !seen.has(articleMark(headline)));
  // A call has room for a few, and these seldom survive the checks.
  const doubtful = unseen.filter(({ title }) => isTeaser(title) || readsAsOpinion(title));
  const plain = unseen.filter((headline) => !doubtful.includes(headline));
  return { feed, unseen: [...plain, ...doubtful], marks: wanted.map(articleMark) };
}

/** Asks our server for each feed's headlines. A feed that gets none is marked as failed. */
export async function fetchBacklogs(feeds: Feed[], signal: AbortSignal): Promise<Backlog[]> {
  const backlogs: Backlog[] = [];
  for (let start = 0; start < feeds.length; start += PARALLEL_REQUESTS) {
    const group = feeds.slice(start, start + PARALLEL_REQUESTS);
    const results = await Promise.allSettled(group.map((feed) => fetchBacklog(feed, signal)));
    if (signal.aborted) return [];
    const fetched = results.flatMap((result) =>
      result.status === 'fulfilled' ? result.value : []
    );
    // The server is away, and each further group would spend its retries finding that out.
    if (fetched.length === 0) break;
    backlogs.push(...fetched);
  }
  const failed = feeds.filter((feed) => !backlogs.some((backlog) => backlog.feed === feed));
  recordSetback(failed, 'failed', t('personal.feed.noHeadlines'));
  return backlogs;
}

/** Finishes the feeds whose news is all in the timeline already, and returns the others. */
export function stillToDraft(queue: Backlog[]): Backlog[] {
  const told = [...cachedStories(), ...useBuiltStories.getState().stories];
  const covered = new Set(told.flatMap(({ sources }) => sources.map(({ url }) => url)));
  const remaining = queue
    .filter(({ feed }) => isFollowed(feed))
    .map((backlog) => ({
      ...backlog,
      unseen: backlog.unseen.filter(({ url }) => !covered.has(url)),
    }));
  recordRefresh(remaining.filter(({ unseen }) => unseen.length === 0));
  return remaining.filter(({ unseen }) => unseen.length > 0);
}
