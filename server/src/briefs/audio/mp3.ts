/** Five minutes come to 1.8 MB. */
export const BITRATE_KBPS = 48;
export const BYTES_PER_SECOND = BITRATE_KBPS * 125;

/** Exact, because the bitrate is constant and the audio has no tags or header frame. */
export const secondsOf = (audio: Uint8Array): number => audio.length / BYTES_PER_SECOND;

const MPEG_2_SAMPLE_RATES = [22_050, 24_000, 16_000];

/** The length in bytes of the MPEG 2 or 2.5 frame whose header is at `offset`. */
export function frameLength(audio: Uint8Array, offset: number): number {
  const [, version = 0, format = 0] = audio.subarray(offset, offset + 3);
  // MPEG 2.5 halves the rates of MPEG 2.
  const sampleRate = (MPEG_2_SAMPLE_RATES[(format >> 2) & 3] ?? NaN) / (version & 0x10 ? 1 : 2);
  const padding = (format >> 1) & 1;
  return Math.floor((72_000 * BITRATE_KBPS) / sampleRate) + padding;
}

/** The whole frames that fit into the first `seconds` of the audio. */
export function firstFrames(audio: Uint8Array, seconds: number): Uint8Array {
  const limit = Math.min(audio.length, seconds * BYTES_PER_SECOND);
  let end = 0;
  while (end + frameLength(audio, end) <= limit) end += frameLength(audio, end);
  return audio.subarray(0, end);
}
