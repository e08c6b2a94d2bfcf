import { AxeBuilder } from '@axe-core/playwright';
import { DAY_MS } from '@evenbrief/core/contract/time';
import { TEST_KEYS } from '@evenbrief/dev/modelService/testKeys';

import { publishBriefs } from './support/briefs.ts';
import { expect, test } from './support/fixtures.ts';
import { goBack } from './support/taps.ts';
import { card } from './support/timeline.ts';
import { tourApp } from './support/tour.ts';

import type { Page, Request } from '@playwright/test';

const TOUCH_TARGET = 44;

test.use({
  timezoneId: 'America/New_York',
  viewport: { width: 320, height: 700 },
  reducedMotion: 'reduce',
  actionTimeout: 30_000,
  // Chromium's own lines for the key that the tour gets wrong, and for its time offline.
  expectedConsole: /status of 401|ERR_INTERNET_DISCONNECTED/,
});

async function graveFindings(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function smallControls(page: Page): Promise<string[]> {
  return page
    .locator('[role=button], [role=link], [role=radio], [role=checkbox], [role=slider]')
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], least) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < least)
          .map((control) => control.ariaLabel ?? control.innerText),
      TOUCH_TARGET
    );
}

/** Doubles every font size for one layout, and names the text that then leaves its box. */
function clippedAtDoubleSize(page: Page): Promise<string[]> {
  // A phone caps the wordmark's size and that of the figures inside discs, which CSS cannot show.
  const texts = page.locator('[dir=auto]:not(input, [aria-hidden], [data-testid=wordmark])');
  return texts.filter({ visible: true, hasNotText: /^\d$/ }).evaluateAll((elements) => {
    const doubled = new CSSStyleSheet();
    for (const { cssText } of [...document.styleSheets].flatMap(({ cssRules }) => [...cssRules])) {
      if (!/^\.r-\S+ \{ (font-size|line-height)/.test(cssText)) continue;
      doubled.insertRule(cssText.replace(/[\d.]+px/, (size) => `calc(2 * ${size})`));
    }
    if (doubled.cssRules.length === 0) throw new Error('No font size was found to double.');

    document.adoptedStyleSheets = [doubled];
    const clipped = elements.filter((text) => {
      const own = text.getBoundingClientRect();
      const box = text.parentElement?.getBoundingClientRect() ?? own;
      const edge = text.closest('[role=radiogroup]') ? box.right : Math.min(box.right, innerWidth);
      const cut = [text.scrollWidth - text.clientWidth, own.right - edge, own.bottom - box.bottom];
      return Math.max(...cut) > 1;
    });
    document.adoptedStyleSheets = [];
    return clipped.map((text) => text.textContent);
  });
}

async function inspect(page: Page, stop: string): Promise<void> {
  // A toast that is still fading in has less contrast than it will have.
  await expect(page.locator('[data-testid=toast][style*="opacity: 0"]')).toHaveCount(0);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('body')).toHaveCSS(
      'background-color',
      colorScheme === 'dark' ? 'rgb(10, 22, 40)' : 'rgb(232, 240, 250)'
    );
    expect.soft(await graveFindings(page), `${stop}, ${colorScheme}`).toEqual([]);
  }
  expect.soft(await smallControls(page), `${stop}, touch targets`).toEqual([]);
  expect.soft(await clippedAtDoubleSize(page), `${stop}, 200% text`).toEqual([]);
}

const thread = { id: 'calder', title: 'Calder Bridge repairs' };
const daysAgo = (days: number) => new Date(Date.now() - days * DAY_MS).toISOString();

test('every part of "Since you last looked" and of a front page is accessible', async ({
  page,
  backend,
}) => {
  const publishedAt = daysAgo(2);
  const { facts } = await backend.publish({ thread, publishedAt });
  await backend.publish({ id: 'hoax', headline: 'Whale seen in canal', publishedAt });
  await page.setViewportSize({ width: 320, height: 6000 });
  await page.clock.install({ time: publishedAt });
  await page.goto('/');
  for (const headline of ['Whale', 'Calder Bridge reopens']) {
    await card(page, headline).click();
    await goBack(page);
  }

  await backend.db.execute(`update stories set withdrawn_at = now() where id = 'hoax'`);
  await backend.db.execute(`delete from stories where id = 'bridge'`);
  const corrections = [{ correctedAt: publishedAt, previous: facts[1] ?? '', current: null }];
  await backend.publish({
    thread,
    publishedAt,
    facts: ['Tolls resume.', 'Cars cross.'],
    corrections,
  });
  for (let count = 0; count < 9; count++) {
    await backend.publish({ id: `later-${count}`, thread: count < 3 ? thread : null });
  }
  await page.clock.setSystemTime(Date.now());
  await page.reload();
  for (const kind of ['withdrawal', 'correction', 'update', 'missed', 'top', 'rest']) {
    await expect(page.getByTestId(`cell-${kind}`).first()).toBeVisible();
  }
  await inspect(page, 'catch-up');
});

test('every screen is accessible, and talks only to our server and the model service', async ({
  page,
  context,
  backend,
  webApp,
}) => {
  test.slow();
  await publishBriefs(backend, 1);
  await backend.publish({ id: 'closed', thread, publishedAt: daysAgo(2) });
  await backend.publish({ developing: true, significance: 90, thread });
  const requests: Request[] = [];
  context.on('request', (request) => requests.push(request));

  await tourApp(page, (stop) => inspect(page, stop));

  const [app, api, model] = [webApp.url, backend.apiUrl, backend.modelUrl].map(
    (url) => new URL(url).origin
  );
  const originsGiven = (text: string) =>
    new Set(
      requests
        .filter((sent) =>
          JSON.stringify([sent.url(), sent.headers(), sent.postData()]).includes(text)
        )
        .map((sent) => new URL(sent.url()).origin)
    );
  expect(originsGiven(''), 'every request').toEqual(new Set([app, api, model]));
  expect(originsGiven(TEST_KEYS.valid), 'the key').toEqual(new Set([model]));
  expect(originsGiven('x-device-id'), 'the identifier').toEqual(new Set([api]));
});
