import { LIMITS } from '@evenbrief/core/contract/limits';
import { DAY_MS } from '@evenbrief/core/contract/time';

import { catalogFeeds, tidyCatalog } from '../catalog/catalog.ts';
import { itemDate } from './articles/itemDate.ts';
import { isSilent, summariseProblems } from './feedHealth.ts';
import { createTurns } from './fetching/turns.ts';
import { inspectFeed } from './inspectFeed.ts';

import type { Catalog, PublisherFeed } from '../catalog/catalog.ts';
import type { FeedHealth } from './feedHealth.ts';
import type { FetchSettings } from './fetching/requestFeed.ts';

export interface FeedCheck extends FeedHealth {
  /** `gone`: it fails in a way that will not pass. `frozen`: it answers, with nothing new enough to take. */
  dead?: 'gone' | 'frozen';
}

async function checkFeed(
  { publisher, url }: PublisherFeed,
  settings: FetchSettings
): Promise<FeedCheck> {
  const inspection = await inspectFeed(url, settings);
  if (inspection.error !== undefined) {
    const dead = inspection.isGone ? 'gone' : undefined;
    return { publisher, url, status: 'failing', lastError: inspection.error, dead };
  }
  const now = new Date();
  const dates = inspection.items.flatMap(({ url, publishedAt }) =>
    url ? Number(itemDate({ url, publishedAt }, now) ?? now) : []
  );
  const newestItemAt = dates.length > 0 ? new Date(Math.max(...dates)) : null;
  const isFrozen = newestItemAt && Number(now) - Number(newestItemAt) > LIMITS.serverDays * DAY_MS;
  return {
    publisher,
    url,
    status: isSilent(newestItemAt, now) ? 'silent' : 'ok',
    dead: isFrozen ? 'frozen' : undefined,
    newestItemAt,
    movedTo: inspection.movedTo,
    itemProblems: summariseProblems(inspection.problems),
  };
}

/** Fetches every feed once, and stores nothing. */
export function checkCatalog(catalog: Catalog, settings: FetchSettings): Promise<FeedCheck[]> {
  const turns = createTurns('healthy');
  return Promise.all(
    catalogFeeds(catalog).map((feed) => turns.take(feed.url, () => checkFeed(feed, settings)))
  );
}

/** The catalogue without its dead feeds, and with the moved ones at their new addresses. */
export function mendCatalog(catalog: Catalog, checks: FeedCheck[]): Catalog {
  const byUrl = new Map(checks.map((check) => [check.url, check]));
  const listed = new Set(byUrl.keys());
  return tidyCatalog(
    catalog.map((publisher) => ({
      ...publisher,
      feeds: publisher.feeds.flatMap((feed) => {
        const { dead, movedTo } = byUrl.get(feed.url) ?? {};
        // A feed that now leads to another in the catalogue must not take over that one's entry.
        if (dead || (movedTo && listed.has(movedTo))) return [];
        return { ...feed, url: movedTo ?? feed.url };
      }),
    }))
  );
}
