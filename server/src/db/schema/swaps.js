import { sql } from 'drizzle-orm';
import { check, index, jsonb, pgEnum, pgTable, uuid } from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../columns.js';
import { defineMembershipIdColumn } from './memberships.js';
import { defineOrgIdColumn } from './organisations.js';
import { publishedShifts } from './rota.js';

// There is no stored `accepted` status: acceptance moves a swap to `awaiting_manager` or `done` in one transaction.
export const swapStatusEnum = pgEnum('swap_status', [
  'offered',
  'awaiting_manager',
  'done',
  'declined',
  'cancelled',
]);

const defineShiftIdColumn = () => uuid().references(() => publishedShifts.id, { onDelete: 'set null' });

/** The requester (`fromMembershipId`) gives up `fromShift` and takes `toShift`. A claim has no `fromShift`, and a give-away no `toShift`. */
export const swapRequests = pgTable(
  'swap_requests',
  {
    id: defineIdColumn(),
    orgId: defineOrgIdColumn(),
    fromMembershipId: defineMembershipIdColumn().notNull(),
    // Null when `toShift` is an open shift.
    toMembershipId: defineMembershipIdColumn(),
    fromShiftId: defineShiftIdColumn(),
    toShiftId: defineShiftIdColumn(),
    // Snapshots of the shifts as they were agreed. They outlive a change to the shift, or its deletion.
    fromShift: jsonb(),
    toShift: jsonb(),
    // The branches of those shifts that require a manager's approval.
    approvalBranchIds: uuid().array().notNull(),
    status: swapStatusEnum().notNull(),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [
    index('swap_requests_by_requester').on(table.fromMembershipId, table.createdAt),
    index('swap_requests_by_colleague').on(table.toMembershipId, table.createdAt),
    index('swap_requests_by_from_shift').on(table.fromShiftId),
    index('swap_requests_by_to_shift').on(table.toShiftId),
    index('swap_requests_by_status').on(table.orgId, table.status),
    check('swap_requests_distinct_members', sql`from_membership_id <> to_membership_id`),
    check(
      'swap_requests_required_shift',
      sql`case when to_membership_id is null then to_shift else from_shift end is not null`,
    ),
  ],
);
