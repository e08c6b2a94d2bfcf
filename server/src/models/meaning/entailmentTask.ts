import { join } from 'node:path';

import { AutoTokenizer, softmax } from '@huggingface/transformers';

import { loadOnce, MODELS_DIR } from '../loadOnce.ts';
import { MODEL_CORES, onThreads } from '../modelProcesses.ts';
import { DEBERTA_TOKENIZER } from '../pinnedModels.ts';
import { MAX_TOKENS } from './deberta/positions.ts';
import { openDeberta } from './deberta/session.ts';

export interface EntailmentInput {
  passage: string;
  claim: string;
}

const { repository } = DEBERTA_TOKENIZER;

const loadModel = loadOnce(async () => ({
  tokenizer: await AutoTokenizer.from_pretrained(repository),
  deberta: await openDeberta(join(MODELS_DIR, repository), onThreads(MODEL_CORES)),
}));

/** The chances that the passage entails the claim, is neutral to it and contradicts it. */
export default async function readPair({ passage, claim }: EntailmentInput): Promise<number[]> {
  const { tokenizer, deberta } = await loadModel();
  const tokens = tokenizer.encode(passage, { text_pair: claim });
  // An overlong pair loses the start of its passage, never the end of its claim.
  tokens.splice(1, tokens.length - MAX_TOKENS);
  return softmax(await deberta.logits(tokens));
}
