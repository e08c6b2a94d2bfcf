import assert from 'node:assert/strict';
import { test } from 'node:test';

import { standInEmbedder } from '@evenbrief/dev/localModels/standInEmbedder';
import { toneVoice } from '@evenbrief/dev/testing/toneVoice';

import { tryLocalModels } from './tryLocalModels.ts';

test('each model is reported as working, wrong or failed, with advice', async () => {
  const [embedder, entailment, voice] = await tryLocalModels({
    embedder: { ...standInEmbedder, embed: () => Promise.reject(new Error('Disk full')) },
    meaning: { supports: (pairs) => Promise.resolve(pairs.map(() => true)) },
    voice: toneVoice,
  });
  assert.match(embedder?.problem ?? '', /^Disk full\. Check that MODELS_DIR/);
  assert.match(entailment?.problem ?? '', /^It gave a wrong answer/);
  assert.equal(voice?.problem, null);
});
