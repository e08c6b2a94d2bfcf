import type { AudioMode, AudioStatus } from 'expo-audio';

type Outcome = 'succeeds' | 'fails' | 'hangs';

let listener: ((status: Partial<AudioStatus>) => void) | undefined;

let mode: Partial<AudioMode> = {};

/**
 * Another app's music. With `doNotMix`, expo-audio asks Android for transient focus and tells other
 * iOS apps when it lets go, so the music comes back at a pause (AudioRecords.kt, AudioRecords.swift).
 */
export const otherMusic = { isPlaying: false, isWaiting: false };

/** Like the native player, it answers each command with an event that comes a little later. */
export const nativePlayer = {
  uri: null as string | null,
  isLoaded: false,
  isBuffering: false,
  paused: true,
  currentTime: 0,
  rate: 1,
  chosenRate: 1,
  /** What becomes of the next source of each kind. */
  file: 'succeeds' as Outcome,
  stream: 'succeeds' as Outcome,
  outcome(): Outcome {
    return this.uri?.startsWith('file:') ? this.file : this.stream;
  },

  async emit(extra: Partial<AudioStatus> = {}) {
    const status = {
      playing: !this.paused,
      currentTime: this.currentTime,
      playbackRate: this.rate,
      isBuffering: this.isBuffering,
      error: null,
      ...extra,
    };
    await Promise.resolve();
    listener?.(status);
  },
  addListener(_event: string, added: typeof listener) {
    listener = added;
  },
  replace(source: { uri: string } | null) {
    Object.assign(this, { uri: source?.uri ?? null, currentTime: 0, isBuffering: false });
    this.isLoaded = source !== null && this.outcome() === 'succeeds';
    void this.emit(source && this.outcome() === 'fails' ? { error: 'Source error' } : {});
  },
  play() {
    Object.assign(this, { paused: false, rate: this.chosenRate });
    if (otherMusic.isPlaying) {
      Object.assign(otherMusic, {
        isPlaying: false,
        isWaiting: mode.interruptionMode === 'doNotMix',
      });
    }
    void this.emit();
  },
  pause() {
    this.paused = true;
    otherMusic.isPlaying ||= otherMusic.isWaiting;
    void this.emit();
  },
  seekTo: jest.fn(async (seconds: number) => {
    // A seek beyond what has been buffered waits for the network.
    if (nativePlayer.outcome() === 'hangs') await new Promise(() => undefined);
    nativePlayer.currentTime = seconds;
    await nativePlayer.emit();
  }),
  setPlaybackRate(rate: number) {
    this.chosenRate = rate;
    if (!this.paused) this.rate = rate;
  },
  /** After a call, iOS's `resumePlayback` calls AVPlayer's own `play`, which sets the rate to 1. */
  async resumeAfterCall() {
    Object.assign(this, { paused: false, rate: 1 });
    await this.emit();
  },
  setActiveForLockScreen: jest.fn(),
  clearLockScreenControls: jest.fn(),

  /** Plays on by ticks alone, as with the screen locked. Gives the positions that it passed. */
  async playFor(seconds: number) {
    const passed: number[] = [];
    for (let tick = 0; tick < seconds * 4; tick++) {
      passed.push((this.currentTime += 0.25));
      await this.emit();
      await jest.advanceTimersByTimeAsync(0);
    }
    return passed;
  },
};

export const createAudioPlayer = () => nativePlayer;
export const setAudioModeAsync = jest.fn(async (chosen: typeof mode) => void (mode = chosen));
