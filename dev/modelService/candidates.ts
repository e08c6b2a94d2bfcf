import { LIMITS } from '@evenbrief/core/contract/limits';
import { splitSentences } from '@evenbrief/core/editorial/text/sentences';
import { contentTerms } from '@evenbrief/core/editorial/text/terms';
import { isTeaser } from '@evenbrief/core/editorial/wording/teasers';
import { wordingFault } from '@evenbrief/core/editorial/wording/wording';

import type { PromptData } from '@evenbrief/core/editorial/prompt';

export type PromptAssignment = PromptData['assignments'][number];
export type PromptReport = PromptAssignment['reports'][number];

/** A title or sentence that could be copied into a draft. */
export interface Candidate {
  text: string;
  terms: Set<string>;
  /** Whether it opens its report, and so needs nothing said before it. */
  isLead: boolean;
}

const SENTENCES_READ = 6;
const MIN_WORDS = 5;

const TITLE_LABEL =
  /^(?:breaking|exclusive|revealed|update|video|watch)\s*[:|-]\s*|\s[|–]\s[^|–]{1,25}$/gi;
const LEANS_ON_CONTEXT =
  /^(?:he|she|it|they|his|her|its|their|this|that|these|those|but|and|yet|so|also|however|meanwhile|instead|still|now|then|here|both|such)\b/i;
const SPEAKS_TO_READER = /\b(?:I|[Ww]e|[Oo]ur|[Mm]y|[Yy]our?)\b|[?!]|^["“'‘]/;
const PROGRAMME_NOTE =
  /\b(?:reports|explains|reporting)\.$|\bha(?:s|ve) (?:more|the (?:latest|details|story))\b|\bjoin(?:s|ed)? .*(?:to discuss|with more)|\b(?:correspondent|newsletter|podcast|sign up|subscribe|read more|continue reading|appeared first on|takes? a look|breaks? down)\b/i;
const ENDS_A_SENTENCE = /[^.]\.["”'’]?$/;

function standsAlone(text: string): boolean {
  return (
    text.length <= LIMITS.quoteMaxLength &&
    text.split(' ').length >= MIN_WORDS &&
    !LEANS_ON_CONTEXT.test(text) &&
    !SPEAKS_TO_READER.test(text) &&
    !PROGRAMME_NOTE.test(text) &&
    wordingFault(text) === null
  );
}

const candidate = (text: string, isLead: boolean): Candidate => ({
  text,
  terms: new Set(contentTerms(text)),
  isLead,
});

export function titleCandidates(report: PromptReport): Candidate[] {
  const title = report.title.replace(TITLE_LABEL, '').trim();
  return standsAlone(title) && !isTeaser(title) ? [candidate(title, true)] : [];
}

export function sentenceCandidates(report: PromptReport): Candidate[] {
  return splitSentences(report.text)
    .slice(0, SENTENCES_READ)
    .flatMap((sentence, index) =>
      ENDS_A_SENTENCE.test(sentence) && standsAlone(sentence)
        ? [candidate(sentence, index === 0)]
        : []
    );
}
