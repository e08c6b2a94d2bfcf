import { healthSchema, publishersSchema } from '@evenbrief/core/contract/status';
import DataLoader from 'dataloader';

import { coveredCountries } from '../catalog/catalog.ts';
import { lastIngestAt } from '../feeds/feedHealth.ts';
import { isIdle } from '../jobs/job.ts';
import { retentionProblems } from '../jobs/retentionClock.ts';
import { workerProblems } from '../jobs/workerProblems.ts';
import { loadPublisherNames } from '../storage/publisherNames.ts';

import type { Api } from '../http/route.ts';
import type { Job } from '../jobs/job.ts';
import type { Context } from '../services.ts';
import type { Health, Publishers } from '@evenbrief/core/contract/status';

const HEALTH_BATCH_MS = 50;

async function readHealth(context: Context, jobs: Job[]): Promise<Health> {
  const idle = await isIdle(context, jobs);
  const reports = await Promise.all([
    workerProblems(context),
    ...jobs.map((job) => job.problems?.(context) ?? []),
    retentionProblems(context),
  ]);
  const problems = reports.flat();
  return {
    status: problems.some((problem) => problem.delaysStories) ? 'delayed' : 'ok',
    lastIngestAt: (await lastIngestAt(context))?.toISOString() ?? null,
    idle,
    problems,
  };
}

export function registerStatusRoutes(api: Api, context: Context, jobs: Job[]): void {
  const byName = context.catalog.toSorted((a, b) => a.name.localeCompare(b.name));
  const countries = coveredCountries(context.catalog);
  async function listPublishers(): Promise<Publishers> {
    const names = await loadPublisherNames(context.db);
    const publishers = byName.map(({ name, country, ownership }) => {
      const formerNames = names.former(name);
      return { name, country, ownership, ...(formerNames.length > 0 && { formerNames }) };
    });
    return { publishers, countries };
  }
  api.get(
    '/publishers',
    {
      schema: {
        summary: 'The publishers and countries covered',
        response: { 200: publishersSchema },
      },
    },
    listPublishers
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
