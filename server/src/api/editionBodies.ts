import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import { applyMutes } from '@evenbrief/core/filtering/mutes';
import { LRUCache } from 'lru-cache';

import { loadMutes } from './readers.ts';

import type { Database } from '../storage/database.ts';
import type { Edition } from './editions.ts';
import type { Reader } from './readers.ts';

const BYTES_KEPT = 48 * 1024 * 1024;
const MUTE_LISTS_KEPT = 50_000;

const compress = promisify(gzip);

export type Encoding = 'gzip' | 'identity';

interface Body {
  etag: string;
  bytes: Buffer;
}

/**
 * Turns an edition into the bytes for one reader. Compressing costs far more than filtering, so
 * readers whose mutes leave the same stories and sources share one body.
 */
export function createBodyCache(
  db: Database
): (edition: Edition, reader: Reader, encoding: Encoding) => Promise<Body> {
  const etags = new LRUCache<string, string>({ max: MUTE_LISTS_KEPT });
  const bodies = new LRUCache<string, Buffer, () => Promise<Buffer>>({
    maxSize: BYTES_KEPT,
    sizeCalculation: (bytes) => bytes.buffer.byteLength,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context: encode }) => encode(),
  });

  return async (edition, reader, encoding) => {
    const knownEtag = etags.get(`${edition.tag} ${reader.mutesKey}`);
    const knownBytes = knownEtag && bodies.get(knownEtag + encoding);
    if (knownBytes) return { etag: knownEtag, bytes: knownBytes };

    const mutes = await loadMutes(db, reader);
    const stories = applyMutes(edition.page.stories, mutes.filter);
    const outcome = stories.map(({ id, sources }) => [
      id,
      sources.map((source) => source.publisher),
    ]);
    const etag = `W/"${hash('sha1', edition.tag + JSON.stringify(outcome), 'base64url')}"`;
    etags.set(`${edition.tag} ${mutes.key}`, etag);

    const encode = async (): Promise<Buffer> => {
      const json = Buffer.from(JSON.stringify({ ...edition.page, stories }));
      return encoding === 'gzip' ? compress(json) : json;
    };
    return { etag, bytes: await bodies.forceFetch(etag + encoding, { context: encode }) };
  };
}
