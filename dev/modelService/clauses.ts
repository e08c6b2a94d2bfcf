import { anyPhrase } from '@evenbrief/core/editorial/text/wordList';

export const TELLS_OF_AN_ACT = anyPhrase(
  '(?<!\\b(?:an?|the|of|its|his|her|their) |-)[a-z]+[a-df-z]ed|agreed|freed|will|was|were|ha[sd]|have|did|says?|said',
  'told|took|gave|made|went|came|found|held|left|led|met|paid|sold|bought|sent|spent|built|won|lost|wrote',
  'beat|rose|fell|grew|began|struck|hit|cut|shut|put|set|ran|sank|broke|fled|flew|shot|quit|became|withdrew|upheld'
);

const LONG_SENTENCE = 120;

/** A last clause in which the writer says what it all means: ", marking…", ", a move that…". */
const CLOSING_COMMENT =
  /(?<=^.{60,})(?:, (?:(?!accord|includ|dur|say|tell|add|den|pend|follow|kill|injur|wound|cit)[a-z]+ing (?!and|or)|(?:in )?(?:an? |the latest |part of |what )|as (?:he|she|it|they) )|,? amid |(?<![—–].*)(?: ?— ?| – ))[^,\d"“”—–]+\.$/;

/** Part of such a sentence may be only somebody's word, or a condition. */
const QUALIFIED =
  /["“”‘]|\b(?:sa(?:id|ys?|ying)|told|according|alleg\w+|accus\w+|claim\w*|report\w*|suggest\w*|if|whether|would|could|not)\b/;
const NAME = String.raw`\p{Lu}[\p{L}.'’-]+(?: \p{Lu}[\p{L}'’-]+){0,3}`;
const SUBJECT = String.raw`(?:(?:the )?${NAME}|(?:the|an?) (?:[\p{L}-]+ ){0,2}\p{Ll}+|(?:\p{Ll}+(?<!ing) )?(?:\p{Ll}{3,}s|police))`;
const VERB = String.raw`(?:was|were|ha[sd]|have|will|\p{Ll}{3,}ed(?! (?:by|in|on|to|at|as|for)\b)|took|won|lost|found|fell|broke|began)`;
const SECOND_CLAUSE = new RegExp(
  String.raw`^(.{45,}?)(?<!\b(?:days?|hours?|weeks?|months?|years?|shortly|soon|just|even|comes?|came))(?:,? after|, (?:and|but|while|as)) (${SUBJECT} ${VERB} .{15,})$`,
  'u'
);
const RELATIVE_CLAUSE = new RegExp(
  String.raw`^(.*?(?<!\bof |\p{Lu}\S* )(?<![\p{L}-])(${NAME})), who (${VERB} [^,]{20,})(?:,( ${VERB} .*)|\.)$`,
  'u'
);
const PRONOUN = /\b(?:he|she|it|they|him|his|her|its|them|their)\b/;

/** What comes later completes such a beginning. */
const UNFINISHED =
  /^(?:As|After|When|While|Although|Because|Despite|\w+ing) |\b(?:[Ii]f|whether|between|both|either)\b|\b(?:said|that)(?: \S+){0,4}$/;
const CLAUSE_START =
  /(?<=^.{50,})(?:, (?:wh(?:ich|o|ere)(?=[^,…]*[^.]\.$)|but|with|(?!includ|dur)[a-z]+ing)|(?<!\b(?:days?|hours?|weeks?|months?|years?|comes?|came)),? (?:when|after|because|while|amid|as (?:it|he|she|they|the))) /g;
const CREDIT = /\b(?:sa(?:id|ys?)|told|according|hear[ds]|warned|reported|shows?|found)\b/;

const hasMainVerb = (text: string): boolean =>
  TELLS_OF_AN_ACT.test(text.replace(/(?:, (?:an?|the) |,? (?:wh[oi]|that )).*?(?:,|$)/g, ''));

/** The sentence cut before each of its later clauses, longest first. A speaker is never cut off. */
export function beginningsOf(text: string): string[] {
  return [...text.matchAll(CLAUSE_START)]
    .filter(({ index }) => !CREDIT.test(text.slice(index)))
    .map(({ index }) => `${text.slice(0, index).replace(/ [–—-]+$/, '')}.`)
    .filter((start) => hasMainVerb(start) && !UNFINISHED.test(start))
    .reverse();
}

export function withoutComment(text: string): string {
  const start = text.length > LONG_SENTENCE ? text.replace(CLOSING_COMMENT, '.') : text;
  return hasMainVerb(start) ? start : text;
}

/** A sentence that tells of two things, as two that can each be read alone. Otherwise nothing. */
export function asTwoSentences(text: string): string[] {
  if (QUALIFIED.test(text)) return [];
  const [, main, second] = SECOND_CLAUSE.exec(text) ?? [];
  if (main && second && TELLS_OF_AN_ACT.test(main) && !PRONOUN.test(second))
    return [`${main}.`, second.replace(/^./, (letter) => letter.toUpperCase())];
  const [, start, name, clause, rest = '.'] = RELATIVE_CLAUSE.exec(text) ?? [];
  return start && TELLS_OF_AN_ACT.test(start + rest) ? [start + rest, `${name} ${clause}.`] : [];
}
