import { HEADLINE_SOURCE, isAttributed } from '../checks/attribution.ts';
import { isBoilerplate } from '../checks/boilerplate.ts';
import { isInstruction } from '../checks/instructions.ts';
import { findRelativeDay } from '../text/days.ts';
import { withoutQuotations } from '../text/quotations.ts';
import { readSentence } from '../text/terms.ts';
import { judgementScore } from './judgement.ts';
import { isTeaser } from './teasers.ts';

const JUDGEMENT = 'This passes judgement. Say only what happened, in plain words.';
const TEASER = 'This headline is a teaser. Say what happened.';

const MAX_LENGTH = 300;
const MAX_TITLE_LENGTH = 130;
const LEAST_TERMS = 2;

const MARKUP = /https?:|www\.|<\/?[a-z][^>]*>|&(?:[a-z]+|#\d+);|[{}|`]|\]\(/i;
const FRAGMENT =
  /^[a-z]+ |(?:…|\.\.\.)\W*$|[,;:–—-]$|\bof$|\b(?:the|an?|and|or|Mrs?|Ms|Dr|Lt|Gen|Sen|Rep|Gov)\.?$/;
/** "A baker told the Herald", cut from what the baker told it. */
const ONLY_A_SPEAKER =
  /^[^,:;"“”‘—–]+ (?:said|says|added|told(?: the)?(?: \p{Lu}\S*| reporters)+)(?: on \p{L}+day)?\.?$/u;
const ONLY_A_TIME = /^(?:Hours|Days|Weeks|Months|Years) (?:after|before) (?!.*, )/;
/** A picture's caption, or a model's own preamble. */
const ASIDE = /\((?:pictured|inset)\b|\bhere (?:is|are) (?:the|a)\b/i;
const DANGLING_OPENER =
  /^(?:He|She|They|His|Her|Their|Its|It(?! (?:is|was) (?:not |un)?(?:clear|known)| (?:will take|takes|took) \S+ (?:\S+ )?to\b)|Th(?:is|at)(?! (?:year|month|week))|These|Those(?! (?:who|under|over|with|\w+ed)\b)|Such|But|And|However|Yet|Instead|Also)\b(?! \p{Lu}\p{Ll}+ (?:said|has|was))/u;
const PERSONAL =
  /\b(?:(?:we|our|ours|us|you|your|me|my)\b(?![.-]\w)|^(?:We|Our|You|Your|My|Let)\b)|(?:^|\b(?:\p{Ll}+|Later|Then|When),? )I(?:['’]| \p{Ll})/u;
const SPECULATION =
  /\b(?:(?<!(?:ways|how|so|if|whether|before) \w+ )could(?! not|n['’]t)|might|may(?! not)|(?<!more |less |as )(?:un)?likely|almost certainly|perhaps|probably|possibly|seem(?:s|ed|ingly)?|(?<!(?:how|whether|if|who|what) (?:\S+ ){0,4})should|ought|remains to be seen|time will tell|rais(?:es|ing) (?:\w+ )?(?:questions|fears|concerns|doubts))\b/;
/** A stated limit, such as the longest sentence that a law allows, is a fact and no guess. */
const STATED_LIMIT =
  /\b(?:could|may) (?:\S+ ){1,3}(?:up to|as (?:much|many|long) as|a maximum|(?:\S+ ){0,3}if (?:convicted|found guilty))\b/;

/** Words for something that an earlier sentence named: "both incidents", "the latter". */
const BACK_REFERENCE =
  /\b(?:both(?! .*\band\b)|these|such(?! as)|the (?:same|latter|other|two|pair|couple)|this(?! (?:year|month|week)))\b/i;
/** "Mid-air scare: …", "… - 'Play on'", "'Like a slum', …" and "Alarm as …". */
const LABEL = /: | [-–—|] |^["“'‘]|^\p{L}+ as /u;

export function readsAsOpinion(text: string): boolean {
  return judgementScore(text) >= 1;
}

/** Whether a sentence needs the one that came before it in its report. */
export const pointsBack = (text: string): boolean => BACK_REFERENCE.test(withoutQuotations(text));

/** Whether a fact can be read with no line above it. "The probe was built…" leaves open which. */
export function standsAlone(text: string): boolean {
  return !DANGLING_OPENER.test(text) && !/^(?:The|Those) \p{Ll}/u.test(text) && !pointsBack(text);
}

/** Why a text cannot be a line of a story in this form, whatever its sources say. */
export function lineFault(text: string): string | null {
  if (text.length > MAX_LENGTH) return 'This is too long. Give one fact in one short sentence.';
  const sentence = readSentence(text);
  const unquoted = withoutQuotations(text);

  if (isInstruction(text) || MARKUP.test(text) || isBoilerplate(text) || ASIDE.test(unquoted)) {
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
  const day = findRelativeDay(text);
  return day ? `"${day}" will soon be untrue. Give the weekday, or no day.` : null;
}

/** The same, and also its tone as far as lists of words can tell. */
export function wordingFault(text: string): string | null {
  const fault = lineFault(text) ?? (readsAsOpinion(text) ? JUDGEMENT : null);
  if (fault || isAttributed(readSentence(text))) return fault;
  const guess = SPECULATION.exec(withoutQuotations(text).replace(STATED_LIMIT, ''));
  return guess && `"${guess[0]}" is speculation unless you say who said it.`;
}

export function headlineFault(text: string): string | null {
  return wordingFault(text) ?? (isTeaser(text) ? TEASER : null);
}

/** Whether a title is in parts, of which one is a label or a quotation. "…: police" is only a source. */
export const isLabelled = (title: string): boolean =>
  LABEL.test(title.replace(HEADLINE_SOURCE, ''));

/** Whether a publisher's title could stand as a headline of ours, word for word. */
export function isPlainTitle(title: string): boolean {
  return title.length <= MAX_TITLE_LENGTH && !isLabelled(title) && headlineFault(title) === null;
}
