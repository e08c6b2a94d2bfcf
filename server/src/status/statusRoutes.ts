import { healthSchema, publishersSchema } from '@evenbrief/core/contract/status';
import DataLoader from 'dataloader';

import { coveredCountries } from '../catalog/catalog.ts';
import { lastIngestAt } from '../feeds/feedHealth.ts';
import { isIdle } from '../jobs/job.ts';

import type { Api } from '../http/route.ts';
import type { Job } from '../jobs/job.ts';
import type { Context } from '../services.ts';
import type { Health, Publishers } from '@evenbrief/core/contract/status';

const HEALTH_BATCH_MS = 50;

async function readHealth(context: Context, jobs: Job[]): Promise<Health> {
  const idle = await isIdle(context, jobs);
  const problems = (await Promise.all(jobs.map((job) => job.problems?.(context) ?? []))).flat();
  return {
    status: problems.some((problem) => problem.delaysStories) ? 'delayed' : 'ok',
    lastIngestAt: (await lastIngestAt(context.db))?.toISOString() ?? null,
    idle,
    problems,
  };
}

export function registerStatusRoutes(api: Api, context: Context, jobs: Job[]): void {
  const covered: Publishers = {
    publishers: context.catalog
      .map(({ name, country, ownership }) => ({ name, country, ownership }))
      .sort((a, b) => a.name.localeCompare(b.name)),
    countries: coveredCountries(context.catalog),
  };
  api.get(
    '/publishers',
    {
      schema: {
        summary: 'The publishers and countries covered',
        response: { 200: publishersSchema },
      },
    },
    () => covered
  );

  // Every phone asks at every refresh, so callers that arrive together share one reading.
  const health = new DataLoader<string, Health>(
    async (callers) => Array<Health>(callers.length).fill(await readHealth(context, jobs)),
    { cache: false, batchScheduleFn: (read) => setTimeout(read, HEALTH_BATCH_MS) }
  );
  api.get(
    '/health',
    {
      config: { anonymous: true },
      schema: { summary: 'Whether news is flowing', security: [], response: { 200: healthSchema } },
    },
    (request) => health.load(request.id)
  );
}
