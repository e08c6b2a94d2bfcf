import assert from 'node:assert/strict';
import { test } from 'node:test';

import { articleKind } from './kind.ts';

type Marks = Partial<Parameters<typeof articleKind>[0] & Parameters<typeof articleKind>[1]>;

/** A string is a path when it starts with a slash, and otherwise a title. */
function assertKind(kind: string, cases: (string | Marks)[]): void {
  for (const given of cases) {
    const marks =
      typeof given !== 'string'
        ? given
        : given.startsWith('/')
          ? { url: `https://harbour.example${given}` }
          : { title: given };
    const piece = {
      publisher: 'Harbour Bugle',
      url: 'https://harbour.example/news/ferry',
      title: 'Ferry fares rise',
      text: 'The crossing is dearer.',
      byline: null,
      categories: [],
      ...marks,
    };
    assert.equal(articleKind(piece, piece), kind, JSON.stringify(given));
  }
}

test('an all-commentary publisher is opinion whatever its addresses look like', () => {
  assertKind('opinion', [{ commentary: true }, { section: 'opinion' }]);
});

test('opinion is known by address, category, title, text or byline', () => {
  assertKind('opinion', [
    '/opinion/ferry',
    '/comment/2025/ferry/',
    '/news/op-ed/ferry',
    '/2025/editorial-ferry-fares',
    { categories: ['Transport', 'Letters to the Editor'] },
    { categories: ['News/Opinion & Analysis'] },
    'Opinion | The ferry is a disgrace',
    'Ferry fares rise: ANALYSIS',
    'The Bugle view on ferries: too dear',
    'A fare too far | Maya Okonjo',
    'MAYA OKONJO: A fare too far',
    { title: 'Maya Okonjo: A fare too far', byline: 'Maya Okonjo' },
    { text: 'OPINION: The crossing is dearer.' },
    { byline: 'The Editorial Board' },
    'We deserve a better ferry',
    'Ministers should scrap the ferry fare',
  ]);
});

test('reviews, advertising, live blogs and features are known by their marks', () => {
  assertKind('review', [
    '/reviews/tide',
    'The Tide review – a slow burn',
    'The 10 best books of 2025',
  ]);
  assertKind('advertising', [
    '/sponsored-content/ferry',
    '/deals/kettle',
    { categories: ['Travel', 'Partner Content'] },
    'The best Black Friday kettle deals',
    'Ferry promo code for March',
  ]);
  assertKind('live', [
    '/world/live/storm',
    'Storm Edda live: ferries stop',
    'Budget day – as it happened',
  ]);
  assertKind('feature', [
    '/video/ferry',
    { categories: ['Podcasts'] },
    'Quiz: how well do you know ferries?',
    'Monday briefing: fares and floods',
    'Harbour festival – in pictures',
  ]);
});

test('a writer’s own view is opinion, even beside figures and reporting words', () => {
  assertKind('opinion', [{ text: 'Fares rose 10% on Monday. We must demand better.' }]);
  assertKind('news', [
    { text: 'We must cut fares, the mayor said.' },
    { text: 'The mayor objected. "Fares are high. We must cut them."' },
  ]);
});

test('news that only resembles those stays news', () => {
  assertKind('news', [
    '/news/opinion-poll-puts-mayor-ahead',
    '/markets/deals/ferry-firms-merge',
    '/news/mayor-declines-to-comment',
    { categories: ['Public opinion', 'Opinion polls', 'Video', 'Shopping'] },
    'Spending review: ferry budget is cut',
    { title: 'Pension review: age rises', text: 'The change follows a two-year review.' },
    { title: 'Drivers must carry chains', text: 'The change takes effect today.' },
    'Minister orders review of ferry safety',
    'Court issues advisory opinion on fishing rights',
    'Ferry firm asks for state aid - letter',
    'Police quiz captain over crash',
    'Cheapest place to live: survey names Ely',
    'Columnist elected mayor',
    'Top ferry firms sign three deals',
    '2025 worst year for ferry delays in 2020s, audit finds',
    'BREAKING NEWS: Ferry runs aground',
    'Ferry runs aground | Harbour Bugle',
    { title: 'Ferry runs aground | North Coast', byline: 'Maya Okonjo' },
    { title: 'STORM EDDA: Ferries stop', text: 'Storm Edda closed the harbour.' },
    'Ferry fares should be capped, watchdog says',
    { title: 'Drivers must pay new toll', text: 'The £2 toll starts on Monday.' },
    '‘We lost our home’: floods hit Ely',
    'World War I shell removed from harbour',
  ]);
});
