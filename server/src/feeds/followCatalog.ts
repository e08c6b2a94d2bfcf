import { independentNewsrooms } from '@evenbrief/core/filtering/newsrooms';
import { foldText } from '@evenbrief/core/filtering/phrases';
import { and, eq, sql } from 'drizzle-orm';

import { catalogFeeds } from '../catalog/catalog.ts';
import { bulkInsert } from '../storage/bulkInsert.ts';
import { isAnyOf } from '../storage/isAnyOf.ts';
import { renameMutedPublishers } from '../storage/profiles.ts';
import { articles } from '../storage/schema/articles.ts';
import { feeds, listings } from '../storage/schema/feeds.ts';
import { catalogEntries, publisherRenames } from '../storage/schema/publishers.ts';
import { stories } from '../storage/schema/stories.ts';
import { lockArticles } from './articles/storeItems.ts';

import type { Catalog } from '../catalog/catalog.ts';
import type { Context } from '../services.ts';
import type { Database } from '../storage/database.ts';

/** From each name that the catalogue no longer has to the one that took its place. */
type Renames = Map<string, string>;

/** A feed that the catalogue now lists under another name. */
interface Move {
  url: string;
  from: string;
  to: string;
}

async function findMoves(db: Database, catalog: Catalog): Promise<Move[]> {
  const names = new Map(catalogFeeds(catalog).map(({ url, publisher }) => [url, publisher]));
  const entries = await db
    .select({ url: catalogEntries.url, from: catalogEntries.publisher, movedTo: feeds.movedTo })
    .from(catalogEntries)
    .leftJoin(feeds, eq(feeds.url, catalogEntries.url));
  return entries.flatMap(({ url, from, movedTo }) => {
    // A publisher that changes its name often changes its address with it.
    const to = names.get(url) ?? names.get(movedTo ?? '');
    return to && to !== from ? { url, from, to } : [];
  });
}

function updateRenames(known: Renames, moves: Move[], catalog: Catalog): Renames {
  const found: Renames = new Map();
  for (const [from, own] of Map.groupBy(moves, (move) => move.from)) {
    // A publisher that was split lives on where most of its feeds went.
    const [heir] = [...Map.groupBy(own, ({ to }) => to)].sort((a, b) => b[1].length - a[1].length);
    if (heir) found.set(from, heir[0]);
  }
  for (const { name, formerly = [] } of catalog) for (const old of formerly) found.set(old, name);

  const listed = new Set(catalog.map(({ name }) => name));
  const folded = new Set([...listed].map(foldText));
  // A name that is in use, also in another letter case, belongs to whoever has it now.
  const isRetired = ([old, name]: [string, string]): boolean =>
    !listed.has(old) && (foldText(old) === foldText(name) || !folded.has(foldText(old)));
  const fresh = new Map([...found].filter(isRetired));
  const earlier = [...known].map(([old, name]): [string, string] => [old, fresh.get(name) ?? name]);
  return new Map([...earlier.filter(isRetired), ...fresh]);
}

/** Returns the new publisher of each article that changed hands, by the article's address. */
async function moveArticles(
  db: Database,
  moves: Move[],
  renames: Renames
): Promise<Map<string, string>> {
  const { rows: moved } = await db.execute<{ url: string; publisher: string }>(sql`
    update ${articles} set publisher = move."to"
    from json_to_recordset(${JSON.stringify(moves)}) as move(url text, "from" text, "to" text)
      join ${feeds} on ${feeds.url} = move.url
      join ${listings} on ${listings.feedId} = ${feeds.id}
    where ${articles.id} = ${listings.articleId} and ${articles.publisher} = move."from"
    returning ${articles.url}, ${articles.publisher}`);
  const newName = sql`${JSON.stringify(Object.fromEntries(renames))}::jsonb ->> ${articles.publisher}`;
  await db
    .update(articles)
    .set({ publisher: newName })
    .where(isAnyOf(articles.publisher, [...renames.keys()]));
  return new Map(moved.map(({ url, publisher }) => [url, publisher]));
}

async function renameSources(
  db: Database,
  publishersByUrl: Map<string, string>,
  renames: Renames
): Promise<void> {
  const { id, sources, independentSources } = stories;
  for (const story of await db.select({ id, sources, independentSources }).from(stories)) {
    const renamed = story.sources.map((source) => ({
      ...source,
      publisher:
        publishersByUrl.get(source.url) ?? renames.get(source.publisher) ?? source.publisher,
      newsroom: source.newsroom && (renames.get(source.newsroom) ?? source.newsroom),
    }));
    if (JSON.stringify(renamed) === JSON.stringify(story.sources)) continue;
    const merged =
      independentNewsrooms(story.sources).length - independentNewsrooms(renamed).length;
    await db
      .update(stories)
      .set({
        sources: renamed,
        independentSources: Math.max(1, story.independentSources - Math.max(0, merged)),
      })
      // A story that a worker has changed meanwhile is left for the next start.
      .where(and(eq(id, story.id), eq(sources, story.sources)));
  }
}

/**
 * Brings stored articles, stories and mutes into line with the catalogue's names, so that a renamed
 * publisher stays one publisher. It runs at every start, so that the last process to be restarted
 * also mends what the others wrote under the old name meanwhile.
 */
export async function followCatalog(
  context: Pick<Context, 'db' | 'catalog' | 'log' | 'now'>
): Promise<void> {
  const { catalog, log } = context;
  await context.db.transaction(async (db) => {
    // A start should outwait a frozen worker's lock, and not fail on it.
    await db.execute(sql`set local lock_timeout = 0`);
    await lockArticles(db);
    const moves = await findMoves(db, catalog);
    const stored = await db.select().from(publisherRenames);
    const known = new Map(stored.map(({ formerName, name }) => [formerName, name]));
    const renames = updateRenames(known, moves, catalog);

    const entries = new Map([
      ...moves.map(({ url, to }) => [url, to] as const),
      ...catalogFeeds(catalog).map(({ url, publisher }) => [url, publisher] as const),
    ]);
    if (entries.size > 0) {
      const rows = [...entries].map(([url, publisher]) => ({
        url,
        publisher,
        addedAt: context.now(),
      }));
      await db.execute(sql`${bulkInsert(catalogEntries, rows)}
        on conflict (url) do update set publisher = excluded.publisher`);
    }

    await db.delete(publisherRenames);
    for (const [formerName, name] of renames) {
      await db.insert(publisherRenames).values({ formerName, name });
      if (known.get(formerName) !== name) log.info({ formerName, name }, 'a publisher was renamed');
    }
    if (moves.length === 0 && renames.size === 0) return;
    await renameSources(db, await moveArticles(db, moves, renames), renames);
    // Profiles that are saved from now on are given the new names as they arrive.
    if ([...renames].some(([old, name]) => known.get(old) !== name)) {
      await renameMutedPublishers(db);
    }
  });
}
