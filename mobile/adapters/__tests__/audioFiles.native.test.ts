import { Directory, File, Paths } from 'expo-file-system';

import { audioFiles } from '../audioFiles';

const URL = 'https://api.example/briefs/today/audio.mp3';
// What expo-file-system's own mock writes for a download.
const BYTES = `mock:${URL}`.length;

afterEach(() => audioFiles.remove('today'));

async function expectNothingKept() {
  expect(await audioFiles.list()).toEqual([]);
  expect(await audioFiles.locate('today')).toBeNull();
  expect(new Directory(Paths.cache).list()).toEqual([]);
}

test('a whole download is kept in the documents folder until it is removed', async () => {
  await audioFiles.download('today', URL, BYTES);
  expect(await audioFiles.list()).toEqual(['today']);
  expect(await audioFiles.locate('today')).toBe(`${Paths.document.uri}briefs/today.mp3`);

  await audioFiles.remove('today');
  await expectNothingKept();
});

test('a download of the wrong size is not kept', async () => {
  await expect(audioFiles.download('today', URL, BYTES + 1)).rejects.toThrow('incomplete');
  await expectNothingKept();
});

test('a download that fails part of the way leaves no file', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (_url, file) => {
    await file.write('half');
    throw new Error('Connection lost');
  });
  await expect(audioFiles.download('today', URL, BYTES)).rejects.toThrow('Connection lost');
  await expectNothingKept();
});
