import { LIMITS } from '@evenbrief/core/contract/limits';
import { splitSentences } from '@evenbrief/core/editorial/text/sentences';
import { contentTerms } from '@evenbrief/core/editorial/text/terms';
import { headlineFault, wordingFault } from '@evenbrief/core/editorial/wording/wording';

import type { PromptData } from '@evenbrief/core/editorial/prompt';

export type PromptAssignment = PromptData['assignments'][number];
export type PromptReport = PromptAssignment['reports'][number];

/** A title or sentence that could be copied into a draft. */
export interface Candidate {
  text: string;
  terms: Set<string>;
  /** How far it is from a plain statement that needs nothing said before it. */
  flaws: number;
}

const SENTENCES_READ = 6;
const MIN_WORDS = 4;

const TITLE_LABEL =
  /^(?:breaking|exclusive|revealed|update|video|watch)\s*[:|-]\s*|\s[|–]\s[^|–]{1,25}$/gi;
const LEANS_ON_CONTEXT =
  /^(?:he|she|it|they|his|her|its|their|this|that|these|those|but|and|yet|so|also|however|meanwhile|instead|still|now|then|here|both|such|since then|the comments|the move)\b/i;
const SPEAKS_TO_READER = /\b(?:I|[Ww]e|[Oo]ur|[Mm]y|[Yy]our?)\b|[?!]|^["“'‘]/;
const PROGRAMME_NOTE =
  /\b(?:reports|explains|reporting)\.$|\bha(?:s|ve) (?:more|the (?:latest|details|story))\b|\bjoin(?:s|ed)? .*(?:to discuss|with more)|\b(?:correspondent|newsletter|podcast|sign up|subscribe|read more|continue reading|appeared first on|takes? a look|hosts? discuss\w*|breaks? down)\b/i;
const ENDS_A_SENTENCE = /(?<!\.|\b(?:Mrs?|Ms|Dr|Lt|Gov|Sen|Rep))\.["”'’]?$/;
const DATELINE = /^[A-Z][A-Z .]{3,}(?:, [\w. ]+)?(?:\(\w+\) )?[–—-]+ /;

const FLOURISHES = [/[:;|—]|\s[–-]\s/, /(?:^|\s)["“'‘]/, /\b[A-Z]{5,}\b/];
const SENTENCE_FLOURISHES = [...FLOURISHES, /.{200}/, /^The [a-z]/];
const TITLE_FLOURISHES = [
  ...FLOURISHES,
  /.{100}/,
  /[a-z]{3}\. /,
  /^(?:Top )?\d+ |\b(?:[Hh]ow|[Ww]hy|[Ww]hat)\b/,
  // Title Case
  /^(?!.* [a-z]{5})/,
];

function standsAlone(text: string): boolean {
  return (
    text.length <= LIMITS.quoteMaxLength &&
    text.split(' ').length >= MIN_WORDS &&
    !LEANS_ON_CONTEXT.test(text) &&
    !SPEAKS_TO_READER.test(text) &&
    !PROGRAMME_NOTE.test(text)
  );
}

function candidate(text: string, flourishes: RegExp[], position: number): Candidate {
  const flaws = position + flourishes.filter((flourish) => flourish.test(text)).length;
  return { text, terms: new Set(contentTerms(text)), flaws };
}

export function titleOf(report: PromptReport): Candidate | undefined {
  const title = report.title.replace(TITLE_LABEL, '').trim();
  const isFit = standsAlone(title) && headlineFault(title) === null;
  return isFit ? candidate(title, TITLE_FLOURISHES, 0) : undefined;
}

/** News puts what matters first, and later sentences lean on it, so position counts as a flaw. */
export function sentencesOf(report: PromptReport): Candidate[] {
  return splitSentences(report.text.replace(DATELINE, ''))
    .slice(0, SENTENCES_READ)
    .flatMap((text, position) =>
      ENDS_A_SENTENCE.test(text) && standsAlone(text) && wordingFault(text) === null
        ? [candidate(text, SENTENCE_FLOURISHES, position)]
        : []
    );
}
