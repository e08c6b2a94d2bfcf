import { briefs } from '@evenbrief/server/storage/schema/briefs';

import {
  moveAudio,
  pressMediaKey,
  publishBriefs,
  readAudio,
  watchAudio,
} from './support/briefs.ts';
import { expect, FAILED_REQUEST, test } from './support/fixtures.ts';
import { goBack, tap } from './support/taps.ts';

import type { Page } from '@playwright/test';

// The edition's own zone, so that the reader's today has a brief at any hour.
test.use({ timezoneId: 'America/New_York' });
test.beforeEach(({ page }) => watchAudio(page));

const positionOf = (page: Page) => expect.poll(async () => (await readAudio(page)).currentTime);

async function startListening(page: Page): Promise<void> {
  await page.goto('/');
  await tap(page, /^Play daily brief/);
  await positionOf(page).toBeGreaterThan(0.3);
}

test('check 3: the brief plays on while the app is hidden, and the system can pause it', async ({
  page,
  backend,
}) => {
  await publishBriefs(backend, 1);
  await startListening(page);
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await positionOf(page).toBeGreaterThan((await readAudio(page)).currentTime + 0.5);
  expect(await page.evaluate(() => navigator.mediaSession.metadata?.title)).toMatch(
    /^Daily brief – \w+ \d+$/
  );

  await pressMediaKey(page, 'pause');
  await expect(page.getByTestId('player-toggle')).toHaveAccessibleName('Play');
  expect((await readAudio(page)).paused).toBe(true);
});

test('check 4: seven days have a brief, and older days have stories only', async ({
  page,
  backend,
}) => {
  await publishBriefs(backend, 8);
  await page.setViewportSize({ width: 390, height: 9000 });
  await page.goto('/');
  await expect(page.getByTestId('day-heading')).toHaveCount(9);
  await expect(page.getByTestId('story-card')).toHaveCount(24);

  const layout = await page
    .getByTestId(/^(day-heading|brief-card|story-card)$/)
    .evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
        .map((row) => row.getAttribute('data-testid')?.[0])
        .join('')
    );
  expect(layout).toBe(`db${'dbsss'.repeat(6)}${'dsss'.repeat(2)}`);
});

test('the scrubber seeks, and a restart resumes within five seconds', async ({ page, backend }) => {
  await publishBriefs(backend, 1);
  const [{ durationSec }] = await backend.db.select().from(briefs);
  await startListening(page);
  await page.getByRole('slider').click();
  await positionOf(page).toBeGreaterThan(durationSec / 2);
  await moveAudio(page, 12);
  await expect(page.getByTestId('player-elapsed')).toHaveText(/0:1[3-9]/);

  const { currentTime } = await readAudio(page);
  await page.reload();
  await tap(page, 'Play');
  await expect.poll(async () => (await readAudio(page)).heard.length).toBe(1);
  expect(Math.abs((await readAudio(page)).heard[0].startSec - currentTime)).toBeLessThan(5);
});

test("the full player follows the chapters, and jumps a muted publisher's fact", async ({
  page,
  backend,
}) => {
  await publishBriefs(backend, 1);
  const [{ chapters }] = await backend.db.select().from(briefs);
  await startListening(page);
  await tap(page, 'Pause');
  await tap(page, /^Open the player/);
  await moveAudio(page, 0);
  // Sport comes last, after the story that is less significant.
  await tap(page, 'Speed: 1×', 'Next story', 'Next story');
  const current = page.getByTestId('current-chapter');
  await expect(current).toContainText(/Seven of nine.*Meridian Wire/);

  await current.getByTestId('chapter-story').click();
  await page
    .getByTestId('source')
    .filter({ hasText: 'Meridian Wire' })
    .getByTestId('mute-publisher')
    .click();
  await goBack(page);
  await expect(current).not.toContainText(/Seven of nine|Meridian Wire/);

  const mutedFact = chapters[1].lines.find(({ text }) => text.startsWith('Seven of nine'));
  await moveAudio(page, mutedFact.startSec - 0.5);
  await pressMediaKey(page, 'play');
  await expect(current).toContainText('Eastvale lift');
  const { heard, playbackRate } = await readAudio(page);
  const middle = (mutedFact.startSec + mutedFact.endSec) / 2;
  expect(heard.filter(({ startSec, endSec }) => startSec < middle && middle < endSec)).toEqual([]);
  expect(playbackRate).toBe(1.25);
});

test('the brief can be paused and played from a story and from Search', async ({
  page,
  backend,
}) => {
  await publishBriefs(backend, 1);
  await startListening(page);
  const toggle = page.getByTestId('mini-player').getByTestId('player-toggle');
  await tap(page, /^Open the player/);
  await expect(toggle).toHaveCount(0);
  await page.getByTestId('chapter-story').first().click();
  await toggle.click();
  await expect.poll(async () => (await readAudio(page)).paused).toBe(true);

  await page.goto('/search');
  await toggle.click();
  await expect.poll(async () => (await readAudio(page)).paused).toBe(false);
});

test.describe('on a poor connection', () => {
  test.use({ expectedConsole: FAILED_REQUEST });

  test("a cut download is not kept, and today's brief plays offline once it is whole", async ({
    page,
    backend,
    setOffline,
  }) => {
    await publishBriefs(backend, 1);
    await page.route('**/audio.mp3', (route) => route.fulfill({ body: 'cut' }), { times: 1 });
    await page.goto('/');
    await expect(page.getByText('Download failed')).toBeVisible();
    await page.reload();
    await expect(page.getByLabel('Saved on this phone')).toBeVisible();

    await setOffline(true);
    await startListening(page);
    expect((await readAudio(page)).src).toMatch(/^blob:/);
  });
});
