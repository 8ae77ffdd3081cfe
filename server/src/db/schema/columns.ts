import { customType, timestamp } from 'drizzle-orm/pg-core';
import type { PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export function timestamptz(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, mode: 'date', precision: 3 });
}
