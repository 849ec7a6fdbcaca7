import { sql } from 'drizzle-orm';
import { index, integer, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../columns.js';
import { authSessions } from './auth.js';
import { defineMembershipIdColumn } from './memberships.js';

export const notificationKindEnum = pgEnum('notification_kind', [
  'rota',
  'leave',
  'swap',
  'time',
  'task',
  'announcement',
  'expense',
  'team',
]);

export const notifications = pgTable(
  'notifications',
  {
    id: defineIdColumn(),
    membershipId: defineMembershipIdColumn().notNull(),
    kind: notificationKindEnum().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    // The app's deep link to the item, such as `/shifts/<id>`.
    path: text().notNull(),
    createdAt: defineInstantColumn().notNull(),
    readAt: defineInstantColumn(),
  },
  (table) => [
    index('notifications_by_member').on(table.membershipId, table.createdAt, table.id),
    index('notifications_unread')
      .on(table.membershipId)
      .where(sql`read_at is null`),
  ],
);

/** A member without a row has the default preferences. */
export const notificationPreferences = pgTable('notification_preferences', {
  membershipId: defineMembershipIdColumn().primaryKey(),
  // These kinds reach the inbox without a push.
  mutedKinds: notificationKindEnum().array().notNull(),
  // Minutes between a shift reminder and the start of the shift. Null disables reminders.
  reminderMinutes: integer(),
});

export const devicePlatformEnum = pgEnum('device_platform', ['ios', 'android']);

export const devices = pgTable(
  'devices',
  {
    id: defineIdColumn(),
    // Sign-out deletes the auth session, and the push token with it.
    authSessionId: uuid()
      .notNull()
      .references(() => authSessions.id, { onDelete: 'cascade' }),
    membershipId: defineMembershipIdColumn().notNull(),
    pushToken: text().notNull(),
    platform: devicePlatformEnum().notNull(),
  },
  (table) => [
    unique('devices_unique_push_token').on(table.pushToken),
    index('devices_by_auth_session').on(table.authSessionId),
    index('devices_by_member').on(table.membershipId),
  ],
);
