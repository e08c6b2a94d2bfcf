import { Platform, Pressable, StyleSheet } from 'react-native';

import { TOUCH_TARGET, useTheme } from '@/theme';
import { onceForDoubleTap } from '@/utils/doubleTap';

import type { ReactNode } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';

/** A finger that starts a scroll has moved on by then, so cards do not flicker under it. */
const CARD_PRESS_DELAY_MS = 100;

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** The spoken name. Without it, the text inside is read. */
  label?: string;
  hint?: string;
  /** `dim` suits rows and buttons, and is a ripple on Android. `fade` suits cards in a list. */
  feedback?: 'dim' | 'fade';
  /** A tap removes it, so the second half of a double-tap must not reach what takes its place. */
  goesAway?: boolean;
  checked?: boolean;
  selected?: boolean;
  expanded?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of everything that can be tapped. Never put one inside another. */
export function Touchable({
  label,
  hint,
  role = 'button',
  feedback = 'dim',
  goesAway,
  checked,
  selected,
  expanded,
  style,
  onPress,
  ...props
}: TouchableProps): ReactNode {
  const { colors } = useTheme();
  const ripples = Platform.OS === 'android' && feedback === 'dim';
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={checked}
      aria-expanded={expanded}
      accessibilityHint={hint}
      accessibilityState={{ selected }}
      android_ripple={ripples ? { color: colors.ripple, foreground: true } : undefined}
      unstable_pressDelay={feedback === 'fade' ? CARD_PRESS_DELAY_MS : undefined}
      style={({ pressed }) => [
        styles.target,
        style,
        ripples ? styles.rippleBounds : pressed && styles[feedback],
      ]}
      onPress={(event) => onceForDoubleTap(event, () => onPress?.(event), goesAway)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  rippleBounds: { overflow: 'hidden' },
  dim: { opacity: 0.6 },
  fade: { opacity: 0.8 },
});
