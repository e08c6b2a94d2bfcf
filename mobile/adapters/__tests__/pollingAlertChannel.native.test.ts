import { Platform } from 'react-native';

import { MINUTE_MS } from '@evenbrief/core/contract/time';
import { sampleStory } from '@evenbrief/dev/testing/sampleStory';
import AsyncStorage from '@react-native-async-storage/async-storage';

// What the phone keeps between runs of the app.
const mockPhone = {};
const mockStorage = AsyncStorage;

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  setNotificationHandler: (handler) => (mockPhone.handler = handler),
  setNotificationChannelAsync: async (id, channel) => (mockPhone.channels[id] ??= channel),
  getPermissionsAsync: async () => ({ granted: mockPhone.granted }),
  requestPermissionsAsync: async () => ({ granted: ++mockPhone.prompts && mockPhone.granted }),
  async scheduleNotificationAsync(request) {
    mockPhone.shown++;
    mockPhone.tray.set(request.identifier, request);
  },
  getPresentedNotificationsAsync: async () =>
    [...mockPhone.tray.values()].map((request) => ({ request })),
  dismissNotificationAsync: async (identifier) => void mockPhone.tray.delete(identifier),
  getLastNotificationResponse: () => mockPhone.lastTap,
  clearLastNotificationResponse: () => (mockPhone.lastTap = null),
  addNotificationResponseReceivedListener(listener) {
    mockPhone.tap = listener;
    return { remove: () => (mockPhone.tap = null) };
  },
}));
jest.mock('expo-task-manager', () => ({ defineTask: (_name, task) => (mockPhone.runTask = task) }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: async (_name, options) => (mockPhone.task = options),
  unregisterTaskAsync: async () => (mockPhone.task = null),
}));

let serverAlert;
const alertAbout = (storyId) => ({
  id: `alert-${storyId}`,
  storyId,
  headline: `Officials confirm ${storyId}`,
  fact: 'Two ports have closed.',
  collapseKey: 'breaking',
  sentAt: new Date().toISOString(),
});
const storyOf = ({ storyId, headline, fact }) =>
  sampleStory({
    id: storyId,
    headline,
    facts: ['The water rose at dawn.', fact],
    category: 'disaster',
  });
const titles = () => [...mockPhone.tray.values()].map(({ content }) => content.title);
const wait = (minutes) => jest.advanceTimersByTimeAsync(minutes * MINUTE_MS + 100);

/** Starts the app's code afresh, with no screen, on whatever the phone has stored. */
function launch() {
  jest.clearAllTimers();
  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () => mockStorage);
  const { testServer, testAdapter } = require('@/__tests__/support/testServer');
  require('axios').defaults.adapter = testAdapter;
  testServer.on('POST /alerts/check', () =>
    serverAlert === 'unreachable' ? serverAlert : { body: { alert: serverAlert } }
  );
  testServer.on('GET /stories', () => ({
    body: { stories: [storyOf(serverAlert)], olderDay: null },
  }));

  const channel = require('../pollingAlertChannel').createPollingAlertChannel();
  require('@/services/services').provideServices({
    config: { apiUrl: 'https://api.example' },
    alerts: channel,
    secrets: { clear: async () => undefined },
    audioFiles: { list: async () => [] },
  });
  return {
    channel,
    testServer,
    ...require('@/stores/preferences'),
    ...require('@/stores/alertState'),
  };
}

async function launchAndTurnOn() {
  const app = launch();
  await app.usePreferences.load();
  await require('@/services/alerts').turnAlertsOn();
  await app.channel.setEnabled(app.usePreferences.getState().alertsOn);
  await wait(0);
  return app;
}

beforeEach(async () => {
  jest.useFakeTimers();
  await mockStorage.clear();
  serverAlert = alertAbout('flood');
  Object.assign(mockPhone, {
    granted: true,
    prompts: 0,
    shown: 0,
    channels: {},
    tray: new Map(),
    task: null,
    lastTap: null,
  });
});

test('check 10: a second alert replaces the first, and each is shown once', async () => {
  await launchAndTurnOn();
  expect(mockPhone.task).toEqual({ minimumInterval: 15 });
  expect(mockPhone.tray.get('breaking')).toMatchObject({
    content: { title: 'Officials confirm flood', body: 'Two ports have closed.' },
    trigger: Platform.OS === 'android' ? { channelId: 'breaking' } : null,
  });
  expect(Object.keys(mockPhone.channels)).toEqual(Platform.OS === 'android' ? ['breaking'] : []);
  expect(await mockPhone.handler.handleNotification()).toMatchObject({ shouldShowBanner: true });

  serverAlert = alertAbout('storm');
  await wait(59);
  expect(titles()).toEqual(['Officials confirm flood']);
  await wait(90);
  expect(titles()).toEqual(['Officials confirm storm']);
  expect(mockPhone.shown).toBe(2);

  serverAlert = null;
  await wait(1);
  expect(titles()).toEqual([]);
});

test('a reworded alert is silent, and its new words are owed a correction like the first', async () => {
  await launchAndTurnOn();
  const previous = 'Three ports have closed.';
  serverAlert = { ...serverAlert, fact: previous };
  await wait(1);
  expect(mockPhone.tray.get('breaking').content).toMatchObject({ body: previous, sound: false });

  const corrections = [{ previous, current: null }];
  const corrected = { ...storyOf(alertAbout('flood')), corrections };
  expect(require('@/stores/seenLines').correctionsOwed(corrected)).toEqual(corrections);
});

test('the task works with no screen, outlasts a lost reply, and repeats nothing after a restart', async () => {
  serverAlert = 'unreachable';
  await launchAndTurnOn();
  launch();
  expect(await mockPhone.runTask()).toBe('failed');

  serverAlert = alertAbout('flood');
  const { testServer } = launch();
  expect(await mockPhone.runTask()).toBe('success');
  expect(titles()).toEqual(['Officials confirm flood']);
  expect(testServer.requests('GET /stories')).toHaveLength(1);
  expect(testServer.requests('GET /briefs')).toHaveLength(1);

  await wait(120);
  launch();
  expect(await mockPhone.runTask()).toBe('success');
  expect(mockPhone.shown).toBe(1);
});

test('no check is made until the server has the latest mutes', async () => {
  const { testServer, addMute } = await launchAndTurnOn();
  testServer.on('POST /profile', () => ({ status: 503 }));
  addMute({ kind: 'keyword', value: 'storm' });
  await wait(3);
  expect(testServer.requests('POST /alerts/check')).toHaveLength(1);
});

test('a tap opens the story once, from a cold start too', async () => {
  await launchAndTurnOn();
  const tap = { notification: { request: mockPhone.tray.get('breaking') } };
  mockPhone.lastTap = tap;
  const { channel } = launch();
  const opened = jest.fn();
  channel.onReceive(opened)();
  channel.onReceive(opened);
  expect(opened.mock.calls).toEqual([[serverAlert]]);
  mockPhone.tap(tap);
  expect(opened).toHaveBeenCalledTimes(2);
});

test('a denied permission leaves the switch off', async () => {
  mockPhone.granted = false;
  const { usePreferences, useAlertState } = await launchAndTurnOn();
  expect(usePreferences.getState().alertsOn).toBe(false);
  expect(useAlertState.getState().isPermissionDenied).toBe(true);
  expect(mockPhone.task).toBeNull();
});

test('a revoked permission turns the switch off and stops the task, with no prompt', async () => {
  const { usePreferences, useAlertState } = await launchAndTurnOn();
  if (Platform.OS === 'android') mockPhone.channels.breaking.importance = 2;
  else mockPhone.granted = false;
  await mockPhone.runTask();
  expect(usePreferences.getState().alertsOn).toBe(false);
  expect(useAlertState.getState().isPermissionDenied).toBe(true);
  expect(mockPhone).toMatchObject({ task: null, prompts: 1 });
});

test('a reset stops the checks and the task, and clears the notification', async () => {
  const { testServer } = await launchAndTurnOn();
  await require('@/services/reset').resetEverything();
  await wait(5);
  expect(titles()).toEqual([]);
  expect(mockPhone.task).toBeNull();
  expect(testServer.requests('POST /alerts/check')).toHaveLength(1);
});

test('a server that has lost the profile gets it again, and alerts at the same check', async () => {
  const alert = serverAlert;
  serverAlert = null;
  const { testServer } = await launchAndTurnOn();
  serverAlert = alert;
  const lost = { status: 404, body: { error: { code: 'profile_missing', message: 'Gone.' } } };
  testServer.on('POST /alerts/check', () =>
    testServer.requests('POST /profile').length > 1 ? { body: { alert } } : lost
  );
  await wait(1);
  expect(titles()).toEqual(['Officials confirm flood']);
});

test('the profile is sent again each hour, in case the server holds an older one', async () => {
  const { testServer } = await launchAndTurnOn();
  await wait(125);
  expect(testServer.requests('POST /profile')).toHaveLength(3);
});

test('an alert’s story is saved once, with its new fact, and is there after a restart', async () => {
  const { testServer } = await launchAndTurnOn();
  await wait(61);
  expect(testServer.requests('GET /stories')).toHaveLength(1);
  serverAlert = { ...serverAlert, id: 'again', fact: 'The ports have reopened.' };
  await wait(1);

  launch();
  await require('@/services/timeline/restore').restoreTimeline();
  const [story] = require('@/services/timeline').cachedStories();
  expect(story.facts).toContain('The ports have reopened.');
});

test.each([
  ['keyword', 'floods', []],
  ['keyword', 'water', []],
  ['category', 'disaster', []],
  ['publisher', 'Meridian Wire', []],
  ['keyword', 'storm', ['Officials confirm flood']],
])('muting the %s %s, with the server away, leaves %j', async (kind, value, left) => {
  const { addMute, testServer } = await launchAndTurnOn();
  testServer.on('POST /profile', () => 'unreachable');
  addMute({ kind, value });
  await wait(0);
  expect(titles()).toEqual(left);
});
