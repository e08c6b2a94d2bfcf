import { sampleStory } from '@evenbrief/dev/testing/sampleStory';

import { cardBullets, markSharedWords } from '@/utils/storyText';
import { followDays, storiesOf } from '@/utils/timeline/dayChain';
import { dayRows } from '@/utils/timeline/rows';

const TODAY = '2027-03-10';
const [late, early, old] = [
  ['late', '10T11'],
  ['early', '10T07'],
  ['old', '09T22'],
].map(([id, time]) => sampleStory({ id, publishedAt: `2027-03-${time}:00:00.000Z` }));

const outline = (sources = {}) =>
  dayRows({
    stories: [late, early, old],
    briefDays: [],
    expiredBriefDays: [],
    today: TODAY,
    closesToday: true,
    isHeadlinesOnly: false,
    ...sources,
  })
    .map(({ key }) => key.replace(/story |2027-03-/, ''))
    .join(', ');

test('a brief leads its day, even a day without stories, and a line closes today', () => {
  expect(outline({ briefDays: [TODAY, '2027-03-08'] })).toBe(
    'day 10, brief 10, top 10, late, early, end 10, day 09, top 09, old, day 08, brief 08'
  );
});

test('a chip of the phone’s own stories makes no claim about today', () => {
  expect(outline({ stories: [old], closesToday: false })).toBe('day 09, top 09, old');
});

test('saved days bridge a today that cannot load', () => {
  const pages = new Map([
    ['2027-03-08', { olderDay: '2027-03-05' }],
    ['2027-03-05', { olderDay: '2027-02-20' }],
  ]);
  expect(followDays(pages, TODAY, '2027-03-04')).toEqual({
    days: [TODAY, '2027-03-08', '2027-03-05'],
    nextDay: '2027-02-20',
  });
});

test('a story saved under two time zones shows once, as last fetched', () => {
  const revised = { ...old, headline: 'Revised' };
  expect(
    storiesOf([
      { stories: [revised], fetchedAt: 2 },
      { stories: [old], fetchedAt: 1 },
    ])
  ).toEqual([revised]);
});

test('a card repeats its headline only to make up two bullets', () => {
  const [lead, repairs, tolls] = ['The bridge reopened.', 'Repairs took a year.', 'Tolls resume.'];
  const bullets = (...facts: string[]) =>
    cardBullets(sampleStory({ headline: 'The bridge reopened', facts }));
  expect(bullets(lead, repairs, tolls)).toEqual([repairs, tolls]);
  expect(bullets(lead, repairs)).toEqual([repairs, lead]);
  expect(bullets(lead)).toEqual([]);
});

test('a passage keeps every character, and marks only the telling words that its fact shares', () => {
  const quote = 'At the café, the mayor said the repairs took about 14 months 🌉.';
  const parts = markSharedWords(quote, 'The repairs took 14 months.');
  expect(parts.map(({ text }) => text).join('')).toBe(quote);
  expect(parts.filter(({ isShared }) => isShared).map(({ text }) => text)).toEqual([
    'the repairs took',
    '14 months',
  ]);
});
