import { Platform } from 'react-native';

import { alertCheckSchema } from '@evenbrief/core/contract/alert';
import { ALERT_COLLAPSE_KEY } from '@evenbrief/core/contract/protocol';
import * as Notifications from 'expo-notifications';

import { t } from '@/i18n';

import type { Notifier } from './alertChecker';
import type { Alert } from '@evenbrief/core/contract/alert';

const ANDROID_CHANNEL = 'breaking';

/** Android lets the reader block one channel while the app's permission stands. */
async function isChannelOpen(): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  const channel = await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL, {
    name: t('alerts.switch'),
    description: t('alerts.switchDetail'),
    importance: Notifications.AndroidImportance.HIGH,
    showBadge: false,
  });
  return channel?.importance !== Notifications.AndroidImportance.NONE;
}

async function post(alert: Alert, manner: Notifications.NotificationContentInput): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: ALERT_COLLAPSE_KEY,
    content: { title: alert.headline, body: alert.fact, data: { alert }, ...manner },
    trigger: Platform.OS === 'android' ? { channelId: ANDROID_CHANNEL } : null,
  });
}

export function createSystemNotifier(): Notifier {
  // Without a handler, the system hides a notification while the app is open.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    hasPermission: async () =>
      (await Notifications.getPermissionsAsync()).granted && isChannelOpen(),

    async requestPermission() {
      // Android shows its prompt only once the app has a channel.
      if (!(await isChannelOpen())) return false;
      const { granted } = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return granted;
    },

    show: (alert) => post(alert, { sound: true }),

    async reword(alert) {
      const showing = await Notifications.getPresentedNotificationsAsync();
      if (showing.some(({ request }) => request.identifier === ALERT_COLLAPSE_KEY)) {
        await post(alert, { sound: false, interruptionLevel: 'passive' });
      }
    },

    clear: () => Notifications.dismissNotificationAsync(ALERT_COLLAPSE_KEY),

    onOpen(handler) {
      function open(response: Notifications.NotificationResponse | null): void {
        const alert = alertCheckSchema.safeParse(response?.notification.request.content.data).data
          ?.alert;
        if (!alert) return;
        Notifications.clearLastNotificationResponse();
        handler(alert);
      }
      // A tap that launched the app came before anything was listening.
      open(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(open);
      return () => subscription.remove();
    },
  };
}
