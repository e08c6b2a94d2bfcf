import type { Page } from '@playwright/test';

/** Taps buttons one after another, by their spoken names. */
export async function tap(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await page.getByRole('button', { name, exact: true }).click();
}

/** The browser's history follows the screen a moment later, and would undo a `goto` made meanwhile. */
export async function goBack(page: Page): Promise<void> {
  const left = page.url();
  await tap(page, 'Back');
  await page.waitForURL((url) => url.href !== left);
}
