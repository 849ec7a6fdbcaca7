import { eq, sql } from 'drizzle-orm';
import { notificationPreferences } from '../../db/schema/notifications.js';
import { defineStatement } from '../../db/statements.js';
import { broadcastToMembers } from '../liveUpdates/broadcasts.js';

const DEFAULT_PREFERENCES = { mutedKinds: [], reminderMinutes: 60 };

const selectPreferences = defineStatement('select_notification_preferences', (db) =>
  db
    .select({
      mutedKinds: notificationPreferences.mutedKinds,
      reminderMinutes: notificationPreferences.reminderMinutes,
    })
    .from(notificationPreferences)
    .where(eq(notificationPreferences.membershipId, sql.placeholder('membershipId'))),
);

export async function getPreferences(context, membershipId) {
  const [preferences] = await selectPreferences(context, { membershipId });
  return preferences ?? DEFAULT_PREFERENCES;
}

export async function savePreferences(context, membershipId, preferences) {
  await context.db
    .insert(notificationPreferences)
    .values({ ...preferences, membershipId })
    .onConflictDoUpdate({ target: notificationPreferences.membershipId, set: preferences });
  broadcastToMembers(context, [membershipId], ['notifications']);
  return preferences;
}
