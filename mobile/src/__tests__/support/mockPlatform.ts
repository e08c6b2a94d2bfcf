jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => require('node:crypto').randomUUID(),
}));

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageTag: 'en-US', regionCode: 'US' }]),
  getCalendars: jest.fn(() => [{ timeZone: 'UTC', uses24hourClock: false }]),
}));

jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: true })),
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
}));

// expo-audio throws on import without its native module. Tests that play bring their own mock.
jest.mock('expo-audio', () => ({}));

// The router's test library swaps in a Reanimated mock that the bottom sheet cannot run on.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

globalThis.requestIdleCallback = (callback) => setTimeout(callback);
globalThis.cancelIdleCallback = (handle) => clearTimeout(handle);

require('axios').defaults.adapter = require('./testServer').testAdapter;
