import { LIMITS } from '@evenbrief/core/contract/limits';
import { compareFacts } from '@evenbrief/core/editorial/compareFacts';
import { isSequel } from '@evenbrief/core/editorial/sequel';
import {
  allTerms,
  contentTerms,
  coverage,
  readSentence,
} from '@evenbrief/core/editorial/text/terms';

import { isNews, isTurn, takesTurn } from '../novelty.ts';
import { isProspect } from '../prospects.ts';
import { isWide } from '../ranking/assess.ts';
import { independentReports } from '../ranking/reprints.ts';
import { bears, isThin, reportsBehind } from './storyText.ts';

import type { Dossier } from './dossier.ts';
import type { StoryText } from './storyText.ts';
import type { Line } from '@evenbrief/core/editorial/sift';
import type { Sentence } from '@evenbrief/core/editorial/text/terms';

/** So many new facts always get in, so that the rest of the story still says what happened. */
const PLACES_FOR_NEWS = 2;
const ECHO_SHARE = 0.8;
/** A fact with less than this of its words already in a story does not say the same again. */
const FRESH_SHARE = 0.35;

/** "Dozens" neither corrects a count nor is corrected by one. */
const VAGUE_AMOUNTS = /\b(?:tens|dozens|hundreds|thousands|millions|billions)\b/gi;

export interface Merged extends StoryText {
  /** The facts that no reader has been told before. */
  news: Line[];
}

const repeats = (line: Line, told: string[]): boolean =>
  told.some((text) => compareFacts(text, line.text) === 'same');

/** Stricter than `repeats`, because one word can be all that is new in a headline. */
const echoes = (headline: Line, earlier: string): boolean =>
  coverage(readSentence(headline.text).terms, readSentence(earlier).terms) > ECHO_SHARE;

const isFresh = (text: string, said: Sentence[]): boolean =>
  coverage(readSentence(text).terms, allTerms(said)) < FRESH_SHARE;

const figuresOf = (text: string): Set<string> =>
  new Set(contentTerms(text).filter((term) => term.startsWith('#')));

function isNewLine(line: Line, { development, reports, others, knowledge }: Dossier): boolean {
  return (
    reportsBehind(line, reports).some(
      ({ id, revision }) => development.drafted[id]?.revision !== revision
    ) &&
    isNews(readSentence(line.text), knowledge) &&
    !repeats(
      line,
      others.flatMap(({ story }) => [story.headline, ...story.facts])
    )
  );
}

/** The draft without anything that the event's withdrawn stories said. */
function withoutWithdrawn(draft: StoryText, { others }: Dossier): StoryText {
  const withdrawn = others.flatMap(({ story }) =>
    story.withdrawnAt ? [story.headline, ...story.facts] : []
  );
  return {
    ...draft,
    headline: repeats(draft.headline, withdrawn)
      ? { ...draft.headline, evidence: [] }
      : draft.headline,
    facts: draft.facts.filter((fact) => !repeats(fact, withdrawn)),
  };
}

/** "It cost $5 million" means something else after any fact but its own. */
function withoutStrandedSequels(facts: Line[], ...origins: StoryText[]): Line[] {
  const keepsItsLead = ({ text }: Line, at: number): boolean =>
    origins.some((origin) =>
      origin.facts.some(
        (fact, place) => fact.text === facts[at - 1]?.text && origin.facts[place + 1]?.text === text
      )
    );
  return facts.filter((fact, at) => !isSequel(fact.text) || keepsItsLead(fact, at));
}

/** A development's first text. After an earlier story, it leads with what is new. */
export function firstText(drafted: StoryText, dossier: Dossier): Merged {
  if (dossier.others.length === 0) return { ...drafted, news: drafted.facts };
  const draft = withoutWithdrawn(drafted, dossier);
  const told = dossier.others.flatMap(({ story }) => story.facts);
  const news = draft.facts.filter((fact) => isNewLine(fact, dossier));
  const untold = draft.facts.filter((fact) => !repeats(fact, told));
  const first = draft.facts.some(({ text }) => isSequel(text)) ? [] : [...news, ...untold];
  const facts = withoutStrandedSequels([...new Set([...first, ...draft.facts])], drafted).slice(
    0,
    Math.max(LIMITS.minFacts, untold.length)
  );
  const isOldHeadline = dossier.others.some(({ story }) => echoes(draft.headline, story.headline));
  return {
    ...draft,
    headline: isOldHeadline ? { ...draft.headline, evidence: [] } : draft.headline,
    facts,
    news,
  };
}

/** Puts each later figure in the place of the one that it changes, and records the correction. */
function correctFigures(
  current: StoryText,
  fresh: Line[],
  { development, reports }: Dossier,
  now: Date
): StoryText {
  // An edit keeps its article's date, but is the latest word all the same.
  const timesOf = (line: Line): number[] =>
    reportsBehind(line, reports).map(({ id, revision, at }) =>
      fresh.includes(line) && (development.drafted[id]?.revision ?? revision) < revision
        ? now.getTime()
        : at
    );
  const changeOf = (previous: string): Line | undefined =>
    fresh.find(
      ({ text }) =>
        compareFacts(previous.replace(VAGUE_AMOUNTS, ''), text.replace(VAGUE_AMOUNTS, '')) ===
        'changed-figure'
    );

  const corrections = current.corrections.map((each) => ({
    ...each,
    current: each.current ?? changeOf(each.previous)?.text ?? null,
  }));
  const facts = current.facts.map((fact) => {
    const change = changeOf(fact.text);
    if (!change || Math.max(...timesOf(change)) < Math.min(...timesOf(fact))) return fact;
    corrections.push({ correctedAt: now.toISOString(), previous: fact.text, current: change.text });
    return change;
  });
  return { ...current, facts: [...new Set(facts)], corrections };
}

function isOutdated(headline: Line, { facts, corrections }: StoryText): boolean {
  const dropped = figuresOf(corrections.map(({ previous }) => previous).join(' ')).difference(
    figuresOf(facts.map(({ text }) => text).join(' '))
  );
  return headline.evidence.length === 0 || !figuresOf(headline.text).isDisjointFrom(dropped);
}

function newsroomsBehind(line: Line, { reports }: Dossier): number {
  return independentReports(reportsBehind(line, reports)).length;
}

/** In their own order: one that bears the headline, any just corrected, then the best supported. */
function bestFacts(
  { headline, facts }: StoryText,
  count: number,
  drafted: Line[],
  dossier: Dossier
): Line[] {
  const firstReported = (line: Line): number =>
    reportsBehind(line, dossier.reports)[0]?.at ?? Infinity;
  const bearing = facts.filter((fact) => bears(fact, headline));
  const [founding] = (bearing.length > 0 ? bearing : facts).toSorted(
    (a, b) => firstReported(a) - firstReported(b)
  );
  const chosenAgain = drafted.map(({ text }) => text);
  const worth = (fact: Line): number =>
    fact === founding || drafted.includes(fact)
      ? Number.MAX_VALUE
      : newsroomsBehind(fact, dossier) + Number(repeats(fact, chosenAgain));
  const best = facts.toSorted((a, b) => worth(b) - worth(a)).slice(0, count);
  return facts.filter((fact) => best.includes(fact));
}

/** Whether a draft tells the outcome of what the story only looked ahead to. */
function bringsOutcome({ headline }: StoryText, added: Line[], current: StoryText): boolean {
  const told = [current.headline, ...current.facts].map(({ text }) => readSentence(text));
  const isOutcome = ({ text }: Line): boolean =>
    !isProspect(text) && takesTurn(readSentence(text), told, isTurn);
  return isProspect(current.headline.text) && added.length > 0 && isOutcome(headline);
}

/** Whether a draft's headline shows that the event has moved on, and is not just a side of it. */
function supersedes({ headline, facts }: StoryText, current: Line, dossier: Dossier): boolean {
  if (echoes(headline, current.text)) return false;
  const isLookingAhead = isProspect(headline.text) && !isProspect(current.text);
  const newsrooms = newsroomsBehind(headline, dossier);
  const hasTurned = takesTurn(readSentence(headline.text), [readSentence(current.text)]);
  if (!isWide(dossier.development.assessment)) {
    return (
      isNewLine(headline, dossier) && (hasTurned || newsrooms >= newsroomsBehind(current, dossier))
    );
  }
  return !isLookingAhead && headline.text !== facts[0]?.text && (newsrooms > 1 || hasTurned);
}

/** Each newsroom of a large press opens with the known news, in words of its own. */
function withoutRetellings(facts: Line[], told: Sentence[]): Line[] {
  const said = [...told];
  return facts.filter(({ text }) => {
    const sentence = readSentence(text);
    const isWanted = takesTurn(sentence, said) || isFresh(text, said);
    if (isWanted) said.push(sentence);
    return isWanted;
  });
}

/** Updates a story in place. Facts that stay keep their words, so that a reader sees only what is new. */
export function mergeDraft(
  current: StoryText,
  drafted: StoryText,
  dossier: Dossier,
  now: Date
): Merged {
  const draft = withoutWithdrawn(drafted, dossier);
  const fresh = draft.facts.filter((fact) => isNewLine(fact, dossier));
  const corrected = correctFigures(current, fresh, dossier, now);
  const isDifferent = ({ text }: Line): boolean =>
    corrected.facts.every((fact) => compareFacts(fact.text, text) === 'different');

  const told = [current.headline, ...corrected.facts].map(({ text }) => readSentence(text));
  const different = fresh.filter(isDifferent);
  const candidates = dossier.development.assessment.isLargePress
    ? withoutRetellings(different, told)
    : different;
  // A model may give the turn in its headline alone, which has passed the same checks as a fact.
  if (
    candidates.length === 0 &&
    takesTurn(readSentence(draft.headline.text), told) &&
    isNewLine(draft.headline, dossier) &&
    figuresOf(draft.headline.text).size === 0
  ) {
    fresh.push({ ...draft.headline, text: draft.headline.text.replace(/\.?$/, '.') });
    candidates.push(...fresh.slice(-1));
  }
  const bearsHeadline = (fact: Line): number => Number(bears(fact, draft.headline));
  if (!candidates.slice(0, PLACES_FOR_NEWS).some(bearsHeadline))
    candidates.sort((a, b) => bearsHeadline(b) - bearsHeadline(a));
  const added = candidates.slice(
    0,
    Math.max(PLACES_FOR_NEWS, LIMITS.maxFacts - corrected.facts.length)
  );
  const isSettled = bringsOutcome(draft, added, current);
  const hasMovedOn =
    isSettled || (added.length > 0 && supersedes(draft, current.headline, dossier));
  const standing = corrected.facts.filter(({ text }) => !isSettled || !isProspect(text));
  const kept = bestFacts(
    { ...corrected, facts: standing },
    LIMITS.maxFacts - added.length,
    draft.facts,
    dossier
  );
  const facts = withoutStrandedSequels(
    hasMovedOn ? [...added, ...kept] : [...kept, ...added],
    current,
    draft
  );
  const spare = draft.facts.filter(
    (fact) => !facts.includes(fact) && !isSequel(fact.text) && isDifferent(fact)
  );
  const overtaken = corrected.facts.filter((fact) => !standing.includes(fact));
  facts.push(...[...spare, ...overtaken].slice(0, Math.max(0, LIMITS.minFacts - facts.length)));

  if (isThin({ headline: current.headline.text, facts: facts.map(({ text }) => text) })) {
    const said = facts.map(({ text }) => readSentence(text));
    facts.push(...spare.filter(({ text }) => isFresh(text, said)).slice(0, 1));
  }

  // One new figure can take the place of two facts. The story then waits for more.
  if (facts.length < Math.min(LIMITS.minFacts, current.facts.length))
    return { ...current, news: [] };

  const merged = { ...corrected, facts };
  // An edit that took the headline away left the first remaining fact in its place.
  const isMakeshift =
    current.corrections.length > 0 && current.headline.text === current.facts[0]?.text;
  const headlines = (
    hasMovedOn || isMakeshift
      ? [draft.headline, current.headline]
      : [current.headline, draft.headline]
  ).filter((each) => !isOutdated(each, merged));
  const headline = headlines.find((each) => facts.some((fact) => bears(fact, each)));
  return {
    ...merged,
    headline: headline ?? { ...current.headline, evidence: [] },
    news: facts.filter((fact) => fresh.includes(fact)),
  };
}
