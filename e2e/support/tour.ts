import { TEST_KEYS } from '@evenbrief/dev/modelService/testKeys';
import { expect } from '@playwright/test';

import { addCity, addTopic, saveKey, submitKey } from './personal.ts';
import { goBack, tap } from './taps.ts';

import type { Page } from '@playwright/test';

/** Called at each stop, once what it should show is on the screen. */
type Look = (stop: string) => Promise<void>;

const shown = (page: Page, testId: string) =>
  page.getByTestId(testId).filter({ visible: true }).first();
const said = (page: Page, text: string | RegExp) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
// In a browser, a modal takes its role only when it has faded in.
const asked = (page: Page, name: string) =>
  expect(page.getByRole('dialog', { name })).toBeVisible();

async function tourNews(page: Page, look: Look): Promise<void> {
  const play = shown(page, 'brief-play');
  await shown(page, 'story-card').waitFor();
  await play.waitFor();
  await look('timeline');

  await page.getByRole('radio', { name: 'Local' }).click();
  await said(page, 'Needs your key');
  await look('empty-chip');
  await page.getByRole('radio', { name: 'All' }).click();

  await shown(page, 'story-card').click();
  await shown(page, 'fact').click();
  await shown(page, 'passage').waitFor();
  await look('story');
  const [word = ''] = (await shown(page, 'story-headline').innerText()).split(' ');
  await goBack(page);

  await tap(page, 'Search');
  await page.getByLabel('Search saved stories').fill(word);
  await page.getByTestId('search-screen').getByTestId('story-row').first().waitFor();
  await look('search');
  await goBack(page);

  await play.click();
  await page.getByRole('button', { name: 'Pause', exact: true }).click();
  await look('player-bar');
  await shown(page, 'open-player').click();
  await tap(page, 'Next story');
  await said(page, '· Paused');
  await look('player');
  await goBack(page);
}

async function tourThread(page: Page, look: Look): Promise<void> {
  await shown(page, 'thread-link').click();
  await shown(page, 'follow-thread').click();
  await shown(page, 'development').waitFor();
  await look('thread');
  await shown(page, 'development').getByRole('button').click();
  await shown(page, 'report-story').click();
  await page.getByRole('radio', { name: /a repeat/ }).check();
  await look('report');
  for (let screen = 0; screen < 3; screen++) await goBack(page);
}

async function tourSettings(page: Page, look: Look): Promise<void> {
  await tap(page, /^Personalize your feed/);
  await page.getByRole('radio', { name: 'Both' }).click();
  await look('settings');

  await tap(page, /^Followed threads/);
  await shown(page, 'followed-threads-screen').waitFor();
  await look('followed-threads');
  await goBack(page);

  await tap(page, /^Country/);
  await said(page, 'Your country');
  await look('country');
  await goBack(page);

  await tap(page, /^Mutes/, 'Mute categories');
  await page.getByRole('checkbox', { name: 'Mute Celebrity' }).check();
  await look('categories');
  await goBack(page);
  await tap(page, 'Mute publishers');
  await shown(page, 'publishers-screen')
    .getByRole('button', { name: /^Mute / })
    .first()
    .click();
  await look('publishers');
  await goBack(page);
  await tap(page, 'Mute keyword');
  await said(page, /^Enter a word/);
  await look('mutes');
  await goBack(page);

  await tap(page, 'About Evenbrief');
  await said(page, 'AI writes the story');
  await look('about');
  await goBack(page);

  await tap(page, 'Reset identifier');
  await asked(page, 'Reset');
  await look('reset');
  await tap(page, 'Cancel');
}

async function tourOwnKey(page: Page, look: Look): Promise<void> {
  await tap(page, /^AI Key/);
  await submitKey(page, TEST_KEYS.unauthorized);
  await said(page, 'This key is invalid');
  await look('key-guide');
  await saveKey(page);
  await look('key-saved');
  await tap(page, 'Remove key');
  await asked(page, 'Remove your key?');
  await look('key-removal');
  await tap(page, 'Cancel');
  await goBack(page);

  await tap(page, /^Cities/);
  await page.getByLabel('Search for a city').fill('Paris');
  await shown(page, 'city-result').waitFor();
  await look('city-search');
  await addCity(page, 'Paris');
  await look('cities');
  await goBack(page);

  await tap(page, /^Topics/);
  await addTopic(page, 'beekeeping');
  await look('topics');
  await goBack(page);

  await page.getByRole('switch', { name: 'Breaking alerts' }).click();
  await asked(page, 'Which alerts do you want?');
  await look('alert-choice');
  await tap(page, 'All major news', 'Close settings');
}

async function tourDeadEnds(page: Page, look: Look): Promise<void> {
  await page.context().setOffline(true);
  await shown(page, 'offline-strip').waitFor();
  await look('offline');
  await shown(page, 'story-card').click();
  await shown(page, 'source-link').click();
  await shown(page, 'source-error-screen').waitFor();
  await look('offline-source');
  await page.context().setOffline(false);

  await page.goto('/nowhere');
  await shown(page, 'not-found-screen').waitFor();
  await look('not-found');
}

/** Takes a new reader through every screen, sheet and dialog that a working app can show. */
export async function tourApp(page: Page, look: Look): Promise<void> {
  await page.context().grantPermissions(['notifications']);
  await page.goto('/');
  for (const part of [tourNews, tourThread, tourSettings, tourOwnKey, tourDeadEnds])
    await part(page, look);
}
