import { SECOND_MS } from '@evenbrief/core/contract/time';

import { isSaved, useDownloads } from '@/stores/briefs';

import { apiAddress } from '../api';
import { getServices } from '../services';
import { sessionSignal } from '../session';

import type { Brief } from '@evenbrief/core/contract/brief';

/** A slow download may take as long as it needs, but not go this long without a byte. */
const STALLED_MS = 20 * SECOND_MS;

const underWay = new Map<string, { done: Promise<void>; cancel: AbortController }>();

async function discardAudio(briefId: string): Promise<void> {
  await getServices().audioFiles.remove(briefId);
  useDownloads.setState({ [briefId]: undefined });
}

async function fetchAudio(brief: Brief, cancel: AbortController): Promise<void> {
  const { id, audioUrl, audioBytes: bytes } = brief;
  const session = sessionSignal();
  const wasSaved = isSaved(id);
  let stallTimer: ReturnType<typeof setTimeout> | undefined;
  function onProgress(): void {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(() => cancel.abort(), STALLED_MS);
  }

  if (!wasSaved) useDownloads.setState({ [id]: 'downloading' });
  onProgress();
  try {
    const request = { url: apiAddress(audioUrl), bytes, signal: cancel.signal, onProgress };
    await getServices().audioFiles.download(id, request);
    if (session.aborted) await discardAudio(id);
    else useDownloads.setState({ [id]: 'saved' });
  } catch {
    if (!wasSaved) useDownloads.setState({ [id]: session.aborted ? undefined : 'failed' });
  } finally {
    clearTimeout(stallTimer);
  }
}

/** Downloads the audio even if it is saved. The saved copy stays until the new one is whole. */
export async function downloadAudioAgain(brief: Brief): Promise<void> {
  if (!underWay.has(brief.id)) {
    const cancel = new AbortController();
    const done = fetchAudio(brief, cancel).finally(() => underWay.delete(brief.id));
    underWay.set(brief.id, { done, cancel });
  }
  await underWay.get(brief.id)?.done;
}

/** Saves a brief for offline play. Never rejects: `useDownloads` says how it went. */
export async function downloadAudio(brief: Brief): Promise<void> {
  if (!isSaved(brief.id)) await downloadAudioAgain(brief);
}

/** The briefs whose audio is on the phone or on its way. */
export async function briefsWithAudio(): Promise<string[]> {
  return [...underWay.keys(), ...(await getServices().audioFiles.list())];
}

/** Notes which briefs are on the phone, and stops or deletes the audio of any that is not wanted. */
export async function keepOnlyAudio(isWanted: (briefId: string) => boolean): Promise<void> {
  for (const [id, { cancel }] of underWay) if (!isWanted(id)) cancel.abort();
  for (const id of await getServices().audioFiles.list()) {
    if (isWanted(id)) useDownloads.setState({ [id]: 'saved' });
    else await discardAudio(id);
  }
}
