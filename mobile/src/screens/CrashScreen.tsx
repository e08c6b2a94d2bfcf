import { ScrollView } from 'react-native';

import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { EmptyState } from '@/components/EmptyState';
import { t } from '@/i18n';
import { usePreferences } from '@/stores/preferences';
import { closeSettings } from '@/stores/settingsSheet';
import { themedStyles } from '@/theme';
import { AppTheme } from '@/theme/AppTheme';

import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

function Apology({ retry }: Pick<ErrorBoundaryProps, 'retry'>): ReactNode {
  // The app starts again at the Timeline, where a sheet that threw would throw again.
  function startAgain(): void {
    closeSettings();
    void retry();
  }

  return (
    <ScrollView role="main" contentContainerStyle={useStyles().page}>
      <EmptyState
        icon={CircleAlert}
        title={t('timeline.crash.title')}
        message={t('timeline.crash.message')}
        action={{ label: t('timeline.backToTimeline'), onPress: startAgain }}
      />
    </ScrollView>
  );
}

/** Takes the root layout's place when a screen throws, so it brings its own theme. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <AppTheme choice={usePreferences((preferences) => preferences.theme)}>
      <Apology retry={retry} />
    </AppTheme>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flexGrow: 1, justifyContent: 'center', backgroundColor: colors.page },
}));
