import { useEffect } from 'react';

import { IsRestoringProvider, QueryClientProvider } from '@tanstack/react-query';

import { AlertsHost } from '@/components/alerts/AlertsHost';
import { MiniPlayer } from '@/components/player/MiniPlayer';
import { ScreenStack } from '@/components/ScreenStack';
import { ToastHost } from '@/components/ToastHost';
import { startUpkeep } from '@/services/launch';
import { queryClient } from '@/services/queryClient';
import { useIsTimelineRestored } from '@/services/timeline/restore';
import { usePreferences } from '@/stores/preferences';
import { AppTheme } from '@/theme/AppTheme';

import type { ReactNode } from 'react';

function Screens(): ReactNode {
  useEffect(() => startUpkeep(), []);
  return (
    <>
      <ScreenStack />
      <MiniPlayer />
      <AlertsHost />
      <ToastHost />
    </>
  );
}

export function RootLayout(): ReactNode {
  const theme = usePreferences((preferences) => preferences.theme);
  const isRestored = useIsTimelineRestored();
  return (
    <QueryClientProvider client={queryClient}>
      {/* No screen starts a request until the saved days are back, which follows the first card. */}
      <IsRestoringProvider value={!isRestored}>
        <AppTheme choice={theme}>
          <Screens />
        </AppTheme>
      </IsRestoringProvider>
    </QueryClientProvider>
  );
}
