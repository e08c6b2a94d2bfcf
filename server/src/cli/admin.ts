import { Command } from 'commander';

import { exitWithError } from '../setupError.ts';
import { addBriefCommands } from './briefCommands.ts';
import { addFeedCommands } from './feedCommands.ts';
import { addStoryCommands } from './storyCommands.ts';

const program = new Command('npm run admin --').description('Operator commands for Evenbrief');
addFeedCommands(program);
addStoryCommands(program);
addBriefCommands(program);

await program.parseAsync().catch(exitWithError);
