import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../columns.js';
import { defineMembershipIdColumn } from './memberships.js';
import { branches, defineOrgIdColumn } from './organisations.js';
import { publishedShifts } from './rota.js';

export const timeEntryStatusEnum = pgEnum('time_entry_status', ['open', 'closed', 'approved']);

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
    offline: boolean().notNull().default(false),
    flagged: boolean().notNull().default(false),
    flagReason: text(),
    status: timeEntryStatusEnum().notNull(),
    approvedAt: defineInstantColumn(),
  },
  (table) => [
    uniqueIndex('time_entries_one_open')
      .on(table.membershipId)
      .where(sql`status = 'open'`),
    index('time_entries_by_member').on(table.membershipId, table.date),
    index('time_entries_by_branch').on(table.branchId, table.date),
    index('time_entries_by_shift').on(table.shiftId),
    check('time_entries_time_order', sql`clock_out >= clock_in`),
    check('time_entries_open_status', sql`(status = 'open') = (clock_out is null)`),
  ],
);
