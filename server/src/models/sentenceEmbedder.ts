import type { Embedder } from './embedder.ts';
import type { ModelThread } from './modelThread.ts';

const TASK = new URL('./embedTask.ts', import.meta.url);

export function createSentenceEmbedder(thread: ModelThread): Embedder {
  return { name: 'all-MiniLM-L6-v2-q8', weight: 0.8, embed: (texts) => thread.run(TASK, texts) };
}
