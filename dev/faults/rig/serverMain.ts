import { exitWithError } from '@evenbrief/server/setupError';

import { startDevServer } from '../../server/startDevServer.ts';
import { toneVoice } from '../../testing/toneVoice.ts';

// No server outlives a suite that was interrupted.
process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));
process.on('message', () => process.send?.(process.resourceUsage()));

await startDevServer({ env: process.env, voice: toneVoice }).catch(exitWithError);
