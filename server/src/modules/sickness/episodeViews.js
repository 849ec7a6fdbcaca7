import { and, arrayOverlaps, eq, getTableColumns, inArray } from 'drizzle-orm';
import { isAfterCursor, selectPage } from '../../db/pagination.js';
import { files } from '../../db/schema/files.js';
import { memberships } from '../../db/schema/memberships.js';
import { publishedShifts } from '../../db/schema/rota.js';
import { sicknessEpisodes } from '../../db/schema/sickness.js';
import { addDays } from '../../lib/dates.js';
import { createForbiddenError } from '../../lib/errors.js';
import { canDecideForMember, hasBranchPermission } from '../../lib/permissions.js';
import { getToday } from '../../lib/timeZones.js';
import { canViewSickness, projectEndDate } from '../absences/absenceRules.js';
import { describeMemberShift, listMemberShifts } from '../absences/memberShifts.js';
import { resolveBranchIds } from '../branches/branchLookup.js';
import { loadContractVersions } from '../contracts/contractLookup.js';
import { fileColumns } from '../files/fileService.js';
import { countRestorableDays } from '../leave/restoration.js';
import { getMember } from '../members/memberLookup.js';
import { getEpisode } from './episodeLookup.js';
import { listSickDates } from './sickDays.js';
import {
  getAllowedActions,
  getEpisodeRange,
  getEpisodeStatus,
  getFitNoteDate,
  isFitNoteDue,
} from './sicknessRules.js';

function describeEpisode(episode, contractVersions, { holidayRegion }, today) {
  const { id, membershipId, memberName, startDate, endDate } = episode;
  const lastDate = getEpisodeRange(episode, today).endDate;
  return {
    id,
    membershipId,
    memberName,
    startDate,
    endDate,
    status: getEpisodeStatus(episode, today),
    days: listSickDates([episode], contractVersions, startDate, lastDate, holidayRegion).length,
    isFitNoteDue: isFitNoteDue(episode, today),
  };
}

async function listUncoveredShifts(context, actor, episode, today) {
  const toDate = projectEndDate(episode, today);
  const memberShifts = await listMemberShifts(
    context,
    publishedShifts,
    episode.membershipId,
    episode.startDate,
    toDate,
  );
  return memberShifts
    .filter((shift) => shift.end > context.getCurrentTime() && !shift.hasTimeEntry)
    .map((shift) => ({
      ...describeMemberShift(shift),
      canFindCover: hasBranchPermission(actor, 'rota.edit', [shift.branchId]),
    }));
}

export async function describeEpisodeDetail(context, actor, member, episode) {
  const today = getToday(context, actor.organisation);
  const versionsByMember = await loadContractVersions(context, [member.id]);
  const fitNotes = await context.db
    .select(fileColumns)
    .from(files)
    .where(inArray(files.id, episode.fitNoteFileIds));
  const restorableLeaveDays = await countRestorableDays(context, member.id, getEpisodeRange(episode, today));

  return {
    ...describeEpisode(
      { ...episode, memberName: member.name },
      versionsByMember.get(member.id),
      actor.organisation,
      today,
    ),
    ...getAllowedActions(actor, member, episode, today),
    notes: episode.notes,
    returnDate: episode.closedAt && addDays(episode.endDate, 1),
    fitNoteDate: getFitNoteDate(episode),
    fitNotes: episode.fitNoteFileIds.flatMap((fileId) => fitNotes.filter((file) => file.id === fileId)),
    uncoveredShifts: await listUncoveredShifts(context, actor, episode, today),
    restorableLeaveDays,
    canRestoreLeave: restorableLeaveDays > 0 && canDecideForMember(actor, 'leave.approve', member),
  };
}

export async function getEpisodeDetail(context, actor, episodeId) {
  const { episode, member } = await getEpisode(context, actor, episodeId);
  return describeEpisodeDetail(context, actor, member, episode);
}

async function listEpisodes(context, actor, condition, cursor) {
  const page = await selectPage(
    context.db
      .select({ ...getTableColumns(sicknessEpisodes), memberName: memberships.name })
      .from(sicknessEpisodes)
      .innerJoin(memberships, eq(memberships.id, sicknessEpisodes.membershipId))
      .where(
        and(eq(sicknessEpisodes.orgId, actor.orgId), condition, isAfterCursor(sicknessEpisodes, cursor)),
      ),
    sicknessEpisodes,
  );
  const today = getToday(context, actor.organisation);
  const versionsByMember = await loadContractVersions(
    context,
    page.items.map(({ membershipId }) => membershipId),
  );
  return {
    ...page,
    items: page.items.map((row) =>
      describeEpisode(row, versionsByMember.get(row.membershipId), actor.organisation, today),
    ),
  };
}

export async function listMemberEpisodes(context, actor, membershipId, { cursor }) {
  const member = await getMember(context, actor, membershipId);
  if (!canViewSickness(actor, member)) throw createForbiddenError();
  return listEpisodes(context, actor, eq(sicknessEpisodes.membershipId, member.id), cursor);
}

export async function listTeamEpisodes(context, actor, { branchId, cursor }) {
  const branchIds = await resolveBranchIds(context, actor, branchId);
  return listEpisodes(context, actor, arrayOverlaps(memberships.branchIds, branchIds), cursor);
}
