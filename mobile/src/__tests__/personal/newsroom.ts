import { ModelError } from '@evenbrief/core/model/modelClient';

import { resetPersonal } from '@/services/personal';
import { followedFeeds } from '@/services/personal/feeds/ledger';
import { refreshFeeds } from '@/services/personal/feeds/refresh';
import { validateKey } from '@/services/personal/key/validateKey';
import { gatherPersonalStories, mergePersonalStories } from '@/services/personal/mergeStories';
import { cachedStories } from '@/services/timeline';
import { useBuiltStories, useFeedRecords } from '@/stores/feeds';
import { addCity, addTopics, useFollows } from '@/stores/follows';
import { useKeyState } from '@/stores/keyState';

import { testServer } from '../support/testServer';
import { freshInstall } from '../support/testServices';

import type { Trigger } from '@/services/personal/feeds/schedule';
import type { Headline } from '@evenbrief/core/contract/places';
import type { PromptData } from '@evenbrief/core/editorial/prompt';
import type { ModelConnection, ModelRequest } from '@evenbrief/core/model/modelClient';

export const SERVICE = { url: 'https://model.example/v1', model: 'example-model', isCustom: false };
export const KEY = 'reader-secret-4471';

const THINGS = ['library', 'clinic', 'market', 'depot', 'pool', 'bridge', 'school', 'museum'];

export function headline(subject: string, number = 0, fields: Partial<Headline> = {}): Headline {
  const thing = THINGS[number % THINGS.length];
  return {
    publisher: 'Harbour Times',
    title: `${subject} board approves ${number + 12} ${thing} grants`,
    excerpt: `The ${subject} board approved ${number + 12} ${thing} grants on Monday. Builders will hire ${number + 140} workers for the ${thing}.`,
    url: `https://harbour.example/${encodeURIComponent(subject)}/${number}`,
    publishedAt: new Date().toISOString(),
    ...fields,
  };
}

export interface Call {
  at: number;
  connection: ModelConnection;
  /** The prompt's size, at three and a half characters a token, and the room for the answer. */
  tokens: number;
  assignments: PromptData['assignments'];
}

/** Copies each report's sentences, as an obedient model would. */
export const faithfulAnswer = ({ assignments }: Call): string =>
  JSON.stringify({
    stories: assignments.flatMap(({ reports, maxStories }) =>
      reports.slice(0, maxStories).map(({ sentences, idx }) => ({
        headline: Object.values(sentences)[0],
        facts: Object.values(sentences).slice(1, 3),
        category: 'society',
        sourceIdx: [idx],
      }))
    ),
  });

export const model = {
  calls: [] as Call[],
  answer: faithfulAnswer as (call: Call) => string | Promise<string>,
  failWith(...error: ConstructorParameters<typeof ModelError>) {
    model.answer = () => Promise.reject(new ModelError(...error));
  },
  /** Holds the next answer back until the returned function is called. */
  hold(): () => void {
    let release = (): void => undefined;
    model.answer = (call) =>
      new Promise((resolve) => (release = () => resolve(faithfulAnswer(call))));
    return () => release();
  },
};

const createModelClient = (connection: ModelConnection) => ({
  async complete({ system, user, maxTokens, jsonSchema }: ModelRequest) {
    const call = {
      at: Date.now(),
      connection,
      tokens: (system.length + user.length) / 3.5 + maxTokens,
      assignments: jsonSchema ? JSON.parse(user).assignments : [],
    };
    model.calls.push(call);
    return { text: await model.answer(call), usage: { inputTokens: 0, outputTokens: 0 } };
  },
});

export function serveHeadlines(forQuery: (q: string) => Headline[]) {
  testServer.on('GET /headlines', ({ params }) => ({
    body: { headlines: forQuery(params.q ?? '') },
  }));
}

/** A fresh install with fake timers, where every city and topic has one headline. */
export async function installApp() {
  jest.useFakeTimers({ now: new Date('2027-03-10T07:00:00Z') });
  await Promise.all(
    [useFollows, useKeyState, useFeedRecords, useBuiltStories].map((store) => store.load())
  );
  const services = await freshInstall({ createModelClient });
  await resetPersonal();
  Object.assign(model, { calls: [], answer: faithfulAnswer });
  serveHeadlines((q) => [headline(q)]);
  return services;
}

export async function installWithKey() {
  const services = await installApp();
  await validateKey({ ...SERVICE, key: KEY });
  model.calls = [];
  return services;
}

export const followCity = (name: string) =>
  addCity({ name, region: 'England', country: 'GB', lat: 0, lon: 0, hasLocalFeed: true });

export function followTheMost() {
  'Leeds York Bath Derby Exeter Hull Luton Ripon Truro Wells'.split(' ').forEach(followCity);
  'Chess Rowing Opera Cider Judo Tea Ballet Radio Cheese Poetry Canal Wool Kite Moss Jazz Coral Lace Silk Tin Peat'
    .split(' ')
    .forEach((label) => addTopics([label]));
}

/** Runs a refresh to its end, through any wait for the service's next minute. */
export async function refresh(trigger: Trigger = 'pull') {
  let isDone = false;
  const done = refreshFeeds(trigger).finally(() => (isDone = true));
  await jest.advanceTimersByTimeAsync(0);
  while (!isDone) await jest.advanceTimersByTimeAsync(1000);
  await done;
}

export function timeline() {
  const personal = gatherPersonalStories(
    followedFeeds(),
    useFeedRecords.getState().records,
    useBuiltStories.getState().stories
  );
  return mergePersonalStories(cachedStories(), personal);
}

export const tagsShown = () =>
  timeline().map(({ tags = [] }) => tags.map(({ label }) => label).join('+'));
