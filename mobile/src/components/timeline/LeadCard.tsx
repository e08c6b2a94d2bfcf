import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useReadingState } from '@/hooks/timeline/useReadingState';
import { t } from '@/i18n';
import { RADIUS, SPACE } from '@/theme';
import { openStory } from '@/utils/storyLinks';
import { isCutByMute } from '@/utils/storyText';

import { MutedFactsNote } from '../story/MutedFactsNote';
import { StoryLabels } from '../story/StoryLabels';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Bullets } from './Bullets';
import { LEAD_GLYPH_ROOM, LeadPanel } from './LeadPanel';
import { ReadingMark } from './ReadingMark';
import { THREAD_LINK_TUCK, ThreadLink } from './ThreadLink';

import type { TaggedStory } from '@/services/personal/mergeStories';
import type { ReactNode } from 'react';

/** Still larger than its facts at 200%, and small enough that its words are not split. */
const HEADLINE_MAX_SCALE = 1.6;

interface LeadCardProps {
  story: TaggedStory;
  facts: string[];
  /** When it happened and who reported it. */
  byline: string;
  showsThread?: boolean;
}

export const LeadCard = memo(function LeadCard(props: LeadCardProps): ReactNode {
  const { story, facts, byline, showsThread } = props;
  const state = useReadingState(story);
  return (
    <LeadPanel category={story.category}>
      <Touchable
        feedback="fade"
        hint={t('timeline.card.hint')}
        onPress={() => openStory(story.id)}
        testID="story-card"
        style={styles.body}
      >
        <View style={styles.head}>
          <StoryLabels compact story={story}>
            <ReadingMark state={state} isDeveloping={story.developing} />
          </StoryLabels>
          <Text variant="meta">{byline}</Text>
        </View>
        <Text variant="lead" maxFontSizeMultiplier={HEADLINE_MAX_SCALE} testID="card-headline">
          {story.headline}
        </Text>
        <Bullets facts={facts} />
        {isCutByMute(story) && <MutedFactsNote />}
      </Touchable>
      {showsThread && story.thread && <ThreadLink thread={story.thread} style={styles.thread} />}
    </LeadPanel>
  );
});

const styles = StyleSheet.create({
  body: { gap: 6, padding: SPACE.lg, borderRadius: RADIUS.xl },
  head: { ...LEAD_GLYPH_ROOM, gap: 6 },
  thread: { ...THREAD_LINK_TUCK, paddingHorizontal: SPACE.lg },
});
