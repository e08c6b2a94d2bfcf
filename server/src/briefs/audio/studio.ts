import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { MINUTE_MS } from '@evenbrief/core/contract/time';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import { Counter } from 'prom-client';

import { spokenForm } from '../speech/spokenForm.ts';
import { mediaPath, writeMedia } from './mediaFolder.ts';
import { BITRATE_KBPS, secondsOf } from './mp3.ts';

import type { Context } from '../../services.ts';
import type { EncodeInput } from './encodeTask.ts';

const SOUND_CHECK = 'This is a sound check.';

/** The voice fails whatever it is given, as when its model cannot be downloaded. */
export class VoiceDownError extends Error {}

type StudioContext = Pick<Context, 'voice' | 'settings' | 'log' | 'signal' | 'now'>;

export interface Studio {
  /** MP3 frames that can be joined end to end, or null if the voice fails on this text alone. */
  record(text: string, pauseSec: number): Promise<Uint8Array | null>;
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
  // One sentence waits for the model thread at a time, so that other models get their turns.
  const inTurn = pLimit(1);

  async function perform(words: string, pauseSec: number): Promise<Uint8Array> {
    const speech = await inTurn(() => {
      signal.throwIfAborted();
      return voice.speak(words);
    });
    return encoder.run({ ...speech, pauseSec });
  }

  async function performOrSkip(words: string, pauseSec: number): Promise<Uint8Array | null> {
    try {
      return await perform(words, pauseSec);
    } catch (err) {
      await perform(SOUND_CHECK, 0).catch((cause: unknown) => {
        throw new VoiceDownError('The voice is not working.', { cause });
      });
      log.warn({ err, words }, 'the voice failed on a line, which is left out of the brief');
      return null;
    }
  }

  async function findOrPerform(text: string, pauseSec: number): Promise<Uint8Array | null> {
    const words = spokenForm(text);
    const name = hash('sha1', JSON.stringify([voice.name, BITRATE_KBPS, pauseSec, words]));
    const path = mediaPath(context, 'clips', name);

    const kept = await readFile(path).catch(() => null);
    const clip = kept ?? (await performOrSkip(words, pauseSec));
    if (!clip) return null;
    if (!kept) await writeMedia(context, path, clip);
    clipSeconds.inc({ origin: kept ? 'reused' : 'voiced' }, secondsOf(clip));
    return clip;
  }

  // A brief's announcements are asked for again with each story that is tried.
  const clips = new Map<string, Promise<Uint8Array | null>>();
  return {
    record(text, pauseSec) {
      const key = `${pauseSec} ${text}`;
      const clip = clips.get(key) ?? findOrPerform(text, pauseSec);
      clips.set(key, clip);
      return clip;
    },
  };
}
