import { and, eq, isNull, sql } from 'drizzle-orm';
import { PAGE_SIZE } from '../../db/pagination.js';
import { memberships } from '../../db/schema/memberships.js';
import { sicknessEpisodes } from '../../db/schema/sickness.js';
import { defineStatement } from '../../db/statements.js';
import { getFirstName } from '../../lib/formatting.js';
import { hasPermission } from '../../lib/permissions.js';
import { getToday } from '../../lib/timeZones.js';
import { formatEpisodeDates } from './episodeLookup.js';
import { getEpisodeStatus, getFitNoteDate, isFitNoteDue } from './sicknessRules.js';

const selectUnclosedEpisodes = defineStatement('select_unclosed_sickness_episodes', (db) => {
  const { id, orgId, membershipId, startDate, endDate, fitNoteFileIds, closedAt } = sicknessEpisodes;
  return db
    .select({ id, membershipId, startDate, endDate, fitNoteFileIds, memberName: memberships.name })
    .from(sicknessEpisodes)
    .innerJoin(memberships, eq(memberships.id, membershipId))
    .where(
      and(
        eq(orgId, sql.placeholder('orgId')),
        isNull(closedAt),
        eq(memberships.status, 'active'),
        sql`${memberships.branchIds} && ${sql.placeholder('branchIds')}`,
      ),
    )
    .orderBy(startDate, id);
});

function findDueAction(episode, today) {
  const firstName = getFirstName(episode.memberName);
  if (isFitNoteDue(episode, today))
    return { title: `Fit note due from ${firstName}`, date: getFitNoteDate(episode) };
  if (getEpisodeStatus(episode, today) === 'ended')
    return { title: `Is ${firstName} back at work?`, date: episode.endDate };
  return null;
}

/** Lists the unclosed episodes that need a fit note or a return date as Action Centre items. */
export async function listSicknessActions(context, actor, branchIds) {
  if (!hasPermission(actor, 'staff.view')) return [];
  const today = getToday(context, actor.organisation);
  const episodes = await selectUnclosedEpisodes(context, { orgId: actor.orgId, branchIds });

  return episodes
    .filter(
      (episode) =>
        (actor.isOwner || episode.membershipId !== actor.membershipId) && findDueAction(episode, today),
    )
    .slice(0, PAGE_SIZE)
    .map((episode) => ({
      ...findDueAction(episode, today),
      kind: 'sickness',
      id: episode.id,
      detail: `Off sick ${formatEpisodeDates(episode)}`,
      memberName: episode.memberName,
      path: `/sickness/${episode.id}`,
      canApprove: false,
    }));
}
