import { expect, FAILED_REQUEST, test } from './support/fixtures.ts';
import { goBack } from './support/taps.ts';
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
