import { Directory, File, Paths } from 'expo-file-system';

import { audioFiles } from '../audioFiles';

const URL = 'https://api.example/briefs/today/audio.mp3';
// What expo-file-system's own mock writes for a download.
const BYTES = `mock:${URL}`.length;
const request = {
  url: URL,
  bytes: BYTES,
  signal: new AbortController().signal,
  onProgress: jest.fn(),
};

afterEach(() => audioFiles.remove('today'));

async function expectNothingKept() {
  expect(await audioFiles.list()).toEqual([]);
  expect(await audioFiles.locate('today')).toBeNull();
  expect(new Directory(Paths.cache).list()).toEqual([]);
}

test('a whole download is kept in the documents folder until it is removed', async () => {
  await audioFiles.download('today', request);
  expect(await audioFiles.list()).toEqual(['today']);
  expect(await audioFiles.locate('today')).toBe(`${Paths.document.uri}briefs/today.mp3`);

  await audioFiles.remove('today');
  await expectNothingKept();
});

test('a download of the wrong size is not kept', async () => {
  await expect(audioFiles.download('today', { ...request, bytes: BYTES + 1 })).rejects.toThrow(
    'incomplete'
  );
  await expectNothingKept();
});

test('a download reports its progress, and stops when it is cancelled', async () => {
  const cancel = new AbortController();
  const onProgress = jest.fn(() => cancel.abort());
  await expect(
    audioFiles.download('today', { ...request, signal: cancel.signal, onProgress })
  ).rejects.toThrow();
  expect(onProgress).toHaveBeenCalled();
  await expectNothingKept();
});

test('a saved copy outlasts a second download that fails', async () => {
  await audioFiles.download('today', request);
  await expect(audioFiles.download('today', { ...request, bytes: 1 })).rejects.toThrow();
  expect(new File(String(await audioFiles.locate('today'))).size).toBe(BYTES);
});

test('a download that fails part of the way leaves no file', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (_url, file) => {
    await file.write('half');
    throw new Error('Connection lost');
  });
  await expect(audioFiles.download('today', request)).rejects.toThrow('Connection lost');
  await expectNothingKept();
});
