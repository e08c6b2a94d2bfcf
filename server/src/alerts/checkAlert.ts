import { LIMITS } from '@evenbrief/core/contract/limits';
import { ALERT_COLLAPSE_KEY } from '@evenbrief/core/contract/protocol';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@evenbrief/core/contract/time';
import { alertableStories } from '@evenbrief/core/filtering/alerts';
import { availableCoverage } from '@evenbrief/core/filtering/scope';
import { and, desc, eq, gt, gte, isNull, lt, lte } from 'drizzle-orm';

import { coveredCountries } from '../catalog/catalog.ts';
import { alerts } from '../storage/schema/alerts.ts';
import { profiles } from '../storage/schema/profiles.ts';
import { stories } from '../storage/schema/stories.ts';
import { storyFromRow } from '../storage/storyRows.ts';

import type { Context } from '../services.ts';
import type { Database } from '../storage/database.ts';
import type { AlertRow } from '../storage/schema/alerts.ts';
import type { Alert } from '@evenbrief/core/contract/alert';
import type { Story } from '@evenbrief/core/contract/story';

const FRESH_MS = 6 * HOUR_MS;
const GAP_MS = LIMITS.alertGapMinutes * MINUTE_MS;
// Longer than a story can stay fresh, so that a deleted record never lets one alert again.
const KEPT_MS = 7 * DAY_MS;

type News = Story & { newsAt: Date };

/** Newest first. */
async function qualifyingNews(context: Context, deviceHash: string, now: Date): Promise<News[]> {
  const { db } = context;
  const rows = await db
    .select()
    .from(stories)
    .where(
      and(
        gt(stories.newsAt, new Date(now.getTime() - FRESH_MS)),
        lte(stories.newsAt, now),
        gte(stories.significance, LIMITS.alertSignificance),
        isNull(stories.withdrawnAt)
      )
    )
    .orderBy(desc(stories.newsAt), desc(stories.significance), stories.id);
  if (rows.length === 0) return [];

  const [profile] = await db.select().from(profiles).where(eq(profiles.deviceHash, deviceHash));
  if (!profile?.alertsOn) return [];
  return alertableStories(
    rows.map((row) => ({ ...storyFromRow(row, now), newsAt: row.newsAt ?? row.publishedAt })),
    { ...profile, ...availableCoverage(profile, coveredCountries(context.catalog)) }
  );
}

function sentAlerts(db: Database, deviceHash: string): Promise<AlertRow[]> {
  return db
    .select()
    .from(alerts)
    .where(eq(alerts.deviceHash, deviceHash))
    .orderBy(desc(alerts.sentAt));
}

function dueAlert(
  news: News[],
  sent: AlertRow[],
  now: Date
): Pick<AlertRow, 'storyId' | 'facts' | 'newsAt'> | undefined {
  const [last] = sent;
  if (last && now.getTime() - last.sentAt.getTime() < GAP_MS) return undefined;

  const told = new Set(sent.flatMap((alert) => alert.facts));
  return news
    .filter(({ newsAt }) => !last || newsAt > last.newsAt)
    .map(({ id, facts, newsAt }) => ({
      storyId: id,
      newsAt,
      facts: facts.filter((fact) => !told.has(fact)),
    }))
    .find(({ facts }) => facts.length > 0);
}

/** Locks the profile and decides again, so that simultaneous checks in any process agree. */
function recordAlert(
  db: Database,
  deviceHash: string,
  news: News[],
  now: Date
): Promise<AlertRow | undefined> {
  return db.transaction(async (transaction) => {
    const [profile] = await transaction
      .select({ alertsOn: profiles.alertsOn })
      .from(profiles)
      .where(eq(profiles.deviceHash, deviceHash))
      .for('update');
    if (!profile?.alertsOn) return undefined;

    const sent = await sentAlerts(transaction, deviceHash);
    const due = dueAlert(news, sent, now);
    if (!due) return sent[0];
    const [recorded] = await transaction
      .insert(alerts)
      .values({ ...due, deviceHash, collapseKey: ALERT_COLLAPSE_KEY, sentAt: now })
      .returning();
    return recorded;
  });
}

/**
 * Records a new alert if one is due. Otherwise repeats the current one for as long as it qualifies,
 * so that a lost reply loses nothing.
 */
export async function checkAlert(context: Context, deviceHash: string): Promise<Alert | null> {
  const now = context.now();
  const news = await qualifyingNews(context, deviceHash, now);
  if (news.length === 0) return null;

  const sent = await sentAlerts(context.db, deviceHash);
  const current = dueAlert(news, sent, now)
    ? await recordAlert(context.db, deviceHash, news, now)
    : sent[0];
  const story = news.find(({ id }) => id === current?.storyId);
  if (!current || !story) return null;

  // The wording comes from the story as it stands, so a corrected fact is not repeated.
  return {
    id: current.id,
    storyId: story.id,
    headline: story.headline,
    fact: story.facts.find((fact) => current.facts.includes(fact) && fact !== story.headline),
    collapseKey: current.collapseKey,
    sentAt: current.sentAt.toISOString(),
  };
}

export async function deleteOldAlerts(db: Database, now: Date): Promise<void> {
  await db.delete(alerts).where(lt(alerts.sentAt, new Date(now.getTime() - KEPT_MS)));
}
