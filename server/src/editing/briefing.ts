import { shorten } from '@evenbrief/core/editorial/text/shorten';
import { eq } from 'drizzle-orm';

import { coveredCountries } from '../catalog/catalog.ts';
import { isAnyOf } from '../storage/isAnyOf.ts';
import { stories } from '../storage/schema/stories.ts';
import { storyArticles, storyRecords } from '../storage/schema/storyRecords.ts';
import { CLOSE } from './agenda.ts';

import type { Context } from '../services.ts';
import type { AgendaEntry, Item } from './agenda.ts';
import type { EditorData } from './prompt.ts';

const NEAREST_STORIES = 4;
const THREADS_SHOWN = 20;
const TITLE_LENGTH = 160;
const TEXT_LENGTH = 200;

/** What the editor is sent, and what the numbers and ids in its answer stand for. */
export interface Briefing {
  data: EditorData;
  items: Map<number, Item>;
  storyIds: Map<string, string>;
}

const shortTime = (moment: Date): string => moment.toISOString().slice(5, 16).replace('T', ' ');

/** The stories that each entry's articles are already in. */
async function storiesBefore({ db }: Context, entries: AgendaEntry[]): Promise<string[][]> {
  const articleIds = entries.flatMap(({ members }) => members.map(({ id }) => id));
  const links = await db
    .select({ articleId: storyArticles.articleId, storyId: storyArticles.storyId })
    .from(storyArticles)
    .where(isAnyOf(storyArticles.articleId, articleIds))
    .orderBy(storyArticles.storyId);
  const byArticle = Map.groupBy(links, ({ articleId }) => articleId);
  return entries.map(({ members }) => [
    ...new Set(members.flatMap(({ id }) => byArticle.get(id) ?? []).map(({ storyId }) => storyId)),
  ]);
}

export async function prepareBriefing(context: Context, entries: AgendaEntry[]): Promise<Briefing> {
  const before = await storiesBefore(context, entries);
  const nearby = entries.flatMap(({ near }) => near.slice(0, NEAREST_STORIES));
  const closest = entries.flatMap(({ near }) => near.slice(0, 1));
  const toldInFull = new Set([
    ...before.flat(),
    ...closest.filter(({ likeness }) => likeness >= CLOSE).map(({ item }) => item.id),
  ]);
  const records = await context.db
    .select({ record: storyRecords, facts: stories.facts })
    .from(storyRecords)
    .leftJoin(stories, eq(stories.id, storyRecords.id))
    .where(isAnyOf(storyRecords.id, [...toldInFull, ...nearby.map(({ item }) => item.id)]))
    .orderBy(storyRecords.happenedAt, storyRecords.id);
  // A story that no editor has judged is left out, so that its reports are judged in full.
  const shown = records.filter(({ record }) => !record.isUnedited);
  const shortIds = new Map(shown.map(({ record }, index) => [record.id, `s${index + 1}`]));

  const threads = entries
    .flatMap(({ near }) => near)
    .sort((a, b) => b.likeness - a.likeness)
    .flatMap(({ item }) => item.threadTitle ?? []);
  const items = new Map<number, Item>();
  const data: EditorData = {
    now: context.now().toISOString().slice(0, 16).replace('T', ' '),
    countries: coveredCountries(context.catalog),
    threads: [...new Set(threads)].slice(0, THREADS_SHOWN),
    stories: shown.map(({ record, facts }, index) => ({
      id: `s${index + 1}`,
      time: shortTime(record.happenedAt),
      event: record.event,
      consequence: record.consequence,
      thread: record.threadTitle ?? undefined,
      // Facts that the writer is about to replace would invite the same update again.
      facts: (toldInFull.has(record.id) && !record.dueAt && facts) || undefined,
    })),
    groups: entries.map((entry, index) => {
      const earlier = (before[index] ?? []).flatMap((id) => shortIds.get(id) ?? []);
      if (entry.members.some(({ verdict }) => verdict === 'skip')) earlier.push('skip');
      return {
        before: earlier.length > 0 ? earlier : undefined,
        items: entry.items.map((item) => {
          const [{ publishedAt, newsroom, publisherCountry, reach, title, text }] = item;
          return {
            n: items.set(items.size + 1, item).size,
            time: shortTime(publishedAt),
            by: `${newsroom}, ${reach === 'national' ? publisherCountry : reach}`,
            title: shorten(title, TITLE_LENGTH),
            text: shorten(text, TEXT_LENGTH) || undefined,
          };
        }),
      };
    }),
  };
  return { data, items, storyIds: new Map([...shortIds].map(([id, short]) => [short, id])) };
}
