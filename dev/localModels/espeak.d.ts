declare module '@echogarden/espeak-ng-emscripten' {
  interface Synthesizer {
    set_voice(name: string): void;
    set_rate(wordsPerMinute: number): void;
    /** Stops early if `receive` returns true. */
    synthesize(text: string, receive: (samples: Int16Array) => boolean | undefined): void;
  }
  export default function load(): Promise<{ eSpeakNGWorker: new () => Synthesizer }>;
}
