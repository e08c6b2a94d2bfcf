import type { ModelTask, ModelThread } from '@evenbrief/server/models/modelThread';
import type { Voice } from '@evenbrief/server/models/voice/voice';

const SPEAKING: ModelTask = { module: new URL('./standInVoiceTask.ts', import.meta.url) };

/** eSpeak NG: robotic but real speech, with nothing to download and little to wait for. */
export function createStandInVoice(thread: ModelThread): Voice {
  return { name: 'espeak-ng', speak: (sentence) => thread.run(SPEAKING, sentence) };
}
