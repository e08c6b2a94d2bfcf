import { StyleSheet, View } from 'react-native';

import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { CONTROL_HEIGHT, SPACE } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

import type { IconShape } from './Icon';
import type { TouchableProps } from './Touchable';
import type { Tone } from '@/theme';
import type { ReactNode } from 'react';

export interface RowWordsProps {
  icon?: IconShape;
  label: string;
  detail?: string;
  value?: string;
  /** Colours the icon and the label. */
  tone?: Tone;
}

/** The icon and text of a row. A value that does not fit beside the label drops below it. */
export function RowWords({ icon, label, detail, value, tone }: RowWordsProps): ReactNode {
  return (
    <View style={styles.lead}>
      {icon && <Icon as={icon} size={24} tone={tone ?? 'action'} />}
      <View style={styles.words}>
        <View style={styles.line}>
          <Text variant="label" tone={tone} style={styles.fitted}>
            {label}
          </Text>
          {!!value && (
            <Text variant="note" tone="secondary" style={styles.fitted}>
              {value}
            </Text>
          )}
        </View>
        {!!detail && (
          <Text variant="meta" tone="secondary">
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}

interface RowProps
  extends RowWordsProps, Pick<TouchableProps, 'role' | 'checked' | 'disabled' | 'hint' | 'testID'> {
  onPress?: () => void;
  /** Takes the chevron's place. It may be a control only in a row without `onPress`. */
  trailing?: ReactNode;
}

export function Row({
  icon,
  label,
  detail,
  value,
  tone,
  onPress,
  trailing,
  ...control
}: RowProps): ReactNode {
  const words = <RowWords icon={icon} label={label} detail={detail} value={value} tone={tone} />;
  if (!onPress) {
    return (
      <View testID={control.testID} style={[styles.row, !!trailing && styles.withControl]}>
        {words}
        {trailing}
      </View>
    );
  }
  return (
    <Touchable
      label={[label, value, detail].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={styles.row}
      {...control}
    >
      {words}
      {trailing ?? <Icon as={ChevronRight} tone="secondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingRight: SPACE.lg },
  // A control that large text makes wider than its share drops below the words.
  withControl: { flexWrap: 'wrap', justifyContent: 'flex-end', gap: 0, paddingRight: SPACE.xs },
  lead: {
    flexGrow: 1,
    flexBasis: '65%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: CONTROL_HEIGHT,
    paddingVertical: SPACE.md,
    paddingLeft: SPACE.lg,
  },
  words: { flex: 1, gap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  fitted: { maxWidth: '100%' },
});
