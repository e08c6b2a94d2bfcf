import { InferenceSession, Tensor } from 'onnxruntime-node';

import { relativePositions } from './positions.ts';

export interface DebertaOutput {
  logits: number[];
  /** The mean hidden state of the tokens at the architecture's `stateLayer`. */
  state: number[];
}

export async function openDeberta(
  graphPath: string,
  options: InferenceSession.SessionOptions
): Promise<(tokens: number[]) => Promise<DebertaOutput>> {
  // Every input has another length, so an arena would only hold on to memory.
  const session = await InferenceSession.create(graphPath, {
    ...options,
    enableCpuMemArena: false,
    enableMemPattern: false,
  });
  return async (tokens) => {
    const { length } = tokens;
    const { buckets, distances } = relativePositions(length);
    const outputs = await session.run({
      tokens: new Tensor(Int32Array.from(tokens)),
      buckets: new Tensor(buckets),
      distances: new Tensor(distances, [1, length, length]),
    });
    const valuesOf = (name: keyof DebertaOutput): number[] => [
      ...(outputs[name]?.data as Float32Array),
    ];
    return { logits: valuesOf('logits'), state: valuesOf('state') };
  };
}
