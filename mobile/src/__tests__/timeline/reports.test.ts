import { onlineManager } from '@tanstack/react-query';

import { sendReport, startSendingReports } from '@/services/reports';
import { resetEverything } from '@/services/reset';

import { testServer } from '../support/testServer';
import { freshInstall } from '../support/testServices';

const ROUTE = 'POST /stories/bridge/reports';
const report = { reason: 'wrong', fact: 1, factText: 'The repairs took 14 months.' } as const;

let stop: () => void;

async function reconnect() {
  onlineManager.setOnline(false);
  onlineManager.setOnline(true);
  await jest.advanceTimersByTimeAsync(100);
}

beforeEach(async () => {
  jest.useFakeTimers();
  await freshInstall();
  testServer.on(ROUTE, () => ({ status: 204 }));
  stop = startSendingReports();
});
afterEach(() => stop());

test('a report made twice offline is sent once, when the connection is back', async () => {
  onlineManager.setOnline(false);
  expect(await sendReport('bridge', report)).toBe('waiting');
  expect(await sendReport('bridge', report)).toBe('waiting');
  await reconnect();
  await reconnect();
  expect(testServer.requests(ROUTE).map(({ body }) => body)).toEqual([report]);
});

test.each([
  [{ status: 204 }, 'sent', 1],
  [{ status: 404 }, 'refused', 1],
  [{ status: 429 }, 'waiting', 2],
  [{ status: 503 }, 'waiting', 2],
  ['unreachable', 'waiting', 2],
])('after %j a report is %s', async (reply, outcome, requests) => {
  testServer.on(ROUTE, () => reply);
  expect(await sendReport('bridge', report)).toBe(outcome);
  await reconnect();
  expect(testServer.requests(ROUTE)).toHaveLength(requests);
});

test('a reset discards the reports that wait', async () => {
  onlineManager.setOnline(false);
  await sendReport('bridge', report);
  await resetEverything();
  await reconnect();
  expect(testServer.requests(ROUTE)).toEqual([]);
});
