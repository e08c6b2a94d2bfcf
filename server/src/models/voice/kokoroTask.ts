import { constants, setPriority } from 'node:os';

import { AutoTokenizer, StyleTextToSpeech2Model } from '@huggingface/transformers';
import { KokoroTTS } from 'kokoro-js';

import { loadOnce } from '../loadOnce.ts';
import { onThreads } from '../modelProcesses.ts';
import { KOKORO } from '../pinnedModels.ts';

// The voice gets only the processor time that news leaves over. ONNX Runtime's threads inherit this.
setPriority(constants.priority.PRIORITY_LOW);

export interface KokoroInput {
  text: string;
  speaker: keyof KokoroTTS['voices'];
}

// Built from its parts, because KokoroTTS.from_pretrained takes no session options.
const loadKokoro = loadOnce(
  async () =>
    new KokoroTTS(
      await StyleTextToSpeech2Model.from_pretrained(KOKORO.repository, {
        // On a CPU the 8-bit model is the slower one.
        dtype: 'fp32',
        // Sentences vary in length, so a memory plan for each length only takes up room.
        session_options: { ...onThreads(2), enableMemPattern: false },
      }),
      await AutoTokenizer.from_pretrained(KOKORO.repository)
    )
);

export default async function speak({ text, speaker }: KokoroInput): Promise<Float32Array> {
  const kokoro = await loadKokoro();
  return (await kokoro.generate(text, { voice: speaker })).audio;
}
