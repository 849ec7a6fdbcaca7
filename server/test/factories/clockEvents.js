import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { timeEntries } from '../../src/db/schema/timeEntries.js';

/** The request body of a tap made and sent now. */
export function buildClockEvent(team, overrides) {
  const currentTime = team.server.context.getCurrentTime().toISOString();
  return {
    eventId: randomUUID(),
    entryId: randomUUID(),
    occurredAt: currentTime,
    sentAt: currentTime,
    ...overrides,
  };
}

/** Sets the server's time to `isoInstant`, and sends a tap by `team.staff` to `/time/<action>`. */
export function sendTapAt(team, action, isoInstant, overrides) {
  team.server.setCurrentTime(isoInstant);
  return team.staff.client.post(`/time/${action}`, buildClockEvent(team, overrides));
}

export function listStaffEntries(team) {
  return team.server.db
    .select()
    .from(timeEntries)
    .where(eq(timeEntries.membershipId, team.staff.id))
    .orderBy(timeEntries.clockIn, timeEntries.id);
}
