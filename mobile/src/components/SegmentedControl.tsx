import { View } from 'react-native';

import { RADIUS, SPACE, themedStyles } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

import type { IconShape } from './Icon';
import type { ReactNode } from 'react';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconShape }[];
  value: Value;
  onChange: (value: Value) => void;
  testID?: string;
}

/** A few choices side by side. With large text they wrap onto more lines. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  testID,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} testID={testID} style={styles.group}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <View key={option.value} style={styles.cell}>
            <Touchable
              role="radio"
              label={option.label}
              checked={chosen}
              onPress={() => onChange(option.value)}
              style={[styles.option, chosen && styles.chosen]}
            >
              {option.icon && <Icon as={option.icon} tone={chosen ? 'action' : 'secondary'} />}
              <Text variant="label" tone={chosen ? 'text' : 'secondary'} centered>
                {option.label}
              </Text>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
  cell: { flexGrow: 1, minWidth: '33.3%', maxWidth: '100%', padding: SPACE.xs },
  option: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.md,
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.page,
  },
  chosen: { borderColor: colors.action, backgroundColor: colors.tint },
}));
