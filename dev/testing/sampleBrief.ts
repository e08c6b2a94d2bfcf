import { sampleStory } from './sampleStory.ts';

import type { Brief, Chapter } from '@evenbrief/core/contract/brief';
import type { Story } from '@evenbrief/core/contract/story';

const LINE_SEC = 10;
const BYTES_PER_SECOND = 6000;

type SampleOptions = Partial<Brief> & { stories?: Story[] };

function sampleChapter(story: Story, startSec: number): Chapter {
  const publishersOf = (cited: { url: string }[] = []): string[] =>
    story.sources
      .filter((source) => cited.some(({ url }) => url === source.url))
      .map((source) => source.publisher);
  const everyone = publishersOf(story.sources);
  const lines = [
    ...story.facts.map((text, index) => {
      return { kind: 'fact' as const, text, publishers: publishersOf(story.evidence[index]) };
    }),
    {
      kind: 'credit' as const,
      text: `Reported by ${everyone.join(' and ')}.`,
      publishers: everyone,
    },
  ];
  const timeOf = (line: number): number => startSec + line * LINE_SEC;
  return {
    storyId: story.id,
    startSec,
    endSec: timeOf(lines.length),
    headline: story.headline,
    headlinePublishers: publishersOf(story.headlineEvidence),
    category: story.category,
    lines: lines.map((line, index) => ({
      ...line,
      startSec: timeOf(index),
      endSec: timeOf(index + 1),
    })),
    unspokenFacts: [],
  };
}

/** A valid brief for tests. The greeting, each fact, each credit and the close last 10 s apiece. */
export function sampleBrief({ stories = [sampleStory()], ...fields }: SampleOptions = {}): Brief {
  const { date = '2027-03-10', country = 'US', id = `${country}-${date}` } = fields;
  const chapters: Chapter[] = [];
  const endSec = (): number => chapters.at(-1)?.endSec ?? LINE_SEC;
  for (const story of stories) chapters.push(sampleChapter(story, endSec()));
  const durationSec = endSec() + LINE_SEC;
  return {
    id,
    date,
    country,
    audioUrl: `/briefs/${id}/audio.mp3`,
    audioBytes: durationSec * BYTES_PER_SECOND,
    durationSec,
    storyIds: stories.map((story) => story.id),
    transcript: chapters.map(({ lines }) => lines.map(({ text }) => text).join(' ')).join('\n\n'),
    chapters,
    ...fields,
  };
}
