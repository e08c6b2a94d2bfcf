import { DAY_MS, MINUTE_MS } from '@evenbrief/core/contract/time';
import { lte, max } from 'drizzle-orm';

import { catalogFeeds } from '../catalog/catalog.ts';
import { isAnyOf } from '../storage/isAnyOf.ts';
import { feeds } from '../storage/schema/feeds.ts';
import { catalogEntries } from '../storage/schema/publishers.ts';
import { CLOCK_SKEW_MS, isInFuture } from './schedule.ts';

import type { Problem } from '../jobs/job.ts';
import type { Clocked, Context } from '../services.ts';
import type { FeedState } from '../storage/schema/feeds.ts';

const SILENT_DAYS = 3;
/** A feed this long past its turn shows that polling has stopped or cannot keep up. */
const OVERDUE_MS = 10 * MINUTE_MS;

type FeedStatus = 'ok' | 'failing' | 'silent' | 'untried';

export interface FeedHealth extends Partial<Omit<FeedState, 'id' | 'version'>> {
  publisher: string;
  url: string;
  status: FeedStatus;
}

type HealthContext = Pick<Context, 'db' | 'catalog' | 'now'>;

/** When a feed last answered, with or without news. It stands still during an outage. */
export async function lastIngestAt({ db, now }: Clocked): Promise<Date | null> {
  const [latest] = await db
    .select({ at: max(feeds.lastSuccessAt) })
    .from(feeds)
    .where(lte(feeds.lastSuccessAt, new Date(now().getTime() + CLOCK_SKEW_MS)));
  return latest?.at ?? null;
}

export function summariseProblems([first, ...others]: string[]): string | null {
  if (!first) return null;
  return others.length > 0 ? `${first}, and ${others.length} more` : first;
}

export function isSilent(newestItemAt: Date | null, now: Date): boolean {
  return !newestItemAt || now.getTime() - newestItemAt.getTime() > SILENT_DAYS * DAY_MS;
}

/** Every feed of the catalogue, in its order. */
export async function readFeedHealth({ db, catalog, now }: HealthContext): Promise<FeedHealth[]> {
  const rows = await db.select().from(feeds);
  const states = new Map(rows.map(({ id, version, ...state }) => [state.url, state]));
  return catalogFeeds(catalog).map(({ publisher, url }) => {
    const state = states.get(url);
    if (!state) return { publisher, url, status: 'untried' };
    if (state.failures > 0) return { publisher, status: 'failing', ...state };
    return { publisher, status: isSilent(state.newestItemAt, now()) ? 'silent' : 'ok', ...state };
  });
}

async function isPollingBehind({ db, now }: HealthContext, health: FeedHealth[]): Promise<boolean> {
  const untried = health.filter(({ status }) => status === 'untried').map(({ url }) => url);
  const entries =
    untried.length > 0
      ? await db.select().from(catalogEntries).where(isAnyOf(catalogEntries.url, untried))
      : [];
  const addedAt = new Map(entries.map((entry) => [entry.url, entry.addedAt]));
  const isLongAgo = (moment: Date | undefined): boolean =>
    !!moment && now().getTime() - moment.getTime() > OVERDUE_MS;

  const overdue = health.filter(
    ({ url, lastTriedAt, nextPollAt = addedAt.get(url) }) =>
      isLongAgo(nextPollAt) || isInFuture(lastTriedAt, now())
  );
  const hasStopped = health.every(({ lastTriedAt }) => !lastTriedAt || isLongAgo(lastTriedAt));
  return overdue.length > (hasStopped ? 0 : health.length / 2);
}

/** These are public, so they give counts and leave addresses to `feeds health`. */
export async function feedProblems(context: HealthContext): Promise<Problem[]> {
  const health = await readFeedHealth(context);
  const now = context.now().getTime();
  const problems: Problem[] = [];

  if (await isPollingBehind(context, health)) {
    const message = 'Feeds are overdue. Check that a worker is running.';
    problems.push({ code: 'feeds_not_polled', message, delaysStories: true });
  }

  const failing = health.filter(({ status }) => status === 'failing').length;
  if (failing > 0) {
    const message = `${failing} of ${health.length} feeds cannot be read.`;
    // Some feeds are always down. It is an outage when next to none answer.
    const delaysStories = failing > 0.9 * health.length;
    problems.push({ code: 'feeds_failing', message, delaysStories });
  }
  const answering = health.filter(({ failures }) => failures === 0);
  const isStale = ({ lastNewItemAt }: FeedHealth): boolean => now - Number(lastNewItemAt) > DAY_MS;
  if (answering.length > 0 && answering.every(isStale)) {
    const message = 'No feed has had anything new for a day.';
    problems.push({ code: 'feeds_silent', message, delaysStories: true });
  }
  return problems;
}
