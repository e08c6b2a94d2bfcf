import { onlineManager } from '@tanstack/react-query';
import { getPresentedNotificationsAsync, scheduleNotificationAsync } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

import { testServer } from '@/__tests__/support/testServer';
import { freshInstall } from '@/__tests__/support/testServices';
import { addMute, updatePreferences } from '@/stores/preferences';

import { createAlertChecker } from '../alertChecker';
import { createPollingAlertChannel } from '../pollingAlertChannel';
import { createSystemNotifier } from '../systemNotifier';

jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: async () => ({ granted: true }),
  getPresentedNotificationsAsync: jest.fn(async () => []),
  scheduleNotificationAsync: jest.fn(),
}));

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({ BackgroundTaskResult: {} }));
jest.useFakeTimers();

const { check } = createAlertChecker(createSystemNotifier());
const posted = () =>
  jest
    .mocked(scheduleNotificationAsync)
    .mock.calls.map(([{ content }]) => [content.body, content.sound]);

function checkAndHear(fact: string, meanwhile?: () => void) {
  testServer.on('POST /alerts/check', () => {
    meanwhile?.();
    const story = { storyId: 'storm', headline: 'Storm closes ports', fact };
    const sentAt = new Date().toISOString();
    return { body: { alert: { id: 'one', collapseKey: 'breaking', sentAt, ...story } } };
  });
  return check();
}

beforeEach(async () => {
  jest.clearAllMocks();
  await freshInstall();
  updatePreferences({ alertsOn: true });
});

test('a correction changes the alert in silence, and does not bring back a dismissed one', async () => {
  await checkAndHear('Two ports closed.');
  jest
    .mocked(getPresentedNotificationsAsync)
    .mockResolvedValueOnce([{ request: { identifier: 'breaking' } }]);
  await checkAndHear('Three ports closed.');
  await checkAndHear('Four ports closed.');
  expect(posted()).toEqual([
    ['Two ports closed.', true],
    ['Three ports closed.', false],
  ]);
});

test('an alert that was on its way when the reader muted its subject is not shown', async () => {
  expect(
    await checkAndHear('Two ports closed.', () => addMute({ kind: 'keyword', value: 'storm' }))
  ).toBe(true);
  expect(posted()).toEqual([]);
});

test('the background task checks for an alert although the app was suspended while offline', async () => {
  createPollingAlertChannel();
  const [, runTask] = jest.mocked(defineTask).mock.lastCall;
  onlineManager.setOnline(false);
  await runTask();
  expect(testServer.requests('POST /alerts/check')).toHaveLength(1);
});
