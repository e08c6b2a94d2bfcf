import { makeBriefsJob } from '@evenbrief/server/briefs/makeBriefsJob';
import { createApi } from '@evenbrief/server/createApi';
import { createLog } from '@evenbrief/server/log';
import { briefEdits, briefOrders, briefs } from '@evenbrief/server/storage/schema/briefs';
import { feeds } from '@evenbrief/server/storage/schema/feeds';
import { modelOutages } from '@evenbrief/server/storage/schema/modelState';
import { stories } from '@evenbrief/server/storage/schema/stories';

import { insertStory } from './insertStory.ts';
import { sampleStory } from './sampleStory.ts';
import { createTestContext } from './testContext.ts';
import { catalogCovering, createTestDevice } from './testDevice.ts';
import { toneVoice } from './toneVoice.ts';

import type { TestContext } from './testContext.ts';
import type { Brief } from '@evenbrief/core/contract/brief';
import type { Api } from '@evenbrief/server/http/route';

export interface BriefDesk {
  context: TestContext;
  api: Api;
  /** Forgets every story and brief. The catalogue then covers these countries, its feeds just read. */
  restart(moment: string, ...countries: string[]): Promise<void>;
  /** Publishes stories `name-0`, `name-1` and so on, each less significant than the last. */
  publish(
    name: string,
    count: number,
    fields: NonNullable<Parameters<typeof sampleStory>[0]>
  ): Promise<void>;
  /** Makes whatever is due, at this moment if one is given. */
  work(moment?: string): Promise<void>;
  list(query: string): Promise<Brief[]>;
  close(): Promise<void>;
}

// The place comes from the name and number, since a brief leaves out what it has already said.
const factsOf = (place: string): string[] => [
  `The harbour board of ${place} approved flood defences on Monday for the northern sea wall, which storms broke last winter.`,
  `Engineers in ${place} told the board that the work will take 14 months and will close the coast road to lorries until the autumn.`,
  `The regional government will pay for two thirds of the work in ${place}.`,
];

/** The brief job and its routes on a throwaway database, with a voice that only hums. */
export async function openBriefDesk(): Promise<BriefDesk> {
  const context = await createTestContext({
    catalog: catalogCovering('US', 'GB', 'IN', 'AU'),
    log: createLog('silent'),
  });
  const { db } = context;
  const api = await createApi(context);

  return {
    context,
    api,
    async restart(moment, ...countries) {
      for (const table of [briefs, briefEdits, briefOrders, modelOutages, stories, feeds])
        await db.delete(table);
      Object.assign(context, { catalog: catalogCovering(...countries), voice: toneVoice });
      context.setTime(moment);
      for (const { url } of context.catalog.flatMap((publisher) => publisher.feeds)) {
        await db
          .insert(feeds)
          .values({ url, lastTriedAt: context.now(), nextPollAt: new Date('2100') });
      }
    },
    async publish(name, count, fields) {
      for (let index = 0; index < count; index++) {
        const place = `${name.charAt(0).toUpperCase()}${name.slice(1).replace(/\d/g, '')}ton ${index}`;
        const story = sampleStory({
          id: `${name}-${index}`,
          headline: `Flood defences approved in ${place}`,
          facts: factsOf(place),
          significance: 60 - index,
          scope: fields.country ? 'national' : 'global',
          ...fields,
        });
        await insertStory(db, story);
      }
    },
    async work(moment) {
      if (moment) context.setTime(moment);
      while (await makeBriefsJob.isDue(context)) await makeBriefsJob.run(context);
    },
    async list(query) {
      const response = await createTestDevice(api).request(`/briefs?${query}`);
      return response.json<{ briefs: Brief[] }>().briefs;
    },
    async close() {
      await api.close();
      await context.close();
    },
  };
}
