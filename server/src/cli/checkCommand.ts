import { createLocalModels } from '../models/localModels.ts';
import { createModelProcesses } from '../models/modelProcesses.ts';
import { terminalBlock } from '../terminalText.ts';
import { checkSetup, SKIPPABLE } from './check/checkSetup.ts';
import { oneOf, wholeNumber } from './commandLine.ts';

import type { CheckOptions } from './check/checkSetup.ts';
import type { Command } from 'commander';

const FEEDS_TRIED = { usually: 10, most: 1_000_000 };

const openLocalModels: CheckOptions['openLocalModels'] = (modelsDir) => {
  const processes = createModelProcesses(modelsDir);
  return { ...createLocalModels(processes), close: () => processes.close() };
};

async function check({ skip = [], feeds }: { skip?: string[]; feeds: number }): Promise<void> {
  const failed = [];
  for await (const finding of checkSetup(process.env, { skip, feeds, openLocalModels })) {
    const { part, outcome, lines } = finding;
    console.log(terminalBlock([`${part}: ${outcome}`, ...lines]));
    if (outcome === 'failed') failed.push(part);
  }
  console.log(failed.length > 0 ? `\nTo mend: ${failed.join(', ')}.` : '\nNothing failed.');
  if (failed.length > 0) process.exitCode = 1;
}

export function addCheckCommand(program: Command): void {
  program
    .command('check')
    .description('try the settings, database, media folder, catalogue and models')
    .option(
      '--feeds <number>',
      'how many feeds to request, or all',
      (text) => (/^all$/i.test(text) ? FEEDS_TRIED.most : wholeNumber(1, FEEDS_TRIED.most)(text)),
      FEEDS_TRIED.usually
    )
    .option(
      '--skip <parts...>',
      `any of ${SKIPPABLE.join(', ')}`,
      (text, earlier: string[] = []) => [
        ...earlier,
        ...text.split(',').filter(Boolean).map(oneOf(SKIPPABLE)),
      ]
    )
    .action(check);
}
