import { LIMITS } from '../contract/limits.ts';
import { isAttributed } from './checks/attribution.ts';
import { compareFacts, figuresDisagree } from './compareFacts.ts';
import { withCredit } from './credits.ts';
import { readReport } from './readReport.ts';
import { findSequel } from './sequel.ts';
import { sift } from './sift.ts';
import { readSentence } from './text/terms.ts';
import { leadingFact } from './wording/wording.ts';

import type { Source } from '../contract/story.ts';
import type { Draft } from './answer.ts';
import type { Line, Sifted } from './sift.ts';
import type { CheckedStory, MeaningCheck, Refusal, Report } from './types.ts';

export interface DraftResult {
  story: CheckedStory | null;
  /** The facts that passed, even if they were too few for a story. */
  passed: string[];
  refusals: Refusal[];
}

const REPEATED = 'This says the same as another fact. Give different information.';
const TOO_FEW = `A story needs ${LIMITS.minFacts} different facts that its sources support.`;

async function siftFacts(
  facts: string[],
  reports: Report[],
  meaning?: MeaningCheck
): Promise<Sifted> {
  const { lines, refusals } = await sift([...new Set(facts)], 'fact', reports, meaning);
  const distinct: Line[] = [];
  const isRepeat = (line: Line): boolean =>
    distinct.some(({ text }) => compareFacts(text, line.text) === 'same');
  for (const line of lines) {
    if (isRepeat(line)) refusals.push({ text: line.text, reason: REPEATED });
    else distinct.push(line);
  }

  const [lead, second] = distinct;
  const sequel = lead && !second && (await findSequel(lead.text, facts, reports, meaning));
  if (!sequel || isRepeat(sequel)) return { lines: distinct, refusals };
  return { lines: [lead, sequel], refusals: refusals.filter(({ text }) => text !== sequel.text) };
}

const isQuoted = (report: Report, lines: Line[]): boolean =>
  lines.some(({ evidence }) => evidence.some(({ url }) => url === report.url));

/** Whether the line states as settled a figure that another publisher gives differently. */
function isDisputed(line: Line, reports: Report[]): boolean {
  const claim = readSentence(line.text);
  const figures = claim.tokens.filter(({ figure }) => figure && figure.unit !== 'th');
  if (figures.length === 0 || isAttributed(claim)) return false;
  const agreeing = reports.filter((report) => isQuoted(report, [line]));
  return reports
    .filter((report) => !agreeing.some(({ publisher }) => publisher === report.publisher))
    .map(readReport)
    .filter(({ terms }) => !figures.every(({ term }) => terms.has(term)))
    .some(({ sentences }) => sentences.some((sentence) => figuresDisagree(claim, sentence)));
}

function creditIfDisputed(line: Line, reports: Report[]): Line {
  const source = reports.find(({ url }) => url === line.evidence[0]?.url);
  if (!source || !isDisputed(line, reports)) return line;
  return {
    text: withCredit(line.text, source.publisher),
    evidence: line.evidence.filter(({ url }) => url === source.url),
  };
}

export function toSource({ publisher, title, url, publishedAt, newsroom }: Report): Source {
  return {
    publisher,
    title,
    url,
    publishedAt,
    ...(newsroom && newsroom !== publisher && { newsroom }),
  };
}

/** Drops each fact that fails, and lets a failed headline give way to the first fact that can lead. */
export async function checkDraft(
  draft: Draft,
  reports: Report[],
  meaning?: MeaningCheck
): Promise<DraftResult> {
  const { lines: distinct, refusals } = await siftFacts(draft.facts, reports, meaning);
  const passed = distinct.map(({ text }) => text);
  const facts = distinct.slice(0, LIMITS.maxFacts).map((line) => creditIfDisputed(line, reports));
  if (facts.length < LIMITS.minFacts) {
    return {
      story: null,
      passed,
      refusals: [...refusals, { text: draft.headline, reason: TOO_FEW }],
    };
  }

  const sources = reports.filter((report) => isQuoted(report, facts));
  const headlines = await sift([draft.headline], 'headline', sources, meaning);
  const headline = headlines.lines[0] ?? leadingFact(facts);
  refusals.push(...headlines.refusals);
  if (!headline) return { story: null, passed, refusals };
  if (facts.includes(headline)) facts.unshift(...facts.splice(facts.indexOf(headline), 1));
  return {
    story: {
      headline: headline.text,
      headlineEvidence: headline.evidence,
      facts: facts.map(({ text }) => text),
      evidence: facts.map(({ evidence }) => evidence),
      category: draft.category,
      sources: sources.map(toSource),
      replaced: [],
    },
    passed,
    refusals,
  };
}
