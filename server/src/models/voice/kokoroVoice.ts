import { ensureModelFiles } from '../modelFiles.ts';
import { KOKORO } from '../pinnedModels.ts';
import { splitIntoBreaths } from './breaths.ts';
import { joinSamples, silence, trimSilence } from './samples.ts';

import type { ModelProcesses, ModelTask } from '../modelProcesses.ts';
import type { KokoroInput } from './kokoroTask.ts';
import type { Voice } from './voice.ts';

const SPEAKING: ModelTask = {
  module: new URL('./kokoroTask.ts', import.meta.url),
  prepare: (options) => ensureModelFiles(KOKORO, options),
};
const SPEAKER = 'af_heart';
const SAMPLE_RATE = 24000;
// The model's memory grows with the longest input, and it silently drops text past 510 phonemes.
const LONGEST_INPUT = 160;
const BREATH_SEC = 0.12;

export function createKokoroVoice(processes: ModelProcesses): Voice {
  return {
    name: `kokoro-1.0-${SPEAKER}`,
    async speak(sentence) {
      const parts: Float32Array[] = [];
      for (const text of splitIntoBreaths(sentence, LONGEST_INPUT)) {
        const input: KokoroInput = { text, speaker: SPEAKER };
        const samples = await processes.run<Float32Array>(SPEAKING, input);
        parts.push(trimSilence(samples, SAMPLE_RATE), silence(BREATH_SEC, SAMPLE_RATE));
      }
      return { samples: joinSamples(parts), sampleRate: SAMPLE_RATE };
    },
  };
}
