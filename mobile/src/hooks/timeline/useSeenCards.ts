import { useCallback, useEffect, useRef } from 'react';

import { SECOND_MS } from '@evenbrief/core/contract/time';
import { useIsFocused } from 'expo-router';

import { noteCardSeen } from '@/stores/seenLines';
import { useSettingsSheet } from '@/stores/settingsSheet';

import type { TimelineRow } from '@/utils/timeline/rows';
import type { FlashListProps } from '@shopify/flash-list';

type Viewability = Pick<
  FlashListProps<TimelineRow>,
  'viewabilityConfig' | 'onViewableItemsChanged'
>;

// A share of the screen, because with large text a card can be several screens tall.
const LONG_ENOUGH_TO_READ = { viewAreaCoveragePercentThreshold: 20, minimumViewTime: SECOND_MS };

/** Gives a list the props that record which cards the reader has lingered on. */
export function useSeenCards(rows: TimelineRow[]): Viewability {
  const inView = useRef<number[]>([]);
  const isSheetOpen = useSettingsSheet((sheet) => sheet.isOpen);
  const isCovered = !useIsFocused() || isSheetOpen;
  const note = useCallback(() => {
    if (isCovered) return;
    for (const row of inView.current.map((index) => rows[index])) {
      if (row?.kind === 'story') noteCardSeen(row.story);
    }
  }, [rows, isCovered]);

  // The list reports places, and says nothing when the story in one of them changes.
  useEffect(() => note(), [note]);

  return {
    viewabilityConfig: LONG_ENOUGH_TO_READ,
    onViewableItemsChanged({ viewableItems }) {
      inView.current = viewableItems.flatMap(({ index }) => index ?? []);
      note();
    },
  };
}
