import { weighClaim } from './evidence.ts';
import { sentenceFor, titlePartFor } from './substitutes.ts';
import { headlineFault, lineFault, wordingFault } from './wording/wording.ts';

import type { SourceSentence } from './readReport.ts';
import type { Checking, Line, Refusal, Report } from './types.ts';

export interface DraftedLine {
  text: string;
  kind: 'fact' | 'headline';
  cited: SourceSentence[];
}

const REWORDED = 'This rewords its source. Keep the words of one sentence, in their order.';

export const isRefusal = (outcome: Line | Refusal): outcome is Refusal => 'reason' in outcome;

/** Lists of words judge tone only where no proofreader will. */
function wordingOf({ text, kind }: DraftedLine, { isProofread }: Checking): string | null {
  if (isProofread) return lineFault(text);
  return kind === 'fact' ? wordingFault(text) : headlineFault(text);
}

/** The line with its evidence if it is neutral and supported, and otherwise the reason why not. */
export async function sift(
  line: DraftedLine,
  reports: Report[],
  checking: Checking
): Promise<Line | Refusal> {
  const { text, kind, cited } = line;
  const reason = wordingOf(line, checking);
  if (reason) return { text, reason };

  const { evidence, fault, originals } = await weighClaim(text, reports, checking, cited);
  if (fault) return { text, reason: fault };
  if (!originals) return { text, evidence };

  const substitute = await (kind === 'fact'
    ? sentenceFor(text, originals, reports)
    : titlePartFor(text, reports));
  return substitute ?? { text, reason: REWORDED };
}
