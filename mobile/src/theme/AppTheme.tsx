import { useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { useFonts } from 'expo-font';
import { NavigationBar } from 'expo-navigation-bar';
import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';

import { getServices } from '@/services/services';

import bold from '../../assets/fonts/Montserrat-Bold.ttf';
import extrabold from '../../assets/fonts/Montserrat-ExtraBold.ttf';
import regular from '../../assets/fonts/Montserrat-Regular.ttf';
import semibold from '../../assets/fonts/Montserrat-SemiBold.ttf';
import { ThemeContext, THEMES } from './themes';
import { FONTS } from './typography';

import type { Profile } from '@evenbrief/core/contract/profile';
import type { ReactNode } from 'react';

const FONT_FILES = {
  [FONTS.regular]: regular,
  [FONTS.semibold]: semibold,
  [FONTS.bold]: bold,
  [FONTS.extrabold]: extrabold,
};

interface AppThemeProps {
  choice: Profile['theme'];
  children: ReactNode;
}

/** Hands the reader's theme to our components, the navigator, native controls and system bars. */
export function AppTheme({ choice, children }: AppThemeProps): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[choice === 'system' ? systemScheme : choice];
  const { page } = theme.colors;
  const dark = theme.scheme === 'dark';
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);

  useEffect(() => getServices().system.setColorScheme(choice), [choice]);
  useEffect(() => void setBackgroundColorAsync(page), [page]);

  const navigatorTheme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: page } }),
    [dark, page]
  );

  if (!fontsLoaded && !fontError) return null;
  return (
    <ThemeContext value={theme}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      <NavigationBar style="auto" />
      <ThemeProvider value={navigatorTheme}>{children}</ThemeProvider>
    </ThemeContext>
  );
}
