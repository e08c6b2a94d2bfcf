import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { sampleArticle } from '@evenbrief/dev/testing/sampleArticle';
import { createTestDevice } from '@evenbrief/dev/testing/testDevice';
import { useTestNewsroom } from '@evenbrief/dev/testing/testNewsroom';

import { createApi } from '../createApi.ts';
import { explainStories } from '../publishing/explainStory.ts';
import { dropFact } from './changeText.ts';

const { context, receive, edit, editWith } = await useTestNewsroom();
const api = await createApi(context);
after(() => api.close());

const HEADLINE = 'Fire at Halden paper mill injures 12';
const BEGAN = 'The Halden paper mill fire began in a boiler room.';
const JOBS = 'The mill employs 300 people.';
const OWNER = 'The site belongs to Norrskog Group.';
const SMOKE = 'Smoke from the Halden paper mill fire closed the coast road.';
const CREWS = 'Crews from three towns fought the Halden paper mill fire.';
const alder = sampleArticle(6, HEADLINE, `${BEGAN} ${JOBS} ${OWNER}`, { publisher: 'Alder' });
const birch = sampleArticle(6, 'Halden paper mill fire hurts 12', SMOKE, { publisher: 'Birch' });
const cedar = sampleArticle(7, '12 hurt in Halden paper mill fire', CREWS, { publisher: 'Cedar' });

/** Publishes Alder's facts on two newsrooms' reports, and then lets a third report the event. */
async function publishFire() {
  editWith(({ groups, stories }) => {
    const items = groups.flatMap((group) => group.items.map(({ n }) => n));
    const labels = { event: 'A fire', category: 'disaster', scope: 'global', consequence: 6 };
    return stories.length > 0
      ? { same: [{ story: 's1', items }] }
      : { new: [{ ...labels, items }] };
  });
  const { model } = context;
  context.model = {
    async complete(request) {
      const answer = await model.complete(request);
      if (!request.user.startsWith('{"assignments"')) return answer;
      const spareFacts = [SMOKE, CREWS].filter((fact) => request.user.includes(fact));
      const draft = { headline: HEADLINE, facts: [BEGAN, JOBS, OWNER], spareFacts };
      return { ...answer, text: JSON.stringify(draft) };
    },
  };
  assert.equal((await receive(alder, birch))[0].spareLines.length, 1);
  const [{ id }] = await receive(cedar);
  return id;
}

async function factsUnder(id, ...mutes) {
  const phone = createTestDevice(api);
  await phone.saveProfile({ mutes });
  return (await phone.request(`/stories/${id}`)).json().facts;
}
const ALDER = { kind: 'publisher', value: 'Alder' };

test('a story gets its spare facts when it has a third newsroom, and only a mute shows them', async () => {
  const id = await publishFire();
  assert.deepEqual(await factsUnder(id), [BEGAN, JOBS, OWNER]);
  assert.deepEqual(await factsUnder(id, ALDER), [SMOKE, CREWS]);
  assert.equal(await factsUnder(id, ALDER, { kind: 'keyword', value: 'smoke' }), undefined);
});

test('a spare fact goes when its passage is edited away', async () => {
  const id = await publishFire();
  await edit(birch, { text: 'The coast road stayed open.' });
  assert.deepEqual(await factsUnder(id, ALDER), [CREWS]);
});

test('the operator sees spare facts and can drop one', async () => {
  const id = await publishFire();
  assert.match((await explainStories(context.db, id))[0], /4\. \(Only under a mute\) Smoke/);
  await dropFact(context, id, '4');
  assert.deepEqual(await factsUnder(id, ALDER), [CREWS]);
});

test('a dropped fact cannot live on in a spare one', async () => {
  const id = await publishFire();
  await dropFact(context, id, '3');
  assert.deepEqual(await factsUnder(id, ALDER), []);
});
