import { headlinesSchema } from '@evenbrief/core/contract/places';
import { plainFirst } from '@evenbrief/core/following/batches';

import { t } from '@/i18n';
import { request } from '@/services/api';
import { currentMuteFilter } from '@/stores/preferences';

import { articleMark, headlineParams, whereIs } from './feed';
import { recordAllMuted, recordOf, recordSetback } from './ledger';

import type { Headlines } from '@evenbrief/core/contract/places';
import type { MuteFilter } from '@evenbrief/core/filtering/mutes';
import type { Backlog, Feed } from '@evenbrief/core/following/types';

const PARALLEL_REQUESTS = 5;

export function fetchHeadlines(feed: Feed, signal: AbortSignal): Promise<Headlines> {
  const params = headlineParams(feed);
  return request({ path: '/headlines', params, schema: headlinesSchema, signal });
}

/** The server applies mutes too, but may not have the latest. */
export function withoutMuted({ headlines, mutedCount }: Headlines, mutes: MuteFilter): Headlines {
  const kept = headlines.filter(
    ({ publisher, title }) => !mutes.mutesPublisher(publisher) && !mutes.mutesText(title)
  );
  return { headlines: kept, mutedCount: mutedCount + headlines.length - kept.length };
}

async function fetchBacklog(feed: Feed, signal: AbortSignal): Promise<Backlog> {
  // A muted headline is not marked as seen, so it is drafted if the mute is lifted.
  const { headlines, mutedCount } = withoutMuted(
    await fetchHeadlines(feed, signal),
    currentMuteFilter()
  );
  recordAllMuted(feed, headlines.length === 0 && mutedCount > 0);
  const seen = new Set(recordOf(feed).seen);
  return {
    feed,
    subject: feed.city ? `${feed.city.name}, ${whereIs(feed.city)}` : feed.label,
    waiting: plainFirst(headlines.filter((headline) => !seen.has(articleMark(headline)))),
  };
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
