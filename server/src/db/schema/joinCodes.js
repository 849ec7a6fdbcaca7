import { sql } from 'drizzle-orm';
import { boolean, check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../columns.js';
import { defineMembershipIdColumn } from './memberships.js';
import { branches, defineOrgIdColumn, roles } from './organisations.js';

/** A shared code has `branchId`. A personal code has `membershipId`. Revoking a code deletes its row. */
export const joinCodes = pgTable(
  'join_codes',
  {
    id: defineIdColumn(),
    orgId: defineOrgIdColumn(),
    code: text().notNull().unique(),
    branchId: uuid().references(() => branches.id),
    membershipId: defineMembershipIdColumn().unique('join_codes_unique_member'),
    roleId: uuid()
      .notNull()
      .references(() => roles.id, { onDelete: 'cascade' }),
    autoApprove: boolean().notNull(),
    expiresAt: defineInstantColumn(),
    creatorId: defineMembershipIdColumn().notNull(),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [
    index('join_codes_by_organisation').on(table.orgId, table.createdAt, table.id),
    check('join_codes_one_kind', sql`num_nonnulls(branch_id, membership_id) = 1`),
    check('join_codes_personal_expiry', sql`membership_id is null or expires_at is not null`),
  ],
);
