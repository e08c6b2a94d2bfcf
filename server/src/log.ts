import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { pino } from 'pino';

import type { Settings } from './settings.ts';
import type { DestinationStream, Logger } from 'pino';

/** Database errors quote the query's values, which can be a reader's search terms or mutes. */
function describeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) return { message: String(error) };
  if (error instanceof DrizzleQueryError) {
    return { ...describeError(error.cause), query: error.query.slice(0, 300) };
  }
  if (error instanceof pg.DatabaseError) {
    return {
      type: 'DatabaseError',
      code: error.code,
      routine: error.routine,
      constraint: error.constraint,
    };
  }
  return { type: error.name, message: error.message, stack: error.stack };
}

export function createLog(level: Settings['LOG_LEVEL'], destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      base: { pid: process.pid },
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: { err: describeError, req: () => undefined, res: () => undefined },
    },
    destination
  );
}
