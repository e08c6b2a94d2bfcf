import { isAttributed } from '../checks/attribution.ts';
import { isInstruction } from '../checks/instructions.ts';
import { withoutQuotations } from '../text/quotations.ts';
import { readSentence } from '../text/terms.ts';
import { anyPhrase } from '../text/wordList.ts';
import { judgementScore } from './judgement.ts';
import { isTeaser } from './teasers.ts';

import type { MeaningCheck } from '../types.ts';

const JUDGEMENT = 'This passes judgement. Say only what happened, in plain words.';
const TEASER = 'This headline is a teaser. Say what happened.';

const MAX_LENGTH = 300;
const LEAST_TERMS = 2;

const MARKUP = /https?:|www\.|<\/?[a-z][^>]*>|&(?:[a-z]+|#\d+);|[{}|`]|\]\(/i;
const FRAGMENT =
  /^[a-z]+ |(?:…|\.\.\.)\W*$|[,;:–—-]$|\bof$|\b(?:the|an?|and|or|Mrs?|Ms|Dr|Lt|Gen|Sen|Rep|Gov)\.?$/;
/** "A baker told the Herald", cut from what the baker told it. */
const ONLY_A_SPEAKER =
  /^[^,:;"“”‘—–]+ (?:said|says|added|told(?: the)?(?: \p{Lu}\S*| reporters)+)(?: on \p{L}+day)?\.?$/u;
const ONLY_A_TIME = /^(?:Hours|Days|Weeks|Months|Years) (?:after|before) (?!.*, )/;
const ABOUT_THE_TEXT = anyPhrase(
  '(?:the|this) (?:provided |given )?(?:article|passage|text|summary|sources?) (?:does|do|discusses|describes|mentions?|provides?)',
  'as an ai|here (?:is|are) (?:the|a)|no (?:further|other|additional) (?:facts|information) (?:is|are)',
  '(?<=\\()(?:pictured|inset)|(?:anyone|those) affected by .{0,60}issues|(?:offers? support|can be (?:contacted|reached)) (?:on|at) (?:\\w+ )?\\d+|\\w+@\\w+\\.\\w+',
  'read more|continue reading|click here|appeared first on|this story (?:is|will)|^(?:watch|listen|read|sign up|subscribe)'
);
const DANGLING_OPENER =
  /^(?:He|She|They|His|Her|Their|Its|It(?! (?:is|was) (?:not |un)?(?:clear|known))|Th(?:is|at)(?! (?:year|month|week))|These|Those(?! (?:who|under|over|aged|with)\b)|Such|But|And|However|Yet|Instead|Also)\b(?! \p{Lu}\p{Ll}+ (?:said|has|was))/u;
const REFERS_BACK =
  /^The (?:incident|move|announcement|comments?|remarks?|decision|ruling|statement|case|event|change|deal|plan|report|company|group|pair)\b(?! (?:of|by|to|on|for|that|who|which|against|between|accused)\b)(?!,? \p{Lu})/u;
const PERSONAL =
  /\b(?:(?:we|our|ours|us|you|your|me|my)\b(?![.-]\w)|^(?:We|Our|You|Your|My|Let)\b)|(?:^|\b(?:\p{Ll}+|Later|Then|When),? )I(?:['’]| \p{Ll})/u;
const SPECULATION =
  /\b(?:(?<!(?:ways|how|so|if|whether|before) \w+ )could(?! not|n['’]t)|might|may(?! not)|(?<!more |less |as )(?:un)?likely|almost certainly|perhaps|probably|possibly|seem(?:s|ed|ingly)?|(?<!(?:how|whether|if|who|what) (?:\S+ ){0,4})should|ought|remains to be seen|time will tell|rais(?:es|ing) (?:\w+ )?(?:questions|fears|concerns|doubts))\b/;

export function readsAsOpinion(text: string): boolean {
  return judgementScore(text) >= 1;
}

/** Whether a sentence opens with something that an earlier line has to name, as "The move" does. */
export function refersBack(text: string): boolean {
  return REFERS_BACK.test(text) || DANGLING_OPENER.test(text);
}

/** The fact that takes the place of a failed headline: the first that can be read with nothing above it. */
export function leadingFact<Fact extends { text: string }>(facts: Fact[]): Fact | undefined {
  return facts.find(({ text }) => !refersBack(text));
}

/** Why a sentence cannot stand as a neutral fact, whatever its sources say. */
export function wordingFault(text: string): string | null {
  if (text.length > MAX_LENGTH) return 'This is too long. Give one fact in one short sentence.';
  const sentence = readSentence(text);
  const unquoted = withoutQuotations(text);

  if (isInstruction(text) || MARKUP.test(text) || ABOUT_THE_TEXT.test(unquoted)) {
    return 'This is not a fact about the event.';
  }
  if (
    sentence.terms.size < LEAST_TERMS ||
    [FRAGMENT, ONLY_A_SPEAKER, ONLY_A_TIME].some((form) => form.test(text)) ||
    /["“”]/.test(unquoted)
  ) {
    return 'This is not a whole sentence.';
  }
  if (/\?|!$/.test(unquoted)) return 'A question or an exclamation is not a fact.';
  if (!/\p{L}/u.test(unquoted)) return 'Say who said this.';
  if (DANGLING_OPENER.test(text))
    return 'Start with the subject’s name, so that this can be read alone.';
  if (PERSONAL.test(unquoted)) return 'Write in the third person, and do not address the reader.';
  if (readsAsOpinion(text)) return JUDGEMENT;
  const guess = isAttributed(sentence) ? null : SPECULATION.exec(unquoted);
  return guess && `"${guess[0]}" is speculation unless you say who said it.`;
}

export function headlineFault(text: string): string | null {
  return wordingFault(text) ?? (isTeaser(text) ? TEASER : null);
}

/** Whether a publisher's title could stand as a headline of ours, word for word. */
export function isPlainTitle(title: string): boolean {
  return headlineFault(title) === null;
}

/** The rules for a fact or a headline, and then the model's judgement where there is one. */
export async function judgeWording(
  text: string,
  kind: 'fact' | 'headline',
  meaning?: MeaningCheck
): Promise<string | null> {
  const fault = kind === 'fact' ? wordingFault(text) : headlineFault(text);
  if (fault) return fault;
  if (kind === 'headline' && (await meaning?.isTeaser?.(text))) return TEASER;
  return (await meaning?.isSlanted?.(text)) ? JUDGEMENT : null;
}
