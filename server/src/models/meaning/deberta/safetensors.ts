import { readSync } from 'node:fs';

import { z } from 'zod';

export interface HalfTensor {
  shape: number[];
  values: Float16Array;
}

const HEADER_LENGTH_BYTES = 8;

const entrySchema = z.object({
  dtype: z.literal('F16'),
  shape: z.array(z.int()),
  data_offsets: z.tuple([z.int(), z.int()]),
});

/** Reads half-precision tensors by name from an open safetensors file, one at a time. */
export function tensorReader(file: number): (name: string) => HalfTensor {
  const read = (position: number, length: number): Buffer => {
    const bytes = Buffer.alloc(length);
    readSync(file, bytes, { position });
    return bytes;
  };
  const headerLength = Number(read(0, HEADER_LENGTH_BYTES).readBigUInt64LE());
  const header = z
    .record(z.string(), z.unknown())
    .parse(JSON.parse(read(HEADER_LENGTH_BYTES, headerLength).toString()));

  return (name) => {
    const {
      shape,
      data_offsets: [start, end],
    } = entrySchema.parse(header[name]);
    const bytes = read(HEADER_LENGTH_BYTES + headerLength + start, end - start);
    return { shape, values: new Float16Array(bytes.buffer) };
  };
}
