import { DAY_MS } from '@evenbrief/core/contract/time';

import { expect, FAILED_REQUEST, test } from './support/fixtures.ts';
import { goBack, tap } from './support/taps.ts';
import { beforeNoon, card, NOON, publishDays, scrollTo } from './support/timeline.ts';

test.use({ expectedConsole: FAILED_REQUEST });

test.beforeEach(async ({ page, backend }) => {
  await page.clock.install({ time: NOON });
  await publishDays(backend, [0, 3, 6], 2);
  await page.goto('/');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Day 6 report 2.'));
});

test('check 11: in airplane mode, the saved week opens with the Offline strip', async ({
  page,
  setOffline,
}) => {
  await setOffline(true);
  await page.reload();
  await expect(card(page, 'Day 0 report 1.')).toBeVisible();
  await expect(page.getByTestId('offline-strip')).toContainText('Offline');

  await scrollTo(page, card(page, 'Day 6 report 2.'));
  await card(page, 'Day 6 report 2.').click();
  await page.getByTestId('source-link').first().click();
  await expect(page.getByTestId('source-error-screen')).toContainText('needs a connection');
  await setOffline(false);
  await expect(page.getByRole('button', { name: 'Open the article' })).toBeVisible();
});

test('after eight days offline, the last saved week is still there', async ({
  page,
  setOffline,
}) => {
  await setOffline(true);
  await page.clock.setSystemTime(NOON + 8 * DAY_MS);
  await page.reload();
  await expect(card(page, 'Day 0 report 1.')).toBeVisible();
  await scrollTo(page, card(page, 'Day 6 report 2.'));
});

test('an unmute offline brings back the facts of a story that came while muted', async ({
  page,
  backend,
  setOffline,
}) => {
  await page.goto('/story/d0-r1');
  await Promise.all([
    page.waitForResponse((response) => !!response.request().postData()?.includes('Meridian')),
    tap(page, /^Mute.*Meridian Wire/),
  ]);
  await backend.publish({
    id: 'ferry',
    headline: 'Ferry service resumes',
    facts: ['The ferry sailed at dawn.', 'It carried 90 cars.'],
    publishedAt: beforeNoon(0),
  });
  await page.goto('/');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('sailed at dawn'));

  await setOffline(true);
  await page.goto('/mutes');
  await tap(page, 'Unmute Meridian Wire');
  await page.goto('/story/ferry');
  await expect(page.getByTestId('story-screen').getByText('It carried 90 cars.')).toBeVisible();
});

test('on a flapping connection, no row moves and saved stories open', async ({
  page,
  setOffline,
}) => {
  const place = await card(page, 'Day 0 report 2.').boundingBox();
  for (const [turn, isOffline] of [true, false, true].entries()) {
    await setOffline(isOffline);
    await expect(page.getByTestId('offline-strip')).toHaveCount(Number(isOffline));
    expect(await card(page, 'Day 0 report 2.').boundingBox()).toEqual(place);

    const headline = `Day 0 report ${1 + (turn % 2)}.`;
    await card(page, headline).click();
    await expect(page.getByTestId('story-headline')).toHaveText(headline);
    await goBack(page);
  }
});

test('a failing server leaves the saved feed, three retries and then a retry toast', async ({
  page,
  backend,
}) => {
  let requests = 0;
  await page.route(/\/stories\?/, (route) => {
    requests++;
    return route.fulfill({ status: 503 });
  });
  await page.reload();
  await expect(page.getByTestId('update-status')).toHaveText('Still trying…');
  await expect(card(page, 'Day 0 report 1.')).toBeVisible();
  await expect(async () => {
    await page.clock.fastForward(1000);
    expect(await page.getByTestId('toast').count()).toBe(1);
  }).toPass({ intervals: [50] });
  expect(requests).toBe(4);

  await page.unrouteAll();
  await backend.publish({
    id: 'new',
    headline: 'Ferry service resumes',
    publishedAt: beforeNoon(0),
  });
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(card(page, 'Ferry service resumes')).toBeVisible();
});
