import { useEffect } from 'react';

import { QueryClientProvider } from '@tanstack/react-query';

import { AlertsHost } from '@/components/alerts/AlertsHost';
import { ScreenStack } from '@/components/ScreenStack';
import { ToastHost } from '@/components/ToastHost';
import { startUpkeep } from '@/services/launch';
import { queryClient } from '@/services/queryClient';
import { usePreferences } from '@/stores/preferences';
import { AppTheme } from '@/theme/AppTheme';

import type { ReactNode } from 'react';

function Screens(): ReactNode {
  useEffect(() => startUpkeep(), []);
  return (
    <>
      <ScreenStack />
      <AlertsHost />
      <ToastHost />
    </>
  );
}

export function RootLayout(): ReactNode {
  const theme = usePreferences((preferences) => preferences.theme);
  return (
    <QueryClientProvider client={queryClient}>
      <AppTheme choice={theme}>
        <Screens />
      </AppTheme>
    </QueryClientProvider>
  );
}
