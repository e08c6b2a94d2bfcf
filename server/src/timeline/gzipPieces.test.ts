import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';

import * as fc from 'fast-check';

import { gzipParts, toPiece } from './gzipPieces.ts';

test('any pieces unzip to their texts in order', () => {
  const text = fc
    .tuple(fc.string({ unit: 'grapheme' }), fc.constantFrom(1, 5000))
    .map(([words, times]) => words.repeat(times));
  fc.assert(
    fc.property(fc.array(text, { maxLength: 6 }), (texts) => {
      const zipped = Buffer.concat(gzipParts(texts.map(toPiece)));
      assert.equal(gunzipSync(zipped).toString(), texts.join(''));
    }),
    { seed: 1 }
  );
});
