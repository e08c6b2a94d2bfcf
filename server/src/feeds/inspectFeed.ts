import { createReadStream } from 'node:fs';

import { FeedError } from './feedError.ts';
import { fetchFeed } from './fetching/fetchFeed.ts';
import { holdBytes } from './fetching/heldBytes.ts';
import { readFeedOnThread } from './reading/readerThreads.ts';

import type { FetchSettings } from './fetching/requestFeed.ts';
import type { Feed } from './reading/readFeed.ts';

const FILE_ERRORS: Record<string, string> = {
  ENOENT: 'is neither a file nor an http(s) address',
  EISDIR: 'is a folder, not a file',
};

export type Inspection =
  | (Pick<Feed, 'items' | 'problems'> & { movedTo?: string; error?: undefined })
  | { error: string; isGone: boolean };

async function readFeedFile(path: string): Promise<Feed> {
  using held = holdBytes();
  const bytes = await held.collect(createReadStream(path)).catch((error: NodeJS.ErrnoException) => {
    if (!error.code) throw error;
    throw new FeedError(FILE_ERRORS[error.code] ?? `cannot be read (${error.code})`);
  });
  return await readFeedOnThread({ bytes }, held.signal);
}

/** Reads a file or an address under the poller's own rules, and stores nothing. */
export async function inspectFeed(input: string, settings: FetchSettings): Promise<Inspection> {
  try {
    if (!/^https?:\/\//i.test(input)) return await readFeedFile(input);
    const { feed, permanentUrl } = await fetchFeed(input, settings);
    const movedTo = permanentUrl === input ? undefined : permanentUrl;
    return { items: [], problems: [], ...feed, movedTo };
  } catch (error) {
    if (error instanceof FeedError) return { error: error.message, isGone: error.isGone };
    throw error;
  }
}
