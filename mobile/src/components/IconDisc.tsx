import { StyleSheet, View } from 'react-native';

import { RADIUS, TINTS, useTheme } from '@/theme';

import { Icon } from './Icon';

import type { IconShape } from './Icon';
import type { StatusTone } from '@/theme';
import type { ReactNode } from 'react';

const ICON_SIZES = { 40: 20, 64: 28, 120: 48 };

interface IconDiscProps {
  icon: IconShape;
  size: keyof typeof ICON_SIZES;
  tone?: StatusTone;
}

export function IconDisc({ icon, size, tone = 'action' }: IconDiscProps): ReactNode {
  const backgroundColor = useTheme().colors[TINTS[tone]];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon as={icon} size={ICON_SIZES[size]} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
