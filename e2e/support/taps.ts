import type { Locator, Page } from '@playwright/test';

const TAP_STEP_MS = 60;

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

/**
 * Two taps that say when they were made, as a finger's do. Playwright's own double click waits for
 * the page between the two, so on a busy machine they can be a second apart.
 */
export async function doubleTap(target: Locator): Promise<void> {
  await target.hover();
  const box = await target.boundingBox();
  if (!box) throw new Error('The target is not on screen.');
  const place = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const devTools = await target.page().context().newCDPSession(target.page());
  const steps = ['mousePressed', 'mouseReleased', 'mousePressed', 'mouseReleased'] as const;
  const startedAt = Date.now() - steps.length * TAP_STEP_MS;
  for (const [step, type] of steps.entries()) {
    const timestamp = (startedAt + step * TAP_STEP_MS) / 1000;
    await devTools.send('Input.dispatchMouseEvent', {
      type,
      ...place,
      button: 'left',
      clickCount: 1,
      timestamp,
    });
  }
}
