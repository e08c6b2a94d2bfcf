import { healthSchema } from '@evenbrief/core/contract/status';
import { onlineManager } from '@tanstack/react-query';

import { request } from '@/services/api';
import { restartSession } from '@/services/session';
import { usePreferences } from '@/stores/preferences';

import { testServer } from '../support/testServer';
import { freshInstall } from '../support/testServices';

const askForHealth = () =>
  request({ path: '/health', schema: healthSchema }).catch((error) => error);

async function secondsOfEachAttempt() {
  await jest.advanceTimersByTimeAsync(120_000);
  const attempts = testServer.requests('GET /health');
  return attempts.map(({ at }) => (at - attempts[0].at) / 1000);
}

beforeEach(async () => {
  jest.useFakeTimers();
  await freshInstall();
});

test('every request carries the identifier', async () => {
  await askForHealth();
  const [{ headers }] = testServer.requests('GET /health');
  expect(headers['x-device-id']).toBe(usePreferences.getState().deviceId);
});

test.each(['unreachable', { status: 503 }] as const)(
  '%j is retried after 2, 4 and 8 s',
  async (reply) => {
    testServer.on('GET /health', () => reply);
    const outcome = askForHealth();
    expect(await secondsOfEachAttempt()).toEqual([0, 2, 6, 14]);
    expect(await outcome).toMatchObject({ kind: 'unreachable' });
  }
);

test('a call that takes over 8 s is given up and tried again', async () => {
  testServer.on('GET /health', () => 'silent');
  void askForHealth();
  expect((await secondsOfEachAttempt())[1]).toBe(8 + 2);
});

test.each([
  [
    {
      status: 429,
      retryAfter: '3600',
      body: { error: { code: 'too_many', message: 'Slow down.' } },
    },
    { kind: 'refused', code: 'too_many' },
  ],
  [{ body: '<html>Sign in to the Wi-Fi</html>' }, { kind: 'invalid' }],
])('%j fails at once', async (reply, failure) => {
  testServer.on('GET /health', () => reply);
  expect(await askForHealth()).toMatchObject(failure);
  expect(await secondsOfEachAttempt()).toEqual([0]);
});

test('a short rate limit is waited out', async () => {
  const health = { status: 'ok', lastIngestAt: null, idle: true };
  const replies = [{ status: 429, retryAfter: '25' }, { body: health }];
  testServer.on('GET /health', () => replies.shift());
  const outcome = askForHealth();
  expect(await secondsOfEachAttempt()).toEqual([0, 25]);
  expect(await outcome).toMatchObject(health);
});

test('nothing is retried offline', async () => {
  testServer.on('GET /health', () => 'unreachable');
  onlineManager.setOnline(false);
  void askForHealth();
  expect(await secondsOfEachAttempt()).toEqual([0]);
});

test('a reset ends the retries', async () => {
  testServer.on('GET /health', () => 'unreachable');
  const outcome = askForHealth();
  await jest.advanceTimersByTimeAsync(3000);
  restartSession();
  expect(await secondsOfEachAttempt()).toEqual([0, 2]);
  expect(await outcome).toMatchObject({ kind: 'cancelled' });
});
