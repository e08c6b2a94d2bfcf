import { MINUTE_MS } from '@evenbrief/core/contract/time';
import { toneVoice } from '@evenbrief/dev/testing/toneVoice';
import { profiles } from '@evenbrief/server/storage/schema/profiles';

import { expect, test } from './support/fixtures.ts';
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

test('a denied permission leaves the switch off and points to system settings', async ({
  page,
}) => {
  await page.addInitScript(() => localStorage.setItem('notifications', 'denied'));
  await page.goto('/');
  await page.getByTestId('open-settings').click();
  await alertsSwitch(page).click();
  await expect(page.getByText('Enable in system settings')).toBeVisible();
  await expect(alertsSwitch(page)).not.toBeChecked();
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
