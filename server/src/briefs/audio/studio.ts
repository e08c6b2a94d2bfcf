import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { MINUTE_MS } from '@evenbrief/core/contract/time';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import { Counter } from 'prom-client';

import { spokenForm } from '../speech/spokenForm.ts';
import { mediaPath, writeMedia } from './mediaFolder.ts';
import { BITRATE_KBPS, firstFrames, secondsOf } from './mp3.ts';

import type { Context } from '../../services.ts';
import type { EncodeInput } from './encodeTask.ts';

const SOUND_CHECK = 'This is a sound check.';
// A phone needs this long to notice, at double speed, that a muted line is about to start.
export const LINE_PAUSE_SEC = 0.5;

/** The voice fails whatever it is given, as when its model cannot be downloaded. */
export class VoiceDownError extends Error {}

type StudioContext = Pick<Context, 'voice' | 'settings' | 'log' | 'signal' | 'now'>;

export interface Take {
  text: string;
  /** Where the words are from, which decides how some sums of money are read. */
  country: string | null;
  /** Doubles the pause before the words. */
  startsParagraph: boolean;
}

export interface Studio {
  /** MP3 frames that can be joined end to end, or null if the voice fails on this text alone. */
  record(take: Take): Promise<Uint8Array | null>;
}

const clipSeconds = new Counter({
  name: 'evenbrief_brief_speech_seconds_total',
  help: 'Speech that briefs asked for, by whether it was voiced or reused',
  labelNames: ['origin'],
});

const encoder = new Piscina<EncodeInput, Uint8Array>({
  filename: new URL('./encodeTask.ts', import.meta.url).href,
  minThreads: 0,
  // The second starts only for a voice that outruns the first.
  maxThreads: 2,
  idleTimeout: MINUTE_MS,
  atomics: 'disabled',
});

/** Each line is voiced and encoded once, then kept for every brief that has the same words. */
export function createStudio(context: StudioContext): Studio {
  const { voice, signal, log } = context;
  // One sentence goes to the voice at a time, so that a stop waits for no more than that.
  const inTurn = pLimit(1);

  async function perform(words: string): Promise<Uint8Array> {
    const speech = await inTurn(() => {
      signal.throwIfAborted();
      return voice.speak(words);
    });
    return encoder.run({ ...speech, pauseSec: LINE_PAUSE_SEC });
  }

  async function performOrSkip(words: string): Promise<Uint8Array | null> {
    try {
      return await perform(words);
    } catch (err) {
      await perform(SOUND_CHECK).catch((cause: unknown) => {
        throw new VoiceDownError('The voice is not working.', { cause });
      });
      log.warn({ err, words }, 'the voice failed on a line, which is left out of the brief');
      return null;
    }
  }

  async function findOrPerform(words: string): Promise<Uint8Array | null> {
    const name = hash('sha1', JSON.stringify([voice.name, BITRATE_KBPS, LINE_PAUSE_SEC, words]));
    const path = mediaPath(context, 'clips', name);

    const kept = await readFile(path).catch(() => null);
    const clip = kept ?? (await performOrSkip(words));
    if (!clip) return null;
    if (!kept) await writeMedia(context, path, clip);
    clipSeconds.inc({ origin: kept ? 'reused' : 'voiced' }, secondsOf(clip));
    return clip;
  }

  // The whole script is asked for again with each story that is tried.
  const clips = new Map<string, Promise<Uint8Array | null>>();
  return {
    async record({ text, country, startsParagraph }) {
      const key = `${country} ${text}`;
      if (!clips.has(key)) clips.set(key, findOrPerform(spokenForm(text, country)));
      const clip = (await clips.get(key)) ?? null;
      // The clip's own silence is repeated, so one recording serves wherever the line falls.
      return clip && startsParagraph
        ? Buffer.concat([firstFrames(clip, LINE_PAUSE_SEC), clip])
        : clip;
    },
  };
}
