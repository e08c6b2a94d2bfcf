import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@evenbrief/core/contract/time';
import { ModelError } from '@evenbrief/core/model/modelClient';
import { sampleStory } from '@evenbrief/dev/testing/sampleStory';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { useRefreshAfterAdding } from '@/hooks/useRefreshAfterAdding';
import { resetPersonal, startPersonalFeeds } from '@/services/personal';
import { followedFeeds, keepStories, recordOf } from '@/services/personal/feeds/ledger';
import { refreshFeeds } from '@/services/personal/feeds/refresh';
import { unfollow } from '@/services/personal/feeds/unfollow';
import { validateKey } from '@/services/personal/key/validateKey';
import { queryClient } from '@/services/queryClient';
import { prefetchTimeline } from '@/services/timeline';
import { useBuiltStories, useFeedRecords } from '@/stores/feeds';
import { addTopics } from '@/stores/follows';
import { useKeyState } from '@/stores/keyState';
import { addMute, removeMute, updatePreferences } from '@/stores/preferences';
import { resetSavedStores } from '@/stores/savedStore';
import { useToast } from '@/stores/toast';

import { testServer } from '../support/testServer';
import {
  faithfulAnswer,
  followCity,
  followTheMost,
  headline,
  installWithKey,
  model,
  refresh,
  serveHeadlines,
  SERVICE,
  tagsShown,
  timeline,
} from './newsroom';

import type { Story } from '@evenbrief/core/contract/story';

const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);
function publish(...stories: Story[]) {
  testServer.on('GET /stories', () => ({ body: { stories, olderDay: null } }));
  queryClient.clear();
  return prefetchTimeline();
}
const remove = (label: string) =>
  unfollow(followedFeeds().find((feed) => feed.label === label)?.id ?? '');
const setbacks = () => followedFeeds().map((feed) => recordOf(feed).setback?.kind);
const titlesSent = () =>
  model.calls.map(({ assignments }) =>
    assignments.flatMap(({ reports }) =>
      reports.map(({ sentences }) => Object.values(sentences)[0])
    )
  );
const stored = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

/** Twenty long headlines for every feed, all new each hour. */
function serveBusyNews() {
  serveHeadlines((q) =>
    Array.from({ length: 20 }, (_, index) => {
      const item = headline(q, new Date().getUTCHours() * 20 + index);
      return { ...item, excerpt: item.excerpt + ' The plans were shown to residents.'.repeat(13) };
    })
  );
}

beforeEach(installWithKey);

test('a city is followed once, and an eleventh is refused', () => {
  followTheMost();
  expect([followCity('Leeds'), followCity('Ely')]).toEqual(['duplicate', 'limit']);
  remove('Leeds');
  expect(followCity('Ely')).toBe('added');
});

describe('thrift', () => {
  test('10 busy cities and 20 busy topics refresh in 5 calls of under 8,000 tokens', async () => {
    serveBusyNews();
    followTheMost();
    await refresh();
    expect(model.calls).toHaveLength(5);
    expect(Math.max(...model.calls.map(({ tokens }) => tokens))).toBeLessThan(8000);
    expect(new Set(useBuiltStories.getState().stories.map(({ feedId }) => feedId)).size).toBe(30);
  });

  test('a day of three visits fits a quota of 20, at 5 calls and 8,000 tokens a minute', async () => {
    const served: typeof model.calls = [];
    model.answer = (call) => {
      if (model.calls.length + 1 > 20) throw new ModelError('quota', 'Daily limit', HOUR_MS);
      const minute = [...served.filter(({ at }) => at > call.at - MINUTE_MS), call];
      if (minute.length > 5 || minute.reduce((sum, { tokens }) => sum + tokens, 0) > 8000) {
        throw new ModelError('quota', 'Minute limit', MINUTE_MS);
      }
      served.push(call);
      return faithfulAnswer(call);
    };
    serveBusyNews();
    followTheMost();

    for (let visit = 0; visit < 3; visit++) {
      const opened = Date.now();
      const close = startPersonalFeeds();
      await pass(6 * MINUTE_MS);
      await refresh('pull');
      close();
      expect(
        followedFeeds().filter((feed) => (recordOf(feed).refreshedAt ?? 0) >= opened)
      ).toHaveLength(30);
      await pass(5 * HOUR_MS);
    }
    // One refusal teaches the pace.
    expect([served.length, model.calls.length]).toEqual([15, 16]);
  });

  test('adding twenty topics one at a time does not cost a call each', async () => {
    const { unmount } = await renderHook(useRefreshAfterAdding);
    for (let count = 0; count < 20; count++) {
      await act(() => void addTopics([`Topic ${count}`]));
      await act(() => pass(10 * SECOND_MS));
      expect(model.calls).not.toHaveLength(0);
    }
    await unmount();
    await pass(0);
    expect(followedFeeds().filter((feed) => recordOf(feed).refreshedAt)).toHaveLength(20);
    expect(model.calls).toHaveLength(4);
  });

  test('only unseen headlines are sent, and no call is made when nothing is new', async () => {
    followCity('Leeds');
    serveHeadlines((q) => Array.from({ length: 20 }, (_, index) => headline(q, index)));
    await refresh();
    expect([timeline().length, model.calls.length]).toEqual([20, 2]);
    await pass(31 * MINUTE_MS);
    await refresh();
    expect(model.calls).toHaveLength(2);

    serveHeadlines((q) => [headline(q, 19), headline(q, 20)]);
    await pass(31 * MINUTE_MS);
    await refresh();
    expect(titlesSent()[2]).toEqual([headline('Leeds', 20).title]);
  });

  test('plain reports go to the model before teasers', async () => {
    const teaser = headline('Leeds', 1, { title: 'You won’t believe what Leeds just approved' });
    serveHeadlines(() => [teaser, headline('Leeds')]);
    followCity('Leeds');
    await refresh();
    expect(titlesSent()).toEqual([[headline('Leeds').title, teaser.title]]);
  });

  test('a pull waits 30 minutes, and opening the app two hours', async () => {
    followCity('Leeds');
    const fetchesAfter = async (minutes: number, trigger: 'pull' | 'opening') => {
      await pass(minutes * MINUTE_MS);
      await refresh(trigger);
      return testServer.requests('GET /headlines').length;
    };
    expect(await fetchesAfter(0, 'opening')).toBe(1);
    expect(await fetchesAfter(29, 'pull')).toBe(1);
    expect(await fetchesAfter(1, 'pull')).toBe(2);
    expect(await fetchesAfter(119, 'opening')).toBe(2);
    expect(await fetchesAfter(1, 'opening')).toBe(3);
  });

  test('refreshes that overlap, and a headline in two feeds, cost one call and give one story', async () => {
    serveHeadlines(() => [headline('Leeds')]);
    followCity('Leeds');
    addTopics(['Construction']);
    await Promise.all([refresh(), refresh(), refresh('opening')]);
    expect(model.calls).toHaveLength(1);
    expect(tagsShown()).toEqual(['Leeds+Construction']);
  });
});

describe('stories', () => {
  test('have evidence, and lose a fact that their source does not support', async () => {
    const source = headline('Leeds');
    model.answer = (call) =>
      faithfulAnswer(call).replace(
        '"facts":[',
        '"facts":["Mayor Ann Voss was arrested on Monday.",'
      );
    followCity('Leeds');
    await refresh();

    const facts = source.excerpt.split(/(?<=\.) /);
    expect(timeline()).toMatchObject([
      {
        scope: 'local',
        cityId: followedFeeds()[0]?.id,
        facts,
        evidence: facts.map((quote) => [{ url: source.url, quote }]),
      },
    ]);
  });

  test('one that is in the timeline already gains the tag, at no cost', async () => {
    const story = sampleStory();
    await publish(story, sampleStory({ id: 'other' }));
    serveHeadlines(() => [headline('Leeds', 0, { url: story.sources[1]?.url })]);
    followCity('Leeds');
    await refresh();
    expect(model.calls).toHaveLength(0);
    expect(tagsShown()).toEqual(['Leeds', '']);
  });

  test('another report of the same event gives the tag too, but a like event elsewhere does not', async () => {
    const { title, excerpt } = headline('Leeds');
    await publish(sampleStory({ headline: title, facts: excerpt.split(/(?<=\.) /) }));
    followCity('Leeds');
    followCity('York');
    await refresh();
    expect(timeline().map(({ scope }) => scope)).toEqual(['global', 'local']);
    expect(tagsShown()).toEqual(['Leeds', 'York']);
  });

  test('the phone’s gives way to one that the server publishes later', async () => {
    followCity('Leeds');
    await refresh();
    await publish(sampleStory({ sources: [headline('Leeds')] }));
    expect(timeline()).toMatchObject([{ id: 'bridge', tags: [{ label: 'Leeds' }] }]);
  });

  test('it also gives way, at the next refresh, to one from other sources', async () => {
    const { title, excerpt } = headline('Leeds');
    followCity('Leeds');
    await refresh();
    await publish(sampleStory({ headline: title, facts: excerpt.split(/(?<=\.) /) }));
    await pass(30 * MINUTE_MS);
    await refresh();
    expect(timeline()).toMatchObject([{ id: 'bridge', tags: [{ label: 'Leeds' }] }]);
  });

  test('a topic tags the timeline’s stories that hold its words', async () => {
    await publish(sampleStory());
    ['bridge repair', 'Bridges', 'ridge'].forEach((label) => addTopics([label]));
    expect(tagsShown()).toEqual(['bridge repair+Bridges']);
  });

  test('a muted publisher’s headlines are drafted only once the mute is lifted', async () => {
    const mute = { kind: 'publisher', value: 'Harbour Times' } as const;
    addMute(mute);
    followCity('Leeds');
    await refresh();
    expect(model.calls).toHaveLength(0);
    removeMute(mute);
    await pass(30 * MINUTE_MS);
    await refresh();
    expect(tagsShown()).toEqual(['Leeds']);
  });

  test('go with their city, unless a topic found them too', async () => {
    serveHeadlines((q) => [headline('Leeds'), ...(q === 'Leeds' ? [headline('Leeds', 1)] : [])]);
    followCity('Leeds');
    addTopics(['Books']);
    await refresh();
    expect(await stored()).toContain('clinic');
    remove('Leeds');
    await pass(0);
    expect(timeline()).toMatchObject([
      { scope: 'topic', cityId: null, tags: [{ label: 'Books' }] },
    ]);
    expect(await stored()).not.toContain('clinic');
  });

  test('come back with their city after Undo, at no cost', async () => {
    serveHeadlines((q) => [headline(q), headline(q, 1)]);
    followCity('Leeds');
    await pass(1);
    followCity('York');
    await refresh();
    const [feeds, stories] = [followedFeeds(), timeline()];
    const undo = remove('Leeds');
    expect(tagsShown()).toEqual(['York', 'York']);
    undo();
    await refresh();
    expect(followedFeeds()).toEqual(feeds);
    expect(timeline()).toHaveLength(4);
    expect(timeline()).toEqual(expect.arrayContaining(stories));
    expect(model.calls).toHaveLength(1);
  });

  test('a topic whose only story was national news gets its own when the reader goes Global', async () => {
    const source = headline('Chess');
    updatePreferences({ scope: 'both', country: 'US' });
    await publish(
      sampleStory({ headline: source.title, scope: 'national', country: 'US', sources: [source] })
    );
    addTopics(['Chess']);
    const close = startPersonalFeeds();
    await pass(MINUTE_MS);
    expect([model.calls.length, ...tagsShown()]).toEqual([0, 'Chess']);

    await publish();
    updatePreferences({ scope: 'global' });
    await pass(MINUTE_MS);
    close();
    expect(timeline()).toMatchObject([{ scope: 'topic', tags: [{ label: 'Chess' }] }]);
  });

  test('one that gave way to the server’s is shown again when that one leaves the phone', async () => {
    const { title, excerpt } = headline('Leeds');
    await publish(sampleStory({ headline: title, facts: excerpt.split(/(?<=\.) /) }));
    followCity('Leeds');
    await refresh();
    expect(timeline()).toMatchObject([{ scope: 'global' }]);
    await publish();
    expect(timeline()).toMatchObject([{ scope: 'local' }]);
  });

  test('a topic does not get the server’s story merely because a source mentions it', async () => {
    const story = sampleStory();
    await publish(story);
    serveHeadlines(() => [headline('Chess', 0, { url: story.sources[0]?.url })]);
    model.answer = () => '{"stories":[]}';
    addTopics(['Chess']);
    await refresh();
    expect(tagsShown()).toEqual(['']);
  });

  test.each([
    ['removing the city', async () => void remove('Leeds')],
    ['a reset', () => Promise.all([resetSavedStores(), resetPersonal()])],
  ])('an answer that arrives after %s leaves nothing behind', async (_, interrupt) => {
    const release = model.hold();
    followCity('Leeds');
    const done = refreshFeeds('pull');
    await pass(0);
    expect(model.calls).toHaveLength(1);
    await interrupt();
    release();
    await done;
    await pass(0);
    expect(useFeedRecords.getState().records).toEqual({});
    expect(await stored()).not.toContain('Leeds');
  });

  test('stay seven days, and inside Android’s limit for a stored value', async () => {
    followCity('Leeds');
    await refresh();
    onlineManager.setOnline(false);
    await pass(7 * DAY_MS - MINUTE_MS);
    await refresh('opening');
    expect(timeline()).toHaveLength(1);

    keepStories(Array(3000).fill(useBuiltStories.getState().stories[0]));
    expect(JSON.stringify(useBuiltStories.getState()).length / 1e6).toBeCloseTo(1.4, 1);
    await pass(MINUTE_MS);
    await refresh('opening');
    expect(timeline()).toHaveLength(0);
  });
});

describe('failures', () => {
  beforeEach(() => void followCity('Leeds'));

  test('a revoked key reads as invalid, and nothing more is fetched', async () => {
    model.failWith('invalid-key', 'Key revoked');
    await refresh();
    await refresh();
    expect(useKeyState.getState()).toMatchObject({ status: 'invalid', reason: 'Key revoked' });
    expect(testServer.requests('GET /headlines')).toHaveLength(1);
  });

  test('a spent quota does not blame the key, is waited out, and clears by itself', async () => {
    model.failWith('quota', 'Daily limit', HOUR_MS);
    const close = startPersonalFeeds();
    await pass(59 * MINUTE_MS);
    await refresh('retry');
    expect(useKeyState.getState().status).toBe('quota');
    expect(useToast.getState().toast?.message).toMatch(/quota is used up/);
    expect(model.calls).toHaveLength(1);

    model.answer = faithfulAnswer;
    await pass(2 * MINUTE_MS);
    close();
    expect(useKeyState.getState().status).toBe('valid');
    expect(tagsShown()).toEqual(['Leeds']);
  });

  test('a key without credit is not tried again and again, and the reader is sent to mend it', async () => {
    model.failWith('quota', 'Add credit', 9000, { obstacle: 'no-credit' });
    const close = startPersonalFeeds();
    await pass(3 * HOUR_MS);
    close();
    expect(model.calls).toHaveLength(1);
    expect(useToast.getState().toast).toMatchObject({
      message: expect.stringMatching(/waiting will not/),
      action: { label: 'Fix key' },
    });
  });

  test('a retired model does not blame the key, and another model clears it', async () => {
    model.failWith('refused', 'Gone', undefined, { obstacle: 'unknown-model' });
    await refresh();
    expect(useKeyState.getState()).toMatchObject({ status: 'valid', obstacle: 'unknown-model' });
    model.answer = faithfulAnswer;
    await validateKey({ ...SERVICE, key: '', model: 'newer' });
    await refresh();
    expect(model.calls.at(-1)?.connection.model).toBe('newer');
    expect([useKeyState.getState().obstacle, ...tagsShown()]).toEqual([null, 'Leeds']);
  });

  test('a timeout leaves the status alone, and its Retry loses no headline', async () => {
    model.failWith('timeout', 'No answer');
    await refresh();
    expect([useKeyState.getState().status, ...setbacks()]).toEqual(['valid', 'failed']);
    model.answer = faithfulAnswer;
    useToast.getState().toast?.action?.onPress();
    await pass(0);
    expect(tagsShown()).toEqual(['Leeds']);
  });

  test('an unreadable answer is not paid for again at every pull', async () => {
    model.answer = () => 'Sorry, I cannot help.';
    await refresh();
    await refresh();
    expect([model.calls.length, ...setbacks()]).toEqual([1, 'unusable']);
  });

  test('calls shrink to fit a small service', async () => {
    model.answer = (call) =>
      call.tokens > 5000
        ? Promise.reject(new ModelError('too-large', 'Too long'))
        : faithfulAnswer(call);
    serveBusyNews();
    await refresh();
    expect(model.calls.filter(({ tokens }) => tokens > 5000)).toHaveLength(1);
    expect(tagsShown()).toContain('Leeds');
  });

  test('without our server, the feed fails and the key is not spent', async () => {
    testServer.on('GET /headlines', () => 'unreachable');
    await refresh();
    expect([model.calls.length, ...setbacks()]).toEqual([0, 'failed']);
  });
});
