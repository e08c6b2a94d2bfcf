import { LIMITS } from '../contract/limits.ts';
import { newsroomOf } from '../filtering/newsrooms.ts';
import { foldText } from '../filtering/phrases.ts';
import { supportsOf } from '../filtering/withoutPublishers.ts';
import { bestFirst, readMeaning, toEvidence } from './evidence.ts';
import { asText, matchReport } from './passages.ts';
import { readSentence } from './text/terms.ts';
import { isPlainTitle } from './wording/wording.ts';

import type { Line, MeaningCheck, Report } from './types.ts';

/** A passage with less of the line seldom supports all of it, so it is not worth a reading. */
const LEAST_COVERAGE = 0.7;
const MAX_SENTENCES = 2;

/** The publishers and newsrooms whose muting would take the line away. */
function mutesThatHide({ evidence }: Line, reports: Report[]): string[] {
  const [first = [], ...others] = supportsOf(evidence).map((support) =>
    reports
      .filter(({ url }) => support.some((passage) => passage.url === url))
      .flatMap((report) => [report.publisher, newsroomOf(report)])
  );
  return first.filter((name) => others.every((names) => names.includes(name)));
}

/** The passage is read with no context, since it must support the line as the reader sees it. */
async function withSecondPassage(
  line: Line,
  needed: string[],
  candidates: Report[],
  meaning?: MeaningCheck
): Promise<Line> {
  const claim = readSentence(line.text);
  const quotes = new Set(line.evidence.map(({ quote }) => foldText(quote)));
  const [best] = bestFirst(
    candidates
      .filter(
        (report) => !needed.includes(report.publisher) && !needed.includes(newsroomOf(report))
      )
      .map((report) => matchReport(claim, report, { meaning }))
      .filter(
        (match) =>
          !match.fault &&
          match.coverage >= LEAST_COVERAGE &&
          match.sentences.length <= MAX_SENTENCES
      )
      .filter((match) => !toEvidence([match], 0).some(({ quote }) => quotes.has(foldText(quote))))
  );
  const isSupported =
    best &&
    (best.isCertain ||
      (meaning && (await readMeaning(claim, asText(best.sentences), meaning)) === true));
  if (!isSupported) return line;
  const joint = Math.max(0, ...line.evidence.map((passage) => passage.joint ?? 0)) + 1;
  return { ...line, evidence: [...line.evidence, ...toEvidence([best], joint)] };
}

/**
 * Adds a passage from another newsroom to each line that one mute would hide, the headline first.
 * The slow check of meaning is spent only where the story needs the line: on the leading fact, and
 * where a mute would leave too few facts or no plain title.
 */
export async function withSecondPassages(
  lines: Line[],
  reports: Report[],
  candidatesFor: (line: Line) => Report[],
  meaning?: MeaningCheck
): Promise<Line[]> {
  const result = [...lines];
  const isLeftShort = (name: string): boolean =>
    result.slice(1).filter((fact) => !mutesThatHide(fact, reports).includes(name)).length <
    LIMITS.minFacts;
  const isLeftUntitled = (name: string): boolean =>
    !reports.some(
      (report) =>
        report.publisher !== name && newsroomOf(report) !== name && isPlainTitle(report.title)
    );

  for (const [at, line] of lines.entries()) {
    const needed = mutesThatHide(line, reports);
    if (needed.length === 0) continue;
    const isWorthReading = at === 1 || needed.some(at === 0 ? isLeftUntitled : isLeftShort);
    result[at] = await withSecondPassage(
      line,
      needed,
      candidatesFor(line),
      isWorthReading ? meaning : undefined
    );
  }
  return result;
}
