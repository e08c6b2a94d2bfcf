import { ScrollView, View } from 'react-native';

import { RADIUS, SPACE, themedStyles } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

import type { Action } from './Button';
import type { IconShape } from './Icon';
import type { ReactNode } from 'react';

interface ChipProps extends Action {
  selected: boolean;
  spokenLabel?: string;
  role?: 'radio' | 'checkbox';
  icon?: IconShape;
  testID?: string;
}

/** A small pill inside a full-size touch target. */
export function Chip({
  label,
  spokenLabel = label,
  selected,
  role = 'radio',
  icon,
  ...props
}: ChipProps): ReactNode {
  const styles = useStyles();
  const tone = selected ? 'onAction' : 'secondary';
  return (
    <Touchable
      role={role}
      label={spokenLabel}
      checked={selected}
      feedback="fade"
      style={styles.target}
      {...props}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        {icon && <Icon as={icon} size={16} tone={tone} />}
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
  target: { justifyContent: 'center', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingVertical: 6,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.field,
  },
  selected: { borderColor: colors.action, backgroundColor: colors.action },
  label: { flexShrink: 1, fontSize: 13 },
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', gap: 6, paddingHorizontal: SPACE.lg },
}));
