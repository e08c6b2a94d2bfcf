import { Platform, StyleSheet, View } from 'react-native';

import { Stack, useIsFocused } from 'expo-router';

import type { ReactNode } from 'react';

function HiddenWhenCovered({ children }: { children: ReactNode }): ReactNode {
  return <View style={[styles.screen, !useIsFocused() && styles.covered]}>{children}</View>;
}

/**
 * A covered screen must keep its layout, or its list loses its place. A phone sees to that. A
 * browser does so only beneath a transparent screen, so there each one is declared transparent.
 */
export function ScreenStack(): ReactNode {
  if (Platform.OS !== 'web') {
    return (
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="index" />
        {/* From iOS 26 a swipe anywhere goes back, which would take over a drag of the scrubber. */}
        <Stack.Screen name="player" options={{ fullScreenGestureEnabled: false }} />
      </Stack>
    );
  }
  return (
    <Stack
      screenOptions={{ headerShown: false, presentation: 'transparentModal' }}
      screenLayout={({ children }) => <HiddenWhenCovered>{children}</HiddenWhenCovered>}
    />
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 }, covered: { visibility: 'hidden' } });
