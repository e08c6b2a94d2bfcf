import { findEvidence, MAX_SOURCES } from '@evenbrief/core/editorial/evidence';
import { readReport } from '@evenbrief/core/editorial/readReport';
import { readSentence } from '@evenbrief/core/editorial/text/terms';

import { isNews } from '../novelty.ts';
import { textOf } from './storyText.ts';

import type { Context } from '../../services.ts';
import type { StoryRow } from '../../storage/schema/stories.ts';
import type { Dossier } from './dossier.ts';
import type { StoryText } from './storyText.ts';
import type { Line } from '@evenbrief/core/editorial/sift';

/**
 * Holds a story against the reports that are new or edited since it last was, with no call to the
 * drafting model. A rewrite becomes a source. A fact that nothing supports any more is withdrawn.
 */
export async function recheckText(
  { meaning, now }: Context,
  { development, reports }: Dossier,
  story: StoryRow
): Promise<StoryText> {
  const unchecked = reports.filter(({ id, revision }) => development.checked[id] !== revision);
  const standing = new Set(
    reports.filter((report) => !unchecked.includes(report)).map(({ url }) => url)
  );
  const isIntact = story.sources.every(({ url }) => standing.has(url));
  const text = textOf(story);
  if (isIntact && (story.sources.length >= MAX_SOURCES || unchecked.length === 0)) return text;

  const found = await findEvidence(
    [...story.facts, story.headline],
    isIntact ? unchecked : reports,
    meaning
  );
  const renew = (line: Line, index: number): Line => {
    const kept = line.evidence.filter(({ url }) => standing.has(url));
    const added = (found[index] ?? []).filter(({ url }) => !kept.some((each) => each.url === url));
    return { ...line, evidence: [...kept, ...added] };
  };
  const facts = text.facts.map(renew);
  const headline = renew(text.headline, facts.length);

  const lost = facts.filter(({ evidence }) => evidence.length === 0);
  // Publishers reword titles all day. That is a correction only if the news itself is gone.
  if (lost.length === 0 && headline.evidence.length === 0) {
    const reported = reports.map((report) => readReport(report).terms);
    if (isNews(readSentence(headline.text), reported)) lost.push(headline);
  }
  const correctedAt = now().toISOString();
  return {
    headline,
    facts: facts.filter((fact) => !lost.includes(fact)),
    corrections: [
      ...text.corrections,
      ...lost.map((line) => ({ correctedAt, previous: line.text, current: null })),
    ],
  };
}
