import { Command } from 'commander';

import { exitWithError } from '../setupError.ts';
import { addBriefCommands } from './briefCommands.ts';
import { addCheckCommand } from './checkCommand.ts';
import { addFeedCommands } from './feedCommands.ts';
import { addModelCommands } from './modelCommands.ts';
import { addStoryCommands } from './storyCommands.ts';

const program = new Command('npm run admin --').description('Operator commands for Evenbrief');
addCheckCommand(program);
addFeedCommands(program);
addStoryCommands(program);
addModelCommands(program);
addBriefCommands(program);

await program.parseAsync().catch(exitWithError);
