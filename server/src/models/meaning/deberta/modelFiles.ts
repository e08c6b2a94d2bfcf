import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { mkdir, mkdtempDisposable, open, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { writeDebertaGraph } from './graph.ts';
import { createGraphWriter } from './graphWriter.ts';
import { tensorReader } from './safetensors.ts';

import type { Architecture, Half } from './graph.ts';

export interface Checkpoint extends Architecture {
  /** The address of its `model.safetensors`. */
  url: string;
  sha256: string;
}

// Renumber both when the graph changes, so that servers convert again.
const graphFile = (half: Half): string => `${half}-1.onnx`;
const weightsFile = (half: Half): string => `${half}-1.weights`;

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

/** Downloads and converts the checkpoint on first use. Returns the paths of its ONNX graphs. */
export async function ensureGraphs(
  checkpoint: Checkpoint,
  folder: string
): Promise<Record<Half, string>> {
  const paths = {
    lower: join(folder, graphFile('lower')),
    upper: join(folder, graphFile('upper')),
  };
  // The upper graph moves in last, so its presence means that the conversion is whole.
  if (existsSync(paths.upper)) return paths;

  await mkdir(folder, { recursive: true });
  await using work = await mkdtempDisposable(join(folder, 'converting-'));
  const source = join(work.path, 'model.safetensors');
  await download(checkpoint, source);

  await using file = await open(source);
  for (const half of ['lower', 'upper'] as const) {
    const writer = createGraphWriter(join(work.path, weightsFile(half)));
    await writeFile(
      join(work.path, graphFile(half)),
      writeDebertaGraph(writer, tensorReader(file.fd), checkpoint, half)
    );
    for (const name of [weightsFile(half), graphFile(half)])
      await rename(join(work.path, name), join(folder, name));
  }
  return paths;
}
