import { LIMITS } from '@evenbrief/core/contract/limits';
import { belongsTo } from '@evenbrief/core/following/builtStory';

import { sessionSignal } from '@/services/session';
import { useBuiltStories, useFeedRecords } from '@/stores/feeds';
import { isSamePlace, isSameTopic, useFollows } from '@/stores/follows';

import { followedFeeds, keepStories } from './ledger';

const byAge = (a: { addedAt: string }, b: { addedAt: string }): number =>
  Date.parse(a.addedAt) - Date.parse(b.addedAt);

/**
 * Removes a city or topic with its stories, except those that another one has too. What is removed
 * is in storage no longer, and lives on only in the returned function, which puts it back.
 */
export function unfollow(id: string): () => void {
  const session = sessionSignal();
  const city = useFollows.getState().cities.find((each) => each.id === id);
  const topic = useFollows.getState().topics.find((each) => each.id === id);
  const { [id]: record, ...otherRecords } = useFeedRecords.getState().records;
  const before = useBuiltStories.getState().stories;
  const written = new Map(before.filter((story) => story.feedId === id).map((s) => [s.id, s]));

  useFollows.setState(({ cities, topics }) => ({
    cities: cities.filter((each) => each !== city),
    topics: topics.filter((each) => each !== topic),
  }));
  useFeedRecords.setState({ records: otherRecords });
  const others = followedFeeds();
  keepStories(
    before.flatMap((story) => {
      if (story.feedId !== id) return story;
      const heir = others.find((feed) => belongsTo(story, feed));
      return heir ? { ...story, feedId: heir.id, kind: heir.kind } : [];
    })
  );

  return function undo() {
    const { cities, topics } = useFollows.getState();
    const hasPlace = city
      ? cities.length < LIMITS.cities && !cities.some((each) => isSamePlace(each, city))
      : topic && topics.length < LIMITS.topics && !topics.some((each) => isSameTopic(each, topic));
    if (session.aborted || !hasPlace) return;

    if (record)
      useFeedRecords.setState(({ records }) => ({ records: { ...records, [id]: record } }));
    const kept = useBuiltStories.getState().stories.filter((story) => !written.has(story.id));
    keepStories([...kept, ...written.values()].sort((a, b) => b.builtAt - a.builtAt));
    if (city) useFollows.setState({ cities: [...cities, city].sort(byAge) });
    if (topic) useFollows.setState({ topics: [...topics, topic].sort(byAge) });
  };
}
