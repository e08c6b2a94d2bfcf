// Loudness as ITU-R BS.1770 defines it: K-weighted power, averaged over the blocks that hold sound.

import { mapSamples } from '../../models/voice/samples.ts';

/** The usual level for mono speech. It plays as loud as stereo at -16. */
const TARGET_LUFS = -19;
const BLOCK_STEPS = 4;
const STEP_SEC = 0.1;
const RELATIVE_GATE = 0.1;
const LUFS_OFFSET = -0.691;
// Peaks are rounded off between these levels, which leaves the encoder room to overshoot.
const KNEE = 0.6;
const CEILING = 0.84;

type Biquad = [b0: number, b1: number, b2: number, a1: number, a2: number];

/** The standard's shelf and high-pass filters, worked out for any sample rate as in libebur128. */
function kWeighting(sampleRate: number): Biquad[] {
  const stage = (hertz: number, q: number): Record<'k' | 'kq' | 'a0' | 'a1' | 'a2', number> => {
    const k = Math.tan((Math.PI * hertz) / sampleRate);
    const a0 = 1 + k / q + k * k;
    return { k, kq: k / q, a0, a1: (2 * (k * k - 1)) / a0, a2: (1 - k / q + k * k) / a0 };
  };
  const { k, kq, a0, a1, a2 } = stage(1681.974, 0.707175);
  const high = 10 ** (4 / 20);
  const band = Math.sqrt(high) * kq;
  const highPass = stage(38.13547, 0.500327);
  return [
    [(high + band + k * k) / a0, (2 * (k * k - high)) / a0, (high - band + k * k) / a0, a1, a2],
    [1, -2, 1, highPass.a1, highPass.a2],
  ];
}

function filter(samples: Float32Array, [b0, b1, b2, a1, a2]: Biquad): Float32Array {
  const filtered = new Float32Array(samples.length);
  for (let index = 0, z1 = 0, z2 = 0; index < samples.length; index++) {
    const input = samples[index] ?? 0;
    const output = b0 * input + z1;
    z1 = b1 * input - a1 * output + z2;
    z2 = b2 * input - a2 * output;
    filtered[index] = output;
  }
  return filtered;
}

const mean = (values: number[]): number => values.reduce((a, b) => a + b, 0) / values.length;

function energyOf(samples: Float32Array): number {
  let energy = 0;
  for (let at = 0; at < samples.length; at++) energy += (samples[at] ?? 0) ** 2;
  return energy;
}

function measureLufs(samples: Float32Array, sampleRate: number): number {
  const weighted = kWeighting(sampleRate).reduce(filter, samples);
  const stepLength = Math.round(STEP_SEC * sampleRate);
  const steps = Array.from(
    { length: Math.ceil(weighted.length / stepLength) },
    (_, index) =>
      energyOf(weighted.subarray(index * stepLength, (index + 1) * stepLength)) / stepLength
  );
  const blocks = Array.from({ length: Math.max(1, steps.length - BLOCK_STEPS + 1) }, (_, index) =>
    mean(steps.slice(index, index + BLOCK_STEPS))
  );
  const gate = mean(blocks) * RELATIVE_GATE;
  return LUFS_OFFSET + 10 * Math.log10(mean(blocks.filter((power) => power > gate)));
}

function roundOffPeak(sample: number): number {
  const excess = Math.abs(sample) - KNEE;
  const room = CEILING - KNEE;
  return excess <= 0 ? sample : Math.sign(sample) * (KNEE + room * Math.tanh(excess / room));
}

/** Brings speech to the one loudness that every line of every brief has. */
export function evenLoudness(samples: Float32Array, sampleRate: number): Float32Array {
  const gain = 10 ** ((TARGET_LUFS - measureLufs(samples, sampleRate)) / 20);
  if (!Number.isFinite(gain)) throw new Error('The voice gave no sound.');
  return mapSamples(samples, (sample) => roundOffPeak(sample * gain));
}
