import { findQuotations } from '../text/quotations.ts';
import { contentTerms, countShared, readSentence, termsIn } from '../text/terms.ts';
import { clausesOf, endsClause, restOfClause, takeUntil } from '../text/tokens.ts';
import { AUXILIARIES, PREPOSITIONS, termOf, termSet } from '../text/vocabulary.ts';
import { wordSet } from '../text/wordList.ts';
import { PASSIVE_MARKS } from './names.ts';
import { isGrave } from './outcomes.ts';

import type { Sentence } from '../text/terms.ts';
import type { Token } from '../text/tokens.ts';
import type { Passage } from './check.ts';

const SAYING = wordSet(`say says said saying according claims claimed argues argued insists insisted
  warns warned believes asserted allege alleges maintains`);
const OTHER_REPORTING = termSet(`tell report announce confirm accuse allege describe deny admit
  estimate claim warn argue suggest testify write predict forecast expect acknowledge criticise
  condemn praise urge vow promise pledge believe conclude express emphasise`);
const REPORTING_FORMS =
  wordSet(`stated stating statement added noted notes cited citing calls called
  calling shows showed finds found ruled indicated signaled signalled cautioned`);
/** These give somebody's word only at the end of a sentence: "…, the minister has pledged". */
const CLOSING_VERBS = wordSet(
  'pledged promised vowed predicted predicts alleged reported suggests suggest'
);
/** Papers that give one side's account: "…, the lawsuit states". */
const FILINGS = wordSet('affidavit complaint documents filing filings indictment lawsuit papers');
const TELLING = wordSet('told tells testified understands');
const LONGEST_SPEAKER = 8;
const LONGEST_LISTENER = 4;
/** Headlines give their source after a colon: "Fire was set on purpose: police". */
export const HEADLINE_SOURCE =
  /: (?:[\p{L}.]+ ){0,2}(?:police|reports?|study|survey|poll|analysts?|officials?|sources?|experts?|minist(?:er|ry)|media|prosecutors?|watchdog|army|military)$/iu;

// "Acme said it will close the plant" is Acme's own act, so "Acme will close the plant" stands.
const OWN_PLAN = /\b(?:said|says) (?:on \w+ )?(?:that )?(?:it|he|she|they) (?:will|would|plans?)\b/;
/** The writer's own account resumes after 'said "…"', and to give a statement's background. */
const WRITER_RESUMES = [
  /\b(?:said|says) ["“][^"“”]+["”],? (?:after|as|when|following) ([^"“”]+)$/,
  /(, (?:reversing|prompting|sparking|marking|risking) (?:(?!said|says)[^,"“”])+)$/,
];
/** Those whose word on who was hurt, held or saved is seldom disputed. */
const PUBLIC_SERVICE = termSet(`police official authorities rescuer firefighter coastguard emergency
  hospital`);
/** Those who measure things, and have no side in them. */
const OBSERVER = termSet(
  'forecaster meteorologist seismologist researcher scientist survey family'
);
/** Papers and tallies that record a thing, and argue no case. */
const RECORD = termSet('data statistics census assessment agreement deal contract');
const BACKGROUND_OPENERS = wordSet('who which after as despite');
const MISFORTUNES = termSet('kill injure missing arrest charge evacuate rescue close');

/** Whether the sentence gives somebody's word for something. */
export function isAttributed({ text, tokens }: Sentence): boolean {
  const reports = ({ word }: Token): boolean =>
    SAYING.has(word) || REPORTING_FORMS.has(word) || OTHER_REPORTING.has(termOf(word));
  return tokens.some(reports) || /: [\p{L} ]{2,25}$/u.test(text);
}

/** Whether the whole sentence lies inside a quotation, which may start or end in another. */
export function isSpeech(text: string): boolean {
  return /^["“][^"“”]+["”]?\.?$|^[^"“”]+["”]$/.test(text);
}

interface Statement {
  speaker: Token[];
  content: Token[];
}

export const isSaying = ({ word }: Token): boolean => SAYING.has(word);
const meaningful = (tokens: Token[]): Token[] =>
  tokens.filter(({ term, kind }) => term && kind !== 'date');

/** Reads "X, residents told the Post", "X, a witness testified" and "X, court papers show". */
function closingStatement(tokens: Token[]): Statement | null {
  const comma = tokens.findLastIndex(({ word }) => word === ',');
  const [content, credit] = [tokens.slice(0, Math.max(comma, 0)), tokens.slice(comma + 1)];
  const at = credit.findIndex(
    ({ word }, place) =>
      TELLING.has(word) ||
      (/^(?:state|show)s?$/.test(word) && FILINGS.has(credit[place - 1]?.word ?? ''))
  );
  const [speaker, listener] = [credit.slice(0, Math.max(at, 0)), credit.slice(at + 1)];
  // "After the vote, Reyl told police he had left" goes on to what was told.
  const goesOn =
    meaningful(listener).length > LONGEST_LISTENER ||
    listener.some(({ term, word }) => !term && !/^(?:an?|the|on|in|at)$/.test(word));
  const isCredit =
    meaningful(speaker).length > 0 &&
    !speaker.some((token) => endsClause(token) || PASSIVE_MARKS.has(token.word));
  return isCredit && !goesOn && meaningful(content).length > 2
    ? { speaker: meaningful(speaker).slice(-2), content }
    : null;
}

/** Reads "Police said X", "X, police said", "X, said police" and "X, according to police". */
export function statementIn({ text, tokens }: Sentence): Statement | null {
  const closesWithSpeaker = (token: Token): boolean =>
    token === tokens.at(-1) &&
    CLOSING_VERBS.has(token.word) &&
    tokens.slice(-LONGEST_SPEAKER).some(({ word }) => word === ',');
  const at = tokens.findIndex((token) => isSaying(token) || closesWithSpeaker(token));
  if (at < 0 && HEADLINE_SOURCE.test(text)) {
    const colon = tokens.findLastIndex(({ word }) => word === ':');
    return { speaker: meaningful(tokens.slice(colon)), content: tokens.slice(0, colon) };
  }
  if (at < 0) return isSpeech(text) ? { speaker: [], content: tokens } : closingStatement(tokens);
  const before = tokens.slice(0, at);
  const after = tokens.slice(at + 1);
  // In "a bruise, which the palace said came from a fall", the palace speaks only for the fall.
  const clauseStart = before.length - takeUntil([...before].reverse(), endsClause).length;
  if (
    before[clauseStart - 1]?.word === 'which' &&
    tokens[at]?.word !== 'according' &&
    !after.some(isSaying)
  ) {
    return { speaker: meaningful(before.slice(clauseStart)).slice(-2), content: after };
  }
  const next = restOfClause(tokens, at);
  const isInverted =
    before.at(-1)?.word === ',' &&
    tokens[at]?.word !== 'saying' &&
    meaningful(next).length <= 3 &&
    termsIn(after).length < termsIn(before).length;
  if (tokens[at]?.word === 'according' || isInverted) {
    return { speaker: meaningful(next), content: [...before, ...after.slice(next.length)] };
  }
  const speaker = takeUntil([...before].reverse(), ({ word }) => word === ',' || word === '—');
  const trails =
    speaker.length < Math.min(before.length, LONGEST_SPEAKER) && meaningful(next).length <= 1;
  const opening = before.slice(0, at - speaker.length);
  // In "the minister, police said, took bribes", the statement goes on.
  const rest = termsIn(opening).length <= termsIn(after).length ? after : [];
  return {
    speaker: meaningful(speaker).slice(0, 2),
    content: trails ? [...opening, ...rest] : after,
  };
}

/** Whether the claim gives the word of whoever stands before `verb`: "Reyl said" for "Reyl claims". */
export function hasSameSpeaker(claim: Sentence, { tokens }: Sentence, verb: Token): boolean {
  const subject = tokens
    .slice(0, tokens.indexOf(verb))
    .filter(({ word }) => !AUXILIARIES.has(word))
    .at(-1);
  return statementIn(claim)?.speaker.some(({ term }) => term === subject?.term) ?? false;
}

/** The terms that occur only where the writer has resumed. */
function narratedTerms(text: string): string[] {
  const narration = WRITER_RESUMES.map((form) => form.exec(text)?.[1]).find(Boolean);
  if (!narration) return [];
  const earlier = contentTerms(text.slice(0, -narration.length));
  return contentTerms(narration).filter((term) => !earlier.includes(term));
}

/** In "Reyl wins prize; 'I am stunned,' he says", the speaker's words end with the quotation. */
function partRetold(claim: Sentence, sentence: Sentence): Sentence {
  const parts = sentence.text.split('; ').map(readSentence);
  const others = parts.filter(
    ({ text, tokens }) => !(tokens.some(isSaying) && findQuotations(text)[0])
  );
  if (
    others.length === parts.length ||
    findQuotations(sentence.text).some((quote) => quote.includes(';'))
  )
    return sentence;
  const shared = ({ terms }: Sentence): number => countShared(claim.terms, terms);
  const rest = readSentence(others.map(({ text }) => text).join('; '));
  return parts.every((part) => others.includes(part) || shared(part) < shared(rest))
    ? rest
    : sentence;
}

export function attributionFault(claim: Sentence, passage: Passage): string | null {
  const closest = passage.sentences[0] && partRetold(claim, passage.sentences[0]);
  const given = closest && statementIn(closest);
  if (!given) return null;

  const speaker = statementIn(claim)?.speaker;
  if (speaker?.[0] && !speaker.some(({ term }) => passage.reportTerms.has(term))) {
    return `The source does not attribute this to "${speaker[0].written}".`;
  }
  const namesSource =
    given.speaker.every(({ term }) => claim.terms.has(term)) || /\breportedly\b/.test(claim.text);
  if (namesSource && HEADLINE_SOURCE.test(closest.text) && !closest.tokens.some(isSaying))
    return null;

  const opensWithSpeaker = given.speaker.some(({ term }) => term === termsIn(claim.tokens)[0]);
  const [verb] = claim.tokens.filter(({ term }) => term && !termsIn(given.speaker).includes(term));
  if (opensWithSpeaker && verb && isAttributed({ ...claim, text: '', tokens: [verb] })) return null;

  const narrated = narratedTerms(closest.text);
  const stated = new Set(termsIn(given.content).filter((term) => !narrated.includes(term)));
  // A verb of the statement itself, as in "a body was found, police said", attributes nothing.
  const ownWords = claim.tokens.filter(({ term }) => !stated.has(term));
  if (speaker || isAttributed({ ...claim, tokens: ownWords }) || OWN_PLAN.test(closest.text))
    return null;

  const unnarrated = [...claim.terms].filter((term) => !narrated.includes(term));
  return countShared(unnarrated, stated) > Math.max(1, unnarrated.length / 2)
    ? 'The source gives this as somebody’s statement. Say who said it.'
    : null;
}

/** "Five were hurt" and "Man arrested after fire" blame nobody, as "he hurt five" would. */
function blamesNobody({ tokens }: Sentence): boolean {
  const befalls = ({ term }: Token, at: number): boolean => {
    const next = tokens[at + 1];
    return MISFORTUNES.has(term) && (!next || endsClause(next) || PREPOSITIONS.has(next.word));
  };
  return tokens.some(befalls) && !tokens.some(({ word }) => word === 'by');
}

/** "Reyl, who left in May, …, Ilves said": such a clause is mostly the reporter's own background. */
function retellsBackground(claim: Sentence, { tokens }: Sentence): boolean {
  const told = termsIn(claim.tokens.filter(({ kind }) => kind !== 'capitalised'));
  return clausesOf(tokens).some((clause, at, all) => {
    if (!BACKGROUND_OPENERS.has(clause[0]?.word ?? '')) return false;
    // "Reyl, a baker who left in May," is one description.
    const previous = all[at - 1] ?? [];
    const isDescription = previous[0]?.word === ',' && /^an?$/.test(previous[1]?.word ?? '');
    const background = isDescription ? [...previous, ...clause] : clause;
    return (
      !background.some(isSaying) &&
      countShared(told, new Set(termsIn(background))) > (2 / 3) * told.length
    );
  });
}

/** Whether the speaker that a claim left out is one whom reporters often leave out too. */
export function dropsRoutineSpeaker(claim: Sentence, { sentences: [closest] }: Passage): boolean {
  if (!closest || isAttributed(claim)) return false;
  if (retellsBackground(claim, closest) && !isGrave(claim)) return true;
  const speaker = termsIn(statementIn(closest)?.speaker ?? []);
  return (
    countShared(speaker, OBSERVER) > 0 ||
    (countShared(speaker, RECORD) > 0 &&
      closest.text.includes('according to') &&
      !isGrave(claim)) ||
    (countShared(speaker, PUBLIC_SERVICE) > 0 && blamesNobody(claim))
  );
}
