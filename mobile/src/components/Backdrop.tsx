import { Platform, Pressable, StyleSheet } from 'react-native';

import { BlurView } from 'expo-blur';

import { useTheme } from '@/theme';

import type { ReactNode } from 'react';

/** What lies behind a sheet or a dialog: a blur on iOS, a dark wash elsewhere. A tap closes it. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactNode {
  const { colors } = useTheme();
  const blurs = Platform.OS === 'ios';
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={() => onPress()}
      testID="backdrop"
      style={[StyleSheet.absoluteFill, !blurs && { backgroundColor: colors.scrim }]}
    >
      {blurs && <BlurView tint="dark" intensity={50} style={StyleSheet.absoluteFill} />}
    </Pressable>
  );
}
