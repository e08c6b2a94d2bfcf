import { noteLinesTold } from '@/stores/seenLines';
import { spanAt } from '@/utils/briefTime';

import type { Chapter, ChapterLine } from '@evenbrief/core/contract/brief';

/** By then the pause that opens a line is over. */
const FIRST_WORD_SEC = 1;

let lastNoted: ChapterLine | undefined;

/** Notes the line that is playing, so that the listener is told if it is later corrected. */
export function noteLineAt(chapters: Chapter[], positionSec: number): void {
  for (const { storyId, headline, lines } of chapters) {
    const line = spanAt(lines, positionSec);
    if (!line || line === lastNoted || positionSec < line.startSec + FIRST_WORD_SEC) continue;
    lastNoted = line;
    if (line.kind === 'credit' || line.role === 'signpost') continue;
    // The spoken headline has a full stop that the story's lacks.
    void noteLinesTold({ id: storyId, headline }, [line.kind === 'fact' ? line.text : headline]);
  }
}
