import { isSequel } from '@evenbrief/core/editorial/sequel';
import { splitSentences } from '@evenbrief/core/editorial/text/sentences';
import { readSentence } from '@evenbrief/core/editorial/text/terms';
import { anyPhrase } from '@evenbrief/core/editorial/text/wordList';
import { judgementScore } from '@evenbrief/core/editorial/wording/judgement';
import { headlineFault, wordingFault } from '@evenbrief/core/editorial/wording/wording';

import type { PromptData } from '@evenbrief/core/editorial/prompt';
import type { Sentence } from '@evenbrief/core/editorial/text/terms';

export type PromptAssignment = PromptData['assignments'][number];
export type PromptReport = PromptAssignment['reports'][number];

/** A title or sentence that could be copied into a draft. */
export interface Candidate extends Sentence {
  report: PromptReport;
  position: number;
  /** How far it is from a short, plain statement of something that happened. */
  flaws: number;
}

const SENTENCES_READ = 5;
const MIN_WORDS = 3;
const MOST_FLAWS = 3;
const LONG_SENTENCE = 140;
const FLAWS_PER_JUDGEMENT = 3;

const TITLE_LABEL =
  /^(?:breaking|exclusive|revealed|update|video|watch)\s*[:|-]\s*|\s[|–]\s[^|–]{1,25}$/gi;
const DATELINE = /^[A-Z][A-Z .]{3,}(?:, [\w. ]+)?(?:\(\w+\) )?[–—:-]+ /;
const PICTURE_NOTE = / \((?:pictured|inset|left|right|above)[^)]*\)/g;
/** A last clause in which the writer says what it all means: ", marking…", ", a move that…". */
const CLOSING_COMMENT =
  /(?<=^.{60,})(?:, (?:(?!accord|includ|dur|say|tell|add|den|pend|follow)[a-z]+ing (?!and|or)|(?:in )?(?:an? |the latest |part of |what )|amid |as (?:he|she|it|they) )|(?<!—.*) ?— ?)[^,\d"“”—]+\.$/;

const ENDS_A_SENTENCE = /(?<!\.|\b(?:Jan|Feb|Aug|Sept?|Oct|Nov|Dec|Rs|Ste))\.["”'’]?$/;
const LEANS_ON_CONTEXT =
  /^(?:so|meanwhile|still|now|then|here|there['’]s|both|plus|since then|though|among (?:them|those)|there (?:was|were) also)\b/i;
const SPEAKS_TO_READER = /\b(?:I|[Ww]e|[Oo]ur|[Mm]y|[Yy]our?)\b|[?!]|\.\.\.|…|^(?:\w+: )?["“'‘]/;
const ABOUT_THE_COVERAGE =
  /\b(?:reports|explains|reporting)\.$|\bha(?:s|ve) (?:more|the (?:latest|details|story))\b(?! than)|\bjoin(?:s|ed)? .*(?:to discuss|with more)|\b(?:correspondent|newsletter|podcast|episode|sign up|subscribe|takes? a look|looks at|hosts? discuss\w*|breaks? down|(?:speaks|talks|spoke) (?:with|to)|viral|made headlines|weighs in)\b|\.com\b/i;
const TELLS_OF_AN_ACT = anyPhrase(
  '(?<!\\b(?:an?|the|of|its|his|her|their) |-)[a-z]+[a-df-z]ed|agreed|freed|will|was|were|ha[sd]|have|did|says?|said',
  'told|took|gave|made|went|came|found|held|left|led|met|paid|sold|bought|sent|spent|built|won|lost',
  'beat|rose|fell|grew|began|struck|hit|cut|shut|put|set|ran|sank|broke|fled|flew|shot|quit|became|withdrew|upheld'
);
const NO_MAIN_VERB =
  /^(?!.*\b(?:is|are|must|can)\b)(?:\S+ ){1,3}(?:[a-z]+ing (?:to|after|the|an?)|(?<=, )to) /;
const FIGURE_OF_SPEECH = anyPhrase(
  'spark(?:s|ed|ing)|fuel(?:l?ed|l?ing)|loom(?:s|ed|ing)|reel(?:s|ing)|roil\\w*|rattl\\w+|rock(?:ed|y)|(?:re)?ignit\\w+|blockbuster|rumou?red',
  'showdown|spotlight|crosshairs|firing line|under fire|turmoil|saga|twist|blow|setback|headwinds?|woes|u-turn',
  'landmark|historic|ambitious|hefty|lofty|mysterious|bloody|long-awaited|high.stakes|razor.thin|defining',
  'brac(?:es?|ing) for|grappl\\w+|mulls?|eyes|teases?|reveal(?:s|ing)?|stirred|shocked|stunned|quietly|simmer\\w*|swirl\\w*',
  'sights on|signs? of|questions? (?:about|over|remain)|uncertainty|legacy|poised',
  'soar\\w*|batter(?:s|ed)|raked|milestone|landscape|green light|feud|hotspot'
);

type Flaws = [RegExp, number][];
const FLAWS: Flaws = [
  [/[:;|—]|\s[–-]+\s/, 1.5],
  [/(?:^|\s)["“'‘]/, 0.5],
  [FIGURE_OF_SPEECH, 1.5],
];
const SENTENCE_FLAWS: Flaws = [
  ...FLAWS,
  [/^.{170}/, 0.5],
  [/^.{220}/, 1],
  // Some feeds end their excerpt at the first full stop, even an abbreviation's.
  [/ (?:by|on|of) the U\.[SKN]\.$/, 1.25],
  [
    /^[^,]{0,30}, (?:he|she|it|they) |^(?!An? |The )\S+(?: [a-z]+){0,3} (?:he|she|him|his) |, (?:he|she|it) sa\w+\.$/,
    1.25,
  ],
  [/^(?:With|While|Despite|If|As|For its|There|\w+ly,)(?= )/, 1],
  [
    /\b(?:big|likely|appears to|(?:comes?|came) (?:as|after|amid|just)|at a time when|considered to be|seen as)\b/,
    1.25,
  ],
];
const TITLE_FLAWS: Flaws = [
  ...FLAWS,
  [/(?:^|\s)["“'‘]/, 0.5],
  [/\b[A-Z]{5,}\b|, [a-z]+ed$/, 1],
  [/^The [a-z]|^.{90}/, 1],
  [/^.{110}|(?:[a-z]{3}|[A-Z]{2})\. /, 2],
  [
    /\b(?:^inside|^meet|talking points|how|why|what|could|may|might|takeaways|analysis|explained)\b/i,
    2.5,
  ],
];

const flawsIn = (text: string, flaws: Flaws): number =>
  flaws.reduce((sum, [pattern, weight]) => sum + Number(pattern.test(text)) * weight, 0) +
  judgementScore(text) * FLAWS_PER_JUDGEMENT;

const isFit = ({ text, flaws }: Candidate): boolean =>
  flaws <= MOST_FLAWS &&
  text.split(' ').length >= MIN_WORDS &&
  ![LEANS_ON_CONTEXT, SPEAKS_TO_READER, ABOUT_THE_COVERAGE].some((fault) => fault.test(text));

export function titleOf(report: PromptReport): Candidate | undefined {
  const sentence = readSentence(report.title.replace(TITLE_LABEL, '').trim());
  const flaws = flawsIn(sentence.text, TITLE_FLAWS);
  const title = { ...sentence, report, position: 0, flaws };
  return isFit(title) && headlineFault(title.text) === null ? title : undefined;
}

/** Puns, scene-setting and analysis tend to be in the present tense and to count nothing. */
function vagueness({ text, tokens }: Sentence): number {
  if (TELLS_OF_AN_ACT.test(text)) return 0;
  if (NO_MAIN_VERB.test(text)) return Infinity;
  if (text.length > LONG_SENTENCE) return 2;
  return tokens.some(({ kind }) => kind === 'figure' || kind === 'date') ? 0 : 1.25;
}

function shortened(text: string): string {
  const start = text.length > LONG_SENTENCE ? text.replace(CLOSING_COMMENT, '.') : text;
  return TELLS_OF_AN_ACT.test(start.replace(/, wh[oi].*?(?:,|$)/, '')) ? start : text;
}

export function sentencesOf(report: PromptReport): Candidate[] {
  return splitSentences(report.text.replace(DATELINE, '').replace(PICTURE_NOTE, ''))
    .filter((text) => ENDS_A_SENTENCE.test(text))
    .slice(0, SENTENCES_READ)
    .map((text, position) => {
      const sentence = readSentence(shortened(text));
      const flaws = flawsIn(sentence.text, SENTENCE_FLAWS) + vagueness(sentence);
      return { ...sentence, report, position, flaws };
    })
    .filter((each) => isFit(each) && (wordingFault(each.text) === null || isSequel(each.text)));
}
