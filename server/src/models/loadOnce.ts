import { env } from '@huggingface/transformers';

/** Set for each model's process by the server, which has already put the model's files there. */
export const MODELS_DIR = process.env.MODELS_DIR ?? '';

env.localModelPath = MODELS_DIR;
env.allowRemoteModels = false;
env.useFSCache = false;

/** For a model's process: loads the model on first use, and tries again after a failure. */
export function loadOnce<Model>(load: () => Promise<Model>): () => Promise<Model> {
  let model: Model | undefined;
  return async () => (model ??= await load());
}
