import { randomUUID } from 'node:crypto';
import { glob, mkdir, rename, stat, utimes, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import type { Context } from '../../services.ts';

type MediaContext = Pick<Context, 'settings' | 'now'>;
type Subfolder = 'briefs' | 'clips' | 'unfinished';

export const mediaPath = ({ settings }: MediaContext, subfolder: Subfolder, name = ''): string =>
  join(settings.MEDIA_DIR, subfolder, name);

export const audioName = (briefId: string): string => `${briefId}.mp3`;

export const audioPath = (context: MediaContext, briefId: string): string =>
  mediaPath(context, 'briefs', audioName(briefId));

/** The names of the briefs' audio files, in order. */
export const listAudio = async (context: MediaContext): Promise<string[]> =>
  (await Array.fromAsync(glob('*', { cwd: mediaPath(context, 'briefs') }))).sort();

/** The file appears at `path` whole or not at all, even if the power fails. */
export async function writeMedia(
  context: MediaContext,
  path: string,
  bytes: Uint8Array
): Promise<void> {
  const unfinished = mediaPath(context, 'unfinished', randomUUID());
  for (const file of [unfinished, path]) await mkdir(dirname(file), { recursive: true });
  await writeFile(unfinished, bytes, { flush: true });
  await utimes(unfinished, context.now(), context.now());
  await rename(unfinished, path);
}

export async function filesOlderThan(
  context: MediaContext,
  subfolder: Subfolder,
  ageMs: number
): Promise<string[]> {
  const paths: string[] = [];
  for await (const name of glob('*', { cwd: mediaPath(context, subfolder) })) {
    const path = mediaPath(context, subfolder, name);
    // A worker may have moved or removed the file since it was listed.
    const file = await stat(path).catch(() => null);
    if (file && context.now().getTime() - file.mtimeMs > ageMs) paths.push(path);
  }
  return paths;
}
