import { and, eq, gte, isNull, lte, ne, or } from 'drizzle-orm';
import { memberships } from '../../db/schema/memberships.js';
import { sicknessEpisodes } from '../../db/schema/sickness.js';
import { createConflictError, createForbiddenError, createNotFoundError } from '../../lib/errors.js';
import { formatDate, formatDateRange } from '../../lib/formatting.js';
import { canViewSickness } from '../absences/absenceRules.js';

/** `11 – 13 Jan`, or `from Mon 11 Jan` with no end date. */
export const formatEpisodeDates = ({ startDate, endDate }) =>
  endDate ? formatDateRange(startDate, endDate) : `from ${formatDate(startDate)}`;

/** Returns an `episode` that `actor` may see, with its `member`. */
export async function getEpisode(context, actor, episodeId) {
  const [row] = await context.db
    .select({ episode: sicknessEpisodes, member: memberships })
    .from(sicknessEpisodes)
    .innerJoin(memberships, eq(memberships.id, sicknessEpisodes.membershipId))
    .where(and(eq(sicknessEpisodes.id, episodeId), eq(sicknessEpisodes.orgId, actor.orgId)));
  if (!row) throw createNotFoundError('record');
  if (!canViewSickness(actor, row.member)) throw createForbiddenError();
  return row;
}

/** Throws 409 when `episode` shares a date with another. The caller holds the membership lock. */
export async function requireNoOverlap(tx, { id, membershipId, startDate, endDate }) {
  const [otherEpisode] = await tx.db
    .select()
    .from(sicknessEpisodes)
    .where(
      and(
        eq(sicknessEpisodes.membershipId, membershipId),
        id ? ne(sicknessEpisodes.id, id) : undefined,
        endDate ? lte(sicknessEpisodes.startDate, endDate) : undefined,
        or(isNull(sicknessEpisodes.endDate), gte(sicknessEpisodes.endDate, startDate)),
      ),
    )
    .limit(1);
  if (otherEpisode) {
    throw createConflictError(
      'sickness_overlap',
      `Sickness is already recorded: ${formatEpisodeDates(otherEpisode)}.`,
    );
  }
}
