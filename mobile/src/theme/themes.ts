import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, SHADOWS } from './palette';

import type { Colors, Scheme } from './palette';
import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';

export interface Theme {
  scheme: Scheme;
  colors: Colors;
  shadows: (typeof SHADOWS)[Scheme];
}

/** A colour that says how things stand, and has a pale ground to sit on. */
export type StatusTone = keyof typeof TINTS;

/** A colour that text and icons may take. */
export type Tone = StatusTone | 'text' | 'onAction' | 'onDanger';

export const TINTS = {
  action: 'tint',
  danger: 'dangerTint',
  warning: 'warningTint',
  success: 'successTint',
  secondary: 'field',
} as const;

export const THEMES: Record<Scheme, Theme> = {
  light: { scheme: 'light', colors: COLORS.light, shadows: SHADOWS.light },
  dark: { scheme: 'dark', colors: COLORS.dark, shadows: SHADOWS.dark },
};

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Makes a hook that gives a style sheet for the current theme, built once per theme. */
export function themedStyles<const T extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (theme: Theme) => T
): () => T {
  const sheets: Partial<Record<Scheme, T>> = {};
  const sheetFor = (theme: Theme): T =>
    (sheets[theme.scheme] ??= StyleSheet.create(build(theme)) as T);
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
