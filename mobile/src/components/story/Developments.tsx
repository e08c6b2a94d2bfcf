import { applyMutes } from '@evenbrief/core/filtering/mutes';
import Route from 'lucide-react-native/icons/route';

import { useMuteFilter } from '@/hooks/useMuteFilter';
import { useSavedStories } from '@/hooks/useSavedStories';
import { t } from '@/i18n';
import { useIsFollowed } from '@/stores/followedThreads';
import { useWithdrawnStories } from '@/stores/withdrawnStories';
import { openStory } from '@/utils/storyLinks';
import { openThread } from '@/utils/threadLinks';
import { laterInThread } from '@/utils/timeline/catchUp';

import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { CompactStoryRow } from '../timeline/CompactStoryRow';

import type { Story } from '@evenbrief/core/contract/story';
import type { ReactNode } from 'react';

/** Leads to the story's thread, and straight to its latest saved story if this is not the one. */
export function Developments({ story }: { story: Story }): ReactNode {
  const { thread, follows } = story;
  const [latest] = applyMutes(laterInThread(story, useSavedStories().stories), useMuteFilter());
  const isFollowed = useIsFollowed(thread?.id ?? '');
  const withdrawnIds = useWithdrawnStories(({ ids }) => ids);

  if (thread) {
    return (
      <RowGroup
        title={t(latest ? 'story.developments.latest' : 'story.developments.title')}
        testID="developments"
      >
        {latest && <CompactStoryRow story={latest} />}
        <Row
          role="link"
          icon={Route}
          label={thread.title}
          detail={t(isFollowed ? 'story.developments.followed' : 'story.developments.open')}
          onPress={() => openThread(thread)}
          testID="open-thread"
        />
      </RowGroup>
    );
  }
  // A story from before there were threads knows only the one that it follows.
  if (follows === null || withdrawnIds.includes(follows)) return null;
  return (
    <RowGroup title={t('story.developments.title')} testID="developments">
      <Row icon={Route} label={t('story.developments.older')} onPress={() => openStory(follows)} />
    </RowGroup>
  );
}
