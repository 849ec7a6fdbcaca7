import { eq } from 'drizzle-orm';
import { notifications } from '../../src/db/schema/notifications.js';

export function listMemberNotifications(server, member) {
  return server.db.select().from(notifications).where(eq(notifications.membershipId, member.id));
}
