import { View } from 'react-native';

import { useReadingState } from '@/hooks/timeline/useReadingState';
import { useToday } from '@/hooks/useToday';
import { t } from '@/i18n';
import { RADIUS, SPACE, themedStyles } from '@/theme';
import { dayOf } from '@/utils/days';
import { formatClock, formatDate, formatDayName } from '@/utils/formatTime';
import { openStory } from '@/utils/storyLinks';
import { bulletsFor } from '@/utils/timeline/frontPage';

import { Card } from '../Card';
import { Text } from '../Text';
import { Bullets } from '../timeline/Bullets';
import { ReadingMark } from '../timeline/ReadingMark';

import type { Story } from '@evenbrief/core/contract/story';
import type { ReactNode } from 'react';

const DOT = 12;

/** Two names, or one and a count, so that it fits a line. */
export function nameSources({ sources }: Story): string {
  const [first = '', ...others] = sources.map(({ publisher }) => publisher);
  if (others.length <= 1) return [first, ...others].join(', ');
  return t('thread.andMore', { name: first, count: others.length });
}

interface DevelopmentProps {
  story: Story;
  /** The first of its day in the list, which carries the date. */
  opensDay: boolean;
  /** The line starts at this story's dot. */
  isFirst: boolean;
}

/** One story on the thread's line. */
export function Development({ story, opensDay, isFirst }: DevelopmentProps): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const state = useReadingState(story);
  const day = dayOf(story.publishedAt);

  return (
    <View testID="development">
      <View style={[styles.line, isFirst && styles.lineStart]} />
      {opensDay && (
        <View accessible role="heading" aria-level={3} style={styles.date}>
          <View style={styles.dot} />
          <Text variant="label" style={styles.words}>
            {formatDayName(day, today)}
            <Text variant="note" tone="secondary">{`  ${formatDate(day)}`}</Text>
          </Text>
        </View>
      )}
      <Card hint={t('timeline.card.hint')} onPress={() => openStory(story.id)} style={styles.card}>
        <Text variant="rowTitle" testID="development-headline">
          {story.headline}
        </Text>
        <Bullets facts={bulletsFor(story, 'rest')} tone="secondary" />
        <View style={styles.foot}>
          <Text variant="meta" tone="secondary" style={styles.byline}>
            {`${formatClock(story.publishedAt)} · ${nameSources(story)}`}
          </Text>
          <ReadingMark state={{ ...state, isNew: false }} isDeveloping={false} />
        </View>
      </Card>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: SPACE.xs + DOT / 2 - 1,
    width: 2,
    backgroundColor: colors.line,
  },
  lineStart: { top: SPACE.xl },
  date: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.sm,
    paddingLeft: SPACE.xs,
  },
  dot: {
    width: DOT,
    height: DOT,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.action,
    boxShadow: `0 0 0 4px ${colors.page}`,
  },
  words: { flex: 1 },
  card: { gap: SPACE.xs, marginLeft: SPACE.xxxl, marginBottom: 10, paddingVertical: 14 },
  foot: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', marginTop: 2 },
  byline: { maxWidth: '100%', paddingVertical: 2 },
}));
