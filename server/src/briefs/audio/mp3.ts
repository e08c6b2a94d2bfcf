/** Five minutes come to 1.8 MB. */
export const BITRATE_KBPS = 48;

/** Exact, because the bitrate is constant and the audio has no tags or header frame. */
export const secondsOf = (audio: Uint8Array): number => audio.length / (BITRATE_KBPS * 125);
