import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { t } from '@/i18n';

import type { ReactNode } from 'react';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen testID="not-found-screen">
      <EmptyState
        icon={Compass}
        title={t('timeline.notFound.title')}
        message={t('timeline.notFound.message')}
        action={{ label: t('timeline.backToTimeline'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
