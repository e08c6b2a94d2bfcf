import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';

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

function watchSystemScheme(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

/** Hands the reader's theme to our components, the navigator, native controls and system bars. */
export function AppTheme({ choice, children }: AppThemeProps): ReactNode {
  // In a browser, useColorScheme misses a change between the first render and its effects.
  const systemScheme = useSyncExternalStore(watchSystemScheme, () =>
    Appearance.getColorScheme() === 'dark' ? 'dark' : 'light'
  );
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
