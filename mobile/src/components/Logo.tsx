import { View } from 'react-native';

import { Path, Svg } from 'react-native-svg';

import { useTheme } from '@/theme';

import mark from '../../assets/images/mark.json';

import type { ReactNode } from 'react';

/** A small e whose top half is the morning sun. */
export function Logo({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={mark.viewBox}>
        <Path d={mark.sun} fill={colors.action} />
        <Path d={mark.tail} fill={colors.text} />
      </Svg>
    </View>
  );
}
