import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { DAY_MS, MINUTE_MS, SECOND_MS } from '@evenbrief/core/contract/time';
import { SetupError } from '@evenbrief/server/setupError';
import { escapeUTF8 as escape } from 'entities';
import { parse } from 'yaml';
import { z } from 'zod';

import { slugOf } from '../publishers/standInFeed.ts';
import { FICTIONAL_FEEDS } from './feeds.ts';

import type { News, Posting } from '../publishers/standInFeed.ts';

/** latest.yaml fills this much time before now, so that Today has stories in every time zone. */
export const LATEST_SPAN_MS = 90 * MINUTE_MS;
const REPORT_GAP_MS = 7 * MINUTE_MS;

const PUBLISHERS = new Map(FICTIONAL_FEEDS.map((feed) => [feed.id, feed.publisher]));
const feedIdSchema = z.enum([...PUBLISHERS.keys()]);

const reportSchema = z.strictObject({
  feed: feedIdSchema,
  title: z.string(),
  text: z.string(),
  reprints: z.array(feedIdSchema).default([]),
  /** Appears only once the event's story is out. */
  development: z.boolean().default(false),
  /** An edit that the publisher makes once the event's story is out. */
  correction: z.strictObject({ from: z.string(), to: z.string() }).optional(),
});

type Report = z.infer<typeof reportSchema> & Pick<Posting, 'event'>;

/** A file lists events, newest first, and each event lists its reports, oldest first. */
async function readEvents(file: string): Promise<Report[][]> {
  const events: unknown = parse(await readFile(join(import.meta.dirname, file), 'utf8'));
  const result = z.array(z.array(reportSchema).min(1)).safeParse(events);
  if (!result.success) throw new SetupError(`dev/news/${file}: ${z.prettifyError(result.error)}`);
  return result.data.map((reports) =>
    reports.map((report) => ({ ...report, event: reports[0]?.title }))
  );
}

function postingsOf({ feed, title, text, reprints, event }: Report, time: number): Posting[] {
  const paragraphs = text.split(/(?<=[a-z\d]\.) (?=[A-Z])/);
  return [feed, ...reprints].map((feedId) => ({
    feedId,
    event,
    link: `/articles/${feedId}/${slugOf(title)}`,
    title,
    html: paragraphs.map((paragraph) => `<p>${escape(paragraph)}</p>`).join(''),
    byline: feedId === feed ? undefined : PUBLISHERS.get(feed),
    publishedAt: new Date(time),
  }));
}

/** Spreads a file's events evenly over the `spanMs` before `endsAt`. */
async function addEvents(news: News, file: string, endsAt: number, spanMs: number): Promise<void> {
  const events = await readEvents(file);
  for (const [position, reports] of events.entries()) {
    const lastReportAt = endsAt - Math.round((position / events.length) * spanMs);
    for (const [index, report] of reports.entries()) {
      const time = lastReportAt - (reports.length - 1 - index) * REPORT_GAP_MS;
      (report.development ? news.updates : news.postings).push(...postingsOf(report, time));
      if (!report.correction) continue;
      const text = report.text.replace(report.correction.from, report.correction.to);
      news.updates.push(...postingsOf({ ...report, text }, time));
    }
  }
}

/** The invented news, with its newest report dated `now`. */
export async function fictionalNews(now: Date, days = Infinity): Promise<News> {
  const news: News = { feeds: FICTIONAL_FEEDS, postings: [], updates: [] };
  await addEvents(news, 'latest.yaml', now.getTime(), LATEST_SPAN_MS);
  const files = (await readdir(join(import.meta.dirname, 'days'))).sort().slice(0, days);
  for (const [age, file] of files.entries()) {
    await addEvents(news, `days/${file}`, now.getTime() - LATEST_SPAN_MS - age * DAY_MS, DAY_MS);
  }
  return news;
}

/** The major stories that can be broken on request, each as it would be reported at `now`. */
export async function breakingStories(now: Date): Promise<Posting[][]> {
  return (await readEvents('breaking.yaml')).map((reports) =>
    reports.flatMap((report, index) =>
      postingsOf(report, now.getTime() - (reports.length - 1 - index) * SECOND_MS)
    )
  );
}
