import { useEffect } from 'react';

import { noteChannelFailure } from '@/services/alerts';
import { getServices } from '@/services/services';
import { refreshTimeline } from '@/services/timeline';
import { usePreferences } from '@/stores/preferences';
import { closeSettings } from '@/stores/settingsSheet';
import { openStory } from '@/utils/storyLinks';

import { TopicChoiceDialog } from './TopicChoiceDialog';

import type { Alert } from '@evenbrief/core/contract/alert';
import type { ReactNode } from 'react';

function openAlert({ storyId }: Alert): void {
  closeSettings();
  openStory(storyId);
  // The saved copy of the story may lack the fact that the alert was about.
  void refreshTimeline();
}

/** Keeps the alert channel in step with the switch, and opens the story behind a tapped alert. */
export function AlertsHost(): ReactNode {
  const alertsOn = usePreferences((preferences) => preferences.alertsOn);

  useEffect(() => getServices().alerts.onReceive(openAlert), []);
  useEffect(() => {
    getServices().alerts.setEnabled(alertsOn).catch(noteChannelFailure);
  }, [alertsOn]);

  return alertsOn && <TopicChoiceDialog />;
}
