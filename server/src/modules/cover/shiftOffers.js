import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import { shiftOffers } from '../../db/schema/cover.js';
import { publishedShifts } from '../../db/schema/rota.js';

export async function listOfferRecipientIds(context, shiftId) {
  const offers = await context.db.select().from(shiftOffers).where(eq(shiftOffers.shiftId, shiftId));
  return offers.map((offer) => offer.membershipId);
}

/** Returns those of `membershipIds` that had no offer of the shift yet. */
export async function insertShiftOffers(tx, shiftId, membershipIds) {
  const offers = await tx.db
    .insert(shiftOffers)
    .values(membershipIds.map((membershipId) => ({ shiftId, membershipId })))
    .onConflictDoNothing()
    .returning();
  return offers.map((offer) => offer.membershipId);
}

/** Deletes the offers of those of `shiftIds` that have an assignee in the published copy. */
export function deleteAssignedShiftOffers(tx, shiftIds) {
  const assignedShiftIds = tx.db
    .select({ id: publishedShifts.id })
    .from(publishedShifts)
    .where(and(inArray(publishedShifts.id, shiftIds), isNotNull(publishedShifts.membershipId)));
  return tx.db.delete(shiftOffers).where(inArray(shiftOffers.shiftId, assignedShiftIds));
}
