import { availableParallelism } from 'node:os';

import { env } from '@huggingface/transformers';
import { workerData } from 'piscina';

env.cacheDir = (workerData as { modelsDir: string }).modelsDir;

/** Left to itself, ONNX Runtime starts a thread for every core of the host, allowed or not. */
export const SESSION_OPTIONS = { intraOpNumThreads: Math.min(availableParallelism(), 2) };

/** For tasks on the model thread: loads a model on first use, and tries again after a failure. */
export function loadOnce<Model>(load: () => Promise<Model>): () => Promise<Model> {
  let model: Model | undefined;
  return async () => (model ??= await load());
}
