import { join } from 'node:path';

import { AutoTokenizer, env, softmax } from '@huggingface/transformers';

import { loadOnce, SESSION_OPTIONS } from '../loadOnce.ts';
import { ensureGraphs } from './deberta/modelFiles.ts';
import { MAX_TOKENS } from './deberta/positions.ts';
import { openDeberta } from './deberta/session.ts';

export interface EntailmentInput {
  passage: string;
  claim?: string;
}

const MODEL = 'MoritzLaurer/DeBERTa-v3-large-mnli-fever-anli-ling-wanli';
const CHECKPOINT = {
  url: `${env.remoteHost}${MODEL}/resolve/main/model.safetensors`,
  sha256: 'c03cd208bf920b4fbbb182a0535859a566e8acc3477d2b536bf87b769978524b',
  layers: 24,
  heads: 16,
  headSize: 64,
};

const loadModel = loadOnce(async () => {
  const graphPaths = await ensureGraphs(CHECKPOINT, join(env.cacheDir, MODEL));
  const tokenizer = await AutoTokenizer.from_pretrained(MODEL);
  return { tokenizer, deberta: await openDeberta(graphPaths, SESSION_OPTIONS) };
});

/**
 * The chances that the passage entails the claim, is neutral to it and contradicts it. With no
 * claim, the passage's hidden state.
 */
export default async function readPair({ passage, claim }: EntailmentInput): Promise<number[]> {
  const { tokenizer, deberta } = await loadModel();
  const tokens = tokenizer.encode(passage, { text_pair: claim });
  // An overlong pair loses the start of its passage, never the end of its claim.
  tokens.splice(1, tokens.length - MAX_TOKENS);
  return claim === undefined ? deberta.state(tokens) : softmax(await deberta.logits(tokens));
}
