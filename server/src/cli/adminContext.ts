import { loadCatalog } from '../catalog/catalog.ts';
import { createLog } from '../log.ts';
import { readSettings } from '../settings.ts';
import { openDatabase } from '../storage/database.ts';

import type { Context } from '../services.ts';

/** Commands load no model. They change what is due, and a worker does the rest. */
export type AdminContext = Pick<Context, 'db' | 'settings' | 'catalog' | 'log' | 'now'>;

export async function withAdminContext(
  command: (context: AdminContext) => Promise<void>
): Promise<void> {
  const settings = readSettings(process.env);
  const catalog = await loadCatalog(settings.CATALOG_FILE);
  const log = createLog('warn', process.stderr);
  const storage = await openDatabase(settings.DATABASE_URL, log);
  try {
    await command({ db: storage.db, settings, catalog, log, now: () => new Date() });
  } finally {
    await storage.close();
  }
}
