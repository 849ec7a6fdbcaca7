import { and } from 'drizzle-orm';
import { swapRequests } from '../../db/schema/swaps.js';
import { broadcastToOrganisation } from '../liveUpdates/broadcasts.js';
import { notifyMembers } from '../notifications/notifyMembers.js';
import { hasParticipant, hasPendingStatus } from './swapLookup.js';
import { buildVoidedMessages } from './swapMessages.js';
import { listParticipantIds, listSwapShifts } from './swapRules.js';

/** Cancels the pending swaps of `member`, and notifies the other participant where the shifts are still in the future. */
export async function cancelMemberSwaps(tx, member) {
  const swaps = await tx.db
    .update(swapRequests)
    .set({ status: 'cancelled' })
    .where(and(hasPendingStatus, hasParticipant(member.id)))
    .returning();
  const messages = swaps
    .filter((swap) => listSwapShifts(swap).every(({ start }) => new Date(start) > tx.getCurrentTime()))
    .flatMap((swap) => buildVoidedMessages(swap, listParticipantIds(swap)))
    .filter(({ membershipId }) => membershipId !== member.id);
  await notifyMembers(tx, messages);
  broadcastToOrganisation(tx, member.orgId, ['swaps']);
}
