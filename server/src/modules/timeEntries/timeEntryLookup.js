// Time entry queries that other modules share.
import { and, between, eq, getTableColumns, gt, isNull, lt, or, sql } from 'drizzle-orm';
import { lockMemberships } from '../../db/locks.js';
import { timeEntries } from '../../db/schema/timeEntries.js';
import { defineStatement } from '../../db/statements.js';
import { createNotFoundError } from '../../lib/errors.js';
import { addMinutes } from '../../lib/timeZones.js';
import { canViewTime } from './entryAccess.js';
import { describeEntry } from './timeEntryResponses.js';

// Longer than any shift with its early clock-in window.
const NEARBY_MINUTES = 24 * 60;

/** The columns of an entry, with `isLocked`: whether a locked pay period has paid it. */
export const ENTRY_COLUMNS = {
  ...getTableColumns(timeEntries),
  isLocked: sql`exists (select from locked_entries where locked_entries.time_entry_id = time_entries.id)`,
};

const isOwnedByMember = eq(timeEntries.membershipId, sql.placeholder('membershipId'));

const selectEntry = defineStatement('select_time_entry', (db) =>
  db
    .select(ENTRY_COLUMNS)
    .from(timeEntries)
    .where(
      and(eq(timeEntries.id, sql.placeholder('entryId')), eq(timeEntries.orgId, sql.placeholder('orgId'))),
    ),
);

const selectEntriesByDate = defineStatement('select_time_entries_by_date', (db) =>
  db
    .select(ENTRY_COLUMNS)
    .from(timeEntries)
    .where(
      and(isOwnedByMember, between(timeEntries.date, sql.placeholder('fromDate'), sql.placeholder('toDate'))),
    )
    .orderBy(timeEntries.clockIn, timeEntries.clockOut),
);

const selectNearbyEntries = defineStatement('select_nearby_time_entries', (db) =>
  db
    .select(ENTRY_COLUMNS)
    .from(timeEntries)
    .where(
      and(
        isOwnedByMember,
        isNull(timeEntries.voidedAt),
        or(
          isNull(timeEntries.clockOut),
          and(
            gt(timeEntries.clockOut, sql.placeholder('from')),
            lt(timeEntries.clockIn, sql.placeholder('to')),
          ),
        ),
      ),
    )
    .orderBy(timeEntries.clockIn, timeEntries.clockOut),
);

/** Throws 404 when the entry is not in the actor's organisation. */
export async function getEntry(context, actor, entryId) {
  const [entry] = await selectEntry(context, { entryId, orgId: actor.orgId });
  if (!entry) throw createNotFoundError('time entry');
  return entry;
}

/** Locks the entry's membership, which guards all of that member's entries, and returns the current row. */
export async function lockEntry(tx, actor, entryId) {
  const { membershipId } = await getEntry(tx, actor, entryId);
  await lockMemberships(tx, [membershipId]);
  return getEntry(tx, actor, entryId);
}

/** Lists the member's open entry and their unvoided entries within a day of `from` to `to`, in time order. */
export function listNearbyEntries(context, membershipId, from, to = from) {
  return selectNearbyEntries(context, {
    membershipId,
    from: addMinutes(from, -NEARBY_MINUTES).toISOString(),
    to: addMinutes(to, NEARBY_MINUTES).toISOString(),
  });
}

/** Lists the member's entries that `actor` may see in an inclusive date range, in time order. */
export async function listEntrySummaries(context, actor, { membershipId, fromDate, toDate }) {
  const entries = await selectEntriesByDate(context, { membershipId, fromDate, toDate });
  return entries.filter((entry) => canViewTime(actor, entry)).map((entry) => describeEntry(actor, entry));
}
