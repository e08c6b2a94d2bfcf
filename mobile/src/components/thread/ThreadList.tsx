import { StyleSheet, View } from 'react-native';

import { FlashList } from '@shopify/flash-list';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Sunrise from 'lucide-react-native/icons/sunrise';

import { useSeenRows } from '@/hooks/timeline/useSeenRows';
import { useToday } from '@/hooks/useToday';
import { t } from '@/i18n';
import { noteLinesSeen } from '@/stores/seenLines';
import { SPACE } from '@/theme';
import { dayOf } from '@/utils/days';
import { formatClock, formatDate } from '@/utils/formatTime';
import { cardBullets } from '@/utils/storyText';
import { bulletsFor } from '@/utils/timeline/frontPage';

import { useScreenPadding } from '../Screen';
import { SectionHeading } from '../timeline/Headings';
import { LeadCard } from '../timeline/LeadCard';
import { Development, nameSources } from './Development';
import { ThreadHead } from './ThreadHead';

import type { ThreadLookup } from '@/hooks/useThread';
import type { Story } from '@evenbrief/core/contract/story';
import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactNode } from 'react';

/** The latest story in full, and then each earlier one by date. */
export function ThreadList({ thread }: { thread: ThreadLookup }): ReactNode {
  const { stories, status } = thread;
  const today = useToday();

  function noteSeen(story: Story): void {
    const facts = story === stories[0] ? cardBullets(story) : bulletsFor(story, 'rest');
    noteLinesSeen(story, [story.headline, ...facts]);
  }

  function renderStory({ item: story, index }: ListRenderItemInfo<Story>): ReactNode {
    const day = dayOf(story.publishedAt);
    const later = stories[index - 1];
    if (later) {
      const opensDay = index === 1 || dayOf(later.publishedAt) !== day;
      return <Development story={story} opensDay={opensDay} isFirst={index === 1} />;
    }
    return (
      <View style={styles.present}>
        <SectionHeading
          icon={Sunrise}
          title={t(status === 'whole' ? 'thread.present' : 'thread.latestSaved')}
        />
        <LeadCard
          story={story}
          facts={cardBullets(story)}
          byline={`${day === today ? formatClock(story.publishedAt) : formatDate(day)} · ${nameSources(story)}`}
        />
        {stories.length > 1 && <SectionHeading icon={History} title={t('thread.earlier')} />}
      </View>
    );
  }

  return (
    <FlashList
      {...useSeenRows(stories, noteSeen)}
      testID="thread"
      data={stories}
      renderItem={(info) => <>{renderStory(info)}</>}
      keyExtractor={({ id }) => id}
      getItemType={(_story, index) => (index === 0 ? 'latest' : 'earlier')}
      // A later story that the server adds must come into view, not be scrolled past.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={useScreenPadding()}
      ListHeaderComponent={<ThreadHead {...thread} />}
    />
  );
}

const styles = StyleSheet.create({ present: { gap: SPACE.md, paddingBottom: SPACE.sm } });
