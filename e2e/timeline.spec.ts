import { expect, FULL_PIPELINE, test } from './support/fixtures.ts';
import { goBack } from './support/taps.ts';
import { beforeNoon, card, NOON, publishDays, refresh, scrollTo } from './support/timeline.ts';

test.describe('with news from the whole pipeline', () => {
  test.use({ backendOptions: FULL_PIPELINE });

  test('check 1: a fresh install shows global and national stories, and the banner once', async ({
    page,
  }) => {
    await page.goto('/');
    const cards = page.getByTestId('story-card');
    await expect(cards.first()).toBeVisible();
    for (const chip of ['Global', 'National']) {
      await page.getByRole('radio', { name: chip }).click();
      await expect(page.getByRole('radio', { name: chip })).toBeChecked();
      await expect(cards.first()).toBeVisible();
    }

    await expect(page.getByText('Personalize your feed')).toHaveCount(1);
    await page.getByRole('button', { name: 'Dismiss banner' }).click();
    await page.reload();
    await expect(cards.first()).toBeVisible();
    await expect(page.getByText('Personalize your feed')).toHaveCount(0);
  });

  test('check 2: a story lists its sources, and a tap opens the original article', async ({
    page,
  }) => {
    await page.goto('/');
    await page.getByTestId('story-card').first().click();
    const source = page.getByTestId('source-link').first();
    const listed = await source.innerText();

    const opened = page.waitForEvent('popup');
    await source.click();
    const title = await (await opened).getByRole('heading', { level: 1 }).innerText();
    expect(title).not.toBe('');
    expect(listed).toContain(title);
  });
});

test.describe('at noon', () => {
  test.beforeEach(({ page }) => page.clock.install({ time: NOON }));

  test('scrolls back day by day, past empty and muted days and the saved week, to the end', async ({
    page,
    backend,
  }) => {
    await publishDays(backend, [0, 1, 9, 20], 3);
    for (const day of [0, 12, 13]) {
      await backend.publish({
        id: `tout${day}`,
        publishers: ['Tout'],
        publishedAt: beforeNoon(day),
      });
    }
    await page.goto('/story/tout0');
    await page.getByTestId('mute-publisher').click();
    await goBack(page);
    await scrollTo(page, page.getByText('That’s all 3 of today’s stories so far.'));
    await scrollTo(page, card(page, 'Day 20 report 3.'));
    await expect(page.getByTestId('timeline-end')).toContainText('That’s everything');

    const savedDays = await page.evaluate(() =>
      Object.keys(localStorage).filter((key) => key.includes('/day/'))
    );
    expect(savedDays).toHaveLength(2);
  });

  test('each chip shows its own stories, or says why it has none', async ({ page, backend }) => {
    await backend.publish({ id: 'abroad', headline: 'Treaty signed', publishedAt: beforeNoon(0) });
    await page.goto('/');
    await page.getByTestId('chip-national').click();
    await expect(page.getByTestId('timeline-empty')).toContainText('No stories yet');

    await backend.publish({
      id: 'home',
      headline: 'Budget passed',
      scope: 'national',
      country: 'US',
      publishedAt: beforeNoon(0),
    });
    await page.getByRole('button', { name: 'Check again' }).click();
    await expect(page.getByTestId('card-headline')).toHaveText(['Budget passed']);
    await page.getByTestId('chip-global').click();
    await expect(page.getByTestId('card-headline')).toHaveText(['Treaty signed']);
    await page.getByTestId('chip-local').click();
    await expect(page.getByText('Needs your key').first()).toBeVisible();
  });

  test('new arrivals, a longer story above and a visit to a source move no row', async ({
    page,
    backend,
    context,
  }) => {
    await publishDays(backend, [0], 12);
    await context.route('https://*.example/**', (route) => route.fulfill({ body: 'An article' }));
    await page.goto('/');
    const reading = card(page, 'Day 0 report 7.');
    await scrollTo(page, reading);
    const place = await reading.boundingBox();

    await backend.publish({
      id: 'new',
      headline: 'Ferry service resumes',
      publishedAt: beforeNoon(0),
    });
    await backend.db.execute(
      `update stories set headline = repeat('Longer ', 20) where id = 'd0-r5'`
    );
    await refresh(page);
    await expect(page.getByRole('button', { name: '1 new story' })).toBeVisible();
    expect(await reading.boundingBox()).toEqual(place);

    await reading.click();
    const opened = page.waitForEvent('popup');
    await page.getByTestId('source-link').first().click();
    await (await opened).close();
    await goBack(page);
    await expect.poll(() => reading.boundingBox()).toEqual(place);

    await page.getByRole('button', { name: '1 new story' }).click();
    await expect(card(page, 'Ferry service resumes')).toBeInViewport();
  });

  test('with nothing new after midnight, old stories stay under Yesterday', async ({
    page,
    backend,
  }) => {
    await publishDays(backend, [0], 1);
    await page.goto('/');
    await expect(page.getByTestId('day-heading')).toHaveText([/^Today/]);

    await page.clock.fastForward('12:01:00');
    await expect(page.getByTestId('caught-up')).toContainText('Nothing to report yet today.');
    const yesterday = await page.getByRole('heading', { name: 'Yesterday' }).boundingBox();
    expect((await card(page, 'Day 0 report 1.').boundingBox())?.y).toBeGreaterThan(
      yesterday?.y ?? NaN
    );
  });

  test('says when news was last updated, and an outage does not look like a quiet day', async ({
    page,
    backend,
  }) => {
    const health = { status: 'ok', lastIngestAt: beforeNoon(0, 5), idle: true };
    await page.route('**/health', (route) => route.fulfill({ json: health }));
    await publishDays(backend, [1], 1);
    await page.goto('/');
    await expect(page.getByTestId('update-status')).toHaveText(/Updated 11:55\sAM/);
    await expect(page.getByTestId('caught-up')).toContainText('You’re caught up');

    health.status = 'delayed';
    await refresh(page);
    await expect(page.getByTestId('update-status')).toHaveText('Updates delayed');
    await expect(page.getByTestId('delay-note')).toContainText('11:55');
    await expect(page.getByTestId('caught-up')).toContainText('There may be more');
  });
});

test.describe('in a country without coverage', () => {
  test.use({ locale: 'is-IS' });

  test('shows world news with a plain note', async ({ page, backend }) => {
    const story = await backend.publish();
    await page.goto('/');
    await expect(card(page, story.headline)).toBeVisible();
    await expect(page.getByTestId('coverage-note')).toContainText(
      'no national coverage for Iceland'
    );
  });
});
