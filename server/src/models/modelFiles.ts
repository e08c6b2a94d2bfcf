import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { glob, mkdir, mkdtempDisposable, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { MINUTE_MS } from '@evenbrief/core/contract/time';
import { EnvHttpProxyAgent, fetch } from 'undici';

/** Files of a repository on the model hub, at one commit. */
export interface ModelFiles {
  repository: string;
  revision: string;
  /** The SHA-256 of each file, by its path in the repository. */
  files: Record<string, string>;
}

export interface DownloadOptions {
  /** Each repository has its own folder in here. */
  modelsDir: string;
  hubUrl: string;
  report(progress: string): void;
  signal: AbortSignal;
}

const REPORT_EVERY_BYTES = 50e6;
/** A temporary folder that changed more recently may belong to another server. */
const ABANDONED_AFTER_MS = 10 * MINUTE_MS;
/** Version 1.0 named its temporary folders `converting-…`. */
const TEMPORARY_FOLDERS = '{partial,converting}-*';

/** Files are written here and then renamed, so that no file is ever seen half-written. */
export async function temporaryFolderIn(folder: string): ReturnType<typeof mkdtempDisposable> {
  await mkdir(folder, { recursive: true });
  return mkdtempDisposable(join(folder, 'partial-'));
}

async function removeAbandonedFolders(cwd: string): Promise<void> {
  for await (const name of glob(TEMPORARY_FOLDERS, { cwd })) {
    const changes = await Array.fromAsync(glob(`${name}/**`, { cwd }), (path) =>
      stat(join(cwd, path)).then(({ mtimeMs }) => mtimeMs, Date.now)
    );
    if (Date.now() - Math.max(...changes) > ABANDONED_AFTER_MS)
      await rm(join(cwd, name), { recursive: true, force: true });
  }
}

async function hasHash(file: string, sha256: string): Promise<boolean> {
  if (!existsSync(file)) return false;
  const hash = createHash('sha256');
  await pipeline(createReadStream(file), hash);
  return hash.digest('hex') === sha256;
}

async function download(url: string, file: string, options: DownloadOptions): Promise<void> {
  await using cleanUp = new AsyncDisposableStack();
  const dispatcher = cleanUp.adopt(new EnvHttpProxyAgent(), (agent) => agent.destroy());
  const { ok, status, headers, body } = await fetch(url, { dispatcher, signal: options.signal });
  if (!ok || !body) throw new Error(`HTTP ${status}`);

  const megabytes = (bytes: number): number => Math.ceil(bytes / 1e6);
  const size = megabytes(Number(headers.get('content-length'))) || '?';
  async function* withProgress(chunks: AsyncIterable<Uint8Array>): AsyncIterable<Uint8Array> {
    let received = 0;
    let nextReport = 0;
    for await (const chunk of chunks) {
      if (received >= nextReport) {
        options.report(`Downloading ${url}: ${megabytes(nextReport)} of ${size} MB`);
        nextReport += REPORT_EVERY_BYTES;
      }
      received += chunk.length;
      yield chunk;
    }
  }
  await pipeline(withProgress(body), createWriteStream(file, { flush: true }));
}

/** Downloads each file that is missing or damaged. With all of them whole, it makes no request. */
export async function ensureModelFiles(
  { repository, revision, files }: ModelFiles,
  options: DownloadOptions
): Promise<void> {
  const folder = join(options.modelsDir, repository);
  await removeAbandonedFolders(folder);

  for (const [path, sha256] of Object.entries(files)) {
    const file = join(folder, path);
    if (await hasHash(file, sha256)) continue;

    const url = `${options.hubUrl}/${repository}/resolve/${revision}/${path}`;
    await using temporary = await temporaryFolderIn(folder);
    const arriving = join(temporary.path, 'download');
    await download(url, arriving, options).catch((error: Error) => {
      const { message } = error.cause instanceof Error ? error.cause : error;
      throw new Error(`Could not download ${url}: ${message}`, { cause: error });
    });
    if (!(await hasHash(arriving, sha256)))
      throw new Error(`Could not download ${url}: what arrived has the wrong checksum`);
    await mkdir(dirname(file), { recursive: true });
    await rename(arriving, file);
    options.report(`Downloaded ${url}`);
  }
}
