import { HOUR_MS } from '@evenbrief/core/contract/time';
import { and, between, eq, gt, inArray, isNull, sql } from 'drizzle-orm';

import { coveredCountries } from '../catalog/catalog.ts';
import { batchSizeAfter, CONFIRMING_NEWSROOMS } from '../clusters/dueWork.ts';
import { isUndecided, loadMembers } from '../clusters/members.ts';
import { directionOf, likeness, nearest } from '../models/vectors.ts';
import { clusterArticles, clusters } from '../storage/schema/clusters.ts';
import { dayAround, isThinDay, rivalsIn } from './admission.ts';

import type { Member } from '../clusters/members.ts';
import type { Direction } from '../models/vectors.ts';
import type { Context } from '../services.ts';
import type { ClusterRow } from '../storage/schema/clusters.ts';
import type { Pool } from './admission.ts';
import type { KnownStory } from './knownStories.ts';

const ITEMS_PER_CALL = 96;
const ITEMS_PER_CLUSTER = 24;
/** Stories this much like a cluster may share its subject, and those above `CLOSE` its event. */
const RELATED = 0.35;
export const CLOSE = 0.55;
const WAITING_LIKENESS = 0.45;
const LONGEST_WAIT_MS = 6 * HOUR_MS;
const LONE_REPORTS_PER_DAY = 40;

/** A report as the editor sees it, followed by its reprints, which share its verdict. */
export type Item = [Member, ...Member[]];

export interface AgendaEntry {
  cluster: ClusterRow;
  direction: Direction;
  members: Member[];
  items: Item[];
  /** The likest first. */
  near: { item: KnownStory; likeness: number }[];
  shownAloneFor?: Pool;
}

export interface Agenda {
  entries: AgendaEntry[];
  /** Not worth a call as they stand. Each returns when it grows. */
  setAside: ClusterRow[];
}

/** Only what is new since the last verdict, because older items would bury a new toll or result. */
function itemsOf(cluster: ClusterRow, members: Member[]): Item[] {
  const deservesSecondLook =
    cluster.newsrooms >= 2 * cluster.newsroomsWhenSkipped &&
    !members.some(({ verdict }) => verdict === 'story');
  const unseenFirst = (deservesSecondLook ? members : members.filter(isUndecided)).toSorted(
    (a, b) => Number(a.verdict !== null) - Number(b.verdict !== null)
  );
  const items = Map.groupBy(unseenFirst, ({ newsroom, title }) => `${newsroom} ${title}`);
  return ([...items.values()] as Item[])
    .slice(0, ITEMS_PER_CLUSTER)
    .sort(([a], [b]) => +a.publishedAt - +b.publishedAt);
}

/** The pool that a report would compete in, going by its feed. Undefined if no reader would get it. */
function likelyPool({ reach, publisherCountry }: Member, covered: string[]): Pool | undefined {
  if (reach === 'global') return 'global';
  return reach === 'national' && covered.includes(publisherCountry) ? publisherCountry : undefined;
}

/** How many single-newsroom reports a pool's day still needs. None, if newsrooms share enough. */
async function roomForLoneReports(context: Context, pool: Pool, moment: Date): Promise<number> {
  if (!isThinDay(await rivalsIn(context, pool, moment))) return 0;
  const thatDay = between(clusters.lastAt, ...dayAround(moment, context.now()));
  const shown = await context.db.$count(clusters, and(eq(clusters.shownAloneFor, pool), thatDay));
  return LONE_REPORTS_PER_DAY - shown;
}

/** Claims that wait for confirmation, which may come in a cluster that is only related to theirs. */
async function waitingClaims(
  { db, embedder }: Context,
  entries: AgendaEntry[]
): Promise<AgendaEntry[]> {
  if (entries.length === 0) return [];
  const since = new Date(
    Math.min(...entries.map(({ cluster }) => +cluster.lastAt)) - LONGEST_WAIT_MS
  );
  const waiting = db
    .select({ id: clusterArticles.clusterId })
    .from(clusterArticles)
    .where(sql`verdict = 'wait'`);
  const rows = await db
    .select()
    .from(clusters)
    .where(
      and(
        inArray(clusters.id, waiting),
        gt(clusters.lastAt, since),
        isNull(clusters.dueAt),
        eq(clusters.embedder, embedder.name)
      )
    )
    .orderBy(clusters.id);
  const related = rows
    .map((cluster) => ({ cluster, direction: directionOf(cluster.vector), near: [] }))
    .filter(({ direction }) => nearest(entries, direction, WAITING_LIKENESS).length > 0);
  const membersById = await loadMembers(
    db,
    related.map(({ cluster }) => cluster.id)
  );
  return related.flatMap((entry) => {
    const members = membersById.get(entry.cluster.id) ?? [];
    const items = members.filter(isUndecided).map((member): Item => [member]);
    return items.length > 0 ? { ...entry, members, items } : [];
  });
}

/** Chooses what one call to the editor is about, from clusters given best first. */
export async function drawUpAgenda(
  context: Context,
  queued: ClusterRow[],
  known: KnownStory[],
  failedCalls: number
): Promise<Agenda> {
  const covered = coveredCountries(context.catalog);
  const membersById = await loadMembers(
    context.db,
    queued.map(({ id }) => id)
  );
  const agenda: Agenda = { entries: [], setAside: [] };
  const loneRoom = new Map<Pool, number>();

  async function isWorthShowing(entry: AgendaEntry): Promise<boolean> {
    const { cluster, members, direction, near } = entry;
    if (!members.some(({ verdict }) => verdict === null)) return false;
    const pool = members.map((member) => likelyPool(member, covered)).find(Boolean);
    const isShared = cluster.newsrooms >= (pool ? 2 : CONFIRMING_NEWSROOMS);
    const mayJoinAnother =
      members.some(({ verdict }) => verdict === 'story') ||
      (near[0]?.likeness ?? 0) >= CLOSE ||
      agenda.entries.some((other) => likeness(other.direction, direction) >= CLOSE);
    if (isShared || mayJoinAnother) return true;

    // A bare title cannot give a story its two facts.
    if (!pool || !members.some(({ text }) => text)) return false;
    const room = loneRoom.get(pool) ?? (await roomForLoneReports(context, pool, cluster.lastAt));
    loneRoom.set(pool, room - 1);
    if (room > 0) entry.shownAloneFor = pool;
    return room > 0;
  }

  let itemCount = 0;
  for (const cluster of queued) {
    const members = membersById.get(cluster.id) ?? [];
    const direction = directionOf(cluster.vector);
    const items = itemsOf(cluster, members);
    const room = batchSizeAfter(Math.max(2 * failedCalls, 3 * cluster.failures), ITEMS_PER_CALL);
    if (itemCount > 0 && itemCount + items.length > room) break;

    const isComparable = cluster.embedder === context.embedder.name;
    const near = isComparable ? nearest(known, direction, RELATED) : [];
    const entry = { cluster, direction, members, items, near };
    if (await isWorthShowing(entry)) {
      agenda.entries.push(entry);
      itemCount += items.length;
    } else agenda.setAside.push(cluster);
  }
  if (failedCalls === 0) agenda.entries.push(...(await waitingClaims(context, agenda.entries)));
  return agenda;
}
