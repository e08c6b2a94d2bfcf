import { hashDeviceId } from '@evenbrief/server/storage/profiles';
import { alerts } from '@evenbrief/server/storage/schema/alerts';
import { eq } from 'drizzle-orm';

import { createRig } from './rig/createRig.ts';
import { createPhone } from './rig/phone.ts';
import { expectAll, waitUntil } from './scenario.ts';

import type { Scenario } from './scenario.ts';

const CHECKS = 50;
/** A race can be won by luck, so it is run for several devices in turn. */
const DEVICES = 10;

export const alertRace: Scenario = async () => {
  await using rig = await createRig();
  await rig.breakStory();
  const apis = [rig.spawn('api'), rig.spawn('api')] as const;
  const [first, second] = await Promise.all([apis[0].ready(), apis[1].ready()]);
  await rig.spawn('worker').ready();
  const scout = createPhone(first);
  await scout.register();
  await waitUntil('the story alerts', async () => (await scout.checkAlert()) !== null);

  const agreed = new Map<string, string>();
  let recordedOnce = 0;
  for (let device = 0; device < DEVICES; device++) {
    const { id, register } = createPhone(first);
    await register();
    const answers = await Promise.all(
      Array.from({ length: CHECKS }, (_, check) =>
        createPhone(check % 2 ? first : second, { id }).checkAlert()
      )
    );
    const [alert] = answers;
    if (alert && answers.every((answer) => answer?.id === alert.id)) agreed.set(id, alert.id);
    const rows = await rig.db.$count(alerts, eq(alerts.deviceHash, hashDeviceId(id)));
    if (rows === 1) recordedOnce += 1;
  }

  await Promise.all(apis.map((api) => api.kill()));
  const restarted = await rig.spawn('api').ready();
  let unchanged = 0;
  for (const [id, alertId] of agreed) {
    if ((await createPhone(restarted, { id }).checkAlert())?.id === alertId) unchanged += 1;
  }

  return [
    expectAll(`Devices with one record after ${CHECKS} checks at once`, recordedOnce, DEVICES),
    expectAll('Devices given the same alert by both processes', agreed.size, DEVICES),
    expectAll('Devices given that alert again after a restart', unchanged, DEVICES),
  ];
};
