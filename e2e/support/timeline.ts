import { DAY_MS, MINUTE_MS } from '@evenbrief/core/contract/time';
import { expect } from '@playwright/test';

import type { Backend } from './backend.ts';
import type { Locator, Page } from '@playwright/test';

/** Tests that depend on the day set the phone's clock to this, so that midnight cannot split them. */
export const NOON = new Date().setUTCHours(12, 0, 0, 0);

export const beforeNoon = (days: number, minutes = 0): string =>
  new Date(NOON - days * DAY_MS - minutes * MINUTE_MS).toISOString();

export const card = (page: Page, text: string): Locator =>
  page.getByTestId('story-card').filter({ hasText: text, visible: true });

/** Publishes "Day 0 report 1." and so on, for each of the days ago. */
export async function publishDays(
  backend: Backend,
  daysAgo: number[],
  perDay: number
): Promise<void> {
  for (const day of daysAgo) {
    for (let report = 1; report <= perDay; report++) {
      await backend.publish({
        id: `d${day}-r${report}`,
        headline: `Day ${day} report ${report}.`,
        publishedAt: beforeNoon(day, 10 * report),
      });
    }
  }
}

export async function refresh(page: Page): Promise<void> {
  const answered = page.waitForResponse(/\/stories\?/);
  await page.getByTestId('update-status').click();
  await answered;
  await expect(page.getByTestId('update-status')).not.toContainText('Checking');
}

/** The list draws only the rows near the screen, so a far one has to be scrolled to in steps. */
export async function scrollTo(page: Page, target: Locator): Promise<void> {
  await expect(async () => {
    await page.getByTestId('timeline').evaluate((list) => (list.scrollTop += 500));
    expect(await target.count()).toBe(1);
    const box = await target.boundingBox();
    expect(box?.y).toBeLessThan(page.viewportSize()?.height ?? 0);
  }).toPass({ intervals: [30], timeout: 30_000 });
  await target.scrollIntoViewIfNeeded();
}
