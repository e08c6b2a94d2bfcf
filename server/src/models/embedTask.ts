import { pipeline } from '@huggingface/transformers';

import { loadOnce } from './loadOnce.ts';
import { MINILM } from './pinnedModels.ts';

const loadModel = loadOnce(() =>
  pipeline<'feature-extraction'>('feature-extraction', MINILM.repository, {
    dtype: 'q8',
    session_options: { intraOpNumThreads: 1 },
  })
);

export default async function embed(texts: string[]): Promise<Float32Array[]> {
  const model = await loadModel();
  const vectors = [];
  // One at a time. In a batch, quantisation would make a text's vector depend on the other texts.
  for (const text of texts) {
    const { data } = await model(text, { pooling: 'mean', normalize: true });
    vectors.push(data as Float32Array);
  }
  return vectors;
}
