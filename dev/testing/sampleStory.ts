import type { Story } from '@evenbrief/core/contract/story';

type SampleOptions = Partial<Story> & { publishers?: string[] };

/** A valid story for tests. Fact `i` rests on publisher `i`, and the headline on the first. */
export function sampleStory({
  publishers = ['Harbour Times', 'Meridian Wire'],
  ...fields
}: SampleOptions = {}): Story {
  const {
    id = 'bridge',
    headline = 'Calder Bridge reopens after repairs',
    facts = ['The Calder Bridge reopened to traffic on Monday.', 'The repairs took 14 months.'],
    publishedAt = '2027-03-10T09:00:00.000Z',
  } = fields;
  const urlOf = (index: number): string =>
    `https://publisher${index % publishers.length}.example/${id}`;
  return {
    id,
    headline,
    headlineEvidence: [{ url: urlOf(0), quote: headline }],
    facts,
    evidence: facts.map((quote, index) => [{ url: urlOf(index), quote }]),
    category: 'society',
    scope: 'global',
    country: null,
    cityId: null,
    topicId: null,
    publishedAt,
    updatedAt: publishedAt,
    developing: false,
    significance: 50,
    sources: publishers.map((publisher, index) => ({
      publisher,
      title: headline,
      url: urlOf(index),
      publishedAt,
    })),
    independentSources: publishers.length,
    thread: null,
    follows: null,
    corrections: [],
    ...fields,
  };
}
