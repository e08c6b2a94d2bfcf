import { Directory, File, Paths } from 'expo-file-system';

import type { AudioFiles } from '@/services/audioFiles';

const EXTENSION = '.mp3';

// The system may empty the cache folder at any time, so only unfinished downloads go there.
const folder = (): Directory => new Directory(Paths.document, 'briefs');
const fileOf = (briefId: string): File => new File(folder(), briefId + EXTENSION);
const partOf = (briefId: string): File => new File(Paths.cache, `${briefId}.part`);

function discard(file: File): void {
  if (file.exists) file.delete();
}

export const audioFiles: AudioFiles = {
  async list() {
    const entries = folder().exists ? folder().list() : [];
    return entries.map((entry) => entry.name.slice(0, -EXTENSION.length));
  },

  async locate(briefId) {
    const file = fileOf(briefId);
    return file.exists ? file.uri : null;
  },

  async download(briefId, { url, bytes, signal, onProgress }) {
    try {
      const part = await File.downloadFileAsync(url, partOf(briefId), {
        idempotent: true,
        signal,
        onProgress,
      });
      if (part.size !== bytes) throw new Error('The download is incomplete.');
      folder().create({ idempotent: true });
      await part.move(fileOf(briefId), { overwrite: true });
    } finally {
      discard(partOf(briefId));
    }
  },

  async remove(briefId) {
    discard(fileOf(briefId));
  },
};
