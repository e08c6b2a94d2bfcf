import { useEffect, useEffectEvent } from 'react';

import { useRouter } from 'expo-router';

import { noteChannelFailure, recheckPermission } from '@/services/alerts';
import { onForeground } from '@/services/network';
import { getServices } from '@/services/services';
import { refreshTimeline } from '@/services/timeline';
import { useAlertState } from '@/stores/alertState';
import { usePreferences } from '@/stores/preferences';
import { closeSettings, useSettingsSheet } from '@/stores/settingsSheet';
import { storyRoute } from '@/utils/storyLinks';

import { TopicChoiceDialog } from './TopicChoiceDialog';

import type { Alert } from '@evenbrief/core/contract/alert';
import type { ReactNode } from 'react';

/** Keeps the alert channel in step with the switch, and opens the story behind a tapped alert. */
export function AlertsHost(): ReactNode {
  const alertsOn = usePreferences((preferences) => preferences.alertsOn);
  const isPermissionDenied = useAlertState((state) => state.isPermissionDenied);
  const isSheetOpen = useSettingsSheet((sheet) => sheet.isOpen);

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
  // Permission can also be given from the notification shade, where the app never leaves the front.
  useEffect(() => {
    if (!isPermissionDenied) return undefined;
    void recheckPermission();
    return onForeground(recheckPermission);
  }, [isPermissionDenied, isSheetOpen]);

  return alertsOn && <TopicChoiceDialog />;
}
