const SILENCE_BELOW_PEAK = 0.01;
const MARGIN_SEC = 0.05;

export const silence = (seconds: number, sampleRate: number): Float32Array =>
  new Float32Array(Math.round(seconds * sampleRate));

export function joinSamples(parts: ArrayLike<number>[]): Float32Array {
  const joined = new Float32Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    joined.set(part, offset);
    offset += part.length;
  }
  return joined;
}

/** Drops the silence at both ends, but for a margin that keeps soft consonants whole. */
export function trimSilence(samples: Float32Array, sampleRate: number): Float32Array {
  const peak = samples.reduce((loudest, sample) => Math.max(loudest, Math.abs(sample)), 0);
  const isSound = (sample: number): boolean => Math.abs(sample) > peak * SILENCE_BELOW_PEAK;
  const margin = Math.round(MARGIN_SEC * sampleRate);
  return samples.subarray(
    Math.max(0, samples.findIndex(isSound) - margin),
    samples.findLastIndex(isSound) + margin
  );
}
