import { listReports, listStories } from '../corrections/listings.ts';
import { STORY_STATES } from '../editing/storyStates.ts';
import { explainStories } from '../publishing/explainStory.ts';
import { SetupError } from '../setupError.ts';
import { terminalBlock, terminalJson, terminalLine } from '../terminalText.ts';
import { withAdminContext } from './adminContext.ts';
import { oneOf, wholeNumber } from './commandLine.ts';
import { addCorrectionCommands } from './correctionCommands.ts';

import type { ListedStory, ReportedStory } from '../corrections/listings.ts';
import type { StoryState } from '../storage/schema/storyRecords.ts';
import type { Command } from 'commander';

const LISTED = { usually: 50, most: 100_000 };

interface ListOptions {
  state?: StoryState;
  limit: number;
  json?: boolean;
}

const minuteOf = (moment: Date): string => moment.toISOString().slice(0, 16).replace('T', ' ');

function describeStory(story: ListedStory): string {
  const { id, happenedAt, state, significance, scope, country, category, headline } = story;
  const labels = [scope, country, category].filter(Boolean).join(' ');
  const columns = [id, minuteOf(happenedAt), state.padEnd(9), `${significance}`.padStart(3)];
  return terminalLine([...columns, labels.padEnd(25), headline].join('  '));
}

function describeReports(story: ReportedStory): string {
  const { id, headline, facts, isHidden, reports, readAt, isWaiting, unmended } = story;
  function name(line: string): string {
    if (!line) return 'the story';
    if (line === headline) return 'the headline';
    return `${facts.includes(line) ? `fact ${facts.indexOf(line) + 1}` : 'a former line'}, "${line}"`;
  }
  return terminalBlock([
    `${id}  ${headline}${isHidden ? '  (not on show)' : ''}`,
    ...reports.map(
      ({ count, reason, line, lastHour }) =>
        `${count} × ${reason}, last ${minuteOf(lastHour)}: ${name(line)}`
    ),
    ...(readAt ? [`Sent to the proofreader at ${minuteOf(readAt)}.`] : []),
    ...(isWaiting && !isHidden ? ['Waiting for the proofreader.'] : []),
    ...unmended.map(({ text, reason }) => `Needs you: ${name(text)} is ${reason}`),
  ]);
}

function print<Row>(rows: Row[], describe: (row: Row) => string, options: ListOptions): void {
  for (const row of rows) console.log(options.json ? terminalJson(row) : describe(row));
  // Not on standard output, which may be lines of JSON.
  if (rows.length === 0) console.error('There are none.');
  if (rows.length === options.limit) console.error('There may be more. Raise --limit.');
}

export function addStoryCommands(program: Command): void {
  const stories = program.command('stories').description('list, explain and correct stories');
  const listing = (name: string, description: string): Command =>
    stories
      .command(name)
      .description(description)
      .option('--limit <number>', 'how many stories', wholeNumber(1, LISTED.most), LISTED.usually)
      .option('--json', 'print a line of JSON for each story');

  const states = Object.keys(STORY_STATES);
  listing('list', 'list stories, published or not, newest first, with times in UTC')
    .option('--state <state>', states.join(', '), oneOf(states))
    .action((options: ListOptions) =>
      withAdminContext(async ({ db }) =>
        print(await listStories(db, options), describeStory, options)
      )
    );
  listing('reports', 'list the mistakes that readers have reported').action(
    (options: ListOptions) =>
      withAdminContext(async ({ db }) =>
        print(await listReports(db, options.limit), describeReports, options)
      )
  );
  stories
    .command('why')
    .description('show a story, and why it was published, passed over or refused')
    .argument('<story...>', 'a story id, an article’s address, or part of a headline or title')
    .action((words: string[]) =>
      withAdminContext(async ({ db }) => {
        const query = words.join(' ').trim();
        const found = await explainStories(db, query);
        if (found.length === 0) throw new SetupError(`No story or article matches "${query}".`);
        console.log(found.join('\n\n'));
      })
    );
  addCorrectionCommands(stories);
}
