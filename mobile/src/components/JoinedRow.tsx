import { View } from 'react-native';

import { RADIUS, themedStyles } from '@/theme';

import { RowDivider } from './RowGroup';

import type { ReactNode } from 'react';

interface JoinedRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One slice of a card, so that the rows of a long list look like a `RowGroup`. */
export function JoinedRow({ isFirst, isLast, children }: JoinedRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.slice, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <RowDivider />}
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  slice: { overflow: 'hidden', backgroundColor: colors.card },
  first: { borderTopLeftRadius: RADIUS.lg, borderTopRightRadius: RADIUS.lg },
  last: { borderBottomLeftRadius: RADIUS.lg, borderBottomRightRadius: RADIUS.lg },
}));
