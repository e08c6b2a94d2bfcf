import type { AudioStatus } from 'expo-audio';

let listener: ((status: Partial<AudioStatus>) => void) | undefined;

/** Like the native player, it answers each command with an event that comes a little later. */
export const nativePlayer = {
  uri: null as string | null,
  isLoaded: false,
  isBuffering: false,
  paused: true,
  currentTime: 0,
  /** What becomes of the next source. */
  loading: 'succeeds' as 'succeeds' | 'fails' | 'hangs',

  async emit(extra: Partial<AudioStatus> = {}) {
    const status = { playing: !this.paused, currentTime: this.currentTime, error: null, ...extra };
    await Promise.resolve();
    listener?.(status);
  },
  addListener(_event: string, added: typeof listener) {
    listener = added;
  },
  replace(source: { uri: string } | null) {
    Object.assign(this, { uri: source?.uri ?? null, currentTime: 0 });
    this.isLoaded = source !== null && this.loading === 'succeeds';
    void this.emit(source && this.loading === 'fails' ? { error: 'Source error' } : {});
  },
  play() {
    this.paused = false;
    void this.emit();
  },
  pause() {
    this.paused = true;
    void this.emit();
  },
  seekTo: jest.fn(async (seconds: number) => {
    nativePlayer.currentTime = seconds;
    await nativePlayer.emit();
  }),
  setPlaybackRate: jest.fn(),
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
export const setAudioModeAsync = jest.fn(async () => undefined);
