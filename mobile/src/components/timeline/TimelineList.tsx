import { useCallback } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { FlashList } from '@shopify/flash-list';

import { useSeenCards } from '@/hooks/timeline/useSeenCards';
import { useIsTimelineRestored } from '@/services/timeline/restore';
import { useDockClearance } from '@/stores/dock';
import { COLUMN, SPACE, useTheme } from '@/theme';

import { BriefCard } from '../player/BriefCard';
import { CaughtUpLine } from './CaughtUpLine';
import { DayHeading } from './DayHeading';
import { StoryCard } from './StoryCard';
import { TimelineNotes } from './TimelineNotes';

import type { TimelineRow } from '@/utils/timeline/rows';
import type { FlashListProps, FlashListRef, ListRenderItem } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';

/** How many screens before the end the next day is asked for. */
const SCREENS_AHEAD = 4;
const DRAW_DISTANCE = 250;

const keyOf = (row: TimelineRow): string => row.key;
const kindOf = (row: TimelineRow): string => row.kind;

function contentOf(row: TimelineRow, isCurrent: boolean): ReactNode {
  switch (row.kind) {
    case 'notes':
      return <TimelineNotes />;
    case 'day':
      return <DayHeading day={row.day} />;
    case 'brief':
      return <BriefCard day={row.day} />;
    case 'story':
      return <StoryCard story={row.story} />;
    case 'caught-up':
      return <CaughtUpLine storiesToday={row.storiesToday} isCurrent={isCurrent} />;
  }
}

interface TimelineListProps extends Pick<FlashListProps<TimelineRow>, 'onEndReached'> {
  ref: Ref<FlashListRef<TimelineRow>>;
  rows: TimelineRow[];
  /** Whether news is known to be getting through. */
  isCurrent: boolean;
  isPulled: boolean;
  onPull: () => void;
  footer: ReactNode;
}

export function TimelineList({
  rows,
  isCurrent,
  isPulled,
  onPull,
  footer,
  ...list
}: TimelineListProps): ReactNode {
  const { colors } = useTheme();
  const paddingBottom = useDockClearance() + SPACE.xxl;
  const renderRow = useCallback<ListRenderItem<TimelineRow>>(
    ({ item }) => <View style={styles.row}>{contentOf(item, isCurrent)}</View>,
    [isCurrent]
  );

  return (
    <FlashList
      {...list}
      {...useSeenCards(rows)}
      testID="timeline"
      data={rows}
      renderItem={renderRow}
      keyExtractor={keyOf}
      getItemType={kindOf}
      // At launch, rows beyond the screen can wait.
      drawDistance={useIsTimelineRestored() ? DRAW_DISTANCE : 0}
      onEndReachedThreshold={SCREENS_AHEAD}
      ListFooterComponent={<View style={[styles.row, { paddingBottom }]}>{footer}</View>}
      refreshControl={
        <RefreshControl
          refreshing={isPulled}
          onRefresh={onPull}
          tintColor={colors.action}
          colors={[colors.action]}
          progressBackgroundColor={colors.card}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { ...COLUMN, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
});
