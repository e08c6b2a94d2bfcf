import { useDownloads } from '@/stores/briefs';

import { apiAddress } from '../api';
import { getServices } from '../services';
import { sessionSignal } from '../session';

import type { Brief } from '@evenbrief/core/contract/brief';

const underWay = new Map<string, Promise<void>>();

export async function discardAudio(briefId: string): Promise<void> {
  await getServices().audioFiles.remove(briefId);
  useDownloads.setState({ [briefId]: undefined });
}

async function fetchAudio({ id, audioUrl, audioBytes }: Brief): Promise<void> {
  const session = sessionSignal();
  useDownloads.setState({ [id]: 'downloading' });
  try {
    await getServices().audioFiles.download(id, apiAddress(audioUrl), audioBytes);
    if (session.aborted) await discardAudio(id);
    else useDownloads.setState({ [id]: 'saved' });
  } catch {
    useDownloads.setState({ [id]: session.aborted ? undefined : 'failed' });
  }
}

/** Saves a brief for offline play. Never rejects: `useDownloads` says how it went. */
export async function downloadAudio(brief: Brief): Promise<void> {
  if (useDownloads.getState()[brief.id] === 'saved') return;
  const download =
    underWay.get(brief.id) ?? fetchAudio(brief).finally(() => underWay.delete(brief.id));
  underWay.set(brief.id, download);
  await download;
}

/** Notes which of these briefs are on the phone, and deletes the audio of any other. */
export async function keepOnlyAudioOf(briefIds: string[]): Promise<void> {
  for (const id of await getServices().audioFiles.list()) {
    if (briefIds.includes(id)) useDownloads.setState({ [id]: 'saved' });
    else await discardAudio(id);
  }
}
