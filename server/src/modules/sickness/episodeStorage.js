import { eq } from 'drizzle-orm';
import { sicknessEpisodes } from '../../db/schema/sickness.js';
import { countDaysBetween } from '../../lib/dates.js';
import { createValidationError } from '../../lib/errors.js';
import { notifyAbsentMember, notifyManagers } from '../absences/absenceNotifications.js';
import { broadcastToManagers, broadcastToOrganisation } from '../liveUpdates/broadcasts.js';
import { formatEpisodeDates, requireNoOverlap } from './episodeLookup.js';

const MAX_BACKDATED_DAY_COUNT = 400;

/** The request schema bounds the length of an episode only when it has an end date. */
function requireBoundedLength(tx, { startDate, endDate }) {
  if (endDate === null && countDaysBetween(startDate, tx.getCurrentTime()) > MAX_BACKDATED_DAY_COUNT) {
    throw createValidationError({
      startDate: `Choose a first day in the last ${MAX_BACKDATED_DAY_COUNT} days.`,
    });
  }
}

export async function insertEpisode(tx, member, values) {
  requireBoundedLength(tx, values);
  await requireNoOverlap(tx, { ...values, membershipId: member.id });
  const [episode] = await tx.db
    .insert(sicknessEpisodes)
    .values({ ...values, orgId: member.orgId, membershipId: member.id, createdAt: tx.getCurrentTime() })
    .returning();
  broadcastToOrganisation(tx, episode.orgId, ['absences']);
  return episode;
}

export async function updateEpisode(tx, episode, values) {
  // Only the dates show on colleagues' rotas.
  if ('endDate' in values) {
    requireBoundedLength(tx, { ...episode, ...values });
    await requireNoOverlap(tx, { ...episode, ...values });
    broadcastToOrganisation(tx, episode.orgId, ['absences']);
  } else {
    broadcastToManagers(tx, episode.orgId, ['absences'], [episode.membershipId]);
  }
  const [updatedEpisode] = await tx.db
    .update(sicknessEpisodes)
    .set(values)
    .where(eq(sicknessEpisodes.id, episode.id))
    .returning();
  return updatedEpisode;
}

/** Notifies the permitted viewers of `episode` of its dates. The text shows on lock screens, so it names no cause. */
export async function notifyEpisodeViewers(tx, actor, member, episode) {
  const message = {
    body: `Recorded by ${actor.name}: ${formatEpisodeDates(episode)}.`,
    path: `/sickness/${episode.id}`,
  };
  await notifyManagers(tx, actor, 'staff.view', member, { ...message, title: `${member.name} is away` });
  await notifyAbsentMember(tx, actor, member, { ...message, title: "You're marked as away" });
}
