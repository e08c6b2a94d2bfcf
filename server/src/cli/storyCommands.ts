import { desc } from 'drizzle-orm';

import { explainStories } from '../publishing/explainStory.ts';
import { withdrawStory } from '../publishing/withdrawStory.ts';
import { SetupError } from '../setupError.ts';
import { modelOutages, modelUsage } from '../storage/schema/modelState.ts';
import { withAdminContext } from './adminContext.ts';

import type { AdminContext } from './adminContext.ts';
import type { Command } from 'commander';

const USAGE_DAYS = 31;

async function printUsage({ db, settings }: AdminContext, asJson: boolean): Promise<void> {
  const days = await db.select().from(modelUsage).orderBy(desc(modelUsage.day)).limit(USAGE_DAYS);
  const outages = await db.select().from(modelOutages);
  const dailyTokens = settings.MODEL_DAILY_TOKENS ?? null;
  if (asJson) return console.log(JSON.stringify({ days, dailyTokens, outages }));

  if (days.length === 0) console.log('No article has been read and no model called yet.');
  else console.table(Object.fromEntries(days.map(({ day, ...usage }) => [day, usage])));
  console.log(`Tokens allowed each UTC day: ${dailyTokens ?? 'no limit'}`);
  for (const { model, failures, reason, retryAt } of outages) {
    console.log(
      `The ${model} model is failing (${failures} in a row, next try ${retryAt.toISOString()}): ${JSON.stringify(reason)}`
    );
  }
}

export function addStoryCommands(program: Command): void {
  const stories = program.command('stories').description('explain or withdraw a story');
  stories
    .command('why')
    .description('say why a story was published, passed over or refused')
    .argument('<story...>', 'a story id, an article’s address, or part of a headline or title')
    .action((words: string[]) =>
      withAdminContext(async ({ db }) => {
        const query = words.join(' ').trim();
        const found = await explainStories(db, query);
        if (found.length === 0) throw new SetupError(`No story or article matches "${query}".`);
        console.log(found.join('\n\n'));
      })
    );
  stories
    .command('withdraw')
    .description('take a story out of the timeline, alerts and briefs for good')
    .argument('<id>', 'the story’s id')
    .option('--reason <text>', 'kept for `stories why`', 'no reason given.')
    .action((id: string, { reason }: { reason: string }) =>
      withAdminContext(async (context) => {
        if (!(await withdrawStory(context, id, reason))) {
          throw new SetupError(`There is no story ${id}. Find its id with: stories why <headline>`);
        }
        console.log(`Story ${id} is withdrawn. Phones drop it at their next refresh.`);
      })
    );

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
