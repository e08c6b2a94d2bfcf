import { AutoTokenizer, StyleTextToSpeech2Model } from '@huggingface/transformers';
import { KokoroTTS } from 'kokoro-js';

import { loadOnce, SESSION_OPTIONS } from '../loadOnce.ts';

const MODEL = 'onnx-community/Kokoro-82M-v1.0-ONNX';

export interface KokoroInput {
  text: string;
  speaker: keyof KokoroTTS['voices'];
}

// Built from its parts, because KokoroTTS.from_pretrained takes no session options.
const loadKokoro = loadOnce(
  async () =>
    new KokoroTTS(
      await StyleTextToSpeech2Model.from_pretrained(MODEL, {
        // On a CPU the 8-bit model is the slower one.
        dtype: 'fp32',
        // Sentences vary in length, so a memory plan for each length only takes up room.
        session_options: { ...SESSION_OPTIONS, enableMemPattern: false },
      }),
      await AutoTokenizer.from_pretrained(MODEL)
    )
);

export default async function speak({ text, speaker }: KokoroInput): Promise<Float32Array> {
  const kokoro = await loadKokoro();
  return (await kokoro.generate(text, { voice: speaker })).audio;
}
