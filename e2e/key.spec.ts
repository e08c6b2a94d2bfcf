import { NEWER_MODEL_NAME, TEST_KEYS } from '@evenbrief/dev/modelService/testKeys';

import { expect, FAILED_REQUEST, test } from './support/fixtures.ts';
import { storeLocalNews } from './support/localNews.ts';
import { addCity, addTopic, feedRow, saveKey, submitKey } from './support/personal.ts';
import { tap } from './support/taps.ts';

test.use({ expectedConsole: FAILED_REQUEST });

test.beforeEach(({ backend }) => storeLocalNews(backend));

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
  await page.getByLabel('Model', { exact: true }).fill('large');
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

  const limited = 'over-its-minute';
  backend.modelService.behaveAs(limited, TEST_KEYS.minuteQuota);
  await submitKey(page, limited);
  await expect(status).toContainText('Quota exceeded');
  await expect(page.getByText('Global and national news are not affected')).toBeVisible();

  await test.step('waiting proves nothing, and only a call that succeeds does', async () => {
    const { calls, behaveAs } = backend.modelService;
    const before = calls.length;
    await page.clock.fastForward('00:21');
    await expect.poll(() => calls.length).toBe(before + 1);
    await expect(status).toContainText('Quota exceeded');
    behaveAs(limited, TEST_KEYS.valid);
    await expect(async () => {
      await page.clock.fastForward('00:21');
      await expect(status).toContainText('Your key is valid', { timeout: 1000 });
    }).toPass();
  });
});

test('a working key outlives a bad one, and each statement names its key', async ({
  page,
  setOffline,
}) => {
  const [status, notice] = [page.getByTestId('key-status'), page.getByTestId('failed-check')];
  await page.goto('/key-setup');
  await saveKey(page);
  await tap(page, 'Change key or service');
  for (const [key, words] of [
    ['a-mistyped-key-9x2f', /ending in 9x2f is invalid.*copied all of it/s],
    [TEST_KEYS.errorInside200, /ending in -200 could not be checked/],
    [TEST_KEYS.dayQuota, /ending in -day is over its quota/],
    [TEST_KEYS.noCredit, /Waiting will not help. Add credit/],
    [TEST_KEYS.wrongRegion, /is invalid.*does not serve your region/s],
  ] as const) {
    await submitKey(page, key);
    await expect(notice).toContainText(words);
    await expect(notice).toContainText('Your saved key is unchanged');
    await expect(status).toContainText('Saved key ending in alidYour key is valid');
  }
  await setOffline(true);
  await submitKey(page, 'another-key-7777');
  await expect(notice).toContainText('You are offline');
  await expect(page.getByText('ERR_')).toHaveCount(0);
});

test('a saved key that waiting will not mend says what to do', async ({ page }) => {
  const status = page.getByTestId('key-status');
  await page.goto('/key-setup');
  await submitKey(page, TEST_KEYS.zeroQuota);
  await expect(status).toContainText(/No allowance for this model.*Waiting will not help/);
  await tap(page, 'Remove key');
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await submitKey(page, TEST_KEYS.wrongRegion);
  await expect(status).toContainText(/This key is invalid.*does not serve your region/);
});

test('when the model is retired, the reader picks another from the service’s list', async ({
  page,
  backend,
}) => {
  const key = 'outlives-its-model';
  backend.modelService.behaveAs(key, TEST_KEYS.valid);
  await page.goto('/key-setup');
  await saveKey(page, key);
  backend.modelService.behaveAs(key, TEST_KEYS.retiredModel);
  await tap(page, 'Follow a topic');
  await addTopic(page, 'beekeeping');
  const prompt = page.getByTestId('key-prompt');
  await expect(prompt).toContainText('This model is not offered');
  await prompt.getByRole('button').click();
  await tap(page, 'Choose a model');
  await expect(page.getByRole('radio')).toHaveText([NEWER_MODEL_NAME]);
  await page.getByRole('radio').click();
  await expect(page.getByTestId('key-status')).toContainText('Your key is valid');
  await tap(page, 'Follow a topic');
  await expect(feedRow(page, 'beekeeping')).toContainText('1 story');
  expect(backend.modelService.calls.at(-1)?.body.model).toBe(NEWER_MODEL_NAME);
});
