import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';

import { t } from '@/i18n';
import {
  followThread,
  MOST_FOLLOWED_THREADS,
  unfollowThread,
  useIsFollowed,
} from '@/stores/followedThreads';
import { showToast } from '@/stores/toast';
import { tapFeedback } from '@/utils/haptics';

import { Button } from '../Button';

import type { ThreadName } from '@evenbrief/core/contract/story';
import type { ReactNode } from 'react';

export function FollowButton({ thread }: { thread: ThreadName }): ReactNode {
  const isFollowed = useIsFollowed(thread.id);

  function toggle(): void {
    tapFeedback();
    if (isFollowed) unfollowThread(thread.id);
    else if (followThread(thread)) showToast({ message: t('thread.followed') });
    else
      showToast({ message: t('thread.limit', { limit: MOST_FOLLOWED_THREADS }), tone: 'danger' });
  }

  return (
    <Button
      compact
      variant={isFollowed ? 'outline' : 'primary'}
      icon={isFollowed ? Check : Plus}
      label={t(isFollowed ? 'thread.following' : 'thread.follow')}
      spokenLabel={t(isFollowed ? 'thread.unfollowNamed' : 'thread.followNamed', {
        title: thread.title,
      })}
      onPress={toggle}
      testID="follow-thread"
    />
  );
}
