import { resolve } from 'node:path';

import { InvalidArgumentError } from 'commander';

import { readSettings } from '../settings.ts';

import type { Settings } from '../settings.ts';

export const settingsWithoutDatabase = (): Settings =>
  readSettings({ ...process.env, DATABASE_URL: 'postgres://' });

/** npm runs scripts from the project's root, wherever the command was typed. */
export const typedPath = (path: string): string => resolve(process.env.INIT_CWD ?? '', path);

export const wholeNumber =
  (least: number, most: number) =>
  (text: string): number => {
    const value = /^\d+$/.test(text.trim()) ? Number(text) : NaN;
    if (value >= least && value <= most) return value;
    throw new InvalidArgumentError(`It must be a whole number from ${least} to ${most}.`);
  };

export const oneOf =
  (choices: readonly string[]) =>
  (text: string): string => {
    const choice = text.trim().toLowerCase();
    if (choices.includes(choice)) return choice;
    throw new InvalidArgumentError(`It must be one of ${choices.join(', ')}.`);
  };
