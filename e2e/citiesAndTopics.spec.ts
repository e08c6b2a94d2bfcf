import { DAY_MS } from '@evenbrief/core/contract/time';
import { TEST_KEYS } from '@evenbrief/dev/modelService/testKeys';
import { insertArticles } from '@evenbrief/dev/testing/insertArticles';

import { expect, FAILED_REQUEST, test } from './support/fixtures.ts';
import { HIVES, LIBRARY, storeLocalNews } from './support/localNews.ts';
import { addCity, addTopic, feedRow, openSetting, saveKey, submitKey } from './support/personal.ts';
import { tap } from './support/taps.ts';

import type { Page } from '@playwright/test';

function recordHeadlineRequests(page: Page): string[] {
  const urls: string[] = [];
  page.on('request', (request) => request.url().includes('/headlines') && urls.push(request.url()));
  return urls;
}

test.use({ expectedConsole: FAILED_REQUEST });

test.beforeEach(({ backend }) => storeLocalNews(backend));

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
  for (const key of [TEST_KEYS.unauthorized, TEST_KEYS.badKeyBody, TEST_KEYS.forbidden]) {
    await submitKey(page, key);
    await expect(page.getByText('The service refused this key.')).toBeVisible();
    await expect(page.getByTestId('key-status')).toContainText(
      new RegExp(`ending in ${key.slice(-4)}This key is invalid.*Reason: \\w`)
    );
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

test('a city’s page has its stories and other headlines, and says when mutes hide them', async ({
  page,
  context,
  backend,
}) => {
  const tram = { ...LIBRARY, title: 'Tram works begin in Leeds', text: '' };
  const url = 'https://aire.example/tram';
  await insertArticles(backend.db, [{ ...tram, url }]);
  await context.route(url, (route) => route.fulfill({ body: 'The article' }));
  await page.goto('/key-setup');
  await saveKey(page);
  await tap(page, 'Add a city');
  await addCity(page, 'Leeds, UK');
  await expect(feedRow(page, 'Leeds')).toContainText('1 story');

  await tap(page, 'Remove Leeds', 'Undo');
  await expect(feedRow(page, 'Leeds')).toContainText('1 story');
  await page.getByTestId('open-feed').click();
  await expect(page.getByTestId('feed-summary')).toContainText('1 story · Updated');
  await expect(page.getByTestId('feed').getByTestId('row-headline')).toHaveText([LIBRARY.title]);
  await expect(page.getByText('the publishers’ own words')).toBeVisible();
  await expect(page.getByTestId('other-headline')).toHaveText([new RegExp(tram.title)]);
  const opened = context.waitForEvent('page');
  await page.getByTestId('other-headline').click();
  await expect(await opened).toHaveURL(url);

  const address = page.url();
  await page.goto('/mutes');
  await page.getByRole('textbox').fill('Leeds');
  await page.getByRole('textbox').press('Enter');
  await expect(page.getByRole('textbox')).toHaveValue('');
  await page.goto(address);
  await expect(page.getByText('your mutes hide all of it')).toBeVisible();
  await expect(page.getByTestId('feed-summary')).toContainText('Hidden by your mutes');
});

test('a page says when its city has no publisher, and a list is several topics', async ({
  page,
}) => {
  await page.goto('/cities');
  await addCity(page, 'Ft.Worth');
  await page.getByTestId('open-feed').click();
  await expect(page.getByText('No publisher in Fort Worth is covered')).toBeVisible();
  await expect(page.getByText('Nothing this week')).toBeVisible();

  await page.goto('/topics');
  await page.getByRole('textbox', { name: 'Follow a topic' }).fill('chess, beekeeping');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('feed-row')).toHaveText([/^beekeeping/, /^chess/]);
  await page.getByTestId('open-feed').first().click();
  await expect(page.getByTestId('other-headline')).toHaveText([new RegExp(HIVES.title)]);
});

test('city search never shows an earlier query’s places, and says when it is offline', async ({
  page,
  setOffline,
}) => {
  const [search, results] = [page.getByLabel('Search for a city'), page.getByTestId('city-result')];
  await page.goto('/cities');
  await search.fill('Leeds');
  await expect(results.first()).toContainText('Leeds');
  const slow = Promise.withResolvers<undefined>();
  await page.route('**/cities?q=York', (route) => slow.promise.then(() => route.continue()));
  const asked = page.waitForRequest('**/cities?q=York');
  await search.fill('York');
  await asked;
  await expect(results).toHaveCount(0);
  slow.resolve(undefined);
  await expect(results.first()).toContainText('York');

  await setOffline(true);
  await search.fill('Bath');
  await expect(page.getByText('Searching for a city needs a connection.')).toBeVisible();
});

test('a city’s only story is under Local when it is nearly a week old', async ({
  page,
  backend,
}) => {
  const daysAgo = (days: number) => new Date(Date.now() - days * DAY_MS);
  await backend.db.execute('delete from articles');
  await insertArticles(backend.db, [{ ...LIBRARY, publishedAt: daysAgo(6.99) }]);
  for (let day = 1; day <= 8; day++)
    await backend.publish({ id: `day-${day}`, publishedAt: daysAgo(day).toISOString() });
  await page.goto('/key-setup');
  await saveKey(page);
  await tap(page, 'Add a city');
  await addCity(page, 'Leeds, UK');
  await expect(feedRow(page, 'Leeds')).toContainText('1 story');
  await page.goto('/');
  await page.getByTestId('chip-local').click();
  await expect(page.getByText(LIBRARY.title)).toBeVisible();
});
