import { useCallback } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { FlashList } from '@shopify/flash-list';

import { useSeenRows } from '@/hooks/timeline/useSeenRows';
import { useIsTimelineRestored } from '@/services/timeline/restore';
import { useDockClearance } from '@/stores/dock';
import { useSettingsSheet } from '@/stores/settingsSheet';
import { COLUMN, SPACE, useTheme } from '@/theme';

import { noteRowSeen, TimelineCell } from './TimelineCell';

import type { Completeness } from '@/hooks/timeline/useTimeline';
import type { TimelineRow } from '@/utils/timeline/rows';
import type { FlashListProps, FlashListRef, ListRenderItem } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';

/** How many screens before the end the next day is asked for. */
const SCREENS_AHEAD = 4;
const DRAW_DISTANCE = 250;
/** The first screen holds about six rows. By default the list would draw and measure two at a time. */
const FIRST_DRAW = { initialDrawBatchSize: 6 };

const keyOf = (row: TimelineRow): string => row.key;
const kindOf = (row: TimelineRow): string => (row.kind === 'story' ? row.size : row.kind);

interface TimelineListProps extends Pick<FlashListProps<TimelineRow>, 'onEndReached'> {
  ref: Ref<FlashListRef<TimelineRow>>;
  rows: TimelineRow[];
  completeness: Completeness;
  isPulled: boolean;
  onPull: () => void;
  footer: ReactNode;
}

export function TimelineList({
  rows,
  completeness,
  isPulled,
  onPull,
  footer,
  ...list
}: TimelineListProps): ReactNode {
  const { colors } = useTheme();
  const paddingBottom = useDockClearance() + SPACE.xxl;
  const renderRow = useCallback<ListRenderItem<TimelineRow>>(
    ({ item }) => <TimelineCell row={item} completeness={completeness} />,
    [completeness]
  );
  const isCovered = useSettingsSheet((sheet) => sheet.isOpen);

  return (
    <FlashList
      {...list}
      {...useSeenRows(rows, noteRowSeen, isCovered)}
      testID="timeline"
      data={rows}
      renderItem={renderRow}
      keyExtractor={keyOf}
      getItemType={kindOf}
      // At launch, rows beyond the screen can wait.
      drawDistance={useIsTimelineRestored() ? DRAW_DISTANCE : 0}
      overrideProps={FIRST_DRAW}
      onEndReachedThreshold={SCREENS_AHEAD}
      ListFooterComponent={<View style={[styles.footer, { paddingBottom }]}>{footer}</View>}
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
  footer: { ...COLUMN, paddingHorizontal: SPACE.md },
});
