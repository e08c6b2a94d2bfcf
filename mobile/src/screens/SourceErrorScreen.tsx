import { useLocalSearchParams } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { EmptyState } from '@/components/EmptyState';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useStory } from '@/hooks/useStory';
import { t } from '@/i18n';
import { showToast } from '@/stores/toast';
import { goBack } from '@/utils/goBack';
import { openArticle } from '@/utils/storyLinks';

import { NotFoundScreen } from './NotFoundScreen';

import type { Source } from '@evenbrief/core/contract/story';
import type { ReactNode } from 'react';

async function tryAgain(source: Source): Promise<void> {
  if (await openArticle(source)) goBack();
  else showToast({ message: t('story.sourceError.failedAgain'), tone: 'danger' });
}

/**
 * Shown in place of an article that cannot open. The route names a story's source rather than an
 * address, so that a link from outside the app cannot make it open anything else.
 */
export function SourceErrorScreen(): ReactNode {
  const params = useLocalSearchParams<{ story: string; index: string }>();
  const source = useStory(params.story).story?.sources[Number(params.index)];
  const isOnline = useIsOnline();
  if (!source) return <NotFoundScreen />;

  return (
    <Screen testID="source-error-screen">
      <RowGroup>
        <Row label={source.title} detail={source.publisher} />
      </RowGroup>
      {isOnline ? (
        <EmptyState
          icon={Unlink}
          title={t('story.sourceError.onlineTitle')}
          message={t('story.sourceError.online')}
          action={{ label: t('story.sourceError.open'), onPress: () => void tryAgain(source) }}
        />
      ) : (
        <EmptyState
          icon={WifiOff}
          title={t('story.sourceError.offlineTitle')}
          message={t('story.sourceError.offline')}
          action={{ label: t('story.sourceError.back'), onPress: goBack }}
        />
      )}
    </Screen>
  );
}
