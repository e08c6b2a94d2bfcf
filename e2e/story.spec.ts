import { expect, FAILED_REQUEST, test } from './support/fixtures.ts';
import { goBack } from './support/taps.ts';
import { beforeNoon, card, refresh } from './support/timeline.ts';

const REOPENED = 'The Calder Bridge reopened to traffic on Monday.';
const REPAIRS = 'The repairs took 14 months.';

test('check 6: muting a publisher hides its source, and a story that has no other', async ({
  page,
  backend,
}) => {
  await backend.publish({
    id: 'two',
    headline: 'Bridge reopens',
    publishers: ['Harbour Times', 'Meridian Wire'],
  });
  await backend.publish({
    id: 'one',
    headline: 'Library extends hours',
    publishers: ['Meridian Wire'],
  });
  await page.goto('/');
  await expect(card(page, 'Library extends hours')).toBeVisible();

  await card(page, 'Bridge reopens').click();
  await page.getByRole('button', { name: 'Mute publisher Meridian Wire' }).click();
  await expect(page.getByTestId('source')).toHaveText([/Harbour Times/]);
  await expect(page.getByTestId('fact')).toHaveText([new RegExp(REOPENED)]);
  await goBack(page);
  await expect(page.getByTestId('card-headline')).toHaveText(['Bridge reopens']);
  await expect(card(page, 'Bridge reopens')).toContainText('a publisher that you muted');

  await page.goto('/story/one');
  await expect(page.getByText('This story is muted')).toBeVisible();
});

test('spare lines take the place of a muted publisher’s, each with its passage', async ({
  page,
  backend,
}) => {
  const [headline, fact] = ['Traffic returns to bridge', 'Buses will use the bridge from May.'];
  const evidence = [{ url: 'https://publisher1.example/bridge', quote: fact }];
  await backend.publish({
    id: 'bridge',
    headline: 'Bridge reopens',
    publishers: ['Harbour Times', 'Meridian Wire'],
    spareLines: [
      { text: headline, evidence, isHeadline: true },
      { text: fact, evidence },
    ],
  });
  await page.goto('/');
  await card(page, 'Bridge reopens').click();
  await expect(page.getByTestId('fact')).toHaveText([new RegExp(REOPENED), new RegExp(REPAIRS)]);

  await page.getByRole('button', { name: 'Mute publisher Harbour Times' }).click();
  await page.getByRole('button', { name: fact }).click();
  await expect(page.getByTestId('passage')).toHaveText(`“${fact}”Meridian Wire`);
  await goBack(page);
  await page.reload();
  await expect(card(page, headline)).toContainText(fact);
  await expect(card(page, headline)).not.toContainText('a publisher that you muted');
});

test('a story opens by its id, shows its passages and leads to what came before', async ({
  page,
  backend,
}) => {
  await backend.publish({ id: 'closed', headline: 'Bridge closes', publishedAt: beforeNoon(21) });
  await backend.publish({
    id: 'bridge',
    follows: 'closed',
    publishedAt: beforeNoon(20),
    evidence: [
      [{ url: 'https://publisher0.example/bridge', quote: 'Cars crossed again on Monday.' }],
      [{ url: 'https://publisher1.example/bridge', quote: 'Crews worked for <b>14 months</b>.' }],
    ],
  });
  await page.goto('/story/bridge');
  await expect(page.getByTestId('newsrooms')).toContainText('2 independent newsrooms');
  await expect(page.getByTestId('passage')).toHaveCount(0);
  await page.getByRole('button', { name: REPAIRS }).click();
  await expect(page.getByTestId('passage')).toHaveText(
    '“Crews worked for <b>14 months</b>.”Meridian Wire'
  );

  await page.getByTestId('developments').getByRole('button').click();
  await expect(page.getByRole('heading', { name: 'Bridge closes' })).toBeVisible();
  await goBack(page);
  await expect(page.getByTestId('passage')).toBeVisible();
});

test('a read mark survives an added source, and new facts and a correction show once', async ({
  page,
  backend,
}) => {
  const { headline, publishedAt } = await backend.publish();
  const revise = async (fields: Parameters<typeof backend.publish>[0]) => {
    await backend.db.execute('delete from stories');
    await backend.publish({
      publishedAt,
      publishers: ['Harbour Times', 'Meridian Wire', 'The Ledger'],
      ...fields,
    });
    await refresh(page);
  };
  await page.goto('/');
  await card(page, headline).click();
  await goBack(page);
  await revise({});
  await expect(card(page, headline)).toContainText(/Read.*3 sources/);

  const corrected = 'The repairs took 16 months.';
  await revise({
    facts: [REOPENED, corrected, 'Tolls resume in June.'],
    corrections: [
      { correctedAt: publishedAt, previous: 'A fact that this reader never saw.', current: null },
      { correctedAt: publishedAt, previous: REPAIRS, current: corrected },
    ],
  });
  await expect(page.getByTestId('correction')).toHaveText(`Was${REPAIRS}Now${corrected}`);
  await expect(page.getByTestId('cell-update').getByTestId('bullet')).toHaveText([
    'Tolls resume in June.',
  ]);
  await card(page, 'Corrected').click();
  await expect(page.getByTestId('story-screen').getByTestId('correction')).toContainText(REPAIRS);
  await expect(page.getByTestId('new-fact')).toHaveCount(2);

  await page.reload();
  await expect(page.getByTestId('fact')).toHaveCount(3);
  await expect(page.getByTestId('correction')).toHaveCount(0);
  await expect(page.getByTestId('new-fact')).toHaveCount(0);
});

test('thirty sources start as a short list, and every one can be opened', async ({
  page,
  backend,
}) => {
  const publishers = Array.from({ length: 30 }, (_, index) => `Paper ${index + 1}`);
  await backend.publish({ publishers });
  await page.route('**/publishers', async (route) => {
    const answer = await (await route.fetch()).json();
    const owned = { ...answer.publishers[0], name: 'Paper 30', ownership: 'state' };
    await route.fulfill({ json: { ...answer, publishers: [owned] } });
  });
  await page.goto('/story/bridge');
  await expect(page.getByTestId('source-link')).toHaveCount(4);
  await expect(page.getByTestId('more-sources')).toContainText(publishers.slice(4).join(', '));
  await page.getByRole('button', { name: 'Show 26 more sources' }).click();
  await expect(page.getByTestId('source-link')).toHaveCount(30);
  await expect(page.getByTestId('source').filter({ hasText: 'State-owned' })).toHaveText([
    /Paper 30/,
  ]);
});

test.describe('offline', () => {
  test.use({ expectedConsole: FAILED_REQUEST });

  test('a report of a mistake in a fact waits through a restart, and is then sent', async ({
    page,
    webApp,
    backend,
    setOffline,
  }) => {
    const { headline } = await backend.publish();
    await page.goto('/');
    await card(page, headline).click();
    await setOffline(true);
    await page.getByRole('button', { name: REPAIRS }).click();
    await page.getByRole('button', { name: 'Report a mistake in this fact' }).click();
    await expect(page.getByRole('button', { name: 'Send report' })).toBeDisabled();
    await page.getByRole('radio', { name: /out of date/ }).check();
    await page.getByRole('button', { name: 'Send report' }).click();
    await expect(page.getByTestId('toast')).toContainText('will be sent later');

    await page.reload();
    await expect(page.getByTestId('story-headline')).toBeVisible();
    const answered = page.waitForResponse(
      (response) =>
        response.request().method() === 'POST' && response.url().endsWith('/stories/bridge/reports')
    );
    // A page that was loaded offline did not come from loopback, so Chromium keeps it from the server.
    await page.goto('about:blank');
    await setOffline(false);
    await page.context().unroute(`${webApp.url}/**`);
    await page.goto('/');
    const answer = await answered;
    expect(answer.request().postDataJSON()).toEqual({
      reason: 'outdated',
      fact: 1,
      factText: REPAIRS,
    });
    expect(answer.status()).toBe(204);
    const stored = await backend.db.execute('select reason, line, count from mistake_reports');
    expect(stored.rows).toEqual([{ reason: 'outdated', line: REPAIRS, count: 1 }]);
  });
});

test.describe('a story that is gone', () => {
  test.use({ expectedConsole: FAILED_REQUEST });

  test('leaves the phone at the next refresh, and its link says why', async ({ page, backend }) => {
    await backend.publish({
      id: 'hoax',
      headline: 'Whale seen in canal',
      publishedAt: beforeNoon(4),
    });
    await page.goto('/');
    await card(page, 'Whale').click();
    await goBack(page);

    await backend.db.execute('update stories set withdrawn_at = now()');
    await refresh(page);
    await expect(card(page, 'Whale')).toHaveCount(0);
    await expect(page.getByTestId('withdrawal-note')).toContainText('Whale seen in canal');
    await page.getByRole('button', { name: /^Got it/ }).click();
    await expect(page.getByTestId('since-heading')).toHaveCount(0);
    await expect
      .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
      .not.toMatch(/Whale|Calder/);

    await page.goto('/story/hoax');
    await expect(page.getByText('This story was withdrawn')).toBeVisible();
    await page.goto('/story/never-was');
    await expect(page.getByText('Story not found')).toBeVisible();
  });
});
