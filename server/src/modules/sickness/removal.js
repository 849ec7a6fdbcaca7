import { and, eq, isNull, sql } from 'drizzle-orm';
import { sicknessEpisodes } from '../../db/schema/sickness.js';

/** Stops a removed member's episode with no end date from gaining days. The caller holds the membership lock. */
export async function endOngoingSickness(tx, member, today) {
  await tx.db
    .update(sicknessEpisodes)
    .set({ endDate: sql`greatest(${sicknessEpisodes.startDate}, ${today})` })
    .where(and(eq(sicknessEpisodes.membershipId, member.id), isNull(sicknessEpisodes.endDate)));
}
