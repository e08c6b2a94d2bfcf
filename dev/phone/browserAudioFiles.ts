import type { AudioFiles } from '../../mobile/src/services/audioFiles';

const openCache = (): Promise<Cache> => caches.open('brief-audio');
const keyOf = (briefId: string): string => `/${briefId}`;

/** Keeps audio in the browser's Cache Storage, since expo-file-system has no web version. */
export const browserAudioFiles: AudioFiles = {
  async list() {
    const requests = await (await openCache()).keys();
    return requests.map((request) => new URL(request.url).pathname.slice(1));
  },

  async locate(briefId) {
    const response = await (await openCache()).match(keyOf(briefId));
    return response ? URL.createObjectURL(await response.blob()) : null;
  },

  async download(briefId, { url, bytes, signal, onProgress }) {
    const response = await fetch(url, { cache: 'no-store', signal });
    const counter = new TransformStream({
      transform(chunk, stream): void {
        onProgress();
        stream.enqueue(chunk);
      },
    });
    const { body, headers } = response;
    const audio = await new Response(body?.pipeThrough(counter), { headers }).blob();
    if (!response.ok || audio.size !== bytes) throw new Error('The download is incomplete.');
    await (await openCache()).put(keyOf(briefId), new Response(audio));
  },

  async remove(briefId) {
    await (await openCache()).delete(keyOf(briefId));
  },
};
