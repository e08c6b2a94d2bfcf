import { useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { NavigationBar } from 'expo-navigation-bar';
import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';

import { getServices } from '@/services/services';

import { ThemeContext, THEMES } from './themes';

import type { Profile } from '@evenbrief/core/contract/profile';
import type { ReactNode } from 'react';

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

  useEffect(() => getServices().system.setColorScheme(choice), [choice]);
  useEffect(() => void setBackgroundColorAsync(page), [page]);

  const navigatorTheme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: page } }),
    [dark, page]
  );

  return (
    <ThemeContext value={theme}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      <NavigationBar style="auto" />
      <ThemeProvider value={navigatorTheme}>{children}</ThemeProvider>
    </ThemeContext>
  );
}
