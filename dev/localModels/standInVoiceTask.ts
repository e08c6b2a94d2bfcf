import loadEspeak from '@echogarden/espeak-ng-emscripten';
import { joinSamples, mapSamples } from '@evenbrief/server/models/voice/samples';

import type { Speech } from '@evenbrief/server/models/voice/voice';

const FULL_SCALE = 2 ** 15;
// The release voice's pace, so that both fit about the same stories into a brief.
const WORDS_PER_MINUTE = 160;

const espeak = new (await loadEspeak()).eSpeakNGWorker();
espeak.set_voice('en-us');
espeak.set_rate(WORDS_PER_MINUTE);

export default function speak(sentence: string): Speech {
  const parts: Int16Array[] = [];
  espeak.synthesize(sentence, (part) => void parts.push(part));
  return {
    samples: mapSamples(joinSamples(parts), (sample) => sample / FULL_SCALE),
    sampleRate: 22050,
  };
}
