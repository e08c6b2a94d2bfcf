import { pipeline } from '@huggingface/transformers';

import { loadOnce, SESSION_OPTIONS } from './loadOnce.ts';

const loadModel = loadOnce(() =>
  pipeline<'feature-extraction'>('feature-extraction', 'Xenova/all-MiniLM-L6-v2', {
    dtype: 'q8',
    session_options: SESSION_OPTIONS,
  })
);

export default async function embed(texts: string[]): Promise<Float32Array[]> {
  const model = await loadModel();
  const vectors = [];
  // A padded batch is slower, and quantisation would make a vector depend on its neighbours.
  for (const text of texts) {
    const { data } = await model(text, { pooling: 'mean', normalize: true });
    vectors.push(data as Float32Array);
  }
  return vectors;
}
