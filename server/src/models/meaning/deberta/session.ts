import { join } from 'node:path';

import { InferenceSession, Tensor } from 'onnxruntime-node';

import { graphFile } from './fileNames.ts';
import { relativePositions } from './positions.ts';

export interface Deberta {
  logits(tokens: number[]): Promise<number[]>;
}

function positionsOf({ length }: number[]): InferenceSession.FeedsType {
  const { buckets, distances } = relativePositions(length);
  return { buckets: new Tensor(buckets), distances: new Tensor(distances, [1, length, length]) };
}

export async function openDeberta(
  folder: string,
  options: InferenceSession.SessionOptions
): Promise<Deberta> {
  // Every input has another length, so an arena would only hold on to memory.
  const lean = { ...options, enableCpuMemArena: false, enableMemPattern: false };
  const lower = await InferenceSession.create(join(folder, graphFile('lower')), lean);
  const upper = await InferenceSession.create(join(folder, graphFile('upper')), lean);

  return {
    async logits(tokens) {
      const positions = positionsOf(tokens);
      const { hidden } = await lower.run({
        tokens: new Tensor(Int32Array.from(tokens)),
        ...positions,
      });
      const { logits } = await upper.run({ hidden: hidden as Tensor, ...positions });
      return [...(logits?.data as Float32Array)];
    },
  };
}
