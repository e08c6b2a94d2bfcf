import { useCallback, useEffect, useRef } from 'react';

import { SECOND_MS } from '@evenbrief/core/contract/time';
import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { FlashListProps } from '@shopify/flash-list';

type Viewability<Row> = Pick<FlashListProps<Row>, 'viewabilityConfig' | 'onViewableItemsChanged'>;

// A share of the screen, because with large text a card can be several screens tall.
const LONG_ENOUGH_TO_READ = { viewAreaCoveragePercentThreshold: 20, minimumViewTime: SECOND_MS };

/** Gives a list the props that call `onSeen` for each row that the reader lingers on. */
export function useSeenRows<Row>(
  rows: Row[],
  onSeen: (row: Row) => void,
  isCovered = false
): Viewability<Row> {
  const inView = useRef<number[]>([]);
  const isShowing = useIsFocused() && !isCovered;
  const note = useCallback(() => {
    if (!isShowing || !focusManager.isFocused()) return;
    inView.current.flatMap((index) => rows[index] ?? []).forEach((row) => onSeen(row));
  }, [rows, onSeen, isShowing]);

  // The list reports places, and says nothing when another row takes one of them.
  useEffect(() => {
    const timer = setTimeout(note, LONG_ENOUGH_TO_READ.minimumViewTime);
    return () => clearTimeout(timer);
  }, [note]);

  return {
    viewabilityConfig: LONG_ENOUGH_TO_READ,
    onViewableItemsChanged({ viewableItems }) {
      inView.current = viewableItems.flatMap(({ index }) => index ?? []);
      note();
    },
  };
}
