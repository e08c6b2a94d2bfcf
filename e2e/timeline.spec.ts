import { DAY_MS, MINUTE_MS } from '@evenbrief/core/contract/time';

import { publishBriefs } from './support/briefs.ts';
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

  test('new arrivals, a longer or weightier story and a visit to a source move no row', async ({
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
    await backend.db.execute(`update stories set significance = 95 where id = 'd0-r12'`);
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
    await expect(page.getByTestId('lead')).toContainText('Day 0 report 12.');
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

  test('a day leads with what mattered most, and "Headlines only" drops the facts', async ({
    page,
    backend,
  }) => {
    await publishDays(backend, [0], 8);
    await backend.publish({
      id: 'fall',
      headline: 'Government falls',
      significance: 90,
      publishedAt: beforeNoon(0, 600),
    });
    await page.setViewportSize({ width: 390, height: 2600 });
    await page.goto('/');
    await expect(page.getByTestId('lead')).toContainText('Government falls');
    await expect(page.getByTestId('cell-top')).toHaveCount(6);
    await expect(page.getByTestId('cell-rest')).toHaveCount(2);

    await page.getByTestId('open-settings').click();
    await page.getByRole('switch', { name: 'Headlines only' }).click();
    await page.reload();
    await expect(page.getByTestId('story-row')).toHaveCount(8);
    await expect(page.getByTestId('lead')).toContainText('Government falls');
    await expect(page.getByTestId('bullet')).toHaveCount(0);
  });

  test('three days away are caught up on in ten rows, and a restart keeps them', async ({
    page,
    backend,
  }) => {
    await publishDays(backend, [3], 1);
    await page.clock.setSystemTime(beforeNoon(3));
    await page.goto('/');
    await expect(page.getByTestId('caught-up')).toContainText('You’re caught up');
    await expect(page.getByTestId('since-heading')).toHaveCount(0);

    await publishDays(backend, [0, 1, 2], 5);
    await backend.db.execute(`update stories set significance = 90 where id = 'd2-r5'`);
    await page.setViewportSize({ width: 390, height: 1800 });
    await page.clock.setSystemTime(NOON);
    for (let launch = 0; launch < 2; launch++) {
      await page.reload();
      await expect(page.getByTestId('end-of-missed')).toContainText('You’re caught up');
      await expect(page.getByTestId('cell-missed')).toHaveCount(10);
      await expect(page.getByTestId('story-row').filter({ hasText: 'Day 2' })).toHaveText([
        /report 5/,
      ]);
    }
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

test.describe('six days down the list', () => {
  const timeZone = 'America/New_York';
  test.use({ timezoneId: timeZone });

  test('midnight moves no row, though the oldest brief runs out', async ({ page, backend }) => {
    await publishBriefs(backend, 8);
    const lastMinutes = await page.evaluate(() => new Date().setHours(23, 50, 0, 0));
    await page.clock.install({ time: lastMinutes });
    await page.goto('/');
    const sixDaysAgo = new Date(lastMinutes - 6.5 * DAY_MS).toLocaleDateString('en-US', {
      month: 'long',
      day: 'numeric',
      timeZone,
    });
    const heading = page.getByTestId('day-heading').filter({ hasText: sixDaysAgo });
    await scrollTo(page, heading);
    await heading.evaluate((row) => row.scrollIntoView({ block: 'center' }));
    await expect(page.getByTestId('lead').filter({ visible: true }).last()).toBeAttached();
    const rowsInView = () =>
      page.getByTestId(/^cell-/).evaluateAll((cells) =>
        cells
          .map((cell) => Math.round(cell.getBoundingClientRect().y))
          .filter((y) => y > 100 && y < 700)
          .sort((a, b) => a - b)
      );
    const before = await rowsInView();
    expect(before.length).toBeGreaterThan(3);

    const newDay = page.waitForResponse(/\/stories\?/);
    await page.clock.fastForward(11 * MINUTE_MS);
    await newDay;
    await expect(page.getByText('brief is no longer kept')).toBeInViewport();
    await expect(heading).toBeInViewport();
    await expect.poll(rowsInView).toEqual(before);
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
