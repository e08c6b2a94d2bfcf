import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HOUR_MS, MINUTE_MS } from '@evenbrief/core/contract/time';
import { ModelError } from '@evenbrief/core/model/modelClient';
import { sampleArticle } from '@evenbrief/dev/testing/sampleArticle';
import { ferry, otherNews } from '@evenbrief/dev/testing/sampleNews';
import { everyItem, labelled } from '@evenbrief/dev/testing/scriptedEditor';
import { useTestNewsroom } from '@evenbrief/dev/testing/testNewsroom';

import { stories } from '../storage/schema/stories.ts';
import { storyRecords } from '../storage/schema/storyRecords.ts';

const { context, delays, editWith, receive, wait } = await useTestNewsroom();

const sameStory = (data) => ({ same: [{ items: everyItem(data), story: 's1' }] });
const turn = (consequence) => (data) => ({
  update: [labelled(data, { story: 's1', consequence })],
});

/** Has the editor give no usable answer until coverage alone has placed these reports. */
async function receiveWithoutEditor(reports) {
  editWith(() => ({}));
  await receive(...reports);
  await wait(MINUTE_MS);
  await wait(MINUTE_MS);
}

test('newsrooms that report a lesser turn do not confirm the major claim before it', async () => {
  const [claim, ...later] = ferry(8, 0.2);
  editWith((data) => ({ new: [labelled(data, { consequence: 10 })] }));
  await receive(claim);
  editWith(turn(4));
  await receive(...later.slice(0, 2));
  editWith(sameStory);
  const [story] = await receive(...later.slice(2));
  assert.ok(story.significance < 80, `${story.significance}`);
});

test('one newsroom’s lesser turn does not keep two newsrooms’ major news from being confirmed', async () => {
  const reports = ferry(8, 0.2);
  editWith((data) => ({ new: [labelled(data, { consequence: 10 })] }));
  await receive(...reports.slice(0, 2));
  editWith(turn(4));
  assert.equal((await receive(reports[2]))[0].significance, 79);
  editWith(sameStory);
  assert.ok((await receive(reports[3]))[0].significance >= 80);
});

test('reports that came while the editor was failing confirm a story once it has read them', async () => {
  const reports = ferry(8);
  editWith((data) => ({ new: [labelled(data, { consequence: 10 })] }));
  await receive(...reports.slice(0, 2));
  await receiveWithoutEditor(reports.slice(2));
  editWith(sameStory);
  const [story] = await wait(MINUTE_MS);
  assert.ok(story.significance >= 80 && story.newsAt);
});

test('a late turn that came while the editor was failing is still the thread’s next story', async () => {
  editWith((data) => ({ new: [labelled(data)] }));
  const [first] = await receive(...ferry(8).slice(0, 3));
  await receiveWithoutEditor(ferry(40));
  editWith(turn(6));
  const [earlier, later] = await wait(MINUTE_MS);
  assert.deepEqual([earlier.developedAt, later?.follows], [null, first.id]);
});

test('what coverage alone published goes when the editor skips it, and can still come back', async () => {
  const reports = ferry(8);
  await receiveWithoutEditor(reports.slice(0, 3));
  editWith((data) => ({ skip: everyItem(data).slice(0, data.groups[0].before ? 0 : 1) }));
  assert.equal((await wait(MINUTE_MS))[0].withdrawnAt, null, 'two reports are still unjudged');
  editWith((data) => ({ skip: everyItem(data) }));
  const [hidden] = await wait(MINUTE_MS);
  assert.ok(hidden.withdrawnAt);

  editWith((data) => ({ new: [labelled(data)] }));
  assert.deepEqual(
    (await receive(...reports.slice(3))).map(({ id, withdrawnAt }) => [id, withdrawnAt]),
    [[hidden.id, null]]
  );
});

test('health recovers with the model, even if the editor then leaves nothing to write', async () => {
  const working = context.model;
  context.model = {
    complete: async () => ({ text: '', usage: { inputTokens: 1, outputTokens: 1 } }),
  };
  await receiveWithoutEditor(ferry(8));
  assert.ok((await delays()).includes('writer_unusable'));
  context.model = working;
  editWith((data) => ({ skip: everyItem(data) }));
  await wait(MINUTE_MS);
  assert.deepEqual(await delays(), []);
});

for (const [role, start, results] of [
  ['editor', '{"now"', storyRecords],
  ['writer', '{"assignments"', stories],
]) {
  test(`news on which the service itself fails as ${role} does not hold up the rest`, async () => {
    const working = context.model;
    context.model = {
      complete: (request) =>
        request.user.startsWith(start) && /Skarvik/.test(request.user)
          ? Promise.reject(new ModelError('timeout', 'No answer in time.'))
          : working.complete(request),
    };
    await receive(...ferry(8), ...otherNews(8, 5));
    for (let minute = 0; minute < 4; minute++) await wait(MINUTE_MS);
    assert.equal(await context.db.$count(results), 5);
  });
}

for (const verdict of ['skip', 'wait']) {
  test(`an editor that answers "${verdict}" to all the widely reported news is a delay`, async () => {
    const towns = 'Arvik Brenna Calder Dravna Elsmor Faroe Gorran Halden Istra Jorvel'.split(' ');
    const reports = towns.map((town) =>
      [town, `In ${town}`, `At ${town}`].map((title) => sampleArticle(8, title, ''))
    );
    editWith((data) => ({ [verdict]: everyItem(data) }));
    await receive(...reports.flat());
    await wait(HOUR_MS);
    assert.deepEqual(await delays(), ['no_stories']);

    editWith((data) => ({ new: [labelled(data)] }));
    await receive(...ferry(9));
    assert.deepEqual(await delays(), []);
  });
}

test('control characters in an answer do not stop it from being carried out', async () => {
  const text = 'Skarvik\u0000 ferry \ud800\u001b[2J';
  editWith((data) => ({ new: [labelled(data, { event: text, thread: text, category: text })] }));
  assert.equal((await receive(...ferry(8))).length, 1);
});
