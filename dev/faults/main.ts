import { exitWithError } from '@evenbrief/server/setupError';
import { Argument, InvalidArgumentError, program } from 'commander';

import { alertRace } from './alertRace.ts';
import { databaseRestart } from './databaseRestart.ts';
import { frozenWorker } from './frozenWorker.ts';
import { killedWorkers } from './killedWorkers.ts';
import { misbehavingFeeds } from './misbehavingFeeds.ts';
import { privacy } from './privacy.ts';
import { seconds } from './scenario.ts';

import type { Finding, Scenario } from './scenario.ts';

const SCENARIOS: Record<string, Scenario> = {
  kills: killedWorkers,
  frozen: frozenWorker,
  database: databaseRestart,
  feeds: misbehavingFeeds,
  alerts: alertRace,
  privacy,
};

function readSeed(text: string): number {
  if (!/^\d{1,9}$/.test(text)) throw new InvalidArgumentError('It must be a whole number.');
  return Number(text);
}

async function main(): Promise<void> {
  const { seed } = program
    .name('npm run test:faults --')
    .addArgument(new Argument('[scenario...]', 'all by default').choices(Object.keys(SCENARIOS)))
    .option('--seed <number>', 'chooses the moments of the kills', readSeed, 1)
    .parse()
    .opts<{ seed: number }>();

  for (const [name, scenario] of Object.entries(SCENARIOS)) {
    if (program.args.length > 0 && !program.args.includes(name)) continue;
    console.log(`\n${name}`);
    const startedAt = performance.now();
    const findings = await scenario({ seed }).catch((error: Error): Finding[] => [
      { measure: 'Did not finish', result: error.message, passed: false },
    ]);
    findings.push({ measure: 'Took', result: seconds(performance.now() - startedAt) });
    for (const { measure, result, passed } of findings) {
      const verdict = passed === undefined ? '' : passed ? 'ok' : 'FAIL';
      console.log(`  ${verdict.padEnd(5)}${measure}: ${result}`);
      if (passed === false) process.exitCode = 1;
    }
  }
}

await main().catch(exitWithError);
