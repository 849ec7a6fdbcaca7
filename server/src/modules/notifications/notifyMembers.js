import { sql } from 'drizzle-orm';
import { notifications } from '../../db/schema/notifications.js';
import { defineStatement } from '../../db/statements.js';
import { broadcastToMembers } from '../liveUpdates/broadcasts.js';
import { enqueuePushDeliveries } from './pushDelivery.js';

// An array for each column lets one prepared statement insert any number of rows.
const insertNotifications = defineStatement('insert_notifications', (db) =>
  db
    .insert(notifications)
    .select(
      db
        .select({
          id: sql`gen_random_uuid()`,
          membershipId: sql`membership_id`,
          kind: sql`kind`,
          title: sql`title`,
          body: sql`body`,
          path: sql`path`,
          createdAt: sql`${sql.placeholder('createdAt')}`,
          readAt: sql`null`,
        })
        .from(
          sql`unnest(
            ${sql.placeholder('recipientIds')}::uuid[],
            ${sql.placeholder('kinds')}::notification_kind[],
            ${sql.placeholder('titles')}::text[],
            ${sql.placeholder('bodies')}::text[],
            ${sql.placeholder('paths')}::text[]
          ) as messages (membership_id, kind, title, body, path)`,
        ),
    )
    .returning({ id: notifications.id }),
);

/**
 * Adds each message to its recipient's inbox and enqueues its push, in the transaction of the change that it
 * reports. `title` and `body` appear on a lock screen, so they must not mention sickness.
 *
 * @param {{ membershipId: string, kind: string, title: string, body: string, path: string }[]} messages
 */
export async function notifyMembers(tx, messages) {
  if (messages.length === 0) return;
  const recipientIds = messages.map((message) => message.membershipId);
  const rows = await insertNotifications(tx, {
    recipientIds,
    kinds: messages.map(({ kind }) => kind),
    titles: messages.map(({ title }) => title),
    bodies: messages.map(({ body }) => body),
    paths: messages.map(({ path }) => path),
    createdAt: tx.getCurrentTime(),
  });
  const notificationIds = rows.map(({ id }) => id);

  await enqueuePushDeliveries(tx, notificationIds);
  broadcastToMembers(tx, recipientIds, ['notifications']);
}
