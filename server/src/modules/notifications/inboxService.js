import { and, count, eq, isNull, lt, sql } from 'drizzle-orm';
import { isAfterCursor, selectPage } from '../../db/pagination.js';
import { notifications } from '../../db/schema/notifications.js';
import { defineStatement } from '../../db/statements.js';
import { createNotFoundError } from '../../lib/errors.js';
import { addMinutes, toLocalDateTime } from '../../lib/timeZones.js';
import { broadcastToMembers } from '../liveUpdates/broadcasts.js';

const RETENTION_MINUTES = 180 * 24 * 60;

const selectUnreadCount = defineStatement('select_unread_notification_count', (db) =>
  db
    .select({ unreadCount: count() })
    .from(notifications)
    .where(
      and(eq(notifications.membershipId, sql.placeholder('membershipId')), isNull(notifications.readAt)),
    ),
);

const isAddressedTo = (actor) => eq(notifications.membershipId, actor.membershipId);

function describeNotification(actor, { id, kind, title, body, path, createdAt, readAt }) {
  const { date, time } = toLocalDateTime(createdAt, actor.organisation.timezone);
  return { id, kind, title, body, path, createdAt, date, time, isRead: readAt !== null };
}

export async function listInboxPage(context, actor, cursor) {
  const query = context.db
    .select()
    .from(notifications)
    .where(and(isAddressedTo(actor), isAfterCursor(notifications, cursor)));
  const { items, nextCursor } = await selectPage(query, notifications);
  return { items: items.map((notification) => describeNotification(actor, notification)), nextCursor };
}

export async function countUnreadNotifications(context, actor) {
  const [{ unreadCount }] = await selectUnreadCount(context, { membershipId: actor.membershipId });
  return unreadCount;
}

export async function markNotificationRead(context, actor, notificationId) {
  const [notification] = await context.db
    .update(notifications)
    .set({ readAt: context.getCurrentTime() })
    .where(and(eq(notifications.id, notificationId), isAddressedTo(actor)))
    .returning();
  if (!notification) throw createNotFoundError('notification');
  broadcastToMembers(context, [actor.membershipId], ['notifications']);
  return describeNotification(actor, notification);
}

export async function markInboxRead(context, actor) {
  await context.db
    .update(notifications)
    .set({ readAt: context.getCurrentTime() })
    .where(and(isAddressedTo(actor), isNull(notifications.readAt)));
  broadcastToMembers(context, [actor.membershipId], ['notifications']);
}

export async function deleteExpiredNotifications(context) {
  const cutoffTime = addMinutes(context.getCurrentTime(), -RETENTION_MINUTES);
  await context.db.delete(notifications).where(lt(notifications.createdAt, cutoffTime));
}
