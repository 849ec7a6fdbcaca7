import { and, inArray, lte, sql } from 'drizzle-orm';
import { lockMemberships } from '../../db/locks.js';
import { timeEntries } from '../../db/schema/timeEntries.js';
import { runTransaction } from '../../db/transaction.js';
import { formatDate } from '../../lib/formatting.js';
import { addMinutes } from '../../lib/timeZones.js';
import { notifyMembers } from '../notifications/notifyMembers.js';
import { broadcastTimeChange } from '../timeEntries/entryStorage.js';
import { FORGOTTEN_CLOCK_OUT_MINUTES } from '../timeEntries/entryTimes.js';

// Bounds how long memberships stay locked. The next run takes the remainder.
const BATCH_SIZE = 1000;

const buildReminder = ({ membershipId, date }) => ({
  membershipId,
  kind: 'time',
  title: 'Did you forget to clock out?',
  body: `You're still clocked in from ${formatDate(date)}. Tell us when you finished.`,
  path: '/clock',
});

/** Flags each entry that has been open for 14 h, and notifies its member once. The entry stays open. */
export function flagForgottenClockOuts(context) {
  return runTransaction(context, async (tx) => {
    const { orgId, membershipId, date, clockIn, status, flags, version } = timeEntries;
    const isNewlyForgotten = and(
      sql`${status} = 'open' and 'forgottenClockOut' <> all(${flags})`,
      lte(clockIn, addMinutes(tx.getCurrentTime(), -FORGOTTEN_CLOCK_OUT_MINUTES)),
    );
    const candidates = await tx.db
      .select({ membershipId })
      .from(timeEntries)
      .where(isNewlyForgotten)
      .limit(BATCH_SIZE);
    if (candidates.length === 0) return;

    const membershipIds = candidates.map((candidate) => candidate.membershipId);
    const members = await lockMemberships(tx, membershipIds);
    const entries = await tx.db
      .update(timeEntries)
      .set({ flags: sql`array_append(${flags}, 'forgottenClockOut')`, version: sql`${version} + 1` })
      .where(and(isNewlyForgotten, inArray(membershipId, membershipIds)))
      .returning({ orgId, membershipId, date });

    const activeIds = new Set(members.filter((member) => member.status === 'active').map(({ id }) => id));
    await notifyMembers(tx, entries.filter((entry) => activeIds.has(entry.membershipId)).map(buildReminder));
    entries.forEach((entry) => broadcastTimeChange(tx, entry));
  });
}
