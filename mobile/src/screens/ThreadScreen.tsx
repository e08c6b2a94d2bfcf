import { useEffect } from 'react';

import { useIsFocused, useLocalSearchParams } from 'expo-router';

import { Screen } from '@/components/Screen';
import { AbsentThread } from '@/components/thread/AbsentThread';
import { FollowButton } from '@/components/thread/FollowButton';
import { ThreadList } from '@/components/thread/ThreadList';
import { useThread } from '@/hooks/useThread';
import { LOOKED_UP, noteAnnounced } from '@/stores/announcedFacts';
import { useIsFollowed } from '@/stores/followedThreads';

import type { ReactNode } from 'react';

export function ThreadScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const thread = useThread(id);
  const { title, stories } = thread;
  const hasStories = stories.length > 0;
  const isFollowed = useIsFollowed(id);

  // Only what comes after this look is news to a follower.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused && isFollowed) noteAnnounced(stories, LOOKED_UP);
  }, [stories, isFocused, isFollowed]);

  const follow = title !== undefined && (hasStories || isFollowed) && (
    <FollowButton thread={{ id, title }} />
  );
  return (
    <Screen testID="thread-screen" scroll={!hasStories} actions={follow}>
      {hasStories ? <ThreadList key={id} thread={thread} /> : <AbsentThread {...thread} />}
    </Screen>
  );
}
