import { sql } from 'drizzle-orm';
import { check, index, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../columns.js';
import { defineMembershipIdColumn } from './memberships.js';
import { branches, defineOrgIdColumn } from './organisations.js';

export const taskStatusEnum = pgEnum('task_status', ['open', 'done']);

export const tasks = pgTable(
  'tasks',
  {
    id: defineIdColumn(),
    orgId: defineOrgIdColumn(),
    branchId: uuid()
      .notNull()
      .references(() => branches.id),
    ownerId: defineMembershipIdColumn().notNull(),
    authorId: defineMembershipIdColumn().notNull(),
    title: text().notNull(),
    deadline: defineInstantColumn().notNull(),
    status: taskStatusEnum().notNull().default('open'),
    // `[{ id, text, done }]`. It is rewritten only under the row lock, so concurrent changes are merged.
    checklist: jsonb().notNull().default([]),
    createdAt: defineInstantColumn().notNull(),
    completedAt: defineInstantColumn(),
    completedById: defineMembershipIdColumn(),
  },
  (table) => [
    index('tasks_by_organisation').on(table.orgId, table.status, table.createdAt, table.id),
    index('tasks_by_owner').on(table.ownerId, table.status, table.deadline),
    check('tasks_completion_time', sql`(status = 'done') = (completed_at is not null)`),
  ],
);
