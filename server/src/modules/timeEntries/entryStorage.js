// The caller of each function holds the membership lock.
import { eq, sql } from 'drizzle-orm';
import { timeEntries, timeEntryChanges } from '../../db/schema/timeEntries.js';
import { defineStatement } from '../../db/statements.js';
import { broadcastToManagers } from '../liveUpdates/broadcasts.js';
import { hasOverlap } from './entryFlags.js';
import { countWorkedMinutes } from './entryTimes.js';
import { ENTRY_COLUMNS } from './timeEntryLookup.js';

const IMMUTABLE_FIELDS = [
  'id',
  'orgId',
  'membershipId',
  'branchId',
  'isManual',
  'inLat',
  'inLng',
  'distanceM',
  'flagReason',
];
const MUTABLE_FIELDS = [
  'shiftId',
  'date',
  'clockIn',
  'clockOut',
  'breaks',
  'workedMinutes',
  'lateMinutes',
  'offline',
  'flags',
  'originalTimes',
  'status',
  'approvedAt',
  'voidedAt',
];
const NEW_ENTRY_DEFAULTS = { breaks: [], flags: [], offline: false, isManual: false };

// Wrapping a placeholder in `sql` skips Drizzle's encoder, which throws on a null timestamp.
const buildPlaceholders = (fields) =>
  Object.fromEntries(fields.map((field) => [field, sql`${sql.placeholder(field)}`]));

const insertEntryRow = defineStatement('insert_time_entry', (db) =>
  db
    .insert(timeEntries)
    .values(buildPlaceholders([...IMMUTABLE_FIELDS, ...MUTABLE_FIELDS]))
    .onConflictDoNothing()
    .returning(ENTRY_COLUMNS),
);

const updateEntryRow = defineStatement('update_time_entry', (db) =>
  db
    .update(timeEntries)
    .set({ ...buildPlaceholders(MUTABLE_FIELDS), version: sql`${timeEntries.version} + 1` })
    .where(eq(timeEntries.id, sql.placeholder('id')))
    .returning(ENTRY_COLUMNS),
);

async function writeEntry(tx, executeStatement, entry) {
  const [row] = await executeStatement(tx, {
    ...Object.fromEntries(
      [...IMMUTABLE_FIELDS, ...MUTABLE_FIELDS].map((field) => [field, entry[field] ?? null]),
    ),
    breaks: JSON.stringify(entry.breaks),
    originalTimes: entry.originalTimes ? JSON.stringify(entry.originalTimes) : null,
    workedMinutes: entry.voidedAt || hasOverlap(entry) ? 0 : countWorkedMinutes(entry),
  });
  if (row) broadcastTimeChange(tx, row);
  return row;
}

/** `record` is a time entry or an amendment. */
export function broadcastTimeChange(tx, { orgId, membershipId }) {
  broadcastToManagers(tx, orgId, ['time'], [membershipId]);
}

/** Derives `workedMinutes`, as `updateEntry` does. Returns undefined for a duplicate id or a second open entry. */
export const insertEntry = (tx, entry) => writeEntry(tx, insertEntryRow, { ...NEW_ENTRY_DEFAULTS, ...entry });

export const updateEntry = (tx, entry, changedValues) =>
  writeEntry(tx, updateEntryRow, { ...entry, ...changedValues });

/** @param {{ timeEntryId: string, kind: string, previousTimes?: object, newTimes?: object, reason?: string }[]} changes */
export function appendHistory(tx, actor, changes) {
  const createdAt = tx.getCurrentTime();
  return tx.db
    .insert(timeEntryChanges)
    .values(changes.map((change) => ({ ...change, authorId: actor.membershipId, createdAt })));
}
