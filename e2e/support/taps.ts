import type { Page } from '@playwright/test';

/** Taps buttons one after another, by their spoken names. */
export async function tap(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await page.getByRole('button', { name, exact: true }).click();
}

export function goBack(page: Page): Promise<void> {
  return tap(page, 'Back');
}
