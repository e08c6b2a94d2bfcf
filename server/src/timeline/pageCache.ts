import { hash } from 'node:crypto';

import { LRUCache } from 'lru-cache';

import { developingUntil, storyFromRow } from '../storage/storyRows.ts';

import type { Context } from '../services.ts';
import type { StoryRow } from '../storage/schema/stories.ts';
import type { Story } from '@evenbrief/core/contract/story';

const STORIES_KEPT = 3000;

/** A day's or a thread's stories as every reader gets them, before mutes. */
export interface CachedPage {
  page: { stories: Story[] };
  /** Changes exactly when the page does. */
  tag: string;
  /** When a story's "developing" mark next lapses. */
  expiresAt: number;
}

/** Gives a page's stories, and the answer's other fields, of which there is at least one. */
export type LoadPage = () => Promise<{ rows: StoryRow[]; fields: object }>;

export type PageCache = (name: string, storyChanges: number, load: LoadPage) => Promise<CachedPage>;

async function readPage(load: LoadPage, now: Date): Promise<CachedPage> {
  const { rows, fields } = await load();
  const page = { stories: rows.map((row) => storyFromRow(row, now)), ...fields };
  return {
    page,
    tag: hash('sha1', JSON.stringify(page), 'base64url'),
    expiresAt: Math.min(...rows.map(developingUntil).filter((until) => until > now.getTime())),
  };
}

/** Pages are kept until any story is written, by this process or another. */
export function createPageCache(context: Context): PageCache {
  const pages = new LRUCache<string, CachedPage, LoadPage>({
    maxSize: STORIES_KEPT,
    sizeCalculation: ({ page }) => page.stories.length + 1,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context: load }) => readPage(load, context.now()),
  });

  return async (name, storyChanges, load) => {
    const key = `${storyChanges} ${name}`;
    const cached = pages.get(key);
    if (cached && context.now().getTime() < cached.expiresAt) return cached;
    return pages.forceFetch(key, { context: load, forceRefresh: true });
  };
}
