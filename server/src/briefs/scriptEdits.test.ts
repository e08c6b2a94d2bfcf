import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, it } from 'node:test';

import { ModelError } from '@evenbrief/core/model/modelClient';
import { answerPrompt } from '@evenbrief/dev/modelService/standInModel';
import { openBriefDesk } from '@evenbrief/dev/testing/briefDesk';
import { toneVoice } from '@evenbrief/dev/testing/toneVoice';
import { eq } from 'drizzle-orm';

import { stories } from '../storage/schema/stories.ts';
import { deadlineOf, VOICING_MS } from './schedule.ts';

const desk = await openBriefDesk();
const { context, restart, publish, work, list } = desk;
after(desk.close);

// When work starts on the world brief for Europe. Asia's is late by then, and the Americas' early.
const MORNING = '2027-01-20T00:30:00Z';
const AIRS = 'Wed 20 Jan 2027 02:00';
const EVENING_BEFORE = { publishedAt: '2027-01-19T20:00:00Z' };

const transcript = async () => {
  const briefs = await list('country=ZZ&tz=Europe/Paris');
  return briefs.find(({ date }) => date === '2027-01-20').transcript;
};

/** Cuts every story to its first fact. */
function firstFactsOnly(request) {
  const answer = answerPrompt(request);
  return { ...answer, text: answer.text.replace(/"read":\[[^\]]*\]/g, '"read":[1]') };
}

/** Gives the air time of each brief that the model is asked about. */
async function morningWith(answer, moment = MORNING): Promise<string[]> {
  const asked: string[] = [];
  await restart(moment);
  context.model = {
    async complete(request) {
      asked.push(JSON.parse(request.user).airs);
      return answer(request);
    },
  };
  await publish('world', 2, EVENING_BEFORE);
  return asked;
}
const callsFor = (asked: string[]) => asked.filter((airs) => airs === AIRS).length;

it('asks once for a brief, even if its recording fails, and never for a past day', async () => {
  const asked = await morningWith(firstFactsOnly);
  await publish('old', 1, { publishedAt: '2027-01-14T12:00:00Z' });
  context.voice = { name: 'down', speak: () => Promise.reject(new Error('No voice.')) };
  await work();
  context.voice = toneVoice;
  await work('2027-01-20T00:32:00Z');

  assert.doesNotMatch(await transcript(), /Engineers/);
  assert.equal(callsFor(asked), 1);
  assert.ok((await list('country=ZZ&tz=Europe/Paris')).length > 1);
  assert.ok(!asked.some((airs) => / 1[4-8] Jan/.test(airs)), asked.join());
});

it('remakes a corrected brief from the stored edits, and asks only once more for late news', async () => {
  const asked = await morningWith(firstFactsOnly);
  await work();
  const [previous, current] = ['Flood defences approved in Worldton 0', 'Sea wall approved'];
  await context.db
    .update(stories)
    .set({ headline: current, corrections: [{ at: MORNING, previous, current }] })
    .where(eq(stories.id, 'world-0'));
  await work();
  assert.equal(callsFor(asked), 1);
  assert.doesNotMatch(await transcript(), /approved in Worldton 0\.|Engineers in Worldton 1/);

  for (const name of ['late', 'later']) {
    await publish(name, 1, { ...EVENING_BEFORE, significance: 90 });
    await work();
  }
  assert.equal(callsFor(asked), 2);
  assert.doesNotMatch(await transcript(), /Engineers in Lateton/);
  assert.match(await transcript(), /Engineers in Laterton/);
});

it('makes the brief by rule when the model is down, and stops asking', async () => {
  const asked = await morningWith(() => Promise.reject(new ModelError('unavailable', 'Down.')));
  await work();
  assert.match(await transcript(), /Engineers/);
  assert.equal(asked.length, 1);
});

it('waits for a slow model only while the voice has time, and calls that no outage', async () => {
  const deadline = deadlineOf({ edition: 'ZZ-europe', date: '2027-01-20' });
  const nearlyTooLate = new Date(deadline.getTime() - VOICING_MS / 2 - 20).toISOString();
  const asked = await morningWith(async (request) => {
    if (!request.user.includes(AIRS)) return firstFactsOnly(request);
    await once(request.signal, 'abort');
    throw new ModelError('unavailable', 'The call was cancelled.');
  }, nearlyTooLate);
  const warnings: string[] = [];
  context.log = { info() {}, warn: (_, message) => warnings.push(message) };
  await work();
  assert.match(await transcript(), /Engineers/);
  assert.equal(callsFor(asked), 1);
  assert.ok(!warnings.some((message) => message.includes('stories wait')));
});
