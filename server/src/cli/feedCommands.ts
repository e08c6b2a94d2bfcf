import { resolve } from 'node:path';

import { catalogFeeds, loadCatalog } from '../catalog/catalog.ts';
import { articleKind } from '../feeds/articles/kind.ts';
import { isSilent, readFeedHealth, summariseProblems } from '../feeds/feedHealth.ts';
import { createTurns } from '../feeds/fetching/turns.ts';
import { inspectFeed } from '../feeds/inspectFeed.ts';
import { readSettings } from '../settings.ts';
import { withAdminContext } from './adminContext.ts';

import type { PublisherFeed } from '../catalog/catalog.ts';
import type { FeedHealth } from '../feeds/feedHealth.ts';
import type { Inspection } from '../feeds/inspectFeed.ts';
import type { Settings } from '../settings.ts';
import type { Command } from 'commander';

interface Options {
  json?: boolean;
  all?: boolean;
}

const settingsWithoutDatabase = (): Settings =>
  readSettings({ ...process.env, DATABASE_URL: 'postgres://' });

function previewAsJson(inspection: Inspection): string {
  if (inspection.error !== undefined)
    return JSON.stringify({ error: `The feed ${inspection.error}.` });
  const items = inspection.items.map(({ title, link, publishedAt }) => ({
    title,
    url: link,
    publishedAt: publishedAt?.toISOString().replace('.000Z', 'Z') ?? null,
  }));
  return JSON.stringify({ items, problems: inspection.problems[0] && inspection.problems });
}

function previewAsText(input: string, inspection: Inspection): string {
  if (inspection.error !== undefined) return `${input} ${inspection.error}.`;
  const items = inspection.items.map(({ url, title, ...item }) => {
    const kind =
      url && title ? articleKind({ ...item, url, title }, { publisher: input }) : 'skipped';
    const date = item.publishedAt?.toISOString() ?? 'no date';
    return `  ${date}  ${kind}  ${title ?? '(no title)'}\n    ${url ?? item.link ?? '(no link)'}`;
  });
  const problems = inspection.problems.map((problem) => `  Problem: ${problem}`);
  return [`${input}: ${items.length} items`, ...items, ...problems].join('\n');
}

async function preview(inputs: string[], { json }: Options): Promise<void> {
  const settings = settingsWithoutDatabase();
  for (const input of inputs) {
    // npm runs scripts from the project's root, wherever the command was typed.
    const source = URL.canParse(input) ? input : resolve(process.env.INIT_CWD ?? '', input);
    const inspection = await inspectFeed(source, settings);
    console.log(json ? previewAsJson(inspection) : previewAsText(input, inspection));
    if (inspection.error) process.exitCode = 1;
  }
}

function describeHealth(feed: FeedHealth): string {
  const details = [
    feed.lastError &&
      `${feed.lastError}${feed.failures ? ` (failures in a row: ${feed.failures})` : ''}`,
    feed.lastSuccessAt !== undefined &&
      `last success: ${feed.lastSuccessAt?.toISOString() ?? 'never'}`,
    feed.status === 'silent' && `newest item: ${feed.newestItemAt?.toISOString() ?? 'none'}`,
    feed.status === 'failing' && feed.nextPollAt && `next try: ${feed.nextPollAt.toISOString()}`,
    feed.movedTo && `moved to ${feed.movedTo}`,
    feed.itemProblems,
  ];
  return [`${feed.status}  ${feed.publisher}  ${feed.url}`, ...details.filter(Boolean)].join(
    '\n  '
  );
}

function printHealth(feeds: FeedHealth[], { json, all }: Options): void {
  if (json) {
    for (const feed of feeds) console.log(JSON.stringify(feed));
    return;
  }
  const groups = (['failing', 'silent', 'untried', 'ok'] as const).map((status) => ({
    status,
    members: feeds.filter((feed) => feed.status === status),
  }));
  for (const feed of groups.flatMap(({ members }) => members)) {
    const needsLook =
      feed.status === 'failing' || feed.status === 'silent' || feed.itemProblems || feed.movedTo;
    if (all || needsLook) console.log(describeHealth(feed));
  }
  console.log(
    `Feeds: ${groups.map(({ status, members }) => `${members.length} ${status}`).join(', ')}.`
  );
}

async function checkFeed(
  { publisher, url }: PublisherFeed,
  settings: Settings
): Promise<FeedHealth> {
  const inspection = await inspectFeed(url, settings);
  if (inspection.error !== undefined)
    return { publisher, url, status: 'failing', lastError: inspection.error };
  const now = new Date();
  const dates = inspection.items
    .filter((item) => item.url)
    .map((item) => Number(item.publishedAt ?? now));
  const newestItemAt = dates.length > 0 ? new Date(Math.max(...dates)) : null;
  return {
    publisher,
    url,
    status: isSilent(newestItemAt, now) ? 'silent' : 'ok',
    newestItemAt,
    movedTo: inspection.movedTo,
    itemProblems: summariseProblems(inspection.problems),
  };
}

async function check(options: Options): Promise<void> {
  const settings = settingsWithoutDatabase();
  const feeds = catalogFeeds(await loadCatalog(settings.CATALOG_FILE));
  const turns = createTurns('healthy');
  const results = await Promise.all(
    feeds.map((feed) => turns.take(feed.url, () => checkFeed(feed, settings)))
  );
  printHealth(results, options);
  if (results.some(({ status }) => status === 'failing')) process.exitCode = 1;
}

export function addFeedCommands(program: Command): void {
  const feeds = program.command('feeds').description('look at feeds and the catalogue');
  const report = (name: string, description: string): Command =>
    feeds
      .command(name)
      .description(description)
      .option('--all', 'list healthy feeds too')
      .option('--json', 'print a line of JSON for every feed');

  feeds
    .command('preview')
    .description('show how feeds are read (needs no database)')
    .argument('<input...>', 'files or http(s) addresses')
    .option('--json', 'print a line of JSON for each input')
    .action(preview);
  report('health', 'list failing and silent feeds with their last success').action(
    (options: Options) =>
      withAdminContext(async (context) => printHealth(await readFeedHealth(context), options))
  );
  report('check', 'fetch every feed of the catalogue once (needs no database)').action(check);
}
