import assert from 'node:assert/strict';
import { mkdtempDisposable, readdir, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';

import convert from './convert.ts';
import { CHECKPOINT_FILE } from './fileNames.ts';
import { relativePositions } from './positions.ts';
import { openDeberta } from './session.ts';

const ARCHITECTURE = { layers: 2, heads: 2, headSize: 4 };
const WIDTH = ARCHITECTURE.heads * ARCHITECTURE.headSize;

/** A checkpoint with the real one's layout and arbitrary weights. */
function tinyCheckpoint(): Buffer {
  const inLayer = (names: string): string[] =>
    names.split(' ').flatMap((name) => [0, 1].map((at) => `deberta.encoder.layer.${at}.${name}`));
  const withBias = (name: string, ...shape: number[]): [string, number[]][] => [
    [`${name}.weight`, shape],
    [`${name}.bias`, shape.slice(0, 1)],
  ];
  const shapes: [string, number[]][] = [
    ['deberta.embeddings.word_embeddings.weight', [20, WIDTH]],
    ['deberta.encoder.rel_embeddings.weight', [512, WIDTH]],
    ...['deberta.embeddings', 'deberta.encoder', ...inLayer('attention.output output')].flatMap(
      (name) => withBias(`${name}.LayerNorm`, WIDTH)
    ),
    ...[
      ...inLayer('attention.self.query_proj attention.self.key_proj attention.self.value_proj'),
      ...inLayer('attention.output.dense intermediate.dense output.dense'),
      'pooler.dense',
    ].flatMap((name) => withBias(name, WIDTH, WIDTH)),
    ...withBias('classifier', 3, WIDTH),
  ];

  let bytes = 0;
  const entries = shapes.map(([name, shape]) => {
    const start = bytes;
    bytes += shape.reduce((size, length) => size * length, Float16Array.BYTES_PER_ELEMENT);
    return [name, { dtype: 'F16', shape, data_offsets: [start, bytes] }];
  });
  const header = Buffer.from(JSON.stringify(Object.fromEntries(entries)));
  const values = new Float16Array(new ArrayBuffer(bytes)).map((_, at) => Math.sin(at * at));
  return Buffer.concat([
    Buffer.from(BigUint64Array.of(BigInt(header.length)).buffer),
    header,
    Buffer.from(values.buffer),
  ]);
}

test('a checkpoint is converted and run', async () => {
  await using folder = await mkdtempDisposable(join(tmpdir(), 'evenbrief-model-'));
  const checkpoint = join(folder.path, CHECKPOINT_FILE);

  await writeFile(checkpoint, 'not a checkpoint');
  await assert.rejects(convert({ folder: folder.path, ...ARCHITECTURE }));
  assert.deepEqual(await readdir(folder.path), [CHECKPOINT_FILE]);

  await writeFile(checkpoint, tinyCheckpoint());
  await convert({ folder: folder.path, ...ARCHITECTURE });
  const deberta = await openDeberta(folder.path, { intraOpNumThreads: 1 });
  const logits = await deberta.logits([1, 5, 9, 2]);
  assert.equal(logits.filter(Number.isFinite).length, 3);
  // Word order reaches the model through relative attention alone.
  const reordered = await deberta.logits([1, 9, 5, 2]);
  assert.ok(reordered.some((value, at) => Math.abs(value - (logits[at] ?? NaN)) > 0.005));
  assert.ok((await deberta.logits(Array(512).fill(3))).every(Number.isFinite));
});

test('near distances have a bucket each, and far ones share', () => {
  const near = relativePositions(3);
  assert.deepEqual([...near.buckets], [254, 255, 256, 257, 258]);
  assert.deepEqual([...near.distances], [2, 1, 0, 3, 2, 1, 4, 3, 2]);
  const { buckets } = relativePositions(512);
  assert.deepEqual([buckets[0], buckets.at(-1)], [1, 511]);
});
