import { hashDeviceId } from '@evenbrief/server/storage/profiles';
import { profiles } from '@evenbrief/server/storage/schema/profiles';

import { expect, FAILED_REQUEST, test } from './support/fixtures.ts';
import { addCity, addTopic, saveKey } from './support/personal.ts';
import { doubleTap, goBack, tap } from './support/taps.ts';

import type { Backend } from './support/backend.ts';
import type { Page } from '@playwright/test';

const BRIDGE = 'Calder Bridge reopens after repairs';
const MATCH = {
  id: 'final',
  category: 'sports' as const,
  headline: 'Rovers win the county final',
  facts: ['Rovers won the county final 2-1.', 'The match drew 8,000 people.'],
  publishers: ['Touchline'],
};

const savedProfiles = (backend: Backend) => backend.db.select().from(profiles);
const headlines = (page: Page) => page.getByTestId('card-headline').filter({ visible: true });

async function nextRegisteredId(page: Page, other?: string): Promise<string> {
  const request = await page.waitForRequest(
    (sent) =>
      sent.method() === 'POST' &&
      sent.url().endsWith('/profile') &&
      sent.headers()['x-device-id'] !== other
  );
  return request.headers()['x-device-id'];
}

test('check 5: a muted category stays hidden after a refresh', async ({ page, backend }) => {
  await backend.publish();
  await backend.publish(MATCH);
  await page.goto('/');
  await expect(headlines(page)).toHaveCount(2);

  await tap(page, 'Settings', /^Topics/);
  await page.getByRole('checkbox', { name: 'Mute Sports' }).check();
  await goBack(page);
  await tap(page, 'Close settings');
  await expect(headlines(page)).toHaveText([BRIDGE]);

  await expect
    .poll(() => savedProfiles(backend))
    .toMatchObject([{ mutes: [{ kind: 'category', value: 'sports' }] }]);
  await backend.publish({ ...MATCH, id: 'replay', headline: 'Rovers name a new captain' });
  await backend.publish({ id: 'ferry', headline: 'Ferry service resumes' });
  await tap(page, /Refresh$/);
  await expect(headlines(page)).toHaveCount(2);
  await expect(headlines(page).filter({ hasText: 'Rovers' })).toHaveCount(0);

  await test.step('an unmute brings the stories back with no refresh', async () => {
    await tap(page, 'Settings', 'Mutes, 1', 'Unmute Sports');
    await goBack(page);
    await tap(page, 'Close settings');
    await expect(headlines(page).filter({ hasText: 'Rovers' })).toHaveCount(2);
  });
});

test('check 12: a reset empties everything and makes a new identifier', async ({
  page,
  backend,
}) => {
  const [oldId] = await Promise.all([nextRegisteredId(page), page.goto('/')]);
  await tap(page, 'Settings', /^AI Key/);
  await saveKey(page);
  await goBack(page);
  await tap(page, /^Cities/);
  await addCity(page, 'Leeds');
  await goBack(page);
  await tap(page, /^Topics/);
  await addTopic(page, 'beekeeping');
  await page.getByRole('checkbox', { name: 'Mute Celebrity' }).check();
  await goBack(page);

  const stored = async () => JSON.stringify(await page.context().storageState({ indexedDB: true }));
  const personal = [oldId, 'Leeds', 'beekeeping', 'celebrity', 'test-key-valid'];
  await tap(page, 'Reset identifier', 'Cancel');
  await expect(page.getByRole('button', { name: /^(Cities|Topics|Mutes), 1$/ })).toHaveCount(3);
  await expect
    .poll(() => savedProfiles(backend))
    .toMatchObject([{ deviceHash: hashDeviceId(oldId), mutes: [{ value: 'celebrity' }] }]);
  for (const trace of personal) expect(await stored()).toContain(trace);

  const [newId] = await Promise.all([
    nextRegisteredId(page, oldId),
    tap(page, 'Reset identifier', 'Reset'),
  ]);
  await expect(page.getByRole('button', { name: /^(Cities|Topics|Mutes), None$/ })).toHaveCount(3);
  await expect(page.getByRole('button', { name: 'AI Key, Not set' })).toBeVisible();
  await expect
    .poll(() => savedProfiles(backend))
    .toMatchObject([{ deviceHash: hashDeviceId(newId), mutes: [], topics: [] }]);
  for (const trace of personal) await expect.poll(stored).not.toContain(trace);

  await page.reload();
  await tap(page, 'Settings');
  await expect(page.getByText(`identifier ending in ${newId.slice(-6)}`)).toBeVisible();
});

test('a keyword mute and its unmute can each be undone', async ({ page, backend }) => {
  await backend.publish();
  await backend.publish(MATCH);
  await page.goto('/mutes');
  const field = page.getByLabel('Keyword to mute');
  const rows = page.getByTestId('mute-row');

  await field.fill('bridge');
  await field.press('Enter');
  await expect(rows).toHaveText([/“bridge”/]);
  await tap(page, 'Undo');
  await expect(rows).toHaveCount(0);

  await field.fill(' County  FINAL ');
  await tap(page, 'Mute keyword', 'Unmute “County FINAL”');
  await expect(rows).toHaveCount(0);
  await tap(page, 'Undo');
  await expect(rows).toHaveText([/“County FINAL”/]);

  await goBack(page);
  await expect(headlines(page)).toHaveText([BRIDGE]);
});

test('a typed list becomes its keywords, and a category’s name offers the category', async ({
  page,
  backend,
}) => {
  await backend.publish();
  await backend.publish(MATCH);
  await backend.publish({
    id: 'ferry',
    headline: 'Ferry service resumes',
    facts: ['It sailed.', 'It docked.'],
  });
  await page.goto('/mutes');
  const field = page.getByLabel('Keyword to mute');

  await field.fill('.');
  await field.press('Enter');
  await expect(page.getByText(/^Enter a word or phrase/)).toBeVisible();
  await field.fill('"bridges", sports');
  await field.press('Enter');
  await tap(page, 'Mute all of Sports');
  await expect(page.getByTestId('mute-row')).toHaveText([/“sports”/, /“bridges”/, /Sports/]);
  await goBack(page);
  await expect(headlines(page)).toHaveText(['Ferry service resumes']);
});

test('a double-tap removes one row, and Undo brings it back', async ({ page }) => {
  await page.goto('/mutes');
  await page.getByLabel('Keyword to mute').fill('tuna, floods, chess');
  await page.keyboard.press('Enter');
  await doubleTap(page.getByRole('button', { name: 'Unmute “chess”' }));
  await expect(page.getByTestId('mute-row')).toHaveText([/floods/, /tuna/]);
  await tap(page, 'Undo');
  await expect(page.getByTestId('mute-row')).toHaveCount(3);

  await page.goto('/topics');
  await addTopic(page, 'beekeeping');
  await addTopic(page, 'rowing');
  await doubleTap(page.getByRole('button', { name: /^Remove/ }).first());
  await expect(page.getByTestId('feed-row')).toHaveCount(1);
});

test('About leads to the operator and the privacy page', async ({ page }) => {
  await page.goto('/about');
  await expect(page.getByRole('link', { name: /^Privacy policy, news.example/ })).toBeVisible();
  await page.getByRole('link', { name: 'Contact us, desk@news.example' }).click();
  await expect(page.getByTestId('toast')).toContainText('starts an email');
});

test('a publisher is found and muted in the picker', async ({ page, backend }) => {
  const [{ name }] = backend.server.context.catalog;
  await page.goto('/mutes');
  await tap(page, 'Mute publishers');
  await page.getByLabel('Search publishers').fill(name.toUpperCase());
  await tap(page, `Mute ${name}`);
  await goBack(page);

  await expect(page.getByRole('button', { name: `Unmute ${name}` })).toBeVisible();
  await expect
    .poll(() => savedProfiles(backend))
    .toMatchObject([{ mutes: [{ kind: 'publisher', value: name }] }]);
});

test.describe('on a first launch with no connection', () => {
  test.use({ expectedConsole: FAILED_REQUEST });

  test('Settings works, and its choices reach the server later', async ({
    page,
    backend,
    context,
  }) => {
    await context.route(`${backend.apiUrl}/**`, (route) => route.abort());
    await page.goto('/');
    await tap(page, 'Settings');
    await context.setOffline(true);
    await context.unrouteAll();

    const sheet = page.getByRole('dialog', { name: 'Settings' });
    await sheet.getByRole('radio', { name: 'National' }).check();
    await sheet.getByRole('radio', { name: 'Dark' }).check();
    await tap(page, 'Country, United States');
    await page.getByLabel('Search countries').fill('turkiye');
    await page.getByRole('radio', { name: 'Türkiye' }).click();
    await expect(sheet.getByRole('button', { name: 'Country, Türkiye' })).toBeVisible();

    await context.setOffline(false);
    await expect(sheet).toContainText('There is no national news for Türkiye yet');
    await expect
      .poll(() => savedProfiles(backend))
      .toMatchObject([{ scope: 'national', country: 'TR', theme: 'dark' }]);
  });
});
