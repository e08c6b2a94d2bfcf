import { newsroomOf } from '../filtering/newsrooms.ts';
import { foldText } from '../filtering/phrases.ts';
import { supportsOf } from '../filtering/withoutPublishers.ts';
import { bestFirst, isEntailed, toEvidence } from './evidence.ts';
import { asText, matchReport } from './passages.ts';
import { readSentence } from './text/terms.ts';

import type { Line, MeaningCheck, Report } from './types.ts';

/** A passage with less of the line seldom supports all of it, so it is not worth a reading. */
const LEAST_COVERAGE = 0.7;
const MAX_SENTENCES = 2;

/**
 * Adds a passage from another newsroom, if the line has none, so that it outlives any one mute.
 * That passage is read with no context, since it must support the line as the reader sees it.
 */
export async function withSecondPassage(
  line: Line,
  reports: Report[],
  candidates: Report[],
  meaning?: MeaningCheck
): Promise<Line> {
  const namesBehind = supportsOf(line.evidence).map((support) =>
    reports
      .filter(({ url }) => support.some((passage) => passage.url === url))
      .flatMap((report) => [report.publisher, newsroomOf(report)])
  );
  const needed = namesBehind.reduce(
    (shared, names) => shared.filter((name) => names.includes(name)),
    namesBehind[0] ?? []
  );
  if (needed.length === 0) return line;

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
    (best.isCertain || (meaning && (await isEntailed(claim, asText(best.sentences), meaning))));
  if (!isSupported) return line;
  const joint = Math.max(0, ...line.evidence.map((passage) => passage.joint ?? 0)) + 1;
  return { ...line, evidence: [...line.evidence, ...toEvidence([best], joint)] };
}
