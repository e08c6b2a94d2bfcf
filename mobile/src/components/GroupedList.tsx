import { StyleSheet, View } from 'react-native';

import { FlashList } from '@shopify/flash-list';

import { SPACE } from '@/theme';

import { JoinedRow } from './JoinedRow';
import { useScreenPadding } from './Screen';
import { SectionTitle } from './Section';

import type { ReactElement, ReactNode } from 'react';

export interface Group {
  title: string;
  /** Each names a row, and appears once in the whole list. */
  keys: string[];
}

type Line =
  { type: 'title'; key: string } | { type: 'row'; key: string; first: boolean; last: boolean };

function linesOf({ title, keys }: Group): Line[] {
  if (keys.length === 0) return [];
  const rows = keys.map((key, index): Line => ({
    type: 'row',
    key,
    first: index === 0,
    last: index === keys.length - 1,
  }));
  return [{ type: 'title', key: title }, ...rows];
}

interface GroupedListProps {
  /** Stays above the list while it scrolls. */
  search: ReactNode;
  groups: Group[];
  renderRow: (key: string) => ReactNode;
  empty: ReactElement;
}

/** Looks like a column of `RowGroup`s, but draws only the rows in view. */
export function GroupedList({ search, groups, renderRow, empty }: GroupedListProps): ReactNode {
  const padding = useScreenPadding();
  const lines = groups.flatMap(linesOf);
  return (
    <>
      <View style={styles.search}>{search}</View>
      <FlashList
        // Narrowed results start from their top.
        key={lines.length}
        data={lines}
        keyExtractor={({ type, key }) => `${type} ${key}`}
        getItemType={({ type }) => type}
        contentContainerStyle={{ ...padding, paddingTop: 0 }}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={empty}
        renderItem={({ item }) =>
          item.type === 'title' ? (
            <View style={styles.title}>
              <SectionTitle title={item.key} />
            </View>
          ) : (
            <JoinedRow isFirst={item.first} isLast={item.last}>
              {renderRow(item.key)}
            </JoinedRow>
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingVertical: SPACE.sm, paddingHorizontal: SPACE.lg },
  title: { paddingTop: SPACE.lg, paddingBottom: SPACE.sm },
});
