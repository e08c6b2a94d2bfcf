import { open, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { temporaryFolderIn } from '../../modelFiles.ts';
import { CHECKPOINT_FILE, graphFile, HALVES, weightsFile } from './fileNames.ts';
import { writeDebertaGraph } from './graph.ts';
import { createGraphWriter } from './graphWriter.ts';
import { tensorReader } from './safetensors.ts';

import type { Architecture } from './graph.ts';

export interface Conversion extends Architecture {
  folder: string;
}

/** Writes the ONNX files for the checkpoint in `folder`. Each appears whole or not at all. */
export default async function convert({ folder, ...architecture }: Conversion): Promise<void> {
  await using checkpoint = await open(join(folder, CHECKPOINT_FILE));
  await using temporary = await temporaryFolderIn(folder);
  for (const half of HALVES) {
    const writer = createGraphWriter(join(temporary.path, weightsFile(half)));
    await writeFile(
      join(temporary.path, graphFile(half)),
      writeDebertaGraph(writer, tensorReader(checkpoint.fd), architecture, half)
    );
    for (const name of [weightsFile(half), graphFile(half)]) {
      await using written = await open(join(temporary.path, name), 'r+');
      await written.sync();
      await rename(join(temporary.path, name), join(folder, name));
    }
  }
}
