import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE, TINTS, useTheme } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

import type { IconShape } from './Icon';
import type { StatusTone } from '@/theme';
import type { ReactNode } from 'react';

interface TagProps {
  label: string;
  tone?: StatusTone;
  icon?: IconShape;
  testID?: string;
}

/** A tinted pill for a state or a place, quieter than a category's solid one. */
export function Tag({ label, tone = 'action', icon, testID }: TagProps): ReactNode {
  const backgroundColor = useTheme().colors[TINTS[tone]];
  return (
    <View testID={testID} style={[styles.tag, { backgroundColor }]}>
      {icon && <Icon as={icon} size={12} tone={tone} />}
      <Text variant="tag" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingVertical: 2,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.xl,
  },
  label: { flexShrink: 1 },
});
