import type { ModelProcesses, ModelTask } from '@evenbrief/server/models/modelProcesses';
import type { Voice } from '@evenbrief/server/models/voice/voice';

const SPEAKING: ModelTask = { module: new URL('./standInVoiceTask.ts', import.meta.url) };

/** eSpeak NG: robotic but real speech, with nothing to download and little to wait for. */
export function createStandInVoice(processes: ModelProcesses): Voice {
  return { name: 'espeak-ng', speak: (sentence) => processes.run(SPEAKING, sentence) };
}
