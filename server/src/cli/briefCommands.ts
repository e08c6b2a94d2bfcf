import { daySchema } from '@evenbrief/core/contract/fields';

import { moveClosingTime, orderAtOnce } from '../briefs/briefRows.ts';
import { surveyBriefs } from '../briefs/owedBriefs.ts';
import { SHORTEST_SEC } from '../briefs/runningOrder.ts';
import { closingTime, editionsOf, oldestKeptDate, todayOf } from '../briefs/schedule.ts';
import { SetupError } from '../setupError.ts';
import { withAdminContext } from './adminContext.ts';

import type { Slot } from '../briefs/schedule.ts';
import type { AdminContext } from './adminContext.ts';
import type { Command } from 'commander';

async function listBriefs(context: AdminContext): Promise<void> {
  const { published, owed } = await surveyBriefs(context);
  const lines = [
    ...published.map(({ date, country, durationSec, storyIds, id }) => {
      const length = `${durationSec} s${durationSec < SHORTEST_SEC ? ' (short)' : ''}`;
      return `${date}  ${country}  ${id}  ${storyIds.length} stories  ${length}`;
    }),
    ...owed.map(({ slot, order }) => {
      const state = order?.retryAt ? 'failed, and will be tried again' : 'waiting for a worker';
      return `${slot.date}  ${slot.country}  ${state}`;
    }),
  ];
  console.log(lines.sort().join('\n') || 'There are no briefs yet.');
}

function readSlot({ catalog, now }: AdminContext, edition: string, day?: string): Slot {
  const country = edition.trim().toUpperCase();
  const editions = editionsOf(catalog);
  if (!editions.includes(country)) {
    throw new SetupError(`There is no ${country} edition. Choose from ${editions.join(', ')}.`);
  }
  const [oldest, today] = [oldestKeptDate(now()), todayOf(country, now())];
  const date = day?.trim() ?? today;
  if (!daySchema.safeParse(date).success || date < oldest || date > today) {
    throw new SetupError(`The date must be written YYYY-MM-DD, from ${oldest} to ${today}.`);
  }
  return { country, date };
}

async function rebuildBrief(context: AdminContext, edition: string, day?: string): Promise<void> {
  const slot = readSlot(context, edition, day);
  const now = context.now();
  await moveClosingTime(context.db, slot, closingTime(slot, todayOf(slot.country, now), now));
  await orderAtOnce(context.db, slot, now);
  console.log(`A worker will rebuild the ${slot.country} brief for ${slot.date}.`);
}

export function addBriefCommands(program: Command): void {
  const briefs = program.command('briefs').description('The spoken daily briefs');
  briefs
    .command('list')
    .description('Show each brief, its length, and those still to be made')
    .action(() => withAdminContext(listBriefs));
  briefs
    .command('rebuild')
    .description('Make a brief again from the stories as they are now')
    .argument('<country>', 'a covered country, or ZZ for the world edition')
    .argument('[date]', "YYYY-MM-DD, the edition's today by default")
    .action((country: string, date?: string) =>
      withAdminContext((context) => rebuildBrief(context, country, date))
    );
}
