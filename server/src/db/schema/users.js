import { pgTable, text } from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../columns.js';

export const users = pgTable('users', {
  id: defineIdColumn(),
  name: text().notNull(),
  // Stored in lower case.
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  createdAt: defineInstantColumn().notNull(),
});
