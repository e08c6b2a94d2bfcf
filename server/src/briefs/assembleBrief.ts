import { createHash } from 'node:crypto';

import { spareHeadlinesOf } from '@evenbrief/core/editorial/cards';

import { secondsOf } from './audio/mp3.ts';
import { describeEdition } from './editions.ts';
import { SIGNPOSTS } from './script/announcements.ts';
import { asSentence, supportOf } from './script/storyLines.ts';

import type { Recording } from './runningOrder.ts';
import type { Slot } from './schedule.ts';
import type { Brief, Chapter, ChapterLine } from '@evenbrief/core/contract/brief';
import type { Story } from '@evenbrief/core/contract/story';

const DIGEST_LENGTH = 12;

export interface AssembledBrief extends Omit<Brief, 'audioUrl' | 'country' | 'morning'> {
  audio: Buffer;
}

const toHundredths = (seconds: number): number => Math.round(seconds * 100) / 100;

const isAtTheTop = ({ role, text }: ChapterLine): boolean =>
  role === 'opening' ||
  (role === 'signpost' && [SIGNPOSTS.opening, SIGNPOSTS.stillToCome].includes(text));

/** The story's spare headline, as written, if one of the lines reads it. */
export const spareHeadlinesIn = (lines: ChapterLine[], story: Story): string[] =>
  spareHeadlinesOf(story)
    .map(({ text }) => text)
    .filter((text) => lines.some((line) => line.text === asSentence(text)));

/**
 * Lines from the top of the brief are listed with their story, so that version 1.0 of the app skips
 * them with it. They come last, because that version takes the first line for the chapter's start.
 */
function chapterOf(story: Story, placed: ChapterLine[]): Chapter {
  const own = placed.filter((line) => !isAtTheTop(line));
  const { publishers, support } = supportOf(story, story.headlineEvidence);
  return {
    storyId: story.id,
    startSec: own[0]?.startSec ?? 0,
    endSec: own.at(-1)?.endSec ?? 0,
    headline: story.headline,
    headlinePublishers: publishers,
    headlineSupport: support,
    category: story.category,
    lines: [...own, ...placed.filter(isAtTheTop)],
    // Keyword mutes read these, and would otherwise miss the words of a spare headline.
    unspokenFacts: [
      ...story.facts.filter((fact) => !own.some((line) => line.text === fact)),
      ...spareHeadlinesIn(placed, story),
    ],
  };
}

/** Joins the recordings into one file, and notes where each of them falls. */
export function assembleBrief({ edition, date }: Slot, recordings: Recording[]): AssembledBrief {
  const linesByStory = new Map<Story, ChapterLine[]>();
  let elapsedSec = 0;
  for (const recording of recordings) {
    const startSec = toHundredths(elapsedSec);
    elapsedSec += secondsOf(recording.audio);
    if (!recording.story) continue;
    const line = { ...recording.line, startSec, endSec: toHundredths(elapsedSec) };
    linesByStory.set(recording.story, [...(linesByStory.get(recording.story) ?? []), line]);
  }
  const chapters = [...linesByStory]
    .map(([story, lines]) => chapterOf(story, lines))
    .sort((a, b) => a.startSec - b.startSec);
  const audio = Buffer.concat(recordings.map((recording) => recording.audio));
  const digest = createHash('sha1').update(audio).update(JSON.stringify(chapters)).digest('hex');

  return {
    id: `${describeEdition(edition).country.toLowerCase()}-${date}-${digest.slice(0, DIGEST_LENGTH)}`,
    date,
    audio,
    audioBytes: audio.length,
    // Rounded down, so that a brief just short of the least length is reported as short.
    durationSec: Math.floor(secondsOf(audio)),
    storyIds: chapters.map((chapter) => chapter.storyId),
    transcript: recordings
      .map(({ text, startsParagraph }) => (startsParagraph ? '\n\n' : ' ') + text)
      .join('')
      .trim(),
    chapters,
  };
}
