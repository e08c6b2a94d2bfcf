import { customType, timestamp } from 'drizzle-orm/pg-core';

import type { PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

export const instant = (): PgTimestampBuilderInitial<''> => timestamp({ withTimezone: true });

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });
