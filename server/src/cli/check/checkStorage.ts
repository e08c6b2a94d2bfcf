import { mkdir, mkdtempDisposable, statfs, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import pg from 'pg';

import { SetupError } from '../../setupError.ts';
import { connectionConfig } from '../../storage/connections.ts';
import { asSetupError, requireUtf8 } from '../../storage/database.ts';

const PATIENCE_SECONDS = 8;
const OLDEST_POSTGRES = 15;
const EXTENSIONS = ['pg_trgm', 'unaccent'];
const LEAST_FREE_GB = 1;

interface DatabaseFacts {
  version: number;
  canCreate: boolean;
  isReadOnly: boolean;
  extensions: string[];
}

async function readFacts(address: string): Promise<DatabaseFacts> {
  const client = new pg.Client(connectionConfig(address, PATIENCE_SECONDS));
  // The query in progress rejects with the same error.
  client.on('error', () => undefined);
  try {
    await client.connect();
    await requireUtf8(client);
    const { rows } = await client.query<DatabaseFacts>(`select
      current_setting('server_version_num')::int / 10000 as version,
      has_database_privilege(current_database(), 'create')
        and has_schema_privilege('public', 'create') as "canCreate",
      current_setting('transaction_read_only')::boolean as "isReadOnly",
      array(select name::text from pg_available_extensions) as extensions`);
    return rows[0] as DatabaseFacts;
  } finally {
    await client.end();
  }
}

/** Migrates nothing, so a new version can be checked while the old one is running. */
export async function checkDatabase(address: string): Promise<string> {
  const { version, canCreate, isReadOnly, extensions } = await readFacts(address).catch(
    (error: unknown) => Promise.reject(asSetupError(error))
  );
  const missing = EXTENSIONS.filter((name) => !extensions.includes(name));
  const faults = [
    version < OLDEST_POSTGRES && `This is PostgreSQL ${version}. Use ${OLDEST_POSTGRES} or later.`,
    !canCreate && 'The role may not create tables. Make it the owner of the database.',
    isReadOnly && 'The database is read-only. Set DATABASE_URL to the primary server.',
    missing.length > 0 && `PostgreSQL lacks ${missing.join(' and ')}. Install its contrib package.`,
  ].filter(Boolean);
  if (faults.length > 0) throw new SetupError(faults.join('\n'));
  return `PostgreSQL ${version}, UTF8, and the role may create tables.`;
}

export async function checkMediaFolder(folder: string): Promise<string> {
  try {
    await mkdir(folder, { recursive: true });
    await using trial = await mkdtempDisposable(join(folder, 'check-'));
    await writeFile(join(trial.path, 'trial'), 'trial');
  } catch (error) {
    throw new SetupError(
      `Cannot write in ${folder} (${(error as NodeJS.ErrnoException).code}). Set MEDIA_DIR to a folder that the server's user can write in.`
    );
  }
  const { bavail, bsize } = await statfs(folder);
  const freeGb = (bavail * bsize) / 1e9;
  const state = `${folder} is writable, with ${freeGb.toFixed(1)} GB free.`;
  if (freeGb >= LEAST_FREE_GB) return state;
  throw new SetupError(`${state} Free at least ${LEAST_FREE_GB} GB for briefs, or move MEDIA_DIR.`);
}
