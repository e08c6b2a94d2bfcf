import { hash } from 'node:crypto';

import { isPlainTitle } from '@evenbrief/core/editorial/wording/wording';
import { foldedWords } from '@evenbrief/core/filtering/phrases';
import { and, eq, isNull, sql } from 'drizzle-orm';

import { storyRecords } from '../storage/schema/storyRecords.ts';

import type { Database } from '../storage/database.ts';
import type { Article } from '../storage/schema/articles.ts';
import type { StoryRecord } from '../storage/schema/storyRecords.ts';

/** Words and the punctuation of names. That leaves no room for an address or markup. */
const TITLE_SHAPE = /^[\p{L}\p{N}](?:[\p{L}\p{N} '’,&:\p{Pd}]|\.(?!\p{Ll})){2,59}$/u;
const ROOT_LENGTH = 4;

export type ThreadColumns = Pick<StoryRecord, 'threadId' | 'threadTitle'>;
export const NO_THREAD: ThreadColumns = { threadId: null, threadTitle: null };

/** Titles that differ only in case or punctuation name one thread. */
export function threadNamed(title: string): ThreadColumns {
  const threadId = hash('sha256', foldedWords(title).join(' '), 'base64url').slice(0, 12);
  return { threadId, threadTitle: title };
}

/** Readers see the title, so it must be plain, be about these reports and give no figure of its own. */
function isFitTitle(title: string, reports: Pick<Article, 'title' | 'text'>[]): boolean {
  const reported = foldedWords(reports.map((each) => `${each.title} ${each.text}`).join(' '));
  const roots = new Set(reported.map((word) => word.slice(0, ROOT_LENGTH)));
  const words = foldedWords(title);
  return (
    TITLE_SHAPE.test(title) &&
    isPlainTitle(title) &&
    words.every((word) => !/\d/.test(word) || reported.includes(word)) &&
    words.some((word) => roots.has(word.slice(0, ROOT_LENGTH)))
  );
}

/** The thread that the editor names, or else that of the earlier story that it points to. */
export async function chooseThread(
  db: Database,
  title: string | undefined,
  earlier: ThreadColumns | undefined,
  reports: Pick<Article, 'title' | 'text'>[]
): Promise<ThreadColumns> {
  const { threadId, threadTitle } = storyRecords;
  if (title) {
    const [known] = await db
      .select({ threadId, threadTitle })
      .from(storyRecords)
      .where(sql`${threadId} = ${threadNamed(title).threadId} or ${threadTitle} = ${title}`)
      .limit(1);
    if (known) return known;
    if (isFitTitle(title, reports)) return threadNamed(title);
  }
  return earlier ? { threadId: earlier.threadId, threadTitle: earlier.threadTitle } : NO_THREAD;
}

/** Starts a thread from a story that stood alone. One that has a thread, or is pinned to none, stays so. */
export async function joinThread(db: Database, id: string, thread: ThreadColumns): Promise<void> {
  if (!thread.threadId) return;
  await db
    .update(storyRecords)
    .set({ ...thread, changes: sql`${storyRecords.changes} + 1` })
    .where(
      and(
        eq(storyRecords.id, id),
        isNull(storyRecords.threadId),
        sql`not pinned_labels ? 'threadId'`
      )
    );
}
