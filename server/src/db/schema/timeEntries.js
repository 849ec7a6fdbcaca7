import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../columns.js';
import { defineMembershipIdColumn } from './memberships.js';
import { branches, defineOrgIdColumn } from './organisations.js';
import { publishedShifts } from './rota.js';

export const timeEntryStatusEnum = pgEnum('time_entry_status', ['open', 'closed', 'approved']);

export const timeEntryFlagEnum = pgEnum('time_entry_flag', [
  'outsideRadius',
  'locationDenied',
  'locationUnavailable',
  'deviceClock',
  'overlap',
  'forgottenClockOut',
  'memberRemoved',
  'afterLock',
]);

export const timeEntries = pgTable(
  'time_entries',
  {
    id: defineIdColumn(),
    orgId: defineOrgIdColumn(),
    membershipId: defineMembershipIdColumn().notNull(),
    branchId: uuid()
      .notNull()
      .references(() => branches.id),
    shiftId: uuid().references(() => publishedShifts.id),
    // The local date of `clockIn`, which decides the entry's week and pay period.
    date: date().notNull(),
    // These instants and those in `breaks` are truncated to the minute.
    clockIn: defineInstantColumn().notNull(),
    clockOut: defineInstantColumn(),
    // `[{ start, end }]` as ISO instants; `end` is null while the break is running.
    breaks: jsonb().notNull().default([]),
    // The minutes that count for pay: 0 while the entry is open or has an unresolved overlap.
    workedMinutes: integer().notNull().default(0),
    // Minutes between the start of the published shift and `clockIn`; 0 when on time or unmatched.
    lateMinutes: integer().notNull().default(0),
    inLat: doublePrecision(),
    inLng: doublePrecision(),
    distanceM: integer(),
    offline: boolean().notNull().default(false),
    // True when the times were typed instead of clocked.
    isManual: boolean().notNull().default(false),
    flags: timeEntryFlagEnum().array().notNull().default([]),
    flagged: boolean()
      .notNull()
      .generatedAlwaysAs(sql`cardinality(flags) > 0`),
    // The stored figures of the locked pay period do not include this entry.
    arrivedAfterLock: boolean()
      .notNull()
      .generatedAlwaysAs(sql`'afterLock' = any(flags)`),
    // The member's explanation of a failed location check.
    flagReason: text(),
    // `StoredTimes` before the first correction, amendment or typed finish time.
    originalTimes: jsonb(),
    status: timeEntryStatusEnum().notNull(),
    approvedAt: defineInstantColumn(),
    // A voided entry is kept for its history, as approved with no minutes and no shift.
    voidedAt: defineInstantColumn(),
    version: integer().notNull().default(1),
  },
  (table) => [
    uniqueIndex('time_entries_one_open')
      .on(table.membershipId)
      .where(sql`status = 'open'`),
    index('time_entries_by_member').on(table.membershipId, table.date),
    index('time_entries_by_clock_out').on(table.membershipId, table.clockOut),
    index('time_entries_unreviewed')
      .on(table.branchId, table.clockIn)
      .where(sql`flagged and status <> 'approved'`),
    index('time_entries_after_lock')
      .on(table.orgId, table.date)
      .where(sql`arrived_after_lock`),
    index('time_entries_by_branch').on(table.branchId, table.date),
    index('time_entries_by_shift').on(table.shiftId),
    check('time_entries_time_order', sql`clock_out >= clock_in`),
    check('time_entries_open_status', sql`(status = 'open') = (clock_out is null)`),
  ],
);

export const timeEntryChangeKindEnum = pgEnum('time_entry_change_kind', [
  'added',
  'corrected',
  'amended',
  'finished',
  'approved',
  'voided',
]);

/** The append-only history of an entry, in `id` order. */
export const timeEntryChanges = pgTable(
  'time_entry_changes',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    timeEntryId: uuid()
      .notNull()
      .references(() => timeEntries.id),
    kind: timeEntryChangeKindEnum().notNull(),
    authorId: defineMembershipIdColumn().notNull(),
    // `StoredTimes` before and after the change; both are null for an approval.
    previousTimes: jsonb(),
    newTimes: jsonb(),
    reason: text().notNull().default(''),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [index('time_entry_changes_by_entry').on(table.timeEntryId)],
);

export const clockEventTypeEnum = pgEnum('clock_event_type', [
  'clockIn',
  'breakStart',
  'breakEnd',
  'clockOut',
]);

/** Every tap that has reached the server. The primary key makes a resend idempotent. */
export const clockEvents = pgTable(
  'clock_events',
  {
    membershipId: defineMembershipIdColumn().notNull(),
    eventId: uuid().notNull(),
    // Not a foreign key, because a refused event may have no entry.
    entryId: uuid().notNull(),
    type: clockEventTypeEnum().notNull(),
    occurredAt: defineInstantColumn().notNull(),
    receivedAt: defineInstantColumn().notNull(),
    // `{ status, code, message }`; null when the event was accepted.
    refusal: jsonb(),
  },
  (table) => [primaryKey({ columns: [table.membershipId, table.eventId] })],
);
