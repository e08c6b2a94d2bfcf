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

/** Several times quicker than a typed array's own `map`. */
export function mapSamples(
  samples: Float32Array,
  change: (sample: number) => number
): Float32Array {
  const changed = new Float32Array(samples.length);
  for (let at = 0; at < samples.length; at++) changed[at] = change(samples[at] ?? 0);
  return changed;
}

/** Drops the silence at both ends, but for a margin that keeps soft consonants whole. */
export function trimSilence(samples: Float32Array, sampleRate: number): Float32Array {
  let peak = 0;
  for (let at = 0; at < samples.length; at++) peak = Math.max(peak, Math.abs(samples[at] ?? 0));
  const isSound = (sample: number): boolean => Math.abs(sample) > peak * SILENCE_BELOW_PEAK;
  const margin = Math.round(MARGIN_SEC * sampleRate);
  return samples.subarray(
    Math.max(0, samples.findIndex(isSound) - margin),
    samples.findLastIndex(isSound) + margin
  );
}
