import { weighClaim } from './evidence.ts';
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

  // Nothing can check this rewording, so the publisher's own sentence takes its place.
  const isTitle = (original: string): boolean =>
    reports.some(({ title }) => title.trim() === original);
  const sentences = [...originals].sort((a, b) => Number(isTitle(a)) - Number(isTitle(b)));
  for (const original of kind === 'fact' ? sentences : []) {
    if (wordingFault(original)) continue;
    const verdict = await weighClaim(original, reports);
    if (!verdict.fault) return { text: original, evidence: verdict.evidence };
  }
  return { text, reason: REWORDED };
}
