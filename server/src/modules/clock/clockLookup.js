// The queries for each clock event. Both return at most one row unless the tap arrived late.
import { and, eq, gt, isNull, lte, or, sql } from 'drizzle-orm';
import { timeEntries } from '../../db/schema/timeEntries.js';
import { defineStatement } from '../../db/statements.js';

const { id, membershipId: ownerId, shiftId: matchedShiftId, clockOut, voidedAt } = timeEntries;

const selectEarlierShiftEntries = defineStatement('select_earlier_shift_entries', (db) =>
  db
    .select({ id, shiftId: matchedShiftId, clockOut })
    .from(timeEntries)
    .where(and(eq(matchedShiftId, sql.placeholder('shiftId')), lte(clockOut, sql.placeholder('clockIn'))))
    .limit(1),
);

const selectEntriesSince = defineStatement('select_time_entries_since', (db) => {
  const clockIn = sql`(select clock_in from time_entries where id = ${sql.placeholder('entryId')})`;
  return db
    .select()
    .from(timeEntries)
    .where(
      and(
        eq(ownerId, sql.placeholder('membershipId')),
        isNull(voidedAt),
        or(isNull(clockOut), gt(clockOut, clockIn)),
      ),
    );
});

/** Lists at most one entry of the shift that ended by `clockIn`. */
export function listEarlierShiftEntries(context, shiftId, clockIn) {
  return selectEarlierShiftEntries(context, { shiftId, clockIn: clockIn.toISOString() });
}

/** Lists the member's open entry, and their unvoided entries that ended after `entryId` began. */
export function listEntriesSince(context, membershipId, entryId) {
  return selectEntriesSince(context, { membershipId, entryId });
}
