import { pgTable, text } from 'drizzle-orm/pg-core';
import { defineMembershipIdColumn } from './memberships.js';

export const calendarFeeds = pgTable('calendar_feeds', {
  membershipId: defineMembershipIdColumn().primaryKey(),
  // Not hashed, because the member copies the same address again for each further calendar.
  token: text().notNull().unique(),
});
