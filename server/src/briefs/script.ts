import { contentTerms, coverage } from '@evenbrief/core/editorial/text/terms';
import { DateTime } from 'luxon';

import type { ChapterLine } from '@evenbrief/core/contract/brief';
import type { Evidence, Story } from '@evenbrief/core/contract/story';

// Beside the wording on this page, a brief holds only published headlines, facts and source names.

export const SECTION_OPENINGS = {
  world: 'Here is the world news.',
  national: 'Here is the national news.',
  earlier: 'Here is more news from the last few days.',
};

export const CLOSE = 'That is all for today. The source of every fact is in the app.';

const NAMED_AT_LEAST = 2;
/** A headline is not read out when a spoken fact has this share of its words. */
const REPEATED_SHARE = 0.6;

export type Section = keyof typeof SECTION_OPENINGS;
export type ScriptLine = Omit<ChapterLine, 'startSec' | 'endSec'>;
export type ScriptStory = Pick<
  Story,
  | 'id'
  | 'headline'
  | 'headlineEvidence'
  | 'facts'
  | 'evidence'
  | 'sources'
  | 'category'
  | 'scope'
  | 'country'
  | 'significance'
>;

const names = new Intl.ListFormat('en-GB');

export function greeting(date: string): string {
  const day = DateTime.fromISO(date, { zone: 'utc', locale: 'en' }).toFormat('cccc, d LLLL yyyy');
  return `Good morning. This is Evenbrief for ${day}.`;
}

export function publishersBehind(story: ScriptStory, passages: Evidence[] = []): string[] {
  const cited = story.sources.filter(({ url }) => passages.some((passage) => passage.url === url));
  return [...new Set(cited.map((source) => source.publisher))];
}

const asSentence = (text: string): string => (/[.!?]['"’”)]*$/.test(text) ? text : `${text}.`);

const repeatsHeadline = (fact: string, headline: string): boolean =>
  coverage(new Set(contentTerms(headline)), new Set(contentTerms(fact))) >= REPEATED_SHARE;

/** The story's first `factCount` facts, under its headline if that adds something. */
export function storyLines(story: ScriptStory, factCount: number): ScriptLine[] {
  const facts = story.facts.slice(0, factCount).map((text, index): ScriptLine => {
    return { kind: 'fact', text, publishers: publishersBehind(story, story.evidence[index]) };
  });
  const headline: ScriptLine = {
    kind: 'headline',
    text: asSentence(story.headline),
    publishers: publishersBehind(story, story.headlineEvidence),
  };
  const isRepeated = facts.some((fact) => repeatsHeadline(fact.text, story.headline));
  const lines = isRepeated ? facts : [headline, ...facts];
  return lines.filter((line) => line.publishers.length > 0);
}

/** Names a source for every line, starting with those who support the most. */
export function creditLine(lines: ScriptLine[]): ScriptLine {
  const mentions = lines.flatMap((line) => line.publishers);
  const support = (publisher: string): number =>
    mentions.filter((each) => each === publisher).length;
  const ranked = [...new Set(mentions)].sort((a, b) => support(b) - support(a));

  const named = ranked.slice(0, NAMED_AT_LEAST);
  for (const { publishers } of lines) {
    if (!publishers.some((each) => named.includes(each))) named.push(...publishers.slice(0, 1));
  }
  // Alphabetical order favours nobody, and lets stories with the same sources share a recording.
  named.sort();
  const others = named.length < ranked.length ? ['others'] : [];
  return {
    kind: 'credit',
    text: asSentence(`Reported by ${names.format([...named, ...others])}`),
    publishers: named,
  };
}
