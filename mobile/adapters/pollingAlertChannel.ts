import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { prefetchTodaysBrief } from '@/services/briefs';
import { checkNetwork } from '@/services/network';
import { prefetchTimeline } from '@/services/timeline';
import { usePreferences } from '@/stores/preferences';

import { createAlertChecker } from './alertChecker';
import { createSystemNotifier } from './systemNotifier';

import type { AlertChannel } from '@/services/alertChannel';

const TASK = 'check-for-news';
// The least that either system accepts. Both are free to wait much longer.
const TASK_INTERVAL_MINUTES = 15;

/**
 * The release channel. Create it as the entry file loads: when the system starts the app for the
 * task alone, no component is ever mounted.
 */
export function createPollingAlertChannel(): AlertChannel {
  const checker = createAlertChecker(createSystemNotifier());

  async function setEnabled(enabled: boolean): Promise<void> {
    await Promise.all([
      checker.setEnabled(enabled),
      enabled
        ? registerTaskAsync(TASK, { minimumInterval: TASK_INTERVAL_MINUTES })
        : unregisterTaskAsync(TASK),
    ]);
  }

  defineTask(TASK, async () => {
    await checkNetwork();
    // The alert comes first, because the system can end the task at any moment.
    const hasChecked = await checker.check();
    if (!usePreferences.getState().alertsOn && !usePreferences.isUnread()) await setEnabled(false);
    if (!hasChecked) return BackgroundTaskResult.Failed;
    await Promise.all([prefetchTimeline(), prefetchTodaysBrief()]);
    return BackgroundTaskResult.Success;
  });

  const { register, isAllowed, onReceive } = checker;
  return { register, isAllowed, onReceive, setEnabled };
}
