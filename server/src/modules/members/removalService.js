import { eq } from 'drizzle-orm';
import { unavailablePeriods } from '../../db/schema/availability.js';
import { memberships } from '../../db/schema/memberships.js';
import { organisations } from '../../db/schema/organisations.js';
import { toLocalDate } from '../../lib/timeZones.js';
import { revokeCalendarFeed } from '../calendarFeeds/calendarFeedService.js';
import { flagOpenEntry } from '../clock/removal.js';
import { cancelPendingLeave } from '../leave/removal.js';
import { broadcastToOrganisation, disconnectMembers } from '../liveUpdates/broadcasts.js';
import { revokeMemberDevices } from '../notifications/deviceService.js';
import { openMemberShifts } from '../shifts/openMemberShifts.js';
import { endOngoingSickness } from '../sickness/removal.js';
import { cancelMemberSwaps } from '../swaps/removal.js';
import { lockMemberAndOwners, requireOtherOwner } from './ownerLocks.js';

/** Applies every effect of removal without the last-Owner check. The caller holds the membership lock. */
export async function applyRemoval(tx, member) {
  const currentTime = tx.getCurrentTime();
  const [{ timezone }] = await tx.db.select().from(organisations).where(eq(organisations.id, member.orgId));
  const today = toLocalDate(currentTime, timezone);

  // `removedAt` records the end of an active membership, so a declined applicant is not former staff.
  const removedAt = member.status === 'active' ? currentTime : member.removedAt;
  const branchIds = member.formerBranchIds ?? member.branchIds;
  await tx.db
    .update(memberships)
    .set({ status: 'removed', removedAt, branchIds, formerBranchIds: null })
    .where(eq(memberships.id, member.id));

  await openMemberShifts(tx, member, { fromDate: today, isAffected: (shift) => shift.start > currentTime });
  await cancelPendingLeave(tx, member);
  await endOngoingSickness(tx, member, today);
  await cancelMemberSwaps(tx, member);
  await flagOpenEntry(tx, member);
  await revokeMemberDevices(tx, member.id);
  await revokeCalendarFeed(tx, member.id);
  // These rows hold private notes, and payroll does not need them.
  await tx.db.delete(unavailablePeriods).where(eq(unavailablePeriods.membershipId, member.id));
  disconnectMembers(tx, [member.id]);
  broadcastToOrganisation(tx, member.orgId, ['members']);
}

/** Locks and ends a pending or active membership. Throws 409 for the last Owner who can sign in. */
export async function endMembership(tx, { id, orgId }) {
  const member = await lockMemberAndOwners(tx, orgId, id);
  requireOtherOwner(member);
  if (member.status !== 'removed') await applyRemoval(tx, member);
}
