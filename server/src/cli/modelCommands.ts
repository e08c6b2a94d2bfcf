import { desc } from 'drizzle-orm';

import { modelOutages, modelUsage } from '../storage/schema/modelState.ts';
import { terminalJson } from '../terminalText.ts';
import { withAdminContext } from './adminContext.ts';

import type { AdminContext } from './adminContext.ts';
import type { Command } from 'commander';

const USAGE_DAYS = 31;

async function printUsage({ db, settings }: AdminContext, asJson: boolean): Promise<void> {
  const days = await db.select().from(modelUsage).orderBy(desc(modelUsage.day)).limit(USAGE_DAYS);
  const outages = await db.select().from(modelOutages);
  const dailyTokens = settings.MODEL_DAILY_TOKENS ?? null;
  if (asJson) return console.log(terminalJson({ days, dailyTokens, outages }));

  if (days.length === 0) console.log('No article has been read and no model called yet.');
  else console.table(Object.fromEntries(days.map(({ day, ...usage }) => [day, usage])));
  console.log(`Tokens allowed each UTC day: ${dailyTokens ?? 'no limit'}`);
  for (const { model, failures, reason, retryAt } of outages) {
    console.log(
      `The ${model} model is failing (${failures} in a row, next try ${retryAt.toISOString()}): ${terminalJson(reason)}`
    );
  }
}

export function addModelCommands(program: Command): void {
  program
    .command('model')
    .description('see what the drafting model costs')
    .command('usage')
    .description('list calls and tokens by UTC day, and any model that is failing')
    .option('--json', 'print JSON', false)
    .action(({ json }: { json: boolean }) =>
      withAdminContext((context) => printUsage(context, json))
    );
}
