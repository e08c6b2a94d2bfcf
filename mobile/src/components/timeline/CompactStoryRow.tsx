import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useReadingState } from '@/hooks/timeline/useReadingState';
import { useToday } from '@/hooks/useToday';
import { t } from '@/i18n';
import { RADIUS, SPACE, useTheme } from '@/theme';
import { categoryLook } from '@/theme/categoryLook';
import { formatMoment } from '@/utils/formatTime';
import { openStory } from '@/utils/storyLinks';

import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ReadingMark } from './ReadingMark';
import { THREAD_LINK_TUCK, ThreadLink } from './ThreadLink';

import type { TaggedStory } from '@/services/personal/mergeStories';
import type { ReactNode } from 'react';

const TILE = 44;
/** In hexadecimal, to follow a colour. */
const TILE_OPACITY = '22';

interface CompactStoryRowProps {
  story: TaggedStory;
  /** In place of the day and time. */
  time?: string;
  marksNew?: boolean;
  /** For a city's or topic's own page, where its name on every row would say nothing. */
  namesCategory?: boolean;
  showsThread?: boolean;
  threadNote?: string;
  /** Goes under the headline. */
  children?: ReactNode;
}

/** A headline with its category, time and source count. It has no ground: put it in a group. */
export const CompactStoryRow = memo(function CompactStoryRow({
  story,
  time,
  marksNew = false,
  namesCategory,
  showsThread,
  threadNote,
  children,
}: CompactStoryRowProps): ReactNode {
  const { name, color, Shape } = categoryLook(story.category, useTheme().scheme);
  const today = useToday();
  const state = useReadingState(story);
  const sources = t('timeline.card.sources', { count: story.sources.length });
  const label = namesCategory ? name : (story.tags?.[0]?.label ?? name);

  return (
    <View>
      <Touchable
        feedback="fade"
        hint={t('timeline.card.hint')}
        onPress={() => openStory(story.id)}
        testID="story-row"
        style={styles.row}
      >
        <View aria-hidden style={[styles.tile, { backgroundColor: color + TILE_OPACITY }]}>
          <Shape size={TILE / 2} color={color} strokeWidth={1.8} />
        </View>
        <View style={styles.words}>
          <Text variant="rowTitle" tone={state.isRead ? 'secondary' : 'text'} testID="row-headline">
            {story.headline}
          </Text>
          {children}
          <View style={styles.foot}>
            <Text variant="meta" tone="secondary" style={styles.byline}>
              {[label, time ?? formatMoment(story.publishedAt, today), sources].join(' · ')}
            </Text>
            <ReadingMark
              state={{ ...state, isNew: marksNew && state.isNew }}
              isDeveloping={false}
            />
          </View>
        </View>
      </Touchable>
      {showsThread && story.thread && (
        <ThreadLink thread={story.thread} note={threadNote} style={styles.thread} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.md, padding: SPACE.md },
  tile: {
    width: TILE,
    height: TILE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
  },
  words: { flex: 1, gap: 2 },
  foot: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 6 },
  // As tall as a mark, so that gaining one does not resize the row.
  byline: { maxWidth: '100%', paddingVertical: 2 },
  thread: { ...THREAD_LINK_TUCK, paddingLeft: TILE + 2 * SPACE.md },
});
