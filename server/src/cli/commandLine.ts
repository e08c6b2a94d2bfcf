import { resolve } from 'node:path';

import { readSettings } from '../settings.ts';

import type { Settings } from '../settings.ts';

export const settingsWithoutDatabase = (): Settings =>
  readSettings({ ...process.env, DATABASE_URL: 'postgres://' });

/** npm runs scripts from the project's root, wherever the command was typed. */
export const typedPath = (path: string): string => resolve(process.env.INIT_CWD ?? '', path);
