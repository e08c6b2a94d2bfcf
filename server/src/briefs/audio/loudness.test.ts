import assert from 'node:assert/strict';
import { it } from 'node:test';

import { joinSamples, silence } from '../../models/voice/samples.ts';
import { evenLoudness } from './loudness.ts';

const RATE = 24000;
const tone = (amplitude: number) =>
  silence(5, RATE).map((_, index) => amplitude * Math.sin((2 * Math.PI * 997 * index) / RATE));
const peakDecibels = (samples: Float32Array) =>
  20 * Math.log10(samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample))));

it('brings quiet and loud sound to -19 LUFS, whatever silence surrounds it', () => {
  // BS.1770 defines a full-scale tone of 997 Hz as -3.01 LUFS.
  for (const samples of [tone(0.01), tone(1), joinSamples([tone(0.3), silence(9, RATE)])]) {
    const lufs = peakDecibels(evenLoudness(samples, RATE)) - 3.01;
    assert.ok(Math.abs(lufs + 19) < 0.25, `${lufs} LUFS`);
  }
});

it('never clips a peak in quiet speech', () => {
  assert.ok(peakDecibels(evenLoudness(tone(0.01).fill(0.5, 100, 102), RATE)) < -1);
});
