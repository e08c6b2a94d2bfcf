import { randomBytes } from 'node:crypto';

import { SetupError } from '@evenbrief/server/setupError';
import pg from 'pg';

const LOCAL_SERVER = 'postgres://evenbrief:evenbrief@127.0.0.1:5432';

export interface ThrowawayDatabase {
  url: string;
  drop(): Promise<void>;
}

function withName(url: string, name: string): string {
  return Object.assign(new URL(url), { pathname: `/${name}` }).href;
}

const nameOf = (url: string): string => decodeURIComponent(new URL(url).pathname.slice(1));

/** The address of a database on DATABASE_URL's server, or else on the local one. */
export function databaseUrl(name: string): string {
  return withName(process.env.DATABASE_URL?.trim() || LOCAL_SERVER, name);
}

async function execute(url: string, statement: string): Promise<void> {
  let client: pg.Client | undefined;
  try {
    client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
    await client.connect();
    await client.query(statement);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SetupError(
      `Cannot use PostgreSQL at ${URL.parse(url)?.host || 'DATABASE_URL'} (${message || code}). Start it and create the role that the README names, or set DATABASE_URL.`,
      { cause: code }
    );
  } finally {
    await client?.end();
  }
}

const createDatabase = (url: string): Promise<void> =>
  execute(
    withName(url, 'postgres'),
    `create database ${pg.escapeIdentifier(nameOf(url))} encoding 'UTF8' template template0`
  );

export async function dropDatabase(url: string): Promise<void> {
  const INSUFFICIENT_PRIVILEGE = '42501';
  const server = withName(url, 'postgres');
  const drop = `drop database if exists ${pg.escapeIdentifier(nameOf(url))}`;
  await execute(server, `${drop} with (force)`).catch((error: SetupError) => {
    if (error.cause !== INSUFFICIENT_PRIVILEGE) throw error;
    // An ordinary role may not force out autovacuum, which gives way to a plain drop.
    return execute(server, drop);
  });
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  const NO_SUCH_DATABASE = '3D000';
  await execute(url, 'select 1').catch((error: SetupError) => {
    if (error.cause !== NO_SUCH_DATABASE) throw error;
    return createDatabase(url);
  });
}

export async function createThrowawayDatabase(): Promise<ThrowawayDatabase> {
  const url = databaseUrl(`evenbrief_test_${randomBytes(6).toString('hex')}`);
  await createDatabase(url);
  return { url, drop: () => dropDatabase(url) };
}
