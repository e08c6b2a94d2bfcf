import { memo } from 'react';
import { View } from 'react-native';

import { useReadingState } from '@/hooks/timeline/useReadingState';
import { t } from '@/i18n';
import { RADIUS, SPACE, themedStyles } from '@/theme';
import { formatClock } from '@/utils/formatTime';
import { openStory } from '@/utils/storyLinks';
import { isCutByMute } from '@/utils/storyText';
import { bulletsFor } from '@/utils/timeline/frontPage';

import { MutedFactsNote } from '../story/MutedFactsNote';
import { StoryLabels } from '../story/StoryLabels';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Bullets } from './Bullets';
import { CompactStoryRow } from './CompactStoryRow';
import { LeadCard } from './LeadCard';
import { ReadingMark } from './ReadingMark';
import { THREAD_LINK_TUCK, ThreadLink } from './ThreadLink';

import type { TaggedStory } from '@/services/personal/mergeStories';
import type { CardSize } from '@/utils/timeline/frontPage';
import type { ReactNode } from 'react';

interface StoryCardProps {
  story: TaggedStory;
  size: CardSize;
}

// The day's heading gives the date, so no card changes at midnight.
const bylineOf = ({ publishedAt, sources }: TaggedStory): string =>
  `${formatClock(publishedAt)} · ${t('timeline.card.sources', { count: sources.length })}`;

/** A top story is a card of its own. The rest are quieter, and the list joins them into one. */
function FactCard({ story, size }: StoryCardProps): ReactNode {
  const styles = useStyles();
  const state = useReadingState(story);
  const isTop = size === 'top';
  // Colour does the dimming, because opacity would take the text below 4.5:1.
  const tone = state.isRead ? 'secondary' : 'text';

  return (
    <View style={isTop && styles.card}>
      <Touchable
        feedback="fade"
        hint={t('timeline.card.hint')}
        onPress={() => openStory(story.id)}
        testID="story-card"
        style={styles.body}
      >
        <StoryLabels compact story={story} time={bylineOf(story)}>
          <ReadingMark state={state} isDeveloping={story.developing} />
        </StoryLabels>
        <Text variant={isTop ? 'cardTitle' : 'rowTitle'} tone={tone} testID="card-headline">
          {story.headline}
        </Text>
        <Bullets facts={bulletsFor(story, size)} tone={isTop ? tone : 'secondary'} />
        {isCutByMute(story) && <MutedFactsNote />}
      </Touchable>
      {story.thread && <ThreadLink thread={story.thread} style={THREAD_LINK_TUCK} />}
    </View>
  );
}

export const StoryCard = memo(function StoryCard({ story, size }: StoryCardProps): ReactNode {
  if (size === 'headline') {
    return <CompactStoryRow story={story} time={formatClock(story.publishedAt)} marksNew />;
  }
  if (size === 'lead' || size === 'lead-headline') {
    return (
      <LeadCard
        showsThread
        story={story}
        facts={bulletsFor(story, size)}
        byline={bylineOf(story)}
      />
    );
  }
  return <FactCard story={story} size={size} />;
});

const useStyles = themedStyles(({ colors, shadows }) => ({
  card: { borderRadius: RADIUS.lg, backgroundColor: colors.card, boxShadow: shadows.card },
  body: {
    gap: SPACE.xs,
    padding: SPACE.md,
    borderRadius: RADIUS.lg,
  },
}));
