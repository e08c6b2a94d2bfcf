import { sampleStory } from '@evenbrief/dev/testing/sampleStory';

import { searchStories } from '@/utils/searchStories';

const STORIES = Object.entries({
  flooding: ['Flooding closes 18 roads', 'Officials told us that it used 180 pumps.'],
  envoy: ['U.S. envoy O’Neill visits São Paulo', 'The House approved the trip to India.'],
  quake: ['Earthquake cuts power to 640,000 homes', 'The flood rose 1.8 metres.'],
}).map(([id, [headline, fact]]) => sampleStory({ id, headline, facts: [fact] }));
STORIES[2].thread = { id: 'maravu', title: 'Maravu disaster' };

test.each([
  ['earthquakes', ['quake']],
  ['640000', ['quake']],
  ['640,000', ['quake']],
  ['1.8', ['quake']],
  ['18', ['flooding']],
  ['8', []],
  ['us oneill', ['envoy']],
  ['US', ['envoy']],
  ['us', ['envoy', 'flooding']],
  ['IT', []],
  ['in', ['envoy']],
  ['  SAO  pau', ['envoy']],
  ['floods', ['quake', 'flooding']],
  ['housing', []],
  ['maravu', ['quake']],
  ['harbour times roads', ['flooding']],
  ['aulo', []],
  ['.*', []],
])('searching for "%s" finds %j', (query, ids) => {
  expect(searchStories(STORIES, query).map(({ id }) => id)).toEqual(ids);
});
