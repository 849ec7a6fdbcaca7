import { notifications } from '../../db/schema/notifications.js';
import { broadcastToMembers } from '../liveUpdates/broadcasts.js';

/**
 * Adds each message to its recipient's inbox, in the transaction of the change that it reports.
 *
 * @param {{ membershipId: string, kind: string, title: string, body: string, path: string }[]} messages
 */
export async function notifyMembers(tx, messages) {
  if (messages.length === 0) return;
  const createdAt = tx.getCurrentTime();
  await tx.db.insert(notifications).values(messages.map((message) => ({ ...message, createdAt })));
  broadcastToMembers(
    tx,
    messages.map((message) => message.membershipId),
    ['notifications'],
  );
}
