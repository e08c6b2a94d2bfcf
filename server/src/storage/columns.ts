import { customType, timestamp } from 'drizzle-orm/pg-core';

import type { PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

export const instant = (): PgTimestampBuilderInitial<''> => timestamp({ withTimezone: true });

/** An embedding, stored as its bytes. */
export const vector = customType<{ data: Float32Array; driverData: Buffer }>({
  dataType: () => 'bytea',
  toDriver: ({ buffer, byteOffset, byteLength }) => Buffer.from(buffer, byteOffset, byteLength),
  // The copy starts on a four-byte boundary, which the driver's buffer need not.
  fromDriver: (bytes) => new Float32Array(new Uint8Array(bytes).buffer),
});

export const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });
