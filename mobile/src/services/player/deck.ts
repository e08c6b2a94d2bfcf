import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { AudioMetadata, AudioStatus } from 'expo-audio';

export const SKIP_SEC = 15;

// Ticks also drive the skipping of muted lines. Unlike timers, they keep coming in the background.
const TICK_MS = 100;

export interface DeckListener {
  onPosition(positionSec: number): void;
  /** Also reports what the lock screen, a call or unplugged headphones did. */
  onState(state: 'playing' | 'loading' | 'paused' | 'ended' | 'error'): void;
}

/** The one native player, with the differences between platforms evened out. */
export interface Deck {
  /** Resolves when the audio is ready. A failure, or a later `open` or `close`, leaves it pending. */
  open(uri: string, nowPlaying: AudioMetadata): Promise<void>;
  play(): void;
  pause(): void;
  seek(positionSec: number): Promise<void>;
  setSpeed(speed: number): void;
  /** Stops and ignores the audio, but keeps the lock screen's controls for the next `open`. */
  release(): void;
  close(): void;
}

export function allowBackgroundPlay(): Promise<void> {
  return setAudioModeAsync({
    shouldPlayInBackground: true,
    playsInSilentMode: true,
    // Audio that mixes with other apps gets no lock-screen controls. Plain `doNotMix` only borrows
    // the speaker, so every pause would set the reader's music going again.
    interruptionMode: 'doNotMixPersistent',
  });
}

export function createDeck(listener: DeckListener): Deck {
  const player = createAudioPlayer(null, { updateInterval: TICK_MS });
  let isOpen = false;
  let finishOpening: (() => void) | undefined;
  let speed = 1;
  // Emptied with each new source, since a seek in a dead stream may never finish.
  const seeksUnderWay = new Set<Promise<void>>();
  const applySpeed = (): void => player.setPlaybackRate(speed, 'high');

  // An event can be older than the last command, so a change is confirmed with the player itself.
  function report(status: AudioStatus): void {
    if (status.didJustFinish) return listener.onState('ended');
    // After a call, iOS resumes at normal speed.
    if (status.playing && !status.isBuffering && status.playbackRate !== speed) applySpeed();
    if (status.playing) listener.onState(status.isBuffering ? 'loading' : 'playing');
    else if (player.isBuffering) listener.onState('loading');
    else if (player.paused) listener.onState('paused');
    listener.onPosition(status.currentTime);
  }

  player.addListener('playbackStatusUpdate', (status) => {
    if (!isOpen && !finishOpening) return;
    if (status.error) listener.onState('error');
    else if (!isOpen && player.isLoaded) finishOpening?.();
    else if (isOpen && seeksUnderWay.size === 0) report(status);
  });

  function unload(): void {
    isOpen = false;
    finishOpening = undefined;
    seeksUnderWay.clear();
    player.pause();
  }

  return {
    async open(uri, nowPlaying) {
      unload();
      await new Promise<void>((resolve) => {
        finishOpening = resolve;
        player.replace({ uri });
      });
      isOpen = true;
      // Without this, Android stops background audio after about three minutes.
      player.setActiveForLockScreen(true, nowPlaying, {
        isLiveStream: false,
        showSeekBackward: true,
        showSeekForward: true,
        seekBackwardIntervalSeconds: SKIP_SEC,
        seekForwardIntervalSeconds: SKIP_SEC,
      });
    },
    play: () => player.play(),
    pause: () => player.pause(),
    async seek(positionSec) {
      // With no tolerance given, iOS may land anywhere nearby, a muted line included.
      const seeking = player.seekTo(positionSec, 0, 0);
      seeksUnderWay.add(seeking);
      await seeking.finally(() => seeksUnderWay.delete(seeking));
    },
    setSpeed(chosen) {
      speed = chosen;
      applySpeed();
    },
    release: unload,
    close() {
      unload();
      player.clearLockScreenControls();
      player.replace(null);
    },
  };
}
