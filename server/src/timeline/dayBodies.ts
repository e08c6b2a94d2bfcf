import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import { applyMutes } from '@evenbrief/core/filtering/mutes';
import { LRUCache } from 'lru-cache';

import { createMutesLookup } from '../http/readers.ts';
import { gzipParts, toPiece } from './gzipPieces.ts';

import type { Reader } from '../http/readers.ts';
import type { Database } from '../storage/database.ts';
import type { CachedDay } from './dayPages.ts';
import type { Piece } from './gzipPieces.ts';
import type { Story } from '@evenbrief/core/contract/story';

const PIECE_BYTES_KEPT = 32 * 1024 * 1024;
const MUTE_LISTS_KEPT = 5000;

const OPENING = toPiece('{"stories":[');
const COMMA = toPiece(',');

const compress = promisify(gzip);

export type Encoding = 'gzip' | 'identity';

interface Body {
  etag: string;
  bytes: Buffer;
}

type NamedPiece = Piece & { digest: string };

const etagOf = ({ tag }: CachedDay, storiesShown: string | null): string =>
  `W/"${storiesShown === null ? tag : hash('sha1', tag + storiesShown, 'base64url')}"`;

/**
 * Turns a day into the bytes for one reader. Readers with no mutes share one body. Compressing a
 * whole day for each of the others would cost far more than all the rest of a request, so each story
 * is compressed once and their bodies are joined from those pieces.
 */
export function createBodyCache(
  db: Database
): (day: CachedDay, reader: Reader, encoding: Encoding) => Promise<Body> {
  const mutesOf = createMutesLookup(db);
  const wholeDays = new WeakMap<CachedDay, Promise<Buffer>>();
  const storyPieces = new WeakMap<Story, NamedPiece>();
  const partsByMutes = new LRUCache<string, { etag: string; parts: Buffer[] }>({
    max: MUTE_LISTS_KEPT,
  });
  const piecesByDigest = new LRUCache<string, NamedPiece>({
    maxSize: PIECE_BYTES_KEPT,
    sizeCalculation: ({ plain, deflated }) => plain.length + deflated.buffer.byteLength,
  });

  function pieceOf(json: string): NamedPiece {
    const digest = hash('sha1', json, 'base64url');
    const piece = piecesByDigest.get(digest) ?? { ...toPiece(json), digest };
    piecesByDigest.set(digest, piece);
    return piece;
  }

  function pieceOfStory(story: Story): NamedPiece {
    const piece = storyPieces.get(story) ?? pieceOf(JSON.stringify(story));
    storyPieces.set(story, piece);
    return piece;
  }

  async function joinFor(day: CachedDay, reader: Reader, encoding: Encoding): Promise<Body> {
    const known = partsByMutes.get(`${day.tag} ${encoding} ${reader.mutesKey}`);
    if (known) return { etag: known.etag, bytes: Buffer.concat(known.parts) };

    const mutes = await mutesOf(reader);
    const { stories, ...otherFields } = day.page;
    const shown = applyMutes(stories, mutes.filter);
    const list = shown.map(pieceOfStory);
    const pieces = [
      OPENING,
      ...list.flatMap((piece) => [COMMA, piece]).slice(1),
      pieceOf(`],${JSON.stringify(otherFields).slice(1)}`),
    ];
    const parts = encoding === 'gzip' ? gzipParts(pieces) : pieces.map(({ plain }) => plain);
    const etag = etagOf(day, mutes.key && list.map(({ digest }) => digest).join());

    // A story that lost a source may be this reader's alone, and keeping those would have no bound.
    if (shown.every((story) => stories.includes(story)))
      partsByMutes.set(`${day.tag} ${encoding} ${mutes.key}`, { etag, parts });
    return { etag, bytes: Buffer.concat(parts) };
  }

  return async (day, reader, encoding) => {
    if (reader.mutesKey || encoding !== 'gzip') return joinFor(day, reader, encoding);
    const bytes = wholeDays.get(day) ?? compress(JSON.stringify(day.page));
    wholeDays.set(day, bytes);
    return { etag: etagOf(day, null), bytes: await bytes };
  };
}
