/* eslint-disable @typescript-eslint/explicit-module-boundary-types -- Drizzle infers row types from the builders' exact types. */
import { timestamp, uuid } from 'drizzle-orm/pg-core';

export const idColumn = () => uuid().primaryKey().defaultRandom();

/** Has millisecond precision, like `Date`, so that a value compares equal after a round trip. */
export const timestampColumn = () => timestamp({ withTimezone: true, precision: 3 });
