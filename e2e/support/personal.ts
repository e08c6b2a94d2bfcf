import { TEST_KEYS } from '@evenbrief/dev/modelService/testKeys';
import { expect } from '@playwright/test';

import type { Locator, Page } from '@playwright/test';

/** From the Timeline, with the Settings sheet open or not. */
export async function openSetting(page: Page, name: 'Cities' | 'Topics' | 'AI Key'): Promise<void> {
  const entry = page.getByRole('button', { name: new RegExp(`^${name},`) });
  const opener = page.getByTestId('open-settings');
  await expect(opener).toBeVisible();
  if (!(await entry.isVisible())) await opener.click();
  await entry.click();
}

/** On Key Setup. */
export async function submitKey(page: Page, key: string): Promise<void> {
  await page.getByLabel('Your key', { exact: true }).fill(key);
  await page.getByRole('button', { name: 'Validate' }).click();
}

/** On Key Setup. */
export async function saveKey(page: Page, key: string = TEST_KEYS.valid): Promise<void> {
  await submitKey(page, key);
  await expect(page.getByTestId('key-status')).toContainText('Your key is valid');
}

export const feedRow = (page: Page, name: string): Locator =>
  page.getByTestId('feed-row').filter({ hasText: name });

/** On Cities. Takes the best match. */
export async function addCity(page: Page, query: string): Promise<void> {
  const search = page.getByLabel('Search for a city');
  await search.fill(query);
  await page.getByTestId('city-result').first().click();
  await expect(search).toHaveValue('');
}

/** On Topics. */
export async function addTopic(page: Page, label: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Follow a topic' }).fill(label);
  await page.getByRole('button', { name: 'Follow', exact: true }).click();
  await expect(feedRow(page, label)).toBeVisible();
}
