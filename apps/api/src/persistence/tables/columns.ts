import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` that the code reads and writes as an ISO 8601 string in UTC. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
  toDriver: (value) => new Date(value).toISOString(),
});
