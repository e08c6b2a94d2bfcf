import { weighClaims } from './evidence.ts';
import { coverage, readSentence } from './text/terms.ts';
import { judgeWording } from './wording/wording.ts';

import type { Evidence } from '../contract/story.ts';
import type { MeaningCheck, Refusal, Report } from './types.ts';

/** A headline or a fact, with the passages that support it. */
export interface Line {
  text: string;
  evidence: Evidence[];
}

export interface Sifted {
  lines: Line[];
  refusals: Refusal[];
}

type Kind = 'fact' | 'headline';

/** An article can report more than its title does. */
const SAME_TOPIC_SHARE = 0.3;
const REWORDED = 'This rewords its source. Keep the words of one sentence, in their order.';

/** The publisher's own sentence or title, to stand in for a rewording that cannot be checked. */
async function inSourceWords(
  drafted: string,
  originals: string[],
  kind: Kind,
  reports: Report[]
): Promise<Line | undefined> {
  const titles = reports.map(({ title }) => title.trim());
  const retoldTitles = originals.filter((text) => titles.includes(text));
  const { terms } = readSentence(drafted);
  const isOnTopic = (title: string): boolean =>
    coverage(terms, readSentence(title).terms) >= SAME_TOPIC_SHARE;
  const candidates =
    kind === 'headline'
      ? [...retoldTitles, ...titles.filter(isOnTopic)]
      : [...originals.filter((text) => !titles.includes(text)), ...retoldTitles];
  for (const candidate of candidates) {
    if (await judgeWording(candidate, kind)) continue;
    const [verdict] = await weighClaims([candidate], reports);
    if (verdict && !verdict.fault) return { text: verdict.text, evidence: verdict.evidence };
  }
  return undefined;
}

/** Keeps the lines that are neutral and supported, and says why each other one is not. */
export async function sift(
  texts: string[],
  kind: Kind,
  reports: Report[],
  meaning?: MeaningCheck
): Promise<Sifted> {
  const refusals: Refusal[] = [];
  const neutral: string[] = [];
  for (const text of texts) {
    const reason = await judgeWording(text, kind, meaning);
    if (reason) refusals.push({ text, reason });
    else neutral.push(text);
  }
  const lines: Line[] = [];
  for (const { text, evidence, fault, originals } of await weighClaims(neutral, reports, meaning)) {
    const line = originals
      ? await inSourceWords(text, originals, kind, reports)
      : { text, evidence };
    if (fault || !line) refusals.push({ text, reason: fault ?? REWORDED });
    else lines.push(line);
  }
  return { lines, refusals };
}
