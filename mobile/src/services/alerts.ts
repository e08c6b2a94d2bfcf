import { t } from '@/i18n';
import { useAlertState } from '@/stores/alertState';
import { updatePreferences } from '@/stores/preferences';
import { showToast } from '@/stores/toast';

import { getServices } from './services';
import { sessionSignal } from './session';

export function turnAlertsOff(): void {
  updatePreferences({ alertsOn: false, pushToken: null });
}

export function notePermissionDenied(): void {
  turnAlertsOff();
  useAlertState.setState({ isPermissionDenied: true });
}

/** Takes the hint away once the reader has allowed notifications in the system's settings. */
export async function recheckPermission(): Promise<void> {
  const isAllowed = await getServices()
    .alerts.isAllowed()
    .catch(() => false);
  if (isAllowed) useAlertState.setState({ isPermissionDenied: false });
}

/** The switch must not stay on while nothing is checking. */
export function noteChannelFailure(): void {
  turnAlertsOff();
  showToast({ message: t('alerts.failed'), tone: 'danger' });
}

/** Call only for a reader's tap, because it can bring up the system's permission prompt. */
export async function turnAlertsOn(): Promise<void> {
  const session = sessionSignal();
  const pushToken = await getServices().alerts.register();
  if (session.aborted) return;
  if (pushToken === null) return notePermissionDenied();
  useAlertState.setState({ isPermissionDenied: false });
  updatePreferences({ alertsOn: true, pushToken });
}

export function resetAlerts(): Promise<void> {
  return getServices().alerts.setEnabled(false);
}
