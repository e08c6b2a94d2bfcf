import { TEST_KEYS } from '@evenbrief/dev/modelService/testKeys';
import { insertArticles } from '@evenbrief/dev/testing/insertArticles';

import { expect, FAILED_REQUEST, test } from './support/fixtures.ts';
import { addCity, addTopic, feedRow, openSetting, saveKey, submitKey } from './support/personal.ts';
import { tap } from './support/taps.ts';

import type { Page } from '@playwright/test';

const LIBRARY = {
  title: 'Leeds opens a library in Armley',
  text: 'A public library opened in Leeds on Monday. The building holds 40,000 books and cost £6 million.',
  publisher: 'Aire Valley Post',
  publisherCountry: 'GB',
  url: 'https://aire.example/library',
};
const HIVES = {
  title: 'Beekeeping course doubles its intake',
  text: 'Alder College enrolled 84 students in its beekeeping course. The college bought 30 hives in March.',
};

function recordHeadlineRequests(page: Page): string[] {
  const urls: string[] = [];
  page.on('request', (request) => request.url().includes('/headlines') && urls.push(request.url()));
  return urls;
}

test.use({ expectedConsole: FAILED_REQUEST });

test.beforeEach(async ({ backend }) => {
  await backend.db.execute('delete from articles');
  await insertArticles(backend.db, [LIBRARY, HIVES]);
  await backend.publish();
});

test('check 7: without a key, Cities asks for one, and global news still loads', async ({
  page,
}) => {
  await page.goto('/');
  await expect(page.getByTestId('story-card')).toHaveCount(1);
  await openSetting(page, 'Cities');
  await expect(page.getByTestId('key-prompt')).toContainText('Needs your key');
  await page.getByRole('button', { name: 'Set up key' }).click();
  await expect(page.getByTestId('key-status')).toContainText('No key yet');
});

test('check 8: an invalid key shows as invalid, and no local stories are fetched', async ({
  page,
  backend,
}) => {
  const fetched = recordHeadlineRequests(page);
  await page.goto('/cities');
  await addCity(page, 'Leeds');
  await page.getByRole('button', { name: 'Set up key' }).click();

  const callsBefore = backend.modelService.calls.length;
  for (const key of [TEST_KEYS.unauthorized, TEST_KEYS.forbidden, TEST_KEYS.badKeyBody]) {
    await submitKey(page, key);
    await expect(page.getByText('The service refused this key.')).toBeVisible();
    await expect(page.getByTestId('key-status')).toContainText(/This key is invalid.*Reason: \w/);
  }

  await page.goto('/');
  await page.getByTestId('update-status').click();
  await page.getByTestId('chip-local').click();
  await expect(page.getByText('Needs your key')).toBeVisible();
  expect(fetched).toEqual([]);
  expect(backend.modelService.calls).toHaveLength(callsBefore + 3);
});

test('check 9: with a valid key, a city’s stories carry its tag and link to their sources', async ({
  page,
  context,
}) => {
  const fetched = recordHeadlineRequests(page);
  await context.route(LIBRARY.url, (route) => route.fulfill({ body: 'The article' }));
  await page.clock.install();
  await page.goto('/key-setup');
  await saveKey(page, `  ${TEST_KEYS.valid} `);
  await page.getByRole('button', { name: 'Add a city' }).click();
  await addCity(page, 'leeds, uk');
  await expect(feedRow(page, 'Leeds')).toContainText('1 story · Updated');

  await page.goto('/');
  await page.getByTestId('update-status').click();
  await page.getByTestId('chip-local').click();
  await expect(page.getByTestId('card-headline')).toHaveText([LIBRARY.title]);
  await expect(page.getByTestId('story-tag')).toHaveText(['Leeds']);

  await test.step('the 30-minute rule survives the restart', async () => {
    expect(fetched).toHaveLength(1);
    await page.clock.fastForward('30:00');
    await page.getByTestId('update-status').click();
    await expect.poll(() => fetched.length).toBe(2);
  });

  await page.getByTestId('story-card').click();
  const opened = context.waitForEvent('page');
  await page.getByTestId('source-link').click();
  await expect(await opened).toHaveURL(LIBRARY.url);
});

test('the key goes to the model service alone, and into no log, error or ordinary storage', async ({
  page,
  context,
  backend,
}) => {
  const key = 'private-7f3a91c2d8';
  const requests: { url: string; whole: string }[] = [];
  const elsewhere: string[] = [];
  context.on('console', (message) => elsewhere.push(message.text()));
  context.on('request', (request) => {
    const parts = { url: request.url(), body: request.postData(), headers: request.headers() };
    requests.push({ url: request.url(), whole: JSON.stringify(parts) });
  });

  backend.modelService.behaveAs(key, TEST_KEYS.valid);
  await page.goto('/key-setup');
  await saveKey(page, key);
  await page.getByRole('button', { name: 'Follow a topic' }).click();
  await addTopic(page, 'beekeeping');
  await expect(feedRow(page, 'beekeeping')).toContainText('1 story');

  // Some services quote the key in their refusal.
  await context.route(`${backend.modelUrl}/**`, (route) =>
    route.fulfill({ status: 401, json: { error: { message: `Revoked key: ${key}` } } })
  );
  await page.goto('/cities');
  await addCity(page, 'Leeds');
  await page.getByTestId('back').click();
  await page.getByRole('button', { name: 'Fix key' }).click();
  await expect(page.getByTestId('key-status')).toContainText('Revoked key');

  const storage = await page.evaluate(() =>
    JSON.stringify([localStorage, sessionStorage, document.cookie])
  );
  expect(storage).toContain('Revoked key');
  expect([...elsewhere, storage, await page.content()].join()).not.toContain(key);
  const carriers = requests.filter(({ whole }) => whole.includes(key));
  expect(new Set(carriers.map(({ url }) => url))).toEqual(
    new Set([`${backend.modelUrl}/chat/completions`])
  );

  const withKeychain = async () => JSON.stringify(await context.storageState({ indexedDB: true }));
  expect(await withKeychain()).toContain(key);
  await page.getByRole('button', { name: 'Remove key' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(page.getByTestId('key-status')).toContainText('No key yet');
  await expect.poll(withKeychain).not.toContain(key);
});

test('another service gets only a key that the reader pastes for it', async ({ page, context }) => {
  const received: (string | undefined)[] = [];
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await context.route('https://other.example/**', (route) => {
    received.push(route.request().headers().authorization);
    return route.fulfill({
      json: { choices: [{ finish_reason: 'stop', message: { content: 'OK' } }] },
    });
  });
  await page.goto('/key-setup');
  await saveKey(page);
  await tap(page, 'Change key or service', 'Use another service');
  await page.getByLabel('Service address').fill('https://other.example/v1/');
  await page.getByLabel('Model').fill('large');
  await tap(page, 'Validate');
  await expect(page.getByRole('alert')).toContainText('Paste a key for this address');

  await page.evaluate(() => navigator.clipboard.writeText(' second-key\n'));
  await tap(page, 'Paste');
  await expect(page.getByLabel('Your key', { exact: true })).toHaveValue('second-key');
  await tap(page, 'Validate');
  await expect(page.getByText('sent only to other.example')).toBeVisible();
  expect(received).toEqual(['Bearer second-key']);
});

test('Validate tells a timeout, a fault and a spent quota from a bad key', async ({
  page,
  backend,
}) => {
  const status = page.getByTestId('key-status');
  await page.clock.install();
  await page.goto('/key-setup');

  await submitKey(page, TEST_KEYS.timeout);
  await expect(status).toContainText('Checking your key');
  await expect.poll(() => backend.modelService.calls.at(-1)?.key).toBe(TEST_KEYS.timeout);
  await page.clock.fastForward('00:15');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await expect(status).toContainText('No key yet');

  await submitKey(page, TEST_KEYS.errorInside200);
  await expect(page.getByText('The service could not be reached.')).toBeVisible();
  await expect(status).toContainText('No key yet');

  await submitKey(page, TEST_KEYS.minuteQuota);
  await expect(status).toContainText('Quota exceeded');
  await expect(page.getByText('Global and national news are not affected')).toBeVisible();
  await page.clock.fastForward('02:00');
  await expect(status).toContainText('Your key is valid');

  await page.getByRole('button', { name: 'Change key or service' }).click();
  await submitKey(page, TEST_KEYS.dayQuota);
  await expect(status).toContainText('Quota exceeded');
  await page.clock.fastForward('30:00');
  await expect(status).toContainText('Quota exceeded');
  await page.clock.fastForward('24:00:00');
  await expect(status).toContainText('Your key is valid');
});

test('cut or invalid JSON fails a feed and shows no story, and fenced JSON is read', async ({
  page,
  backend,
}) => {
  const key = 'erratic-service';
  const row = feedRow(page, 'beekeeping');
  const failure = page.getByTestId('feed-failure');
  backend.modelService.behaveAs(key, TEST_KEYS.valid);
  await page.goto('/key-setup');
  await saveKey(page, key);
  await page.getByRole('button', { name: 'Follow a topic' }).click();

  backend.modelService.behaveAs(key, TEST_KEYS.invalidJson);
  await addTopic(page, 'beekeeping');
  await expect(row).toContainText('Update failed');
  const firstReason = await failure.innerText();

  backend.modelService.behaveAs(key, TEST_KEYS.cutJson);
  await page.clock.install();
  await failure.getByRole('button').click();
  await expect(failure).not.toHaveText(firstReason, { useInnerText: true });
  await expect(row).toContainText('Update failed');

  backend.modelService.behaveAs(key, TEST_KEYS.fencedJson);
  await page.clock.fastForward('02:00');
  await failure.getByRole('button').click();
  await expect(row).toContainText('1 story');
  await page.getByTestId('back').click();
  await page.getByTestId('chip-topic').click();
  await expect(page.getByTestId('card-headline')).toHaveText([HIVES.title]);
});

test('Topics refuses a bad, repeated or 21st topic, and needs no key to mute a category', async ({
  page,
}) => {
  await page.goto('/topics');
  const field = page.getByRole('textbox', { name: 'Follow a topic' });
  async function enter(text: string): Promise<void> {
    await field.fill(text);
    await field.press('Enter');
  }
  for (let number = 1; number <= 20; number++) {
    await enter(`Café ${number}`);
    await expect(field).toHaveValue('');
  }
  for (const [text, message] of [
    [' x ', 'Use 2 to 40 characters.'],
    ['?!', 'Use at least one letter or number.'],
    ['x'.repeat(41), 'Use 2 to 40 characters.'],
    [' CAFE  7', 'You already follow this topic.'],
    ['Chess', 'You can follow up to 20 topics.'],
  ] as const) {
    await enter(text);
    await expect(page.getByRole('alert')).toContainText(message);
  }
  await page.getByRole('button', { name: 'Remove Café 20' }).click();
  await addTopic(page, 'Chess');

  await page.getByTestId('category-mutes').getByText('Society').click();
  await page.getByTestId('back').click();
  await expect(page.getByTestId('update-status')).toBeVisible();
  await expect(page.getByTestId('story-card')).toHaveCount(0);
});
