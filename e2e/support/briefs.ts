import { addDays, HOUR_MS } from '@evenbrief/core/contract/time';
import { toneVoice } from '@evenbrief/dev/testing/toneVoice';
import { orderAtOnce } from '@evenbrief/server/briefs/briefRows';
import { makeBriefsJob } from '@evenbrief/server/briefs/makeBriefsJob';
import { deadlineOf, todayOf } from '@evenbrief/server/briefs/schedule';

import type { Backend } from './backend.ts';
import type { Page } from '@playwright/test';

const HOURS_BEFORE_DEADLINE = 12;

const STORIES = [
  { id: 'bridge', significance: 60 },
  {
    id: 'cup',
    significance: 55,
    category: 'sports',
    headline: 'Eastvale lift the trophy',
    facts: ['Rovers won the cup final by two goals to one.', 'A crowd of 61,000 saw the match.'],
  },
  {
    id: 'rates',
    headline: 'Borrowing costs are unchanged',
    facts: ['The central bank held its main rate on Thursday.', 'Seven of nine members agreed.'],
  },
];

/** Has the real job make the US briefs of today and the days before, each from three stories. */
export async function publishBriefs(backend: Backend, days: number): Promise<void> {
  const now = new Date();
  for (let back = days - 1; back >= 0; back--) {
    const slot = { edition: 'US', date: addDays(todayOf('US', now), -back) };
    const evening = new Date(deadlineOf(slot).getTime() - HOURS_BEFORE_DEADLINE * HOUR_MS);
    for (const story of STORIES) {
      await backend.publish({
        ...story,
        id: `${story.id}${back}`,
        publishedAt: evening.toISOString(),
      });
    }
    await orderAtOnce(backend.db, slot, now);
    await makeBriefsJob.run({ ...backend.server.context, voice: toneVoice });
  }
  await backend.db.execute('delete from brief_orders');
}

interface Watched {
  audio: HTMLAudioElement;
  mediaKeys: Record<string, MediaSessionActionHandler | null>;
}

declare const watched: Watched;

/** Keeps hold of the page's audio element, and of what the system's media controls would call. */
export async function watchAudio(page: Page): Promise<void> {
  await page.addInitScript(() => {
    Object.assign(globalThis, { watched: { audio: new Audio(), mediaKeys: {} } });
    globalThis.Audio = new Proxy(Audio, {
      construct: (target, [source]) => (watched.audio = new target(source)),
    });
    const { mediaSession } = navigator;
    const setHandler = mediaSession.setActionHandler.bind(mediaSession);
    mediaSession.setActionHandler = (action, handler) =>
      setHandler(action, (watched.mediaKeys[action] = handler));
  });
}

export const readAudio = (page: Page) =>
  page.evaluate(() => {
    const { currentTime, paused, playbackRate, played, src } = watched.audio;
    const heard = Array.from({ length: played.length }, (_, range) => ({
      startSec: played.start(range),
      endSec: played.end(range),
    }));
    return { currentTime, paused, playbackRate, src, heard };
  });

export const pressMediaKey = (page: Page, action: MediaSessionAction) =>
  page.evaluate((name) => watched.mediaKeys[name]?.({ action: name }), action);

export const moveAudio = (page: Page, seconds: number) =>
  page.evaluate((position) => (watched.audio.currentTime = position), seconds);
