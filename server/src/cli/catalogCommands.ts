import { InvalidArgumentError } from 'commander';

import { catalogAsJson, loadCatalog } from '../catalog/catalog.ts';
import { importFeeds } from '../catalog/importFeeds.ts';
import { writeOpml } from '../catalog/opml.ts';
import { settingsWithoutDatabase, typedPath } from './commandLine.ts';

import type { ImportOptions } from '../catalog/importFeeds.ts';
import type { Command } from 'commander';

function readEncoding(label: string): string {
  try {
    return new TextDecoder(label).encoding;
  } catch {
    throw new InvalidArgumentError('It must be an encoding, such as windows-1252.');
  }
}

export function addCatalogCommands(feeds: Command): void {
  feeds
    .command('import')
    .description('print an OPML or CSV list of feeds as a catalogue (needs no database)')
    .argument('<file>', 'an OPML file, or a CSV file with a name and a url column')
    .option('--country <code>', 'the country of feeds that name none')
    .option('--encoding <name>', 'for a file that is not in UTF-8 or UTF-16', readEncoding)
    .action(async (file: string, options: ImportOptions) => {
      console.log(catalogAsJson(await importFeeds(typedPath(file), options)));
    });
  feeds
    .command('export')
    .description('print the catalogue as OPML (needs no database)')
    .action(async () => {
      console.log(writeOpml(await loadCatalog(settingsWithoutDatabase().CATALOG_FILE)));
    });
}
