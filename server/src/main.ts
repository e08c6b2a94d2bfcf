import { loadCatalog } from './catalog/catalog.ts';
import { createServer } from './createServer.ts';
import { createLog } from './log.ts';
import { createDraftingModel } from './models/draftingModel.ts';
import { createLocalModels } from './models/localModels.ts';
import { createModelProcesses } from './models/modelProcesses.ts';
import { loadGazetteer } from './places/cities/gazetteer.ts';
import { readSettings } from './settings.ts';
import { exitWithError } from './setupError.ts';
import { stopOnSignal } from './stopOnSignal.ts';

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  const log = createLog(settings.LOG_LEVEL);
  const processes = createModelProcesses(settings.MODELS_DIR, (progress) => log.info(progress));
  const server = await createServer({
    settings,
    catalog: await loadCatalog(settings.CATALOG_FILE),
    model: createDraftingModel(settings),
    ...createLocalModels(processes),
    log,
    now: () => new Date(),
  });
  stopOnSignal(async () => {
    await server.stop();
    await processes.close();
  });
  // Requests are answered meanwhile, and the first city search need not wait for it.
  if (settings.ROLE !== 'worker') await loadGazetteer();
}

await main().catch(exitWithError);
