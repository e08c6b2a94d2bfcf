import { isSequel } from '@evenbrief/core/editorial/sequel';
import { splitSentences } from '@evenbrief/core/editorial/text/sentences';
import { readSentence } from '@evenbrief/core/editorial/text/terms';
import { anyPhrase } from '@evenbrief/core/editorial/text/wordList';
import { judgementScore } from '@evenbrief/core/editorial/wording/judgement';
import { headlineFault, wordingFault } from '@evenbrief/core/editorial/wording/wording';

import { asTwoSentences, beginningsOf, TELLS_OF_AN_ACT, withoutComment } from './clauses.ts';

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
const PLAIN_FLAWS = 1;
const MOST_FLAWS = 3;
const LONG_SENTENCE = 140;
const FLAWS_PER_JUDGEMENT = 3;

const TITLE_LABEL =
  /^(?:breaking|exclusive|revealed|update|video|watch)\s*[:|-]\s*|\s[|–]\s[^|–]{1,25}$/gi;
const DATELINE = /^[A-Z][A-Z .]{3,}(?:, [\w. ]+)?(?:\(\w+\) )?[–—:-]+ /;
const PICTURE_NOTE = / \((?:pictured|inset|left|right|above)[^)]*\)/g;

const ENDS_A_SENTENCE = /(?<!\.|\b(?:Jan|Feb|Aug|Sept?|Oct|Nov|Dec|Rs|Ste))\.["”'’]?$/;
const CUT_OFF = /(?:…|\.\.\.)\]?$/;
const LEANS_ON_CONTEXT =
  /^(?:so|meanwhile|still|now|then|here|there['’]s|both|plus|since then|though|among (?:them|those)|there (?:was|were) also)\b/i;
const SPEAKS_TO_READER = /\b(?:I|[Ww]e|[Oo]ur|[Mm]y|[Yy]our?)\b|[?!]|\.\.\.|…|^(?:\w+: )?["“'‘]/;
const ABOUT_THE_COVERAGE =
  /\b(?:reports|explains|reporting)\.$|\bha(?:s|ve) (?:more|the (?:latest|details|story))\b(?! than)|\bjoin(?:s|ed)? .*(?:to discuss|with more)|\b(?:correspondent|newsletter|podcast|episode|sign up|subscribe|takes? a look|looks at|hosts? discuss\w*|breaks? down|(?:speaks|talks|spoke) (?:with|to)|viral|made headlines|weighs in)\b|\.com\b|^(?:follow|learn|find out|here are|see)\b|\bhears how\b/i;
const NO_MAIN_VERB =
  /^(?!.*\b(?:is|are|must|can)\b)(?:\S+ ){1,4}(?:[a-z]+ing (?:to|after|the|an?)|(?<=, )to|to be) /;
const IS_UNDER_WAY = /\b(?:is|are) [a-z]+ing\b/;
const FIGURE_OF_SPEECH = anyPhrase(
  'spark(?:s|ed|ing)|fuel(?:l?ed|l?ing)|loom(?:s|ed|ing)|reel(?:s|ing)|roil\\w*|rattl\\w+|rock(?:ed|y)|(?:re)?ignit\\w+|blockbuster|rumou?red',
  'showdown|spotlight|crosshairs|firing line|under fire|turmoil|saga|twist|blow|setback|headwinds?|woes|u-turn',
  'landmark|historic|ambitious|hefty|lofty|mysterious|bloody|long-awaited|high.stakes|razor.thin|defining',
  'brac(?:es?|ing) for|grappl\\w+|mulls?|eyes|teases?|reveal(?:s|ing)?|stirred|shocked|stunned|quietly|simmer\\w*|swirl\\w*',
  'sights on|signs? of|questions? (?:about|over|remain)|uncertainty|legacy|poised',
  'soar\\w*|batter(?:s|ed)|raked|milestone|landscape|green light|feud|hotspot',
  'giants?|foray|spree|flock\\w*|juggl\\w+|havoc|slew|sunk|shake-up|opened up|draws? a line|cold water|lights on',
  'reborn|swe(?:ep|pt)s? (?:through|across)|melt\\w* away|breathes?|dreams?|hopes? (?:fade|rise)\\w*|hails?|hailed|iconic|charming',
  'scrambl\\w+|plung\\w+ into|chaos|drama|limbo|brink|shadow of|race against|uphill|tit-for-tat|strongman|few would'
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
  // Background, and a standfirst that leaves out its articles and verbs.
  [
    /\b(?:ha(?:s|ve) long|for (?:years|decades)|increasingly|continues? to|ha(?:s|ve) (?:faced|become|drawn))\b/,
    1,
  ],
  [
    /^(?!.*\b(?:[Tt]he|[Aa]n?|is|are|was|were|ha[sd]|have|will|must|can|its|their|[a-z]+ed)\b).{70}/,
    1.5,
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
  if (IS_UNDER_WAY.test(text)) return 0.5;
  if (text.length > LONG_SENTENCE) return 2;
  return tokens.some(({ kind }) => kind === 'figure' || kind === 'date') ? 0 : 1.25;
}

function toCandidate(text: string, report: PromptReport, position: number): Candidate {
  const sentence = readSentence(text);
  const flaws = flawsIn(text, SENTENCE_FLAWS) + vagueness(sentence);
  return { ...sentence, report, position, flaws };
}

const canBeFact = (each: Candidate): boolean =>
  isFit(each) && (wordingFault(each.text) === null || isSequel(each.text));

/** A sentence that the feed cut off, or that ends in colour, may begin with a plain fact. */
function plainestForm(text: string, report: PromptReport, position: number): Candidate[] {
  const read = (forms: string[]): Candidate[] =>
    forms.map((form) => toCandidate(form, report, position)).filter(canBeFact);
  const whole = read(ENDS_A_SENTENCE.test(text) ? [withoutComment(text)] : []);
  if (whole.some(({ flaws }) => flaws < PLAIN_FLAWS)) return whole;
  const start = read(beginningsOf(text)).find(({ flaws }) => flaws < PLAIN_FLAWS);
  return start ? [start] : whole;
}

export function sentencesOf(report: PromptReport): Candidate[] {
  return splitSentences(report.text.replace(DATELINE, '').replace(PICTURE_NOTE, ''))
    .filter((text) => ENDS_A_SENTENCE.test(text) || CUT_OFF.test(text))
    .slice(0, SENTENCES_READ)
    .flatMap((text, position) => plainestForm(text, report, position));
}

/** The two facts that one sentence holds, or nothing. */
export function halvesOf({ text, report, position }: Candidate): Candidate[] {
  const halves = asTwoSentences(text).map((half) => toCandidate(half, report, position));
  return halves.every(canBeFact) ? halves : [];
}
