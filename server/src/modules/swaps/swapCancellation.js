import { and, eq, inArray, not, or, sql } from 'drizzle-orm';
import { swapRequests } from '../../db/schema/swaps.js';
import { deleteAssignedShiftOffers } from '../cover/shiftOffers.js';
import { notifyMembers } from '../notifications/notifyMembers.js';
import { hasPendingStatus, isActiveAt } from './swapLookup.js';
import { buildVoidedMessages } from './swapMessages.js';
import { listSwapShifts } from './swapRules.js';

/** Cancels the pending swaps that match `condition`. Participants other than `excludedMemberId` are notified unless a shift has started. */
export async function cancelPendingSwaps(tx, condition, excludedMemberId) {
  const swaps = await tx.db
    .update(swapRequests)
    .set({ status: 'cancelled' })
    .where(and(hasPendingStatus, condition))
    .returning();
  const messages = swaps
    .filter((swap) => listSwapShifts(swap).every(({ start }) => new Date(start) > tx.getCurrentTime()))
    .flatMap(buildVoidedMessages)
    .filter(({ membershipId }) => membershipId !== excludedMemberId);
  await notifyMembers(tx, messages);
}

/** Call after writing or deleting `shiftIds` in the published copy. Cancels the swaps and cover offers that the change has invalidated. */
export async function cancelStaleRequests(tx, actor, shiftIds) {
  // Deleting a shift clears the foreign key, so the id is read from the snapshot.
  const isChanged = (snapshot) => inArray(sql`${snapshot} ->> 'id'`, shiftIds);
  const isStale = and(
    eq(swapRequests.orgId, actor.orgId),
    or(isChanged(swapRequests.fromShift), isChanged(swapRequests.toShift)),
    not(isActiveAt(tx.getCurrentTime())),
  );
  await cancelPendingSwaps(tx, isStale, actor.membershipId);
  await deleteAssignedShiftOffers(tx, shiftIds);
}
