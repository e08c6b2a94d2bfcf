import { setTimeout as sleep } from 'node:timers/promises';

import { reportSchema } from '@evenbrief/core/contract/report';
import { SECOND_MS } from '@evenbrief/core/contract/time';
import { dateIn } from '@evenbrief/server/briefs/schedule';
import { answerWithError, ApiError } from '@evenbrief/server/http/errors';
import { idParamsSchema, timeZoneSchema } from '@evenbrief/server/http/route';
import cors from '@fastify/cors';
import fastify from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import parseRange from 'range-parser';
import { z } from 'zod';

import { fixedAnswers } from './fixedAnswers.ts';

import type { Story } from '@evenbrief/core/contract/story';
import type { Api } from '@evenbrief/server/http/route';
import type { FastifyReply } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

export const SCENARIOS = ['normal', 'no-brief-today', 'briefs-404', 'error', 'slow'] as const;

export type Scenario = (typeof SCENARIOS)[number];

/** Longer than the app waits before it shows its cache. */
const SLOW_MS = 10 * SECOND_MS;
/** 24 ms of silence as an MP3 frame: MPEG-2 layer III, 48 kbit/s, 24 kHz, mono. */
const SILENT_FRAME = Buffer.concat([Buffer.from('fff364c0', 'hex')], 144);

const inZone = { querystring: z.object({ day: z.string().optional(), tz: timeZoneSchema }) };
const byId = { params: idParamsSchema };

function sendSilence(reply: FastifyReply, bytes: number): FastifyReply {
  const audio = Buffer.alloc(bytes, SILENT_FRAME);
  const ranges = parseRange(bytes, reply.request.headers.range ?? '');
  const range = typeof ranges === 'number' ? undefined : ranges[0];
  reply.type('audio/mpeg').header('accept-ranges', 'bytes');
  if (!range) return reply.send(audio);
  return reply
    .code(206)
    .header('content-range', `bytes ${range.start}-${range.end}/${bytes}`)
    .send(audio.subarray(range.start, range.end + 1));
}

/** Every route of the API with fixed answers, and no database, pipeline or filtering behind it. */
export async function createFixedApi(now: Date, firstScenario: Scenario): Promise<Api> {
  const answers = fixedAnswers(now);
  let scenario = firstScenario;

  const api: Api = fastify({ forceCloseConnections: true }).withTypeProvider<ZodTypeProvider>();
  api.setValidatorCompiler(validatorCompiler).setErrorHandler(answerWithError);
  await api.register(cors, { methods: ['GET', 'HEAD', 'POST', 'DELETE'] });

  const named = { params: z.object({ name: z.enum(SCENARIOS) }) };
  api.put('/scenario/:name', { schema: named }, ({ params }) => {
    scenario = params.name;
    return { scenario };
  });
  api.addHook('onRequest', async ({ method }) => {
    if (method === 'PUT') return;
    if (scenario === 'error') throw new Error('A forced error');
    if (scenario === 'slow') await sleep(SLOW_MS);
  });

  api.route({
    method: ['POST', 'DELETE'],
    url: '/profile',
    handler: (_request, reply) => reply.code(204).send(),
  });

  api.get('/stories', { schema: inZone }, ({ query }) => {
    const day = query.day || dateIn(query.tz, now);
    const byDay = Map.groupBy(answers.stories, (story) =>
      dateIn(query.tz, new Date(story.publishedAt))
    );
    return {
      stories: byDay.get(day) ?? [],
      olderDay: byDay.keys().find((each) => each < day) ?? null,
    };
  });
  function findStory(storyId: string): Story {
    const story = answers.stories.find(({ id }) => id === storyId);
    if (!story) throw new ApiError(404, 'There is no such story.');
    return story;
  }
  api.get('/stories/:id', { schema: byId }, ({ params }) => findStory(params.id));
  api.post(
    '/stories/:id/reports',
    { schema: { ...byId, body: reportSchema } },
    (request, reply) => {
      findStory(request.params.id);
      return reply.code(204).send();
    }
  );
  api.get('/threads/:id', { schema: byId }, ({ params }) => {
    const stories = answers.stories.filter(({ thread }) => thread?.id === params.id).toReversed();
    if (!stories[0]) throw new ApiError(404, 'There is no such thread.');
    return { ...stories[0].thread, stories };
  });

  api.get('/briefs', { schema: inZone }, ({ query }) => {
    if (scenario === 'briefs-404') throw new ApiError(404, 'There are no briefs yet.');
    const briefs = answers.briefs(dateIn(query.tz, now));
    return { briefs: scenario === 'no-brief-today' ? briefs.slice(1) : briefs };
  });
  for (const path of ['/briefs/:id/audio', '/briefs/:id/audio.mp3']) {
    api.get(path, { schema: byId }, ({ params }, reply) => {
      const brief = answers.briefs(dateIn('utc', now)).find(({ id }) => id === params.id);
      if (!brief) throw new ApiError(404, 'There is no such brief.');
      return sendSilence(reply, brief.audioBytes);
    });
  }

  api.get('/headlines', () => ({ headlines: answers.headlines }));
  api.get('/cities', () => ({ cities: answers.cities }));
  api.get('/publishers', () => answers.publishers);
  api.post('/alerts/check', () => ({ alert: answers.alert }));
  api.get('/health', () => answers.health);
  return api;
}
