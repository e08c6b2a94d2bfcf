import Bell from 'lucide-react-native/icons/bell';

import { Dialog } from '@/components/Dialog';
import { t } from '@/i18n';
import { useAlertState } from '@/stores/alertState';
import { useFollows } from '@/stores/follows';
import { updatePreferences, usePreferences } from '@/stores/preferences';
import { useIsLoaded } from '@/stores/savedStore';

import type { ReactNode } from 'react';

function choose(onlyMyTopics: boolean): void {
  updatePreferences({ onlyMyTopics });
  useAlertState.setState({ hasSeenTopicChoice: true });
}

/** Appears once, when a topic first narrows the alerts, so that they never stop unnoticed. */
export function TopicChoiceDialog(): ReactNode {
  const onlyMyTopics = usePreferences((preferences) => preferences.onlyMyTopics);
  const hasTopics = useFollows((follows) => follows.topics.length > 0);
  const hasSeen = useAlertState((state) => state.hasSeenTopicChoice);
  const isLoaded = useIsLoaded(useAlertState);

  return (
    <Dialog
      visible={isLoaded && onlyMyTopics && hasTopics && !hasSeen}
      icon={Bell}
      title={t('alerts.choice.title')}
      message={t('alerts.choice.message')}
      confirm={{ label: t('alerts.choice.everything'), onPress: () => choose(false) }}
      cancel={{ label: t('alerts.onlyMyTopics'), onPress: () => choose(true) }}
      onDismiss={() => choose(true)}
    />
  );
}
