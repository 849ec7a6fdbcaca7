import { eq } from 'drizzle-orm';
import { memberships } from '../../db/schema/memberships.js';
import { organisations } from '../../db/schema/organisations.js';
import { toLocalDate } from '../../lib/timeZones.js';
import { broadcastToOrganisation, disconnectMembers } from '../liveUpdates/broadcasts.js';
import { openMemberShifts } from '../shifts/openMemberShifts.js';
import { lockMemberAndOwners, requireOtherOwner } from './ownerLocks.js';

/**
 * Ends a pending or active membership with every effect of removal. Throws 409 for the last Owner.
 * It takes the membership locks itself.
 */
export async function endMembership(tx, { id, orgId }) {
  const member = await lockMemberAndOwners(tx, orgId, id);
  if (member.status === 'removed') return;
  requireOtherOwner(member);

  const currentTime = tx.getCurrentTime();
  const removedAt = member.status === 'active' ? currentTime : member.removedAt;
  await tx.db.update(memberships).set({ status: 'removed', removedAt }).where(eq(memberships.id, id));

  const [{ timezone }] = await tx.db.select().from(organisations).where(eq(organisations.id, orgId));
  await openMemberShifts(tx, member, {
    fromDate: toLocalDate(currentTime, timezone),
    isAffected: (shift) => shift.start > currentTime,
  });
  disconnectMembers(tx, [id]);
  broadcastToOrganisation(tx, orgId, ['members']);
}
