import { loadCatalog } from '../../catalog/catalog.ts';
import { createDraftingModel } from '../../models/draftingModel.ts';
import { reasonOf } from '../../models/outages.ts';
import { tryLocalModels } from '../../models/tryLocalModels.ts';
import { readSettings } from '../../settings.ts';
import { SetupError } from '../../setupError.ts';
import { checkFeeds, describeCatalog } from './checkFeeds.ts';
import { checkModel, describeTokens } from './checkModel.ts';
import { checkDatabase, checkMediaFolder } from './checkStorage.ts';

import type { Catalog } from '../../catalog/catalog.ts';
import type { LocalModels } from '../../models/localModels.ts';
import type { Settings } from '../../settings.ts';
import type { Finding } from './finding.ts';

/** The parts that take long or cost something. */
export const SKIPPABLE = ['feeds', 'local-models', 'model'] as const;

type Environment = Record<string, string | undefined>;
type Result = Omit<Finding, 'part'>;

export interface CheckOptions {
  skip: string[];
  /** How many feeds to request. */
  feeds: number;
  openLocalModels(modelsDir: string): LocalModels & { close(): Promise<void> };
}

const PROXIES = ['HTTPS_PROXY', 'HTTP_PROXY'];

const passed = (...lines: string[]): Result => ({ outcome: 'ok', lines });

/** The settings with each bad one left at its default, and a line on each that starts with its name. */
function readWhatIsSound(environment: Environment): { settings: Settings; mistakes: string[] } {
  try {
    return { settings: readSettings(environment), mistakes: [] };
  } catch (error) {
    if (!(error instanceof SetupError)) throw error;
    const mistakes = error.message.split('\n');
    const sound = Object.entries(environment).filter(([name]) => !isAmong(mistakes, name));
    const settings = readSettings({ DATABASE_URL: 'postgres://', ...Object.fromEntries(sound) });
    return { settings, mistakes };
  }
}

function isAmong(mistakes: string[], name: string): boolean {
  return mistakes.some((line) => line.startsWith(`${name.toUpperCase()} `));
}

async function checkLocalModels(
  models: ReturnType<CheckOptions['openLocalModels']>
): Promise<Result> {
  const trials = await tryLocalModels(models).finally(models.close);
  return {
    outcome: trials.some(({ problem }) => problem) ? 'failed' : 'ok',
    lines: trials.map(
      ({ model, seconds, problem }) =>
        `${model}: ${problem ?? `answered in ${seconds.toFixed(1)} s.`}`
    ),
  };
}

/** Tries each part of the set-up, whatever came of those before it. */
export async function* checkSetup(
  environment: Environment,
  options: CheckOptions
): AsyncGenerator<Finding> {
  const { settings, mistakes } = readWhatIsSound(environment);
  yield mistakes.length > 0
    ? { part: 'settings', outcome: 'failed', lines: mistakes }
    : { part: 'settings', ...passed('All are well formed.') };

  async function attempt(
    part: string,
    needs: string[],
    check: () => Promise<Result>
  ): Promise<Finding> {
    const skipped = (why: string): Finding => ({ part, outcome: 'skipped', lines: [why] });
    if (options.skip.includes(part)) return skipped('As asked.');
    if (settings.ROLE === 'api' && SKIPPABLE.some((each) => each === part)) {
      return skipped('Only a worker needs it.');
    }
    const bad = needs.filter((name) => isAmong(mistakes, name));
    if (bad.length > 0) return skipped(`Mend ${bad.join(' and ')} first.`);
    try {
      return { part, ...(await check()) };
    } catch (error) {
      return { part, outcome: 'failed', lines: reasonOf(error).split('\n') };
    }
  }

  yield attempt('database', ['DATABASE_URL'], async () =>
    passed(await checkDatabase(settings.DATABASE_URL))
  );
  yield attempt('media', [], async () => passed(await checkMediaFolder(settings.MEDIA_DIR)));

  let catalog: Catalog = [];
  yield attempt('catalogue', [], async () => {
    catalog = await loadCatalog(settings.CATALOG_FILE);
    return passed(
      describeCatalog(catalog),
      ...describeTokens(catalog, settings.MODEL_DAILY_TOKENS)
    );
  });
  // With a bad proxy setting left out, requests would go round the proxy.
  yield attempt('feeds', PROXIES, async () =>
    catalog.some(({ feeds }) => feeds.length > 0)
      ? checkFeeds(catalog, settings, options.feeds)
      : { outcome: 'skipped', lines: ['Mend the catalogue first.'] }
  );
  yield attempt('local-models', [], () =>
    checkLocalModels(options.openLocalModels(settings.MODELS_DIR))
  );
  yield attempt('model', ['MODEL_URL', ...PROXIES], () =>
    checkModel(createDraftingModel(settings))
  );
}
