import { join } from 'node:path';

import { AutoTokenizer, env, softmax } from '@huggingface/transformers';

import { loadOnce, SESSION_OPTIONS } from '../models/loadOnce.ts';
import { ensureGraph } from './deberta/modelFiles.ts';
import { MAX_TOKENS } from './deberta/positions.ts';
import { openDeberta } from './deberta/session.ts';

export interface EntailmentInput {
  passage: string;
  /** Left out when only the passage's `state` is wanted. */
  claim?: string;
}

export interface EntailmentOutput {
  entailment: number;

  state: number[];
}

const MODEL = 'MoritzLaurer/DeBERTa-v3-base-mnli-fever-anli';
const CHECKPOINT = {
  url: `${env.remoteHost}${MODEL}/resolve/main/model.safetensors`,
  sha256: '06d6fd89edd4f97816831626daafbdb0b029cf63bae8edc0bccab1d64e2e7707',
  layers: 12,
  heads: 12,
  headSize: 64,
  stateLayer: 9,
};

const loadModel = loadOnce(async () => {
  const graphPath = await ensureGraph(CHECKPOINT, join(env.cacheDir, MODEL));
  const tokenizer = await AutoTokenizer.from_pretrained(MODEL);
  return { tokenizer, run: await openDeberta(graphPath, SESSION_OPTIONS) };
});

export default async function readPair({
  passage,
  claim,
}: EntailmentInput): Promise<EntailmentOutput> {
  const { tokenizer, run } = await loadModel();
  const tokens = tokenizer.encode(passage, { text_pair: claim });
  // An overlong pair loses the start of its passage, never the end of its claim.
  tokens.splice(1, tokens.length - MAX_TOKENS);
  const { logits, state } = await run(tokens);
  const [entailment = 0] = softmax(logits);
  return { entailment, state };
}
