import { Profiler } from 'react';

import { sampleBrief } from '@evenbrief/dev/testing/sampleBrief';
import { sampleStory } from '@evenbrief/dev/testing/sampleStory';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';

import { BriefCard } from '@/components/player/BriefCard';
import { PlayerBar } from '@/components/player/PlayerBar';
import { Transcript } from '@/components/player/Transcript';
import { useBriefs } from '@/hooks/useBriefs';
import { resetBriefs } from '@/services/briefs';
import { queryClient } from '@/services/queryClient';
import { useCalendar } from '@/stores/calendar';

import { audioFiles } from '../../../adapters/audioFiles';
import { testServer } from '../support/testServer';
import { freshInstall } from '../support/testServices';
import { nativePlayer } from './nativeAudio';

// A test that uses this rig mocks expo-audio, expo-router, expo-haptics and the safe area.

// Each story takes 30 s, from 0:10.
export const stories = [
  sampleStory({ id: 'bridge' }),
  sampleStory({ id: 'cup', category: 'sports' }),
  sampleStory({ id: 'tax' }),
];
const AUDIO_BYTES = 10;
export const briefOf = (id: string, fields = {}) =>
  sampleBrief({ id, date: '2027-03-10', stories, audioBytes: AUDIO_BYTES, ...fields });
export const today = briefOf('today');
export const yesterday = briefOf('yesterday', { date: '2027-03-09' });

/**
 * The network under the real file adapter. As expo-file-system does on Android, it writes straight
 * into the file, reports progress as bytes arrive and rejects when its signal aborts.
 */
export const network = {
  /** How long each tenth of a file takes. */
  tenthMs: 0,
  isCut: false,
};

jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file, options) => {
  await file.write('');
  for (let tenth = 1; tenth <= 10; tenth++) {
    await new Promise((resolve, reject) => {
      options.signal?.addEventListener('abort', () => reject(new Error('Aborted')));
      if (network.isCut) return;
      if (network.tenthMs > 0) setTimeout(resolve, network.tenthMs);
      else resolve(undefined);
    });
    options.onProgress?.({ bytesWritten: tenth, totalBytes: AUDIO_BYTES });
  }
  await file.write('a'.repeat(AUDIO_BYTES));
  return file;
});

export const savedFiles = async () => (await audioFiles.list()).sort();

export const onCardDrawn = jest.fn();

function Briefs({ withTranscript }) {
  return (
    <>
      <Profiler id="cards" onRender={onCardDrawn}>
        {useBriefs().map((day) => (
          <BriefCard key={day} day={day} />
        ))}
      </Profiler>
      {withTranscript && <Transcript brief={withTranscript} />}
      <PlayerBar />
    </>
  );
}

export const settle = (action?: () => unknown, ms = 0) =>
  act(async () => {
    await action?.();
    await jest.advanceTimersByTimeAsync(ms);
  });
export const serve = (...briefs) => testServer.on('GET /briefs', () => ({ body: { briefs } }));

export async function open(withTranscript?: typeof today) {
  await render(
    <QueryClientProvider client={queryClient}>
      <Briefs withTranscript={withTranscript} />
    </QueryClientProvider>
  );
  await settle();
}

export async function press(name: string | RegExp) {
  await fireEvent.press(screen.getByRole('button', { name }));
  await settle();
}

export async function openAndPlay(withTranscript?: typeof today) {
  await open(withTranscript);
  await press(/Play daily brief, .*March 10/);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-03-10T08:00:00Z') });
  useCalendar.setState({ today: today.date });
  jest.clearAllMocks();
  await freshInstall({ audioFiles });
  await resetBriefs();
  Object.assign(nativePlayer, { file: 'succeeds', stream: 'succeeds' });
  Object.assign(network, { tenthMs: 0, isCut: false });
  serve(today, yesterday);
});
