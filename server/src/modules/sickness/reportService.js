import { and, desc, eq, lt } from 'drizzle-orm';
import { lockMemberships } from '../../db/locks.js';
import { sicknessEpisodes } from '../../db/schema/sickness.js';
import { runTransaction } from '../../db/transaction.js';
import { addDays, countDaysBetween, listDates } from '../../lib/dates.js';
import { createForbiddenError } from '../../lib/errors.js';
import { notifyRotaEditors } from '../absences/absenceNotifications.js';
import { canViewSickness, requireActiveMember } from '../absences/absenceRules.js';
import { listRosteredDates } from '../absences/memberShifts.js';
import { isWorkingDate } from '../absences/workingPattern.js';
import { loadContractVersions } from '../contracts/contractLookup.js';
import { getMember } from '../members/memberLookup.js';
import { insertEpisode, notifyEpisodeViewers, updateEpisode } from './episodeStorage.js';
import { describeEpisodeDetail } from './episodeViews.js';

const WEEK_DAY_COUNT = 7;

/** Returns the unclosed episode after which the member has not been due at work by `startDate`, or null. */
async function findContinuedEpisode(tx, { holidayRegion }, member, startDate) {
  const [episode] = await tx.db
    .select()
    .from(sicknessEpisodes)
    .where(and(eq(sicknessEpisodes.membershipId, member.id), lt(sicknessEpisodes.endDate, startDate)))
    .orderBy(desc(sicknessEpisodes.startDate))
    .limit(1);
  if (!episode || episode.closedAt || countDaysBetween(episode.endDate, startDate) > WEEK_DAY_COUNT)
    return null;

  const fromDate = addDays(episode.endDate, 1);
  const toDate = addDays(startDate, -1);
  const contractVersions = (await loadContractVersions(tx, [member.id])).get(member.id);
  const rosteredDates = await listRosteredDates(tx, member.id, fromDate, toDate);
  const wasDueAtWork =
    rosteredDates.length > 0 ||
    listDates(fromDate, toDate).some((date) => isWorkingDate(contractVersions, holidayRegion, date));
  return wasDueAtWork ? null : episode;
}

/** A report on each successive working day extends one episode, so that its eighth day is recognised. */
export function reportSickness(context, actor, membershipId, values) {
  return runTransaction(context, async (tx) => {
    const member = await getMember(tx, actor, membershipId);
    if (!canViewSickness(actor, member)) throw createForbiddenError();
    const [lockedMember] = await lockMemberships(tx, [member.id]);
    requireActiveMember(lockedMember);

    const continuedEpisode = await findContinuedEpisode(tx, actor.organisation, member, values.startDate);
    const episode = continuedEpisode
      ? await updateEpisode(tx, continuedEpisode, {
          endDate: values.endDate,
          notes: [continuedEpisode.notes, values.notes].filter(Boolean).join('\n'),
        })
      : await insertEpisode(tx, member, values);

    await notifyEpisodeViewers(tx, actor, member, episode);
    await notifyRotaEditors(tx, actor, member, values);
    return describeEpisodeDetail(tx, actor, member, episode);
  });
}
