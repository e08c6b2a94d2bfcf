import { exitWithError, SetupError } from '@evenbrief/server/setupError';

import { readDevSettings } from './devSettings.ts';

async function main(): Promise<void> {
  const { standInPort } = readDevSettings(process.env);
  const answer = await fetch(`http://127.0.0.1:${standInPort}/break`, { method: 'POST' })
    .then((response) => response.json() as Promise<{ title?: string; message?: string }>)
    .catch(() => {
      throw new SetupError(
        `The stand-in publishers are not on port ${standInPort}. Start "npm run dev" first, and give both commands the same PORT and STANDIN_PORT.`
      );
    });
  if (!answer.title) throw new SetupError(answer.message);
  console.log(`The publishers now report: ${answer.title}`);
  console.log('It reaches the timeline in a few seconds, and alerts at their next check.');
}

await main().catch(exitWithError);
