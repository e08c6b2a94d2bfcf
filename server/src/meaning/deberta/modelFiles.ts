import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { mkdir, mkdtempDisposable, open, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { writeDebertaGraph } from './graph.ts';
import { createGraphWriter } from './graphWriter.ts';
import { tensorReader } from './safetensors.ts';

import type { Architecture } from './graph.ts';

export interface Checkpoint extends Architecture {
  /** The address of its `model.safetensors`. */
  url: string;
  sha256: string;
}

// Rename both when the graph changes, so that servers convert again.
const GRAPH_FILE = 'graph-1.onnx';
const WEIGHTS_FILE = 'graph-1.weights';

async function download({ url, sha256 }: Checkpoint, file: string): Promise<void> {
  const { ok, body, status } = await fetch(url);
  if (!ok || !body) throw new Error(`Could not download ${url}: HTTP ${status}.`);
  await writeFile(file, body);

  const hash = createHash('sha256');
  await pipeline(createReadStream(file), hash);
  if (hash.digest('hex') !== sha256) {
    throw new Error(`${url} is not the file that the checks were measured with.`);
  }
}

/** Downloads and converts the checkpoint on first use. Returns the path of its ONNX graph. */
export async function ensureGraph(checkpoint: Checkpoint, folder: string): Promise<string> {
  const graphPath = join(folder, GRAPH_FILE);
  if (existsSync(graphPath)) return graphPath;

  await mkdir(folder, { recursive: true });
  await using work = await mkdtempDisposable(join(folder, 'converting-'));
  const source = join(work.path, 'model.safetensors');
  await download(checkpoint, source);

  await using file = await open(source);
  const writer = createGraphWriter(join(work.path, WEIGHTS_FILE));
  await writeFile(
    join(work.path, GRAPH_FILE),
    writeDebertaGraph(writer, tensorReader(file.fd), checkpoint)
  );
  // The graph moves last, so its presence means that the conversion is whole.
  for (const name of [WEIGHTS_FILE, GRAPH_FILE])
    await rename(join(work.path, name), join(folder, name));
  return graphPath;
}
