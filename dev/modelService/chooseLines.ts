import { LIMITS } from '@evenbrief/core/contract/limits';
import { contentTerms, coverage } from '@evenbrief/core/editorial/text/terms';

import type { ScriptData } from '@evenbrief/server/briefs/script/scriptEditor';

const TELLS_HEADLINE = 0.5;

const shareOf = (text: string, other: string): number =>
  coverage(new Set(contentTerms(text)), new Set(contentTerms(other)));

/** A radio editor that starts with a fact that has half of the headline's words, and cuts nothing. */
export function chooseLines({ threads }: ScriptData): object[] {
  return threads
    .flatMap(({ stories }) => stories)
    .map(({ story, lines }) => {
      const numbers = Object.keys(lines)
        .map(Number)
        .filter((line) => line <= LIMITS.maxFacts);
      const facts = numbers.filter((line) => line > 0);
      const leads = facts.filter(
        (line) => shareOf(lines[0] ?? '', lines[line] ?? '') >= TELLS_HEADLINE
      );
      const read = leads.length > 0 ? [...new Set([leads[0], ...facts])] : numbers;
      return { story, read, opens: [0, ...leads] };
    });
}
