import { ensureModelFiles } from './modelFiles.ts';
import { MODEL_CORES } from './modelProcesses.ts';
import { MINILM } from './pinnedModels.ts';

import type { Embedder } from './embedder.ts';
import type { ModelProcesses, ModelTask } from './modelProcesses.ts';

// The model is too small to keep several threads busy, so each core gets texts of its own.
const EMBEDDING: ModelTask = {
  module: new URL('./embedTask.ts', import.meta.url),
  mostProcesses: MODEL_CORES,
  prepare: (options) => ensureModelFiles(MINILM, options),
};
const TEXTS_A_CALL = 16;

export function createSentenceEmbedder(processes: ModelProcesses): Embedder {
  return {
    name: 'all-MiniLM-L6-v2-q8',
    async embed(texts) {
      const calls = [];
      for (let at = 0; at < texts.length; at += TEXTS_A_CALL)
        calls.push(processes.run<Float32Array[]>(EMBEDDING, texts.slice(at, at + TEXTS_A_CALL)));
      return (await Promise.all(calls)).flat();
    },
  };
}
