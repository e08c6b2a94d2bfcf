import { createMeaningCheck } from './meaning/meaningCheck.ts';
import { createSentenceEmbedder } from './sentenceEmbedder.ts';
import { createKokoroVoice } from './voice/kokoroVoice.ts';

import type { Services } from '../services.ts';
import type { ModelProcesses } from './modelProcesses.ts';

export type LocalModels = Pick<Services, 'embedder' | 'meaning' | 'voice'>;

/** The real local models. Each downloads on first use. */
export function createLocalModels(processes: ModelProcesses): LocalModels {
  return {
    embedder: createSentenceEmbedder(processes),
    meaning: createMeaningCheck(processes),
    voice: createKokoroVoice(processes),
  };
}
