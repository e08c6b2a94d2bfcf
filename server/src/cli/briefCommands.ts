import { countrySchema, daySchema } from '@evenbrief/core/contract/fields';

import { moveClosingTime, orderAtOnce } from '../briefs/briefRows.ts';
import { describeEdition, editionsOf } from '../briefs/editions.ts';
import { surveyBriefs } from '../briefs/owedBriefs.ts';
import { SHORTEST_SEC } from '../briefs/runningOrder.ts';
import { closingTime, oldestKeptDate, todayOf } from '../briefs/schedule.ts';
import { spokenForm } from '../briefs/speech/spokenForm.ts';
import { SetupError } from '../setupError.ts';
import { withAdminContext } from './adminContext.ts';

import type { Slot } from '../briefs/schedule.ts';
import type { AdminContext } from './adminContext.ts';
import type { Command } from 'commander';

async function listBriefs(context: AdminContext): Promise<void> {
  const { published, owed } = await surveyBriefs(context);
  const lines = [
    ...published.map(({ date, edition, durationSec, storyIds, id }) => {
      const length = `${durationSec} s${durationSec < SHORTEST_SEC ? ' (short)' : ''}`;
      return `${date}  ${edition}  ${id}  ${storyIds.length} stories  ${length}`;
    }),
    ...owed.map(({ slot, order }) => {
      const state = order?.retryAt ? 'failed, and will be tried again' : 'waiting for a worker';
      return `${slot.date}  ${slot.edition}  ${state}`;
    }),
  ];
  console.log(lines.sort().join('\n') || 'There are no briefs yet.');
}

/** `ZZ` alone stands for all three world editions. */
function readSlots({ catalog, now }: AdminContext, name: string, day?: string): Slot[] {
  const wanted = name.trim().toUpperCase();
  const all = editionsOf(catalog);
  const editions = all.filter((edition) =>
    [edition.toUpperCase(), describeEdition(edition).country].includes(wanted)
  );
  if (editions.length === 0) {
    throw new SetupError(`There is no ${wanted} edition. Choose from ${all.join(', ')}.`);
  }
  const oldest = oldestKeptDate(now());
  const slots = editions
    .map((edition) => ({ edition, date: day?.trim() ?? todayOf(edition, now()) }))
    .filter(({ date }) => daySchema.safeParse(date).success && date >= oldest)
    .filter(({ edition, date }) => date <= todayOf(edition, now()));
  if (slots.length === 0) {
    const newest = editions
      .map((edition) => todayOf(edition, now()))
      .sort()
      .at(-1);
    throw new SetupError(`The date must be written YYYY-MM-DD, from ${oldest} to ${newest}.`);
  }
  return slots;
}

async function rebuildBrief(context: AdminContext, edition: string, day?: string): Promise<void> {
  const now = context.now();
  for (const slot of readSlots(context, edition, day)) {
    await moveClosingTime(context.db, slot, closingTime(slot, todayOf(slot.edition, now), now));
    await orderAtOnce(context.db, slot, now);
    console.log(`A worker will rebuild the ${slot.edition} brief for ${slot.date}.`);
  }
}

function say(words: string[], options: { country?: string }): void {
  const country = countrySchema.optional().safeParse(options.country);
  if (!country.success) throw new SetupError('--country must be a two-letter country code.');
  console.log(spokenForm(words.join(' '), country.data));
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
    .argument('<edition>', 'a covered country, ZZ for the world editions, or one such as ZZ-europe')
    .argument('[date]', "YYYY-MM-DD, the edition's today by default")
    .action((edition: string, date?: string) =>
      withAdminContext((context) => rebuildBrief(context, edition, date))
    );
  briefs
    .command('say')
    .description('Print what the voice would be given for a sentence. Needs no database')
    .argument('<text...>')
    .option('--country <code>', "the story's country, which decides how N950 or R370 is read")
    // A sentence may start with a minus sign.
    .allowUnknownOption()
    .action(say);
}
