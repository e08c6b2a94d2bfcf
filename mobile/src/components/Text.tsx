import { StyleSheet, Text as NativeText } from 'react-native';

import { MAX_TEXT_SCALE, TYPE, useTheme } from '@/theme';

import type { TextVariant, Tone } from '@/theme';
import type { ReactNode } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  centered?: boolean;
  /** Lets screen readers jump here. */
  heading?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'text',
  centered,
  heading,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      role={heading ? 'heading' : undefined}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[styles[variant], { color: colors[tone] }, centered && styles.centered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ ...TYPE, centered: { textAlign: 'center' } });
