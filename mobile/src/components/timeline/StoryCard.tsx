import { memo } from 'react';
import { View } from 'react-native';

import Check from 'lucide-react-native/icons/check';

import { t } from '@/i18n';
import { useCalendar } from '@/stores/calendar';
import { factsRead, useReadingHistory } from '@/stores/readingHistory';
import { correctionsOwed, useSeenLines } from '@/stores/seenLines';
import { FONTS, SPACE, themedStyles } from '@/theme';
import { formatMoment } from '@/utils/formatTime';
import { openStory } from '@/utils/storyLinks';
import { cardBullets, isCutByMute } from '@/utils/storyText';

import { Card } from '../Card';
import { MutedFactsNote } from '../story/MutedFactsNote';
import { StoryLabels } from '../story/StoryLabels';
import { Tag } from '../Tag';
import { Text } from '../Text';

import type { TaggedStory } from '@/services/personal/mergeStories';
import type { ReactNode } from 'react';

/** What has changed for this reader, or else the story's first source. */
function CornerNote({ story, seen }: { story: TaggedStory; seen?: string[] }): ReactNode {
  const styles = useStyles();
  const isCorrected = useSeenLines(() => correctionsOwed(story).length > 0);
  if (isCorrected) return <Tag label={t('timeline.card.corrected')} tone="warning" />;
  if (!seen) {
    return (
      <Text variant="meta" tone="secondary" style={styles.sources}>
        {story.sources[0]?.publisher}
      </Text>
    );
  }
  const newFacts = story.facts.filter((fact) => !seen.includes(fact));
  if (newFacts.length > 0) {
    return <Tag label={t('timeline.card.newFacts', { count: newFacts.length })} />;
  }
  return <Tag label={t('timeline.card.read')} tone="secondary" icon={Check} />;
}

export const StoryCard = memo(function StoryCard({ story }: { story: TaggedStory }): ReactNode {
  const styles = useStyles();
  const { today } = useCalendar();
  const seen = useReadingHistory(() => factsRead(story.id));
  const tone = seen ? 'secondary' : 'text';

  return (
    <Card
      testID="story-card"
      hint={t('timeline.card.hint')}
      onPress={() => openStory(story.id)}
      style={[styles.card, seen && styles.read]}
    >
      <StoryLabels compact story={story} time={formatMoment(story.publishedAt, today)} />
      <Text variant="heading" tone={tone} testID="card-headline">
        {story.headline}
      </Text>
      {/* Keyed by position, so that a recycled card reuses its views. */}
      {cardBullets(story).map((fact, index) => (
        <View key={index} style={styles.fact}>
          <Text aria-hidden tone={seen ? 'secondary' : 'action'} style={styles.bullet}>
            •
          </Text>
          <Text tone={tone} style={styles.words}>
            {fact}
          </Text>
        </View>
      ))}
      {isCutByMute(story) && <MutedFactsNote />}
      <View style={styles.foot}>
        <Text variant="tag" tone={seen ? 'secondary' : 'action'} style={styles.sources}>
          {t('timeline.card.sources', { count: story.sources.length })}
        </Text>
        <CornerNote story={story} seen={seen} />
      </View>
    </Card>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  card: { gap: SPACE.sm },
  // Colour does the dimming, because opacity would take the text below 4.5:1.
  read: { backgroundColor: colors.field, boxShadow: `inset 0 0 0 1px ${colors.line}` },
  fact: { flexDirection: 'row', gap: SPACE.sm },
  bullet: { fontFamily: FONTS.extrabold },
  words: { flex: 1 },
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  // As tall as the read mark, so that gaining one does not resize the card.
  sources: { paddingVertical: 2, maxWidth: '100%' },
}));
