import { sql } from 'drizzle-orm';
import { check, date, index, integer, jsonb, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../columns.js';
import { defineMembershipIdColumn } from './memberships.js';
import { branches, defineOrgIdColumn } from './organisations.js';

export const rotaWeekStatusEnum = pgEnum('rota_week_status', ['draft', 'published']);

export const rotaWeeks = pgTable(
  'rota_weeks',
  {
    id: defineIdColumn(),
    orgId: defineOrgIdColumn(),
    branchId: uuid()
      .notNull()
      .references(() => branches.id),
    weekStart: date().notNull(),
    status: rotaWeekStatusEnum().notNull().default('draft'),
    publishedAt: defineInstantColumn(),
  },
  (table) => [
    unique('rota_weeks_unique_week').on(table.branchId, table.weekStart),
    check('rota_weeks_start_on_monday', sql`extract(isodow from week_start) = 1`),
  ],
);

function defineShiftColumns() {
  return {
    id: defineIdColumn(),
    orgId: defineOrgIdColumn(),
    branchId: uuid()
      .notNull()
      .references(() => branches.id),
    rotaWeekId: uuid()
      .notNull()
      .references(() => rotaWeeks.id),
    // Null for an open shift.
    membershipId: defineMembershipIdColumn(),
    start: defineInstantColumn().notNull(),
    end: defineInstantColumn().notNull(),
    // Local values of `start` and `end`. They stay correct because the time zone is fixed once shifts exist.
    date: date().notNull(),
    startTime: text().notNull(),
    endTime: text().notNull(),
    breakMin: integer().notNull().default(0),
    label: text().notNull().default(''),
    note: text().notNull().default(''),
  };
}

// Drizzle cannot declare the `<table>_no_overlap` exclusion constraints; a custom migration adds them.
function defineShiftConstraints(tableName, table) {
  return [
    index(`${tableName}_by_week`).on(table.rotaWeekId),
    index(`${tableName}_by_branch`).on(table.branchId, table.date),
    index(`${tableName}_by_member`).on(table.membershipId, table.date),
    check(`${tableName}_non_negative_break`, sql`break_min >= 0`),
    check(`${tableName}_length`, sql`extract(epoch from "end" - "start") / 60 - break_min between 1 and 960`),
  ];
}

/** The manager's working copy. */
export const shifts = pgTable(
  'shifts',
  {
    ...defineShiftColumns(),
    version: integer().notNull().default(1),
    // Identifies the copied shift or pattern item that this row came from, so that it is added only once.
    sourceKey: text(),
  },
  (table) => defineShiftConstraints('shifts', table),
);

/** The copy that staff see. A shift has the same id in both tables. */
export const publishedShifts = pgTable(
  'published_shifts',
  {
    ...defineShiftColumns(),
    // `{ date, startTime, endTime }` before a republish changed them for the same assignee.
    previousTimes: jsonb(),
  },
  (table) => [
    ...defineShiftConstraints('published_shifts', table),
    index('published_shifts_open')
      .on(table.start)
      .where(sql`membership_id is null`),
  ],
);
