import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import { applyMutes } from '@evenbrief/core/filtering/mutes';
import { LRUCache } from 'lru-cache';

import { createMutesLookup } from '../http/readers.ts';

import type { Reader } from '../http/readers.ts';
import type { Database } from '../storage/database.ts';
import type { CachedDay } from './dayPages.ts';
import type { StoriesPage, Story } from '@evenbrief/core/contract/story';

const BYTES_KEPT = 16 * 1024 * 1024;
const MUTE_LISTS_KEPT = 20_000;
const OUTCOMES_KEPT = 2000;
// A third of the default level's work, for a fifth more bytes. One chunk holds a usual day.
const QUICK_GZIP = { level: 1, chunkSize: 32 * 1024 };

const compress = promisify(gzip);

export type Encoding = 'gzip' | 'identity';

interface Body {
  etag: string;
  bytes: Buffer;
}

const storyBytes = new WeakMap<Story, Buffer>();
const COMMA = Buffer.from(',');

/** The same bytes as `JSON.stringify`, with each story serialised only once for all readers. */
function serialise({ stories, ...rest }: StoriesPage): Buffer {
  const parts = stories.flatMap((story) => {
    const bytes = storyBytes.get(story) ?? Buffer.from(JSON.stringify(story));
    storyBytes.set(story, bytes);
    return [COMMA, bytes];
  });
  const ending = `],${JSON.stringify(rest).slice(1)}`;
  return Buffer.concat([Buffer.from('{"stories":['), ...parts.slice(1), Buffer.from(ending)]);
}

/**
 * Turns an cachedDay into the bytes for one reader. Compressing costs far more than filtering, so
 * readers whose mutes leave the same stories and sources share one body.
 */
export function createBodyCache(
  db: Database
): (
  cachedDay: CachedDay,
  reader: Reader,
  encoding: Encoding,
  keepsSources: boolean
) => Promise<Body> {
  const mutesOf = createMutesLookup(db);
  const etags = new LRUCache<string, string>({ max: MUTE_LISTS_KEPT });
  const askedFor = new LRUCache<string, true>({ max: OUTCOMES_KEPT });
  const bodies = new LRUCache<string, Buffer, () => Promise<Buffer>>({
    maxSize: BYTES_KEPT,
    sizeCalculation: (bytes) => bytes.buffer.byteLength,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context: encode }) => encode(),
  });

  return async (cachedDay, reader, encoding, keepsSources) => {
    const knownEtag = etags.get(`${cachedDay.tag} ${reader.mutesKey} ${keepsSources}`);
    const knownBytes = knownEtag && bodies.get(knownEtag + encoding);
    if (knownBytes) return { etag: knownEtag, bytes: knownBytes };

    const mutes = await mutesOf(reader);
    const stories = keepsSources
      ? cachedDay.page.stories.filter((story) => mutes.filter.apply(story))
      : applyMutes(cachedDay.page.stories, mutes.filter);
    const whole = new Set(cachedDay.page.stories);
    const outcome = stories.map((story) =>
      whole.has(story) ? story.id : [story.id, story.sources.map(({ publisher }) => publisher)]
    );
    const etag = `W/"${hash('sha1', cachedDay.tag + JSON.stringify(outcome), 'base64url')}"`;
    etags.set(`${cachedDay.tag} ${mutes.key} ${keepsSources}`, etag);

    const encode = async (): Promise<Buffer> => {
      const json = serialise({ ...cachedDay.page, stories });
      return encoding === 'gzip' ? compress(json, mutes.key ? QUICK_GZIP : {}) : json;
    };
    // Bodies that only one reader wants would push out those that many share.
    const isShared = !mutes.key || askedFor.has(etag);
    askedFor.set(etag, true);
    if (!isShared) return { etag, bytes: await encode() };
    return { etag, bytes: await bodies.forceFetch(etag + encoding, { context: encode }) };
  };
}
