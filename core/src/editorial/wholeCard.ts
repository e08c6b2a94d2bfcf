// Lines that are each true can still repeat or contradict one another.
import { quotedIn } from './cards.ts';
import { isAttributed } from './checks/attribution.ts';
import { addsNothing, compareFacts, rivalTolls } from './compareFacts.ts';
import { readAssertions } from './credits.ts';
import { newestFirst, readReport } from './readReport.ts';
import { readSentence } from './text/terms.ts';

import type { Checking, Line, Report } from './types.ts';

export const REPEATED = 'This repeats another line. Give different information.';

/** A proofreader can tell a repeat from a line that only shares words, so it gets the doubtful ones. */
export function repeats(line: string, other: string, { isProofread }: Checking): boolean {
  return isProofread ? addsNothing(line, other) : compareFacts(line, other) === 'same';
}

const namesItsSource = ({ text }: Line, reports: Report[]): boolean =>
  readAssertions(text, reports).some(({ publisher }) => publisher);

/**
 * Why a line's toll cannot stand: a later report gives another, and no report gives both, as one
 * would if they counted different things. With a proofreader, only the card's own lines are compared.
 */
export function tollFault(
  line: Line,
  card: Line[],
  reports: Report[],
  { isProofread }: Checking
): string | null {
  const claim = readSentence(line.text);
  const [latest] = quotedIn([line], reports).sort(newestFirst);
  if (!latest || namesItsSource(line, reports)) return null;

  const onCard = card.flatMap((other) => {
    const sentence = readSentence(other.text);
    const [report] = quotedIn([other], reports).sort(newestFirst);
    const areBothCredited =
      isAttributed(claim) &&
      isAttributed(sentence) &&
      !addsNothing(withoutFigures(line.text), other.text);
    const isAfter =
      report && (newestFirst(report, latest) || card.indexOf(other) - card.indexOf(line)) < 0;
    return isAfter && !areBothCredited ? [sentence] : [];
  });
  const inReports = isProofread
    ? []
    : reports
        .filter((report) => newestFirst(report, latest) < 0)
        .flatMap((report) => readReport(report).sentences.slice(0, 2));

  for (const [own, rival] of [...onCard, ...inReports].flatMap((other) =>
    rivalTolls(claim, other)
  )) {
    const givesBoth = (report: Report): boolean =>
      [own, rival].every(({ value }) => readReport(report).terms.has(`#${value}`));
    if (!reports.some(givesBoth)) {
      return `A later report says "${rival.written}", not "${own.written}". Give the present toll, or both with who gave them.`;
    }
  }
  return null;
}

const withoutFigures = (text: string): string =>
  readSentence(text)
    .tokens.filter(({ figure }) => !figure)
    .map(({ written }) => written)
    .join(' ');
