import { DAY_MS, MINUTE_MS, SECOND_MS } from '@evenbrief/core/contract/time';
import { escapeUTF8 as escape } from 'entities';

import { slugOf } from '../publishers/standInFeed.ts';
import { dayFiles, readEvents } from './events.ts';
import { FICTIONAL_FEEDS } from './feeds.ts';

import type { News, Posting } from '../publishers/standInFeed.ts';
import type { FictionalReport } from './events.ts';

/** latest.yaml fills this much time before now, so that Today has stories in every time zone. */
export const LATEST_SPAN_MS = 90 * MINUTE_MS;
const REPORT_GAP_MS = 7 * MINUTE_MS;

const PUBLISHERS = new Map(FICTIONAL_FEEDS.map((feed) => [feed.id, feed.publisher]));

/** A report, with the key of its event. */
type Report = FictionalReport & Pick<Posting, 'event'>;

const readReports = (file: string): Report[][] =>
  readEvents(file).map(({ key, reports }) => reports.map((report) => ({ ...report, event: key })));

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
function addEvents(news: News, file: string, endsAt: number, spanMs: number): void {
  const events = readReports(file);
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
  addEvents(news, 'latest.yaml', now.getTime(), LATEST_SPAN_MS);
  const files = dayFiles().slice(0, days);
  for (const [age, file] of files.entries()) {
    addEvents(news, file, now.getTime() - LATEST_SPAN_MS - age * DAY_MS, DAY_MS);
  }
  return news;
}

/** The major stories that can be broken on request, each as it would be reported at `now`. */
export async function breakingStories(now: Date): Promise<Posting[][]> {
  return readReports('breaking.yaml').map((reports) =>
    reports.flatMap((report, index) =>
      postingsOf(report, now.getTime() - (reports.length - 1 - index) * SECOND_MS)
    )
  );
}
