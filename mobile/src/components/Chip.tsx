import { ScrollView, View } from 'react-native';

import { RADIUS, SPACE, themedStyles } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

import type { Action } from './Button';
import type { ReactNode } from 'react';

interface ChipProps extends Action {
  selected: boolean;
  testID?: string;
}

/** A small pill inside a full-size touch target. */
export function Chip({ label, selected, ...props }: ChipProps): ReactNode {
  const styles = useStyles();
  const tone = selected ? 'onAction' : 'secondary';
  return (
    <Touchable
      role="radio"
      label={label}
      checked={selected}
      feedback="fade"
      style={styles.target}
      {...props}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        <Text variant="label" tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipRowProps {
  label: string;
  testID?: string;
  children: ReactNode;
}

/** One choice among chips. It runs from edge to edge and brings its own side padding. */
export function ChipRow({ label, testID, children }: ChipRowProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
      <View role="radiogroup" aria-label={label} testID={testID} style={styles.row}>
        {children}
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: { justifyContent: 'center' },
  pill: {
    alignItems: 'center',
    paddingVertical: 6,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.field,
  },
  selected: { borderColor: colors.action, backgroundColor: colors.action },
  label: { fontSize: 13 },
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', gap: 6, paddingHorizontal: SPACE.md },
}));
