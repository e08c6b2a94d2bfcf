import { SECOND_MS } from '@evenbrief/core/contract/time';
import { filterBrief } from '@evenbrief/core/filtering/briefMutes';

import { t } from '@/i18n';
import {
  bookmarkedPosition,
  isRunning,
  saveBookmark,
  useListening,
  usePlayback,
  usePosition,
} from '@/stores/playback';
import { currentMuteFilter } from '@/stores/preferences';
import { audibleBefore, audibleFrom } from '@/utils/briefTime';
import { formatDate } from '@/utils/formatTime';

import { apiAddress } from '../api';
import { discardAudio, downloadAudio } from '../briefs/downloads';
import { isOnline } from '../network';
import { getServices } from '../services';
import { allowBackgroundPlay, createDeck, SKIP_SEC } from './deck';

import type { Deck, DeckListener } from './deck';
import type { PlaybackStatus } from '@/stores/playback';
import type { Brief } from '@evenbrief/core/contract/brief';
import type { FilteredBrief } from '@evenbrief/core/filtering/briefMutes';
import type { MuteFilter } from '@evenbrief/core/filtering/mutes';

const SPEEDS = [1, 1.25, 1.5, 2, 0.75];
const BOOKMARK_EVERY_SEC = 2;
const LONGEST_WAIT_MS = 20 * SECOND_MS;

let deck: Deck | undefined;
let openBriefId: string | undefined;
/** Rises with every command that supersedes a start still under way. */
let turn = 0;
let giveUpTimer: ReturnType<typeof setTimeout> | undefined;

const filtered = new WeakMap<Brief, { filter: MuteFilter; result: FilteredBrief }>();

/** The brief without what is muted. Asked for at every tick, so kept until the mutes change. */
export function audibleParts(brief: Brief, filter = currentMuteFilter()): FilteredBrief {
  const known = filtered.get(brief);
  const result = known?.filter === filter ? known.result : filterBrief(brief, filter);
  filtered.set(brief, { filter, result });
  return result;
}

function setStatus(status: PlaybackStatus): void {
  if (status === usePlayback.getState().status) return;
  clearTimeout(giveUpTimer);
  if (status === 'loading') giveUpTimer = setTimeout(() => unload('error'), LONGEST_WAIT_MS);
  usePlayback.setState({ status });
}

function unload(status: PlaybackStatus): void {
  turn += 1;
  openBriefId = undefined;
  deck?.close();
  setStatus(status);
}

async function moveDeck(positionSec: number): Promise<void> {
  usePosition.setState(positionSec);
  if (openBriefId) await deck?.seek(positionSec).catch(() => unload('error'));
}

const listener: DeckListener = {
  onState(state) {
    const { brief, status } = usePlayback.getState();
    if (state === 'error') return unload('error');
    // Of what happens while stopped, only a play from the lock screen is news.
    if (!brief || (!isRunning(status) && state !== 'playing')) return;
    setStatus(state);
    if (state === 'paused') saveBookmark(brief, usePosition.getState());
    if (state !== 'ended') return;
    deck?.pause();
    void moveDeck(0);
    saveBookmark(brief, 0, true);
  },

  onPosition(positionSec) {
    const { brief, status } = usePlayback.getState();
    if (!brief || status === 'ended') return;
    const before = usePosition.getState();
    const { skipped } = audibleParts(brief);
    // A jump back that the app did not ask for came from the lock screen.
    const audible = (positionSec < before - 1 ? audibleBefore : audibleFrom)(skipped, positionSec);
    if (audible !== positionSec) return seekTo(audible);

    usePosition.setState(positionSec);
    const stepOf = (seconds: number): number => Math.floor(seconds / BOOKMARK_EVERY_SEC);
    if (stepOf(positionSec) !== stepOf(before)) saveBookmark(brief, positionSec);
  },
};

async function locateAudio(brief: Brief, hasJustFailed: boolean): Promise<string> {
  // The saved copy may be what failed, but without a connection it is the only one.
  if (hasJustFailed && isOnline()) await discardAudio(brief.id);
  const saved = await getServices().audioFiles.locate(brief.id);
  if (saved) return saved;
  if (!isOnline()) throw new Error('The brief is not saved on this phone.');
  void downloadAudio(brief);
  return apiAddress(brief.audioUrl);
}

async function start(
  brief: Brief,
  hasJustFailed: boolean,
  isCurrent: () => boolean
): Promise<void> {
  deck ??= createDeck(listener);
  if (openBriefId !== brief.id) {
    const [uri] = await Promise.all([locateAudio(brief, hasJustFailed), allowBackgroundPlay()]);
    if (!isCurrent()) return;
    const title = t('player.nowPlayingTitle', { date: formatDate(brief.date) });
    await deck.open(uri, { title, artist: t('player.nowPlayingArtist') });
    if (!isCurrent()) return;
    openBriefId = brief.id;
  }
  await moveDeck(audibleFrom(audibleParts(brief).skipped, usePosition.getState()));
  if (!isCurrent()) return;
  deck.setSpeed(useListening.getState().speed);
  deck.play();
}

/** Puts a brief in the player bar, silent, at the place where the reader left it. */
export function dock(brief: Brief): void {
  if (usePlayback.getState().brief?.id === brief.id) return;
  unload('idle');
  usePlayback.setState({ brief });
  usePosition.setState(bookmarkedPosition(brief));
}

export function play(brief: Brief): void {
  dock(brief);
  const { status } = usePlayback.getState();
  if (isRunning(status)) return;
  setStatus('loading');
  saveBookmark(brief, usePosition.getState());

  const ownTurn = ++turn;
  const isCurrent = (): boolean => turn === ownTurn;
  start(brief, status === 'error', isCurrent).catch(() => isCurrent() && unload('error'));
}

export function pause(): void {
  if (!openBriefId) return unload('paused');
  turn += 1;
  deck?.pause();
  listener.onState('paused');
}

export function seekTo(positionSec: number): void {
  const { brief, status } = usePlayback.getState();
  if (!brief) return;
  const within = Math.min(Math.max(positionSec, 0), brief.durationSec);
  const audible = audibleFrom(audibleParts(brief).skipped, within);
  if (status === 'ended') setStatus('paused');
  saveBookmark(brief, audible);
  void moveDeck(audible);
}

export function skipForward(): void {
  seekTo(usePosition.getState() + SKIP_SEC);
}

export function skipBack(): void {
  const { brief } = usePlayback.getState();
  if (brief) seekTo(audibleBefore(audibleParts(brief).skipped, usePosition.getState() - SKIP_SEC));
}

export function cycleSpeed(): void {
  const speed = SPEEDS[SPEEDS.indexOf(useListening.getState().speed) + 1] ?? 1;
  useListening.setState({ speed });
  if (openBriefId) deck?.setSpeed(speed);
}

/** Stops and hides the player. The place in the brief is kept. */
export function closePlayer(): void {
  unload('idle');
  usePlayback.setState({ brief: null });
  useListening.setState({ isDocked: false });
}
