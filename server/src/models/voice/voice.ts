export interface Speech {
  /** Mono, from -1 to 1. */
  samples: Float32Array;
  /** The same for all that one voice says. MP3 allows these at the bitrate that briefs use. */
  sampleRate: 8000 | 16000 | 22050 | 24000;
}

export interface Voice {
  /** Recordings are reused under this name, so it must change whenever the sound does. */
  name: string;
  speak(sentence: string): Promise<Speech>;
}
