export interface Speech {
  /** Mono, from -1 to 1. */
  samples: Float32Array;
  sampleRate: number;
}

export interface Voice {
  speak(text: string): Promise<Speech>;
}
