import { createHash } from 'node:crypto';

import { secondsOf } from './audio/mp3.ts';
import { recordingsOf } from './runningOrder.ts';
import { publishersBehind } from './script.ts';

import type { Item, RecordedChapter } from './runningOrder.ts';
import type { Slot } from './schedule.ts';
import type { Brief, Chapter, Span } from '@evenbrief/core/contract/brief';

const DIGEST_LENGTH = 12;

interface AssembledBrief extends Omit<Brief, 'audioUrl'> {
  audio: Buffer;
}

const toHundredths = (seconds: number): number => Math.round(seconds * 100) / 100;

/** Joins the recordings into one file, and notes where each of them falls. */
export function assembleBrief(slot: Slot, items: Item[]): AssembledBrief {
  let elapsedSec = 0;
  function place(audio: Uint8Array): Span {
    const startSec = toHundredths(elapsedSec);
    elapsedSec += secondsOf(audio);
    return { startSec, endSec: toHundredths(elapsedSec) };
  }

  function placeChapter({ story, lines }: RecordedChapter): Chapter {
    const startSec = toHundredths(elapsedSec);
    const placed = lines.map(({ audio, ...line }) => ({ ...line, ...place(audio) }));
    return {
      storyId: story.id,
      startSec,
      endSec: toHundredths(elapsedSec),
      headline: story.headline,
      headlinePublishers: publishersBehind(story, story.headlineEvidence),
      category: story.category,
      lines: placed,
      unspokenFacts: story.facts.filter((fact) => !lines.some((line) => line.text === fact)),
    };
  }

  const chapters: Chapter[] = [];
  for (const item of items) {
    if ('lines' in item) chapters.push(placeChapter(item));
    else place(item.audio);
  }
  const paragraphs = items.map(recordingsOf);
  const audio = Buffer.concat(paragraphs.flat().map((recording) => recording.audio));
  const digest = createHash('sha1').update(audio).update(JSON.stringify(chapters)).digest('hex');

  return {
    ...slot,
    id: `${slot.country.toLowerCase()}-${slot.date}-${digest.slice(0, DIGEST_LENGTH)}`,
    audio,
    audioBytes: audio.length,
    // Rounded down, so that a brief just short of the least length is reported as short.
    durationSec: Math.floor(secondsOf(audio)),
    storyIds: chapters.map((chapter) => chapter.storyId),
    transcript: paragraphs.map((lines) => lines.map(({ text }) => text).join(' ')).join('\n\n'),
    chapters,
  };
}
