import { and } from 'drizzle-orm';
import { swapRequests } from '../../db/schema/swaps.js';
import { broadcastToOrganisation } from '../liveUpdates/broadcasts.js';
import { hasParticipant, hasPendingStatus } from './swapLookup.js';

/** Cancels the pending swaps that `member` has requested or been offered. */
export async function cancelMemberSwaps(tx, member) {
  await tx.db
    .update(swapRequests)
    .set({ status: 'cancelled' })
    .where(and(hasPendingStatus, hasParticipant(member.id)));
  broadcastToOrganisation(tx, member.orgId, ['swaps']);
}
