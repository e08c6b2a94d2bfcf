import { matchesTopic } from '../filtering/topics.ts';
import { ModelError } from '../model/modelClient.ts';
import { halve, nextBatch } from './batches.ts';
import { belongsTo } from './builtStory.ts';
import { draftBatch } from './draftBatch.ts';
import { fileStory } from './fileStory.ts';

import type { Headline } from '../contract/places.ts';
import type { Story } from '../contract/story.ts';
import type { ModelClient } from '../model/modelClient.ts';
import type { Recent, Share } from './batches.ts';
import type { Backlog, BuiltStory, Feed, Shelf } from './types.ts';

/** Once every feed has had its turn, leftover headlines get further calls up to this many in all. */
export const CALLS_PER_REFRESH = 5;
const SMALLEST_SCALE = 0.25;
/** Enough to find two headlines in a full call. More means that the service refuses everything. */
const MOST_FLAGGED_CALLS = 12;

/** What has become of some of a feed's headlines. */
export interface Progress {
  feed: Feed;
  /** Never to be sent again. */
  handled?: Headline[];
  /** The service's moderation refuses these. */
  withheld?: Headline[];
  /** A story of the server's tells of these. They wait again if that story leaves the phone. */
  leftToServer?: Headline[];
  /** The feed has had its turn in this refresh. */
  isServed: boolean;
}

/** What drafting needs from the phone. */
export interface FeedDesk {
  model: ModelClient;
  signal: AbortSignal;
  isFollowed(feed: Feed): boolean;
  shelf(): Shelf;
  keepStories(stories: BuiltStory[]): void;
  record(progress: Progress[]): void;
  /** Resolves when the service's limits allow another call. */
  waitForTurn(): Promise<void>;
  countCall(): void;
  /** How many calls the key has made lately, those of this refresh included. */
  callsMade(): number;
  newId(): string;
  now(): number;
}

export interface DraftingFailure {
  error: ModelError;
  /** The feeds that have not had their turn, and those of them that were in the failed call. */
  unserved: Feed[];
  inCall: Feed[];
}

/** How far calls have had to shrink to fit each service. */
const scales = new WeakMap<ModelClient, number>();

const urlsOf = (stories: Pick<Story, 'sources'>[]): Set<string> =>
  new Set(stories.flatMap(({ sources }) => sources.map(({ url }) => url)));

/** The stories that a feed shows already. `listed` is what the server found for it. */
function storiesOf(feed: Feed, listed: Set<string>, { built, published }: Shelf): Shelf {
  return {
    built: built.filter((story) => belongsTo(story, feed)),
    published: published.filter(
      (story) =>
        story.sources.some(({ url }) => listed.has(url)) &&
        (feed.kind === 'local' || matchesTopic(story, feed.label))
    ),
  };
}

/**
 * Turns the feeds' headlines into stories in as few calls as it can. Each feed gets a turn, and a
 * headline that no call had room for waits for the next refresh.
 */
export async function draftFeeds(
  backlogs: Backlog[],
  desk: FeedDesk
): Promise<DraftingFailure | undefined> {
  const { model, signal } = desk;
  const listed = new Map(
    backlogs.map(({ feed, waiting }) => [feed, new Set(waiting.map(({ url }) => url))])
  );
  const shownBy = ({ feed }: Backlog): Shelf =>
    storiesOf(feed, listed.get(feed) ?? new Set(), desk.shelf());
  /** When each feed last had a turn, counted in turns. */
  const served = new Map<Feed, number>();
  let turns = 0;
  let queue = backlogs.map((backlog) => ({ ...backlog }));
  /** The halves of calls that moderation refused, which are made before any other. */
  const suspects: Share[][] = [];
  let flaggedCalls = 0;

  function record(progress: Progress[]): void {
    for (const { feed, isServed, handled = [], withheld = [], leftToServer = [] } of progress) {
      const done = [...handled, ...withheld, ...leftToServer];
      const backlog = queue.find((each) => each.feed === feed);
      if (backlog) backlog.waiting = backlog.waiting.filter((each) => !done.includes(each));
      if (isServed) served.set(feed, ++turns);
    }
    if (progress.length > 0) desk.record(progress);
  }

  /** Takes off the queue what a story tells already, and puts first who has waited longest. */
  function tidyQueue(): void {
    queue = queue.filter(({ feed }) => desk.isFollowed(feed));
    const progress = queue.flatMap((backlog): Progress[] => {
      const { feed, waiting } = backlog;
      const shown = shownBy(backlog);
      const [built, published] = [urlsOf(shown.built), urlsOf(shown.published)];
      const handled = waiting.filter(({ url }) => built.has(url));
      const leftToServer = waiting.filter(({ url }) => published.has(url) && !built.has(url));
      const isEmptied = handled.length + leftToServer.length === waiting.length;
      const hasNews = handled.length + leftToServer.length > 0 || (isEmptied && !served.has(feed));
      return hasNews ? [{ feed, handled, leftToServer, isServed: isEmptied }] : [];
    });
    record(progress);
    queue = queue
      .filter(({ waiting }) => waiting.length > 0)
      .sort((a, b) => (served.get(a.feed) ?? 0) - (served.get(b.feed) ?? 0));
  }

  function hasWork(): boolean {
    if (signal.aborted) return false;
    tidyQueue();
    const [next] = queue;
    if (!next) return false;
    return suspects.length > 0 || !served.has(next.feed) || desk.callsMade() < CALLS_PER_REFRESH;
  }

  async function draft(batch: Share[]): Promise<void> {
    const drafted = await draftBatch(batch, model, signal);
    if (signal.aborted) return;
    const followed = drafted.filter(({ share }) => desk.isFollowed(share.backlog.feed));
    const shelf = { ...desk.shelf() };
    for (const { share, stories } of followed) {
      for (const story of stories) {
        const fresh = { id: desk.newId(), now: desk.now() };
        shelf.built = fileStory(story, share.backlog.feed, shelf, fresh);
      }
    }
    // Stories first: if the app is closed between the two, their sources still count as handled.
    desk.keepStories(shelf.built);
    record(
      followed.map(({ share, handled }) => ({
        feed: share.backlog.feed,
        handled,
        isServed: handled.length > 0,
      }))
    );
  }

  /** Narrows a refused call down to the headline that caused it, so that the others are written. */
  function isolateFlagged(batch: Share[]): void {
    const [share] = batch;
    if (share && batch.length === 1 && share.sent.length === 1) {
      record([{ feed: share.backlog.feed, withheld: share.sent, isServed: false }]);
    } else {
      suspects.unshift(...halve(batch));
    }
  }

  const recentOf = (backlog: Backlog): Recent[] => Object.values(shownBy(backlog)).flat();

  while (hasWork()) {
    await desk.waitForTurn();
    // The reader may have removed feeds during the wait.
    if (!hasWork()) break;
    const scale = scales.get(model) ?? 1;
    const batch = suspects.shift() ?? nextBatch(queue, recentOf, scale);
    desk.countCall();
    const error = await draft(batch).catch((thrown: unknown) =>
      // Any other error's text is not known to be free of the key.
      thrown instanceof ModelError ? thrown : new ModelError('bad-answer', '')
    );
    if (!error || signal.aborted) continue;

    if (error.flaggedInput && ++flaggedCalls < MOST_FLAGGED_CALLS) {
      isolateFlagged(batch);
    } else if (error.kind === 'too-large' && scale > SMALLEST_SCALE) {
      scales.set(model, scale / 2);
    } else {
      const unserved = queue.map(({ feed }) => feed).filter((feed) => !served.has(feed));
      const inCall = unserved.filter((feed) => batch.some(({ backlog }) => backlog.feed === feed));
      return { error, unserved, inCall };
    }
  }
  return undefined;
}
