import { constants, crc32, deflateRawSync } from 'node:zlib';

/** Part of a body, compressed on its own, so that many bodies can share the work. */
export interface Piece {
  plain: Buffer;
  deflated: Buffer;
}

// The format is RFC 1952: a header, deflate blocks, and the checksum and length of the plain text.
const HEADER = Buffer.of(0x1f, 0x8b, 8, 0, 0, 0, 0, 0, 0, 0xff);
const LAST_BLOCK = deflateRawSync('');

export function toPiece(text: string): Piece {
  const plain = Buffer.from(text);
  // This flush ends on a whole byte and leaves the stream open, so that another piece can follow.
  const deflated = deflateRawSync(plain, { finishFlush: constants.Z_SYNC_FLUSH, chunkSize: 4096 });
  return { plain, deflated };
}

/** The buffers that make one gzip stream of the pieces when joined. */
export function gzipParts(pieces: Piece[]): Buffer[] {
  const trailer = Buffer.alloc(8);
  trailer.writeUInt32LE(pieces.reduce((sum, { plain }) => crc32(plain, sum), 0));
  trailer.writeUInt32LE(
    pieces.reduce((length, { plain }) => length + plain.length, 0),
    4
  );
  return [HEADER, ...pieces.map(({ deflated }) => deflated), LAST_BLOCK, trailer];
}
