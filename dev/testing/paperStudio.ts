import { BYTES_PER_SECOND } from '@evenbrief/server/briefs/audio/mp3';
import { LINE_PAUSE_SEC } from '@evenbrief/server/briefs/audio/studio';
import { spokenForm } from '@evenbrief/server/briefs/speech/spokenForm';

import type { Studio } from '@evenbrief/server/briefs/audio/studio';

/** About Kokoro's pace. */
const CHARACTERS_PER_SECOND = 15;

/** Voices nothing. Each line is blank bytes, as many as its speech would take. */
export const paperStudio: Studio = {
  async record({ text, country, startsParagraph }) {
    const pauseSec = LINE_PAUSE_SEC * (startsParagraph ? 2 : 1);
    const seconds = pauseSec + spokenForm(text, country).length / CHARACTERS_PER_SECOND;
    return new Uint8Array(Math.round(seconds * BYTES_PER_SECOND));
  },
};
