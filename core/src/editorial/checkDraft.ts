import { LIMITS } from '../contract/limits.ts';
import { isSameLine, linesOf, plainTitles, quotedIn, toCard, toSource } from './cards.ts';
import { isOneEvent } from './chooseSentences.ts';
import { addsNothing } from './compareFacts.ts';
import { withSecondPassages } from './secondPassage.ts';
import { isRefusal, sift } from './sift.ts';
import { neededLines, worthChecking } from './spareLines.ts';
import { REPEATED, repeats, tollFault } from './wholeCard.ts';
import { lineFault } from './wording/wording.ts';

import type { Draft, DraftLine } from './answer.ts';
import type { Shown } from './prompt.ts';
import type { Assignment, Checking, Line, Refusal, Report, SpareLine } from './types.ts';

/** A draft after the checks. It is a story only if it has a headline and enough facts. */
export interface Checked {
  draft: Draft;
  /** The reports of its event. */
  reports: Report[];
  headline: Line | undefined;
  facts: Line[];
  spareLines: SpareLine[];
  refusals: Refusal[];
  /** Earlier lines that the checks or the writer found to be no longer true. */
  outdated: string[];
}

export interface DraftSetting extends Checking {
  assignment: Assignment;
  reports: Report[];
  shown: Shown;
  /** The facts and spare lines that passed at the first try, and what the proofreader refused. */
  passed: Line[];
  spared: SpareLine[];
  struck: Refusal[];
}

export const isWhole = ({ headline, facts }: Checked): boolean =>
  headline !== undefined && facts.length >= LIMITS.minFacts;

/** The titles that could take the place of a failed headline, best first. */
export function standInTitles(
  { draft, facts, reports }: Checked,
  assignment: Assignment,
  struck: Refusal[]
): Line[] {
  // A city's reports are only guessed to be of one event, and an update's older titles may be stale.
  const ofEvent = isOneEvent(assignment) ? reports : quotedIn(facts, reports);
  const fresh = assignment.soFar ? ofEvent.filter(({ isNew }) => isNew) : [];
  return plainTitles(draft.headline.text, facts, fresh.length > 0 ? fresh : ofEvent).filter(
    ({ text }) => !struck.some((refusal) => isSameLine(refusal.text, text))
  );
}

/** Drops each fact that fails, and lets a failed headline give way to a source's plain title. */
export async function checkDraft(draft: Draft, setting: DraftSetting): Promise<Checked> {
  const { assignment, reports, shown, struck, meaning } = setting;
  const published = assignment.soFar ? linesOf(assignment.soFar) : [];
  const known = [...published, ...setting.passed].filter(
    ({ text, evidence }) => evidence.length > 0 && !lineFault(text)
  );
  const refusals: Refusal[] = [];
  const outdated = draft.outdated.filter(
    (old) => ![draft.headline, ...draft.facts].some(({ text }) => isSameLine(text, old))
  );

  async function check(
    { text, cites }: DraftLine,
    kind: 'fact' | 'headline',
    proven = known
  ): Promise<Line | Refusal> {
    const isThis = (other: { text: string }): boolean => isSameLine(other.text, text);
    const cited = cites.flatMap((number) => shown.sentences.get(number) ?? []);
    return (
      struck.find(isThis) ?? proven.find(isThis) ?? sift({ text, kind, cited }, reports, setting)
    );
  }
  /** Keeps the lines that `faultOf` passes, which is shown those kept so far. */
  function keep(
    lines: (Line | Refusal)[],
    faultOf: (line: Line, kept: Line[]) => string | null = () => null
  ): Line[] {
    const kept: Line[] = [];
    for (const line of lines) {
      const reason = isRefusal(line) ? line.reason : faultOf(line, kept);
      if (reason) refusals.push({ text: line.text, reason });
      else kept.push(line as Line);
    }
    return kept;
  }

  const [headlines, drafted] = await Promise.all([
    check(draft.headline, 'headline').then((line) => [line]),
    Promise.all(draft.facts.map((fact) => check(fact, 'fact'))),
  ]);
  const sound = keep(drafted);
  // A new fact that failed should not cost the story the old one that it crowded out.
  const reserves = [...setting.passed, ...published.slice(1)]
    .filter((line) => known.includes(line) && !sound.includes(line) && !headlines.includes(line))
    .filter(
      ({ text }) =>
        ![...outdated, ...struck.map((each) => each.text)].some((old) => isSameLine(old, text))
    )
    .slice(0, Math.max(drafted.length, LIMITS.minFacts) - sound.length);

  // A repair that gives only the mended fact has not put it first.
  const isWholeList = drafted.length >= LIMITS.minFacts;
  const lines = [
    ...keep(headlines),
    ...(isWholeList ? [...sound, ...reserves] : [...reserves, ...sound]),
  ];
  const current = keep(lines, (line) => tollFault(line, lines, reports, setting));
  outdated.push(
    ...published
      .filter((line) => lines.includes(line) && !current.includes(line))
      .map(({ text }) => text)
  );

  const own = current.find((line) => headlines.includes(line));
  const distinct = keep(
    current.filter((line) => line !== own),
    ({ text }, kept) =>
      (own && isSameLine(own.text, text)) ||
      kept.some((other) => repeats(text, other.text, setting))
        ? REPEATED
        : null
  );
  const checked: Checked = {
    draft,
    reports,
    headline: own,
    facts: distinct,
    spareLines: [],
    refusals,
    outdated,
  };
  const headline =
    own ??
    standInTitles(checked, assignment, struck).find(
      (title) => !tollFault(title, [...distinct, title], reports, setting)
    );

  // A short report may have nothing else to say, so these go only while enough facts are left.
  const told = [headline?.text ?? '', ...(assignment.background?.facts ?? [])];
  let surplus = distinct.length - LIMITS.minFacts;
  const facts = keep(distinct, ({ text }) =>
    told.some((other) => addsNothing(text, other)) && surplus-- > 0 ? REPEATED : null
  ).slice(0, LIMITS.maxFacts);

  const result = { ...checked, headline, facts };
  if (!headline || !isWhole(result)) return result;
  const untried = (line: Line): Report[] => (known.includes(line) ? [] : reports);
  const [first = headline, ...rest] = await withSecondPassages(
    [headline, ...facts],
    reports,
    untried,
    meaning
  );
  const whole = { ...result, headline: first, facts: rest };
  const [card, sources] = [toCard(first, rest), reports.map(toSource)];

  // The published spare lines may be stale once the story has moved on.
  const isUnmoved = outdated.length === 0 && first.text === assignment.soFar?.headline;
  const standing = [...setting.spared, ...((isUnmoved && assignment.soFar?.spareLines) || [])];
  const offers = worthChecking(draft, standing, card, sources)
    .filter(({ text }) => !outdated.some((old) => isSameLine(old, text)))
    .map(async ({ isHeadline, ...offer }) => ({
      ...(await check(offer, isHeadline ? 'headline' : 'fact', standing)),
      ...(isHeadline && { isHeadline }),
    }));
  const supported = keep(await Promise.all(offers));
  const spareLines = keep(supported, (line) =>
    tollFault(line, [first, ...rest, ...supported], reports, setting)
  );
  return { ...whole, spareLines: neededLines(card, sources, spareLines) };
}
