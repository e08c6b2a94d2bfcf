import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';

import { ensureModelFiles } from '../modelFiles.ts';
import { DEBERTA_CHECKPOINT, DEBERTA_TOKENIZER } from '../pinnedModels.ts';
import { CHECKPOINT_FILE, graphFile, HALVES, weightsFile } from './deberta/fileNames.ts';

import type { ModelTask } from '../modelProcesses.ts';
import type { Conversion } from './deberta/convert.ts';

const ARCHITECTURE = { layers: 24, heads: 16, headSize: 64 };

const CONVERSION: ModelTask = {
  module: new URL('./deberta/convert.ts', import.meta.url),
  isOneOff: true,
};

export const ENTAILMENT: ModelTask = {
  module: new URL('./entailmentTask.ts', import.meta.url),
  async prepare(options, processes) {
    await ensureModelFiles(DEBERTA_TOKENIZER, options);

    const folder = join(options.modelsDir, DEBERTA_CHECKPOINT.repository);
    const converted = [...HALVES.map(graphFile), ...HALVES.map(weightsFile)];
    if (!converted.every((name) => existsSync(join(folder, name)))) {
      await ensureModelFiles(DEBERTA_CHECKPOINT, options);
      options.report(`Converting ${DEBERTA_CHECKPOINT.repository}, which takes about a minute`);
      await processes.run(CONVERSION, { folder, ...ARCHITECTURE } satisfies Conversion);
    }
    await rm(join(folder, CHECKPOINT_FILE), { force: true });
  },
};
