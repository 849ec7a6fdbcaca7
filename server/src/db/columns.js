import { customType, numeric, timestamp, uuid } from 'drizzle-orm/pg-core';

export const defineIdColumn = () => uuid().primaryKey().defaultRandom();

/** Millisecond precision matches `Date`. There is no default: the time comes from `getCurrentTime`. */
export const defineInstantColumn = () => timestamp({ withTimezone: true, precision: 3 });

/** A number with two decimal places: money, hours or days. */
export const defineDecimalColumn = () => numeric({ precision: 10, scale: 2, mode: 'number' });

export const defineBinaryColumn = customType({ dataType: () => 'bytea' });
