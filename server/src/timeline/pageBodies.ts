import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { LRUCache } from 'lru-cache';

import { createMutesLookup } from '../http/readers.ts';
import { gzipParts, toPiece } from './gzipPieces.ts';

import type { Reader } from '../http/readers.ts';
import type { Database } from '../storage/database.ts';
import type { Piece } from './gzipPieces.ts';
import type { CachedPage } from './pageCache.ts';
import type { Story } from '@evenbrief/core/contract/story';

const PIECE_BYTES_KEPT = 32 * 1024 * 1024;
const MUTE_LISTS_KEPT = 5000;

const OPENING = toPiece('{"stories":[');
const COMMA = toPiece(',');

// At its default quality, Brotli takes forty times as long.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } };
const COMPRESSORS = {
  br: (text: string): Promise<Buffer> => promisify(brotliCompress)(text, BROTLI),
  gzip: (text: string): Promise<Buffer> => promisify(gzip)(text),
};

/** Only a whole page can be `br`, since its pieces cannot be joined. */
export type Encoding = keyof typeof COMPRESSORS | 'identity';

interface Body {
  etag: string;
  bytes: Buffer;
}

type BodyFor = (
  cached: CachedPage,
  reader: Reader,
  encoding: Encoding,
  keepsSources: boolean
) => Promise<Body>;

type NamedPiece = Piece & { name: string };

const etagOf = ({ tag }: CachedPage, storiesShown: string | null): string =>
  `W/"${storiesShown === null ? tag : hash('sha1', tag + storiesShown, 'base64url')}"`;

/**
 * Turns a page into the bytes for one reader. Readers with no mutes share one body. Compressing a
 * whole page for each of the others would cost far more than all the rest of a request, so each story
 * is compressed once and their bodies are joined from those pieces.
 */
export function createBodyCache(db: Database): BodyFor {
  const mutesOf = createMutesLookup(db);
  const wholePages = {
    br: new WeakMap<CachedPage, Promise<Buffer>>(),
    gzip: new WeakMap<CachedPage, Promise<Buffer>>(),
  };
  const digests = new WeakMap<Story, string>();
  const partsByMutes = new LRUCache<string, { etag: string; parts: Buffer[] }>({
    max: MUTE_LISTS_KEPT,
  });
  const pieces = new LRUCache<string, NamedPiece>({
    maxSize: PIECE_BYTES_KEPT,
    sizeCalculation: ({ plain, deflated }) => plain.length + deflated.buffer.byteLength,
  });

  /** Equal names must mean equal text. */
  function pieceNamed(name: string, text: () => string): NamedPiece {
    const piece = pieces.get(name) ?? { ...toPiece(text()), name };
    pieces.set(name, piece);
    return piece;
  }

  function pieceOf(story: Story, shown: Story): NamedPiece {
    const digest = digests.get(story) ?? hash('sha1', JSON.stringify(story), 'base64url');
    digests.set(story, digest);
    // What publisher mutes make of a story depends only on which of its sources they leave.
    const left =
      shown === story
        ? ''
        : story.sources.map((source) => Number(shown.sources.includes(source))).join('');
    return pieceNamed(digest + left, () => JSON.stringify(shown));
  }

  const joinFor: BodyFor = async (cached, reader, encoding, keepsSources) => {
    const request = `${cached.tag} ${encoding} ${keepsSources}`;
    const known = partsByMutes.get(`${request} ${reader.mutesKey}`);
    if (known) return { etag: known.etag, bytes: Buffer.concat(known.parts) };

    const mutes = await mutesOf(reader);
    const { stories, ...otherFields } = cached.page;
    const shown = stories.flatMap((story) => {
      const filtered = mutes.filter.apply(story);
      return filtered ? { story, as: keepsSources ? story : filtered } : [];
    });
    const list = shown.map(({ story, as }) => pieceOf(story, as));
    const whole = [
      OPENING,
      ...list.flatMap((piece) => [COMMA, piece]).slice(1),
      pieceNamed(cached.tag, () => `],${JSON.stringify(otherFields).slice(1)}`),
    ];
    const parts = encoding === 'gzip' ? gzipParts(whole) : whole.map(({ plain }) => plain);
    const etag = etagOf(cached, mutes.key && list.map(({ name }) => name).join());

    // A story that lost a source may be this reader's alone, and keeping those would have no bound.
    if (shown.every(({ story, as }) => as === story))
      partsByMutes.set(`${request} ${mutes.key}`, { etag, parts });
    return { etag, bytes: Buffer.concat(parts) };
  };

  return async (cached, reader, encoding, keepsSources) => {
    if (reader.mutesKey || encoding === 'identity')
      return joinFor(cached, reader, encoding, keepsSources);
    const bytes =
      wholePages[encoding].get(cached) ?? COMPRESSORS[encoding](JSON.stringify(cached.page));
    wholePages[encoding].set(cached, bytes);
    return { etag: etagOf(cached, null), bytes: await bytes };
  };
}
