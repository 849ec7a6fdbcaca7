import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineDecimalColumn, defineIdColumn, defineInstantColumn } from '../columns.js';

export const holidayRegionEnum = pgEnum('holiday_region', [
  'england-and-wales',
  'scotland',
  'northern-ireland',
  'ireland',
  'none',
]);

export const organisations = pgTable(
  'organisations',
  {
    id: defineIdColumn(),
    name: text().notNull(),
    timezone: text().notNull(),
    holidayRegion: holidayRegionEnum().notNull(),
    leaveYearStartMonth: integer().notNull(),
    currency: text().notNull().default('GBP'),
    weeklyThresholdHours: defineDecimalColumn(),
    dailyThresholdHours: defineDecimalColumn(),
    overtimeMultiplier: defineDecimalColumn().notNull().default(1),
    // `{ type: 'monthly', startDay }` or `{ type: 'weekly', weekCount, anchorDate }`.
    payPeriod: jsonb().notNull().default({ type: 'monthly', startDay: 1 }),
    createdAt: defineInstantColumn().notNull(),
  },
  () => [check('organisations_leave_year_start_month', sql`leave_year_start_month between 1 and 12`)],
);

export const defineOrgIdColumn = () =>
  uuid()
    .notNull()
    .references(() => organisations.id);

export const branches = pgTable(
  'branches',
  {
    id: defineIdColumn(),
    orgId: defineOrgIdColumn(),
    name: text().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    radiusM: integer().notNull().default(150),
    requireLocation: boolean().notNull().default(false),
    swapNeedsApproval: boolean().notNull().default(false),
    // Required shift count by ISO weekday (1 is Monday). A missing weekday requires none.
    minCover: jsonb().notNull().default({}),
    archivedAt: defineInstantColumn(),
  },
  (table) => [
    uniqueIndex('branches_unique_name').on(table.orgId, sql`lower(name)`),
    check('branches_complete_coordinates', sql`(lat is null) = (lng is null)`),
    check('branches_required_location', sql`not require_location or lat is not null`),
  ],
);

export const rolePresetEnum = pgEnum('role_preset', ['owner', 'manager', 'staff']);

export const roles = pgTable(
  'roles',
  {
    id: defineIdColumn(),
    orgId: defineOrgIdColumn(),
    name: text().notNull(),
    permissions: text().array().notNull(),
    // Null for a custom role.
    preset: rolePresetEnum(),
  },
  (table) => [uniqueIndex('roles_unique_name').on(table.orgId, sql`lower(name)`)],
);
