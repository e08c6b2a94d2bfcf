import { View } from 'react-native';

import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN, RADIUS, SPACE, themedStyles } from '@/theme';

import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

/** The raised surface at the foot of a screen that holds the player's controls. */
export function PlayerPanel({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACE.xs);
  return <View style={[styles.panel, { paddingBottom }, style]} {...props} />;
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  panel: {
    ...COLUMN,
    paddingTop: SPACE.md,
    paddingHorizontal: SPACE.lg,
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    backgroundColor: colors.card,
    boxShadow: `0 0 0 1px ${colors.line}, ${shadows.floating}`,
  },
}));
