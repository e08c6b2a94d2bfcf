import { SECOND_MS } from '@evenbrief/core/contract/time';

import { t } from '@/i18n';
import { isSaved } from '@/stores/briefs';
import {
  bookmarkedPosition,
  bookmarkOf,
  isRunning,
  saveBookmark,
  useListening,
  usePlayback,
  usePosition,
} from '@/stores/playback';
import { audibleBefore, audibleFrom, heardTime, positionOfHeard } from '@/utils/briefTime';
import { editionName } from '@/utils/editionName';
import { formatDate } from '@/utils/formatTime';

import { apiAddress } from '../api';
import { downloadAudio, downloadAudioAgain } from '../briefs/downloads';
import { isOnline } from '../network';
import { getServices } from '../services';
import { audibleParts, isAllMuted } from './audibleParts';
import { allowBackgroundPlay, createDeck, SKIP_SEC } from './deck';
import { noteLineAt } from './linesHeard';

import type { Deck, DeckListener } from './deck';
import type { PlaybackStatus } from '@/stores/playback';
import type { Brief } from '@evenbrief/core/contract/brief';

const SPEEDS = [1, 1.25, 1.5, 2, 0.75];
const BOOKMARK_EVERY_SEC = 2;
const LONGEST_WAIT_MS = 20 * SECOND_MS;

/** Where the deck's audio comes from, and whether it has finished opening. */
interface Source {
  from: 'file' | 'stream';
  isOpen: boolean;
}

let deck: Deck | undefined;
let source: Source | undefined;
/** The brief whose saved file last failed to play. */
let failedFileId: string | undefined;
/** The saved file has failed twice, so it is passed over until the reader next presses Play. */
let avoidsFile = false;
/** Rises with every command that supersedes a start still under way. */
let turn = 0;
let giveUpTimer: ReturnType<typeof setTimeout> | undefined;

function setStatus(status: PlaybackStatus): void {
  clearTimeout(giveUpTimer);
  if (status === 'loading') giveUpTimer = setTimeout(recoverOrFail, LONGEST_WAIT_MS);
  if (status !== usePlayback.getState().status) usePlayback.setState({ status });
}

function unload(status: PlaybackStatus): void {
  turn += 1;
  source = undefined;
  deck?.close();
  setStatus(status);
}

const canLeaveStream = (brief: Brief): boolean =>
  source?.from === 'stream' && isSaved(brief.id) && !avoidsFile;

/** Once the file is saved, a stream gives way to it at the first break: a seek, a stall or an error. */
function leaveStreamIfSaved(): boolean {
  const { brief } = usePlayback.getState();
  if (!brief || !canLeaveStream(brief)) return false;
  start(brief, { reopen: true });
  return true;
}

/** A saved file is never deleted for failing, since it may be the only copy within reach. */
function recoverOrFail(): void {
  const { brief, status } = usePlayback.getState();
  if (leaveStreamIfSaved()) return;
  if (brief && source?.from === 'file') {
    const hasFailedBefore = failedFileId === brief.id;
    failedFileId = brief.id;
    if (hasFailedBefore && isRunning(status) && isOnline()) {
      avoidsFile = true;
      return start(brief, { reopen: true });
    }
  }
  unload('error');
}

async function moveDeck(positionSec: number): Promise<void> {
  usePosition.setState(positionSec);
  const moved = source;
  if (!moved?.isOpen || leaveStreamIfSaved()) return;
  await deck?.seek(positionSec).catch(() => source === moved && recoverOrFail());
}

function halt(status: 'paused' | 'ended'): void {
  if (!source?.isOpen) return unload(status);
  turn += 1;
  deck?.pause();
  setStatus(status);
}

function finish(brief: Brief): void {
  halt('ended');
  // Play on the lock screen then starts from the top.
  void moveDeck(0);
  saveBookmark(brief, 0, true);
}

const listener: DeckListener = {
  onState(state) {
    const { brief, status } = usePlayback.getState();
    if (state === 'error') return recoverOrFail();
    // Of what happens while stopped, only a play from the lock screen is news.
    if (!brief || state === status || (!isRunning(status) && state !== 'playing')) return;
    if (state === 'ended') return finish(brief);
    setStatus(state);
    if (state === 'loading') leaveStreamIfSaved();
    if (state === 'paused') saveBookmark(brief, usePosition.getState());
  },

  onPosition(positionSec) {
    const { brief, status } = usePlayback.getState();
    if (!brief || !source?.isOpen || status === 'ended') return;
    if (isAllMuted(brief)) return isRunning(status) ? pause() : undefined;
    const before = usePosition.getState();
    const { skipped, chapters } = audibleParts(brief);
    // A jump back that the app did not ask for came from the lock screen.
    const audible = (positionSec < before - 1 ? audibleBefore : audibleFrom)(skipped, positionSec);
    if (audible !== positionSec) return seekTo(audible);

    usePosition.setState(positionSec);
    if (status === 'playing') noteLineAt(chapters, positionSec);
    const stepOf = (seconds: number): number => Math.floor(seconds / BOOKMARK_EVERY_SEC);
    if (stepOf(positionSec) !== stepOf(before)) saveBookmark(brief, positionSec);
  },
};

async function openAudio(brief: Brief, isCurrent: () => boolean): Promise<void> {
  const [file] = await Promise.all([
    avoidsFile ? null : getServices().audioFiles.locate(brief.id),
    allowBackgroundPlay(),
  ]);
  if (!isCurrent()) return;
  if (!file) {
    if (!isOnline()) throw new Error('The brief is not saved on this phone.');
    // A file that is marked as saved and cannot be found must not be switched back to.
    avoidsFile ||= isSaved(brief.id);
    void (avoidsFile ? downloadAudioAgain : downloadAudio)(brief).then(() => {
      if (usePlayback.getState().status === 'loading') leaveStreamIfSaved();
    });
  }

  const opening: Source = { from: file ? 'file' : 'stream', isOpen: false };
  source = opening;
  await (deck ??= createDeck(listener)).open(file ?? apiAddress(brief.audioUrl), {
    title: t('player.nowPlayingTitle', { date: formatDate(brief.date) }),
    artist: t('player.nowPlayingArtist', { edition: editionName(brief) }),
  });
  opening.isOpen = true;
}

/** Opens the audio if need be, goes to the reader's place, and plays if they expect to hear it. */
function start(brief: Brief, { reopen }: { reopen: boolean }): void {
  const ownTurn = ++turn;
  const isCurrent = (): boolean => turn === ownTurn;
  const isWanted = (): boolean => isRunning(usePlayback.getState().status);
  if (isWanted()) setStatus('loading');
  if (reopen) {
    source = undefined;
    deck?.release();
  }

  async function run(): Promise<void> {
    if (!source) await openAudio(brief, isCurrent);
    if (!isCurrent()) return;
    await moveDeck(audibleFrom(audibleParts(brief).skipped, usePosition.getState()));
    if (!isCurrent() || !isWanted()) return;
    deck?.setSpeed(useListening.getState().speed);
    deck?.play();
  }
  run().catch(() => isCurrent() && unload('error'));
}

/** Puts a brief in the player bar, silent, at the place where the reader left it. */
export function dock(brief: Brief): void {
  if (usePlayback.getState().brief?.id === brief.id) return;
  unload(bookmarkOf(useListening.getState().bookmarks, brief)?.isFinished ? 'ended' : 'idle');
  usePlayback.setState({ brief });
  usePosition.setState(bookmarkedPosition(brief));
}

export function play(brief: Brief): void {
  dock(brief);
  if (isRunning(usePlayback.getState().status) || isAllMuted(brief)) return;
  avoidsFile = false;
  setStatus('loading');
  saveBookmark(brief, usePosition.getState());
  start(brief, { reopen: !source?.isOpen });
}

export function pause(): void {
  const { brief } = usePlayback.getState();
  halt('paused');
  if (brief) saveBookmark(brief, usePosition.getState());
}

export function seekTo(positionSec: number): void {
  const { brief, status } = usePlayback.getState();
  if (!brief) return;
  const audible = audibleFrom(audibleParts(brief).skipped, Math.max(positionSec, 0));
  if (audible >= brief.durationSec) return finish(brief);
  if (status === 'ended') setStatus('paused');
  saveBookmark(brief, audible);
  void moveDeck(audible);
}

/** Goes to a time on the scrubber, which counts only what is heard. */
export function seekToHeard(seconds: number): void {
  const { brief } = usePlayback.getState();
  if (!brief) return;
  const { skipped, lengthSec } = audibleParts(brief);
  seekTo(seconds >= lengthSec ? brief.durationSec : positionOfHeard(skipped, seconds));
}

function skip(seconds: number): void {
  const { brief, status } = usePlayback.getState();
  if (!brief) return;
  const positionSec = status === 'ended' ? brief.durationSec : usePosition.getState();
  seekToHeard(heardTime(audibleParts(brief).skipped, positionSec) + seconds);
}

export const skipForward = (): void => skip(SKIP_SEC);
export const skipBack = (): void => skip(-SKIP_SEC);

export function cycleSpeed(): void {
  const speed = SPEEDS[SPEEDS.indexOf(useListening.getState().speed) + 1] ?? 1;
  useListening.setState({ speed });
  if (source?.isOpen) deck?.setSpeed(speed);
}

/** Stops and hides the player. The place in the brief is kept. */
export function closePlayer(): void {
  unload('idle');
  usePlayback.setState({ brief: null });
  useListening.setState({ isDocked: false });
}
