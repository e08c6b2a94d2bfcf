import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToday } from '@/hooks/useToday';
import { t } from '@/i18n';
import { RADIUS, SPACE, useTheme } from '@/theme';
import { categoryLook } from '@/theme/categoryLook';
import { formatMoment } from '@/utils/formatTime';
import { openStory } from '@/utils/storyLinks';

import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ThreadLink } from './ThreadLink';

import type { TaggedStory } from '@/services/personal/mergeStories';
import type { ReactNode } from 'react';

const TILE = 44;

/** A headline with its category, time and source count. It has no ground: put it in a group. */
export const CompactStoryRow = memo(function CompactStoryRow({
  story,
  showsThread,
}: {
  story: TaggedStory;
  showsThread?: boolean;
}): ReactNode {
  const { name, color, Shape } = categoryLook(story.category, useTheme().scheme);
  const time = formatMoment(story.publishedAt, useToday());
  return (
    <View>
      <Touchable
        feedback="fade"
        hint={t('timeline.card.hint')}
        onPress={() => openStory(story.id)}
        testID="story-row"
        style={styles.row}
      >
        <View aria-hidden style={[styles.tile, { backgroundColor: `${color}22` }]}>
          <Shape size={22} color={color} />
        </View>
        <View style={styles.words}>
          <Text variant="label" testID="row-headline">
            {story.headline}
          </Text>
          <Text variant="meta" tone="secondary">
            {[name, time, t('timeline.card.sources', { count: story.sources.length })].join(' · ')}
          </Text>
        </View>
      </Touchable>
      {showsThread && story.thread && <ThreadLink thread={story.thread} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACE.md,
    paddingVertical: SPACE.md,
    paddingHorizontal: SPACE.lg,
  },
  tile: {
    width: TILE,
    height: TILE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
  },
  words: { flex: 1, gap: SPACE.xs },
});
