import { createMeaningCheck } from './meaning/meaningCheck.ts';
import { createSentenceEmbedder } from './sentenceEmbedder.ts';
import { createKokoroVoice } from './voice/kokoroVoice.ts';

import type { Services } from '../services.ts';
import type { ModelThread } from './modelThread.ts';

export type LocalModels = Pick<Services, 'embedder' | 'meaning' | 'voice'>;

/** The real local models. Each downloads on first use. */
export function createLocalModels(thread: ModelThread): LocalModels {
  return {
    embedder: createSentenceEmbedder(thread),
    meaning: createMeaningCheck(thread),
    voice: createKokoroVoice(thread),
  };
}
