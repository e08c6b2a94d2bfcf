import { CATEGORIES } from '@evenbrief/core/contract/categories';
import { tidyText } from '@evenbrief/core/contract/fields';
import { normaliseCategory } from '@evenbrief/core/editorial/categories';
import { InvalidArgumentError } from 'commander';

import { publisherSchema } from '../catalog/catalog.ts';
import { dropFact, redraftStory, restoreStory } from '../corrections/changeText.ts';
import { mergeStories } from '../corrections/mergeStories.ts';
import { publishPassedOver } from '../corrections/publishPassedOver.ts';
import { relabelStory } from '../corrections/relabelStory.ts';
import { withdrawStory } from '../publishing/withdrawStory.ts';
import { SetupError } from '../setupError.ts';
import { terminalBlock } from '../terminalText.ts';
import { withAdminContext } from './adminContext.ts';
import { oneOf, wholeNumber } from './commandLine.ts';

import type { NewLabels } from '../corrections/relabelStory.ts';
import type { Command } from 'commander';

const NONE = 'none';

function readCategory(text: string): string {
  const category = normaliseCategory(text);
  if (category) return category;
  throw new InvalidArgumentError(`It must be one of ${CATEGORIES.join(', ')}.`);
}

const isNone = (text?: string | null): boolean => text?.trim().toLowerCase() === NONE;

function readCountry(text: string): string {
  const code = isNone(text) ? NONE : publisherSchema.shape.country.safeParse(text).data;
  if (code && code !== 'ZZ') return code;
  throw new InvalidArgumentError(`It must be a two-letter country code, or ${NONE}.`);
}

function withLabelOptions(command: Command): Command {
  return command
    .option('--category <name>', CATEGORIES.join(', '), readCategory)
    .option('--scope <scope>', 'global or national', oneOf(['global', 'national']))
    .option('--country <code>', `the country that it concerns, or ${NONE}`, readCountry)
    .option('--consequence <number>', 'how much it matters, from 0 to 10', wholeNumber(0, 10))
    .option('--thread <title>', `its running subject, or ${NONE}`, tidyText);
}

/** Commander turns a null into an empty string, so `none` stays a word until here. */
const toLabels = (options: NewLabels): NewLabels => ({
  ...options,
  ...(isNone(options.country) && { country: null }),
  ...(isNone(options.thread) && { thread: null }),
});

const draftFollows = (id: string): string =>
  `A worker will write it, and it must pass the checks. See the result with: stories why ${id}`;

const drop = (id: string, words: string[]): Promise<void> =>
  withAdminContext(async (context) => {
    const { fact, isHidden, echoes } = await dropFact(context, id, words.join(' '));
    console.log(
      terminalBlock([
        `Dropped: ${fact}`,
        isHidden
          ? 'Too few facts are left, so the story is hidden until a new draft passes the checks.'
          : 'Phones show the correction at their next refresh.',
        ...echoes.map((line) => `This says much the same, and stays unless you redraft: ${line}`),
      ])
    );
  });

function relabel(id: string, options: NewLabels): Promise<void> {
  if (Object.keys(options).length === 0) {
    throw new SetupError('Give --category, --scope, --country, --consequence or --thread.');
  }
  return withAdminContext(async (context) => {
    await relabelStory(context, id, toLabels(options));
    console.log(`Story ${id} is relabelled, and the editor cannot change those labels.`);
  });
}

export function addCorrectionCommands(stories: Command): void {
  const onStory = (name: string, description: string): Command =>
    stories.command(name).description(description).argument('<id>', 'the story’s id');

  onStory('drop', 'take a fact back, as a correction')
    .argument('<fact...>', 'its number in `stories why`, or some of its words')
    .action(drop);
  withLabelOptions(onStory('relabel', 'set labels that the editor cannot change')).action(relabel);
  onStory('merge', 'give a duplicate’s reports and id to another story, for good')
    .argument('<survivor>', 'the id of the story that stays')
    .action((id: string, survivor: string) =>
      withAdminContext(async (context) => {
        await mergeStories(context, id, survivor);
        console.log(
          `Story ${id} is merged into ${survivor}, which a worker will bring up to date.`
        );
      })
    );
  onStory('redraft', 'have a story written afresh').action((id: string) =>
    withAdminContext(async (context) => {
      await redraftStory(context, id);
      console.log(draftFollows(id));
    })
  );
  onStory('withdraw', 'take a story out of the timeline, alerts and briefs')
    .option('--reason <text>', 'kept for `stories why`', 'no reason given.')
    .action((id: string, { reason }: { reason: string }) =>
      withAdminContext(async (context) => {
        if (!(await withdrawStory(context, id, reason))) {
          throw new SetupError(
            `No published story has the id ${id}. Find it with: stories why <headline>`
          );
        }
        console.log(`Story ${id} is withdrawn. Phones drop it at their next refresh.`);
      })
    );
  onStory('restore', 'undo a withdrawal').action((id: string) =>
    withAdminContext(async (context) => {
      const isBack = await restoreStory(context, id);
      console.log(
        isBack ? `Story ${id} is back.` : `Its text no longer stands. ${draftFollows(id)}`
      );
    })
  );
  withLabelOptions(stories.command('publish'))
    .description('send news that was passed over to the writer')
    .argument('<news...>', 'the id of an unpublished story, or addresses of articles on one event')
    .action((wanted: string[], options: NewLabels) =>
      withAdminContext(async (context) => {
        console.log(draftFollows(await publishPassedOver(context, wanted, toLabels(options))));
      })
    );
}
