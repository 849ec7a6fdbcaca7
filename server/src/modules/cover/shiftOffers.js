import { eq } from 'drizzle-orm';
import { shiftOffers } from '../../db/schema/cover.js';

export async function listOfferRecipientIds(context, shiftId) {
  const offers = await context.db.select().from(shiftOffers).where(eq(shiftOffers.shiftId, shiftId));
  return offers.map((offer) => offer.membershipId);
}

export function deleteShiftOffers(tx, shiftId) {
  return tx.db.delete(shiftOffers).where(eq(shiftOffers.shiftId, shiftId));
}
