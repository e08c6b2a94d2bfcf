import { expect, FAILED_REQUEST, test } from './support/fixtures.ts';
import { goBack, tap } from './support/taps.ts';
import { beforeNoon, card, NOON, refresh } from './support/timeline.ts';

const thread = { id: 'calder', title: 'Calder Bridge repairs' };

test.use({ expectedConsole: FAILED_REQUEST });

test.beforeEach(async ({ page, backend }) => {
  await page.clock.install({ time: NOON });
  // It is outside the reader's coverage, so only the thread's own route brings it.
  await backend.publish({
    id: 'a',
    scope: 'national',
    country: 'GB',
    headline: 'Bridge closes',
    thread,
    publishedAt: beforeNoon(20),
  });
  await backend.publish({ id: 'b', headline: 'Repairs begin', thread, publishedAt: beforeNoon(1) });
  await backend.publish({
    id: 'c',
    headline: 'Bridge reopens',
    thread,
    publishedAt: beforeNoon(0, 60),
  });
  await page.goto('/');
  await expect(card(page, 'Repairs begin')).toBeAttached();
});

test('a story leads to how it ended, and to its thread from the present state back', async ({
  page,
}) => {
  await card(page, 'Repairs begin').click();
  await expect(page.getByTestId('developments').getByTestId('row-headline')).toHaveText(
    'Bridge reopens'
  );
  await page.getByTestId('open-thread').click();

  const screen = page.getByTestId('thread-screen');
  await expect(screen).toContainText('3 developments');
  await expect(screen.getByTestId('lead')).toContainText('Bridge reopens');
  await expect(screen.getByTestId('development')).toHaveText([
    /^Yesterday.*Repairs begin.*Harbour Times, Meridian Wire/,
    /Bridge closes/,
  ]);
  await tap(page, /^Bridge closes/);
  await expect(page.getByRole('heading', { name: 'Bridge closes' })).toBeVisible();
});

test('a followed thread’s next story comes first, until the reader stops following', async ({
  page,
  backend,
}) => {
  await page.getByTestId('thread-link').first().click();
  await expect(page.getByText('3 developments')).toBeVisible();
  await tap(page, `Follow ${thread.title}`);
  await goBack(page);
  await expect(page.getByTestId('since-heading')).toHaveCount(0);

  await backend.publish({ id: 'd', headline: 'Tolls resume', thread, publishedAt: beforeNoon(0) });
  await refresh(page);
  await page.reload();
  await expect(page.getByTestId('cell-update')).toContainText('Tolls resume');

  await tap(page, 'Settings', /^Followed threads/, /^Calder Bridge repairs/, /Stop following$/);
  await goBack(page);
  await expect(page.getByText('No threads yet')).toBeVisible();
});

test('offline a thread shows what is saved and says so', async ({ page, setOffline }) => {
  await setOffline(true);
  await page.getByTestId('thread-link').first().click();
  await expect(page.getByTestId('thread-partial')).toContainText('what’s saved');
  await expect(page.getByTestId('development-headline')).toHaveText(['Repairs begin']);

  await setOffline(false);
  await expect(page.getByTestId('development-headline')).toHaveCount(2);
});

test('an unknown thread says so', async ({ page }) => {
  await page.goto('/thread/never-was');
  await expect(page.getByText('Thread not found')).toBeVisible();
});
