import { DAY_MS } from '@evenbrief/core/contract/time';
import { sampleStory } from '@evenbrief/dev/testing/sampleStory';

import { expect, test } from './support/fixtures.ts';
import { goBack, tap } from './support/taps.ts';
import { beforeNoon, NOON } from './support/timeline.ts';

import type { Page } from '@playwright/test';

const QUAKE = 'Earthquake cuts power to 640,000 homes';
const TRAM = 'Zürich opens a tram line with 18 stops';

const results = (page: Page) => page.getByTestId('search-screen').getByTestId('row-headline');
const type = (page: Page, query: string) => page.getByLabel('Search saved stories').fill(query);

test.beforeEach(async ({ page, backend }) => {
  await page.clock.install({ time: NOON });
  await backend.publish({ id: 'tram', headline: TRAM, publishedAt: beforeNoon(3) });
  await backend.publish({
    id: 'quake',
    headline: QUAKE,
    facts: ['The ground rose 1.8 metres.', 'Nobody was hurt.'],
    category: 'disaster',
    publishedAt: beforeNoon(0),
  });
  await page.goto('/');
  await page.waitForFunction((text) => JSON.stringify(localStorage).includes(text), TRAM);
  await tap(page, 'Search');
});

test('search reads word forms and figures, and says how far back it looked', async ({ page }) => {
  const date = new Date(NOON - 3 * DAY_MS).toLocaleDateString('en-US', {
    day: 'numeric',
    month: 'long',
    timeZone: 'UTC',
  });
  for (const [query, found] of Object.entries({
    earthquakes: QUAKE,
    ' TRAM zur': TRAM,
    '640000': QUAKE,
    '18': TRAM,
    '1.8': QUAKE,
  })) {
    await type(page, 'zurich ferry');
    await expect(page.getByText('No matches')).toBeVisible();
    await type(page, query);
    await expect(results(page)).toHaveText([found]);
  }
  await expect(page.getByTestId('search-summary')).toHaveText(`1 story · Looking back to ${date}`);
});

test('neither searching nor reading a result reaches the server', async ({ page }) => {
  const addresses: string[] = [];
  page.on('request', (request) => addresses.push(request.url()));
  await type(page, 'zurich');
  await results(page).click();
  await expect(page.getByTestId('story-headline')).toHaveText(TRAM);
  expect(addresses.filter((address) => /tram|zur/i.test(address))).toEqual([]);
});

test('a result leads to its thread', async ({ page }) => {
  const thread = { id: 'maravu', title: 'Maravu earthquake' };
  await page.route(/\/(stories\?|threads\/)/, async (route) => {
    const headers = { 'access-control-allow-origin': '*' };
    const stories = [
      sampleStory({ id: 'quake', headline: QUAKE, publishedAt: beforeNoon(0), thread }),
    ];
    await route.fulfill({ headers, json: { ...thread, stories, olderDay: null } });
  });
  await page.reload();
  await type(page, 'maravu');
  await page.getByTestId('search-screen').getByTestId('thread-link').click();
  await expect(page).toHaveURL(/\/thread\/maravu/);
});

test('a match that is muted is not called missing', async ({ page }) => {
  await type(page, 'zurich');
  await results(page).click();
  await tap(page, /^Mute.*Harbour Times/);
  await page.waitForTimeout(500);
  await tap(page, /^Mute.*Meridian Wire/);
  await goBack(page);
  await expect(page.getByTestId('search-screen').getByText('Hidden by your mutes')).toBeVisible();
});
