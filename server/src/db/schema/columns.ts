/* eslint-disable @typescript-eslint/explicit-module-boundary-types -- Drizzle infers row types from the builders' exact types. */
import { customType, timestamp, uuid } from 'drizzle-orm/pg-core';

export const idColumn = () => uuid().primaryKey().defaultRandom();

/** Has millisecond precision, like `Date`, so that a value compares equal after a round trip. */
export const timestampColumn = () => timestamp({ withTimezone: true, precision: 3 });

/** Holds the literal that `createSearchVector` returns. */
export const searchVectorColumn = customType<{ data: string }>({ dataType: () => 'tsvector' });
