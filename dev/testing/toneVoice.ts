import type { Voice } from '@evenbrief/server/models/voice/voice';

const SAMPLE_RATE = 8000;
const CHARACTERS_PER_SECOND = 15;
const RADIANS_PER_SAMPLE = (2 * Math.PI * 440) / SAMPLE_RATE;

/** Hums for as long as the words would take. For tests that make briefs but do not listen. */
export const toneVoice: Voice = {
  name: 'tone',
  async speak(sentence) {
    const length = Math.round((sentence.length / CHARACTERS_PER_SECOND) * SAMPLE_RATE);
    const samples = new Float32Array(length).map((_, index) =>
      Math.sin(index * RADIANS_PER_SAMPLE)
    );
    return { samples, sampleRate: SAMPLE_RATE };
  },
};
