import { writeFile } from 'node:fs/promises';

import { catalogAsJson, catalogFeeds, loadCatalog } from '../catalog/catalog.ts';
import { articleKind } from '../feeds/articles/kind.ts';
import { checkCatalog, mendCatalog } from '../feeds/checkCatalog.ts';
import { readFeedHealth } from '../feeds/feedHealth.ts';
import { inspectFeed } from '../feeds/inspectFeed.ts';
import { SetupError } from '../setupError.ts';
import { withAdminContext } from './adminContext.ts';
import { addCatalogCommands } from './catalogCommands.ts';
import { settingsWithoutDatabase, typedPath } from './commandLine.ts';

import type { Catalog } from '../catalog/catalog.ts';
import type { FeedCheck } from '../feeds/checkCatalog.ts';
import type { Inspection } from '../feeds/inspectFeed.ts';
import type { Command } from 'commander';

interface Options {
  json?: boolean;
  all?: boolean;
  write?: string;
}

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
    const source = URL.canParse(input) ? input : typedPath(input);
    const inspection = await inspectFeed(source, settings);
    console.log(json ? previewAsJson(inspection) : previewAsText(input, inspection));
    if (inspection.error) process.exitCode = 1;
  }
}

function describeHealth(feed: FeedCheck): string {
  const details = [
    feed.lastError &&
      `${feed.lastError}${feed.failures ? ` (failures in a row: ${feed.failures})` : ''}`,
    feed.lastSuccessAt !== undefined &&
      `last success: ${feed.lastSuccessAt?.toISOString() ?? 'never'}`,
    feed.status === 'silent' && `newest item: ${feed.newestItemAt?.toISOString() ?? 'none'}`,
    feed.status === 'failing' && feed.nextPollAt && `next try: ${feed.nextPollAt.toISOString()}`,
    feed.dead && `dead: ${feed.dead}`,
    feed.movedTo && `moved to ${feed.movedTo}`,
    feed.itemProblems,
  ];
  return [`${feed.status}  ${feed.publisher}  ${feed.url}`, ...details.filter(Boolean)].join(
    '\n  '
  );
}

function printHealth(feeds: FeedCheck[], { json, all }: Options): void {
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

async function writeMended(path: string, catalog: Catalog, checks: FeedCheck[]): Promise<void> {
  if (checks.every(({ status }) => status === 'failing')) {
    throw new SetupError(
      'No feed answered, so nothing was written. Check the network and any proxy.'
    );
  }
  const mended = mendCatalog(catalog, checks);
  await writeFile(path, `${catalogAsJson(mended)}\n`).catch(({ code }: NodeJS.ErrnoException) => {
    throw new SetupError(`Cannot write ${path} (${code}).`);
  });
  const dead = checks.filter((feed) => feed.dead).length;
  const moved = checks.filter((feed) => feed.movedTo && !feed.dead).length;
  const failing = checks.filter((feed) => feed.status === 'failing' && !feed.dead).length;
  // Not on standard output, which may be lines of JSON.
  console.error(
    `Wrote ${catalogFeeds(mended).length} feeds to ${path}: ${dead} dead left out, ${moved} moved followed, ${failing} failing kept since they may recover.`
  );
}

async function check(options: Options): Promise<void> {
  const settings = settingsWithoutDatabase();
  const path = options.write && typedPath(options.write);
  if (path === settings.CATALOG_FILE) {
    throw new SetupError(
      '--write names the catalogue itself, whose comments and extra fields would be lost. Name another file.'
    );
  }
  const catalog = await loadCatalog(settings.CATALOG_FILE);
  const checks = await checkCatalog(catalog, settings);
  printHealth(checks, options);
  if (path) await writeMended(path, catalog, checks);
  if (checks.some(({ status }) => status === 'failing')) process.exitCode = 1;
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
  report('check', 'fetch every feed of the catalogue once (needs no database)')
    .option('--write <file>', 'write a catalogue without dead feeds, and with moved ones followed')
    .action(check);
  addCatalogCommands(feeds);
}
