import { createMp3Encoder } from 'wasm-media-encoders';

import { joinSamples, silence, trimSilence } from '../../models/voice/samples.ts';
import { evenLoudness } from './loudness.ts';
import { BITRATE_KBPS } from './mp3.ts';

import type { Speech } from '../../models/voice/voice.ts';

export interface EncodeInput extends Speech {
  pauseSec: number;
}

const encoder = await createMp3Encoder();

/** Turns speech into a clip: a pause, then the words at an even loudness, as bare MP3 frames. */
export default function encode({ samples, sampleRate, pauseSec }: EncodeInput): Uint8Array {
  const words = evenLoudness(trimSilence(samples, sampleRate), sampleRate);
  encoder.configure({
    channels: 1,
    sampleRate,
    outputSampleRate: sampleRate,
    bitrate: BITRATE_KBPS,
  });
  // The encoder reuses its output buffer, so the first part is copied before the second is made.
  const frames = encoder.encode([joinSamples([silence(pauseSec, sampleRate), words])]).slice();
  return Buffer.concat([frames, encoder.finalize()]);
}
