import { Pressable, StyleSheet, Switch, View } from 'react-native';

import { SPACE, useTheme } from '@/theme';

import { RowWords } from './Row';

import type { RowWordsProps } from './Row';
import type { ReactNode } from 'react';

interface SwitchRowProps extends Pick<RowWordsProps, 'icon' | 'label' | 'detail'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  testID?: string;
}

export function SwitchRow({
  value,
  onChange,
  disabled,
  testID,
  ...words
}: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  // The browser's switch has a second colour for its thumb when on.
  const thumb = { thumbColor: colors.thumb, activeThumbColor: colors.thumb };
  return (
    <View style={styles.row}>
      {/* Widens the target for a thumb. Screen readers and keyboards use the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.words}
      >
        <RowWords {...words} />
      </Pressable>
      <View>
        <Switch
          aria-label={words.label}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ false: colors.outline, true: colors.action }}
          testID={testID}
          {...thumb}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.lg },
  words: { flex: 1, flexDirection: 'row', paddingRight: SPACE.md },
});
