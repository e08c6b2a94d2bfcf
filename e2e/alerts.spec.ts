import { MINUTE_MS } from '@evenbrief/core/contract/time';
import { toneVoice } from '@evenbrief/dev/testing/toneVoice';
import { profiles } from '@evenbrief/server/storage/schema/profiles';

import { expect, FAILED_REQUEST, test } from './support/fixtures.ts';
import { addTopic, openSetting } from './support/personal.ts';
import { goBack, tap } from './support/taps.ts';

const alertsSwitch = (page) => page.getByRole('switch', { name: 'Breaking alerts' });

test.describe('from feed to notification', () => {
  let skippedMs = 0;
  test.use({
    backendOptions: { days: 0, voice: toneVoice, now: () => new Date(Date.now() + skippedMs) },
  });

  test('check 10: two qualifying stories leave one notification, with the latest', async ({
    page,
    backend,
  }) => {
    const notification = page.getByRole('complementary', { name: 'Notification' });
    async function breakStory() {
      await backend.publishers.breakStory();
      await backend.storiesReady();
      const { rows } = await backend.db.execute(
        'select headline from stories order by published_at desc limit 1'
      );
      return rows[0].headline;
    }

    // Each breaking story replaces the brief, which would cut off a download under way.
    await page.route('**/briefs?*', (route) => route.fulfill({ json: { briefs: [] } }));
    await page.clock.install();
    await page.goto('/');
    const first = await breakStory();
    await page.getByTestId('open-settings').click();
    await alertsSwitch(page).click();
    await expect(notification).toContainText(first);

    skippedMs = 61 * MINUTE_MS;
    const second = await breakStory();
    expect(second).not.toBe(first);
    await page.clock.fastForward(skippedMs);
    await expect(notification).toContainText(second);
    await expect(notification).toHaveCount(1);

    await notification.getByText(second).first().click();
    await expect(
      page.getByTestId('story-screen').getByRole('heading', { name: second })
    ).toBeVisible();
  });
});

test('a denied permission points to system settings, until it is given there', async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('notifications', 'denied'));
  await page.goto('/');
  await page.getByTestId('open-settings').click();
  await alertsSwitch(page).click();
  await expect(page.getByText('Enable in system settings')).toBeVisible();
  await expect(alertsSwitch(page)).not.toBeChecked();

  await page.evaluate(() => {
    localStorage.removeItem('notifications');
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
  await expect(page.getByText('Enable in system settings')).toBeHidden();
});

test.describe('after the server has lost the profile', () => {
  test.use({ expectedConsole: FAILED_REQUEST });
  const headline = 'Earthquake closes the port';
  const notification = (page) => page.getByRole('complementary', { name: 'Notification' });

  test.beforeEach(async ({ page, backend }) => {
    await page.clock.install();
    await page.goto('/');
    await page.getByTestId('open-settings').click();
    await Promise.all([page.waitForResponse(/alerts\/check/), alertsSwitch(page).click()]);
    await backend.db.delete(profiles);
    await backend.publish({ headline, significance: 90 });
    await page.clock.fastForward(MINUTE_MS);
    await expect(notification(page)).toContainText(headline);
    await page.waitForFunction(() =>
      Object.entries(localStorage).some(
        ([key, day]) => key.includes('/day/') && day.includes('Earthquake')
      )
    );
  });

  test('an alert still comes, and its story opens offline', async ({ page, setOffline }) => {
    await setOffline(true);
    await notification(page).getByText(headline).click();
    await expect(page.getByTestId('story-headline')).toHaveText(headline);
  });

  test('an alert still comes, and a mute made offline clears it', async ({ page, setOffline }) => {
    await setOffline(true);
    await tap(page, /^Mutes/);
    await page.getByLabel('Keyword to mute').fill('earthquakes');
    await page.keyboard.press('Enter');
    await expect(notification(page)).toBeHidden();
  });
});

test('the reader chooses when alerts and a topic meet, and the server holds labels only while they apply', async ({
  page,
  backend,
}) => {
  const topicsOnServer = async () => (await backend.db.select().from(profiles))[0]?.topics;
  await page.goto('/');
  await openSetting(page, 'Topics');
  await addTopic(page, 'beekeeping');
  await goBack(page);
  await expect.poll(topicsOnServer).toEqual([]);

  await alertsSwitch(page).click();
  await expect(page.getByText('Which alerts do you want?')).toBeVisible();
  await tap(page, 'Only my topics');
  await expect.poll(topicsOnServer).toEqual(['beekeeping']);
  await page.getByRole('switch', { name: 'Only my topics' }).click();
  await expect.poll(topicsOnServer).toEqual([]);
});
