import { join } from 'node:path';

import { InferenceSession, Tensor } from 'onnxruntime-node';

import { graphFile } from './fileNames.ts';
import { relativePositions } from './positions.ts';

export interface Deberta {
  /** The mean hidden state of the tokens in the middle of the model. */
  state(tokens: number[]): Promise<number[]>;
  logits(tokens: number[]): Promise<number[]>;
}

const valuesOf = (tensor?: Tensor): number[] => [...(tensor?.data as Float32Array)];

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
  const runLower = (tokens: number[]): Promise<InferenceSession.ReturnType> =>
    lower.run({ tokens: new Tensor(Int32Array.from(tokens)), ...positionsOf(tokens) });

  return {
    state: async (tokens) => valuesOf((await runLower(tokens)).state),
    async logits(tokens) {
      const hidden = (await runLower(tokens)).hidden as Tensor;
      return valuesOf((await upper.run({ hidden, ...positionsOf(tokens) })).logits);
    },
  };
}
