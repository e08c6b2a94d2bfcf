import { useEffect, useEffectEvent } from 'react';

import { useRouter } from 'expo-router';

import { noteChannelFailure } from '@/services/alerts';
import { getServices } from '@/services/services';
import { refreshTimeline } from '@/services/timeline';
import { usePreferences } from '@/stores/preferences';
import { closeSettings } from '@/stores/settingsSheet';
import { storyRoute } from '@/utils/storyLinks';

import { TopicChoiceDialog } from './TopicChoiceDialog';

import type { Alert } from '@evenbrief/core/contract/alert';
import type { ReactNode } from 'react';

/** Keeps the alert channel in step with the switch, and opens the story behind a tapped alert. */
export function AlertsHost(): ReactNode {
  const alertsOn = usePreferences((preferences) => preferences.alertsOn);

  // A tap that launched the app arrives on mounting. Unlike the global router, this one queues it.
  const router = useRouter();
  const openAlert = useEffectEvent(({ storyId }: Alert) => {
    closeSettings();
    router.navigate(storyRoute(storyId));
    // The saved copy of the story may lack the fact that the alert was about.
    void refreshTimeline();
  });

  useEffect(() => getServices().alerts.onReceive((alert) => openAlert(alert)), []);
  useEffect(() => {
    getServices().alerts.setEnabled(alertsOn).catch(noteChannelFailure);
  }, [alertsOn]);

  return alertsOn && <TopicChoiceDialog />;
}
