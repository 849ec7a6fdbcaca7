import { sql } from 'drizzle-orm';
import { buildBulkInsert } from '../../db/bulkInsert.js';
import { notifications } from '../../db/schema/notifications.js';
import { defineStatement } from '../../db/statements.js';
import { broadcastToMembers } from '../liveUpdates/broadcasts.js';
import { enqueuePushDeliveries } from './pushDelivery.js';

const insertNotifications = defineStatement('insert_notifications', (db) =>
  buildBulkInsert(db, notifications, sql.placeholder('rowsJson')).returning({ id: notifications.id }),
);

/**
 * Adds each message to its recipient's inbox and enqueues its push, in the transaction of the change that it
 * reports. `title` and `body` appear on a lock screen, so they must not mention sickness.
 *
 * @param {{ membershipId: string, kind: string, title: string, body: string, path: string }[]} messages
 */
export async function notifyMembers(tx, messages) {
  if (messages.length === 0) return;
  const createdAt = tx.getCurrentTime();
  const rowsJson = JSON.stringify(messages.map((message) => ({ createdAt, ...message })));
  const rows = await insertNotifications(tx, { rowsJson });
  const notificationIds = rows.map(({ id }) => id);
  const recipientIds = messages.map((message) => message.membershipId);

  await enqueuePushDeliveries(tx, notificationIds);
  broadcastToMembers(tx, recipientIds, ['notifications']);
}
