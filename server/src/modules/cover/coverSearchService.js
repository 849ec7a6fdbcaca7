import { createValidationError } from '../../lib/errors.js';
import { toLocalDateTime } from '../../lib/timeZones.js';
import { listAbsences } from '../absences/absenceLookup.js';
import { listBranchMemberIds } from '../assignments/branchMembers.js';
import { loadSchedules } from '../assignments/scheduleLookup.js';
import { listBranches } from '../branches/branchLookup.js';
import { listMembersByIds } from '../members/memberLookup.js';
import { isCoveringShift } from '../rota/coverage.js';
import { getEditableBranch } from '../rota/rotaWeekLookup.js';
import { getWorkingShift } from '../shifts/shiftLookup.js';
import { findLengthErrors, getShiftEndDate, resolveShiftInstants } from '../shifts/shiftTimes.js';
import { isSwappable } from '../swaps/swapRules.js';
import { rankCandidates } from './candidates.js';
import { loadBranchCovers } from './coverLookup.js';
import { listGaps } from './gaps.js';
import { listOfferRecipientIds } from './shiftOffers.js';

function buildOpenShift(actor, values) {
  const shift = {
    ...values,
    ...resolveShiftInstants(values, actor.organisation.timezone),
    orgId: actor.orgId,
    membershipId: null,
  };
  const lengthErrors = findLengthErrors(shift);
  if (!lengthErrors) return shift;
  const [[field, message]] = Object.entries(lengthErrors);
  throw createValidationError({ [`newShift.${field}`]: message });
}

export async function getCoverStatus(context, shift) {
  const absences = await listAbsences(context, {
    membershipIds: [shift.membershipId],
    fromDate: shift.date,
    toDate: getShiftEndDate(shift),
  });
  if (isCoveringShift(shift, absences)) return 'covered';
  return shift.end > context.getCurrentTime() ? 'needed' : 'ended';
}

/** A shift with a time entry cannot be reassigned, so when its assignee goes home the rest of it becomes a new shift. */
async function getShiftToCover(context, actor, shiftId) {
  const shift = await getWorkingShift(context, actor, shiftId);
  if (!shift.hasTimeEntry || (await getCoverStatus(context, shift)) !== 'needed') return shift;
  const start = new Date(Math.max(shift.start, context.getCurrentTime()));
  const { date, time: startTime } = toLocalDateTime(start, actor.organisation.timezone);
  const { branchId, endTime, label } = shift;
  return {
    ...buildOpenShift(actor, { branchId, date, startTime, endTime, breakMin: 0, label }),
    interruptedShift: shift,
  };
}

/** Resolves a `CoverTarget` to its branch and its working shift. A new shift has no `id`. */
export async function resolveCoverTarget(context, actor, { shiftId, newShift }) {
  const shift = shiftId ? await getShiftToCover(context, actor, shiftId) : buildOpenShift(actor, newShift);
  return { shift, branch: await getEditableBranch(context, actor, shift.branchId) };
}

/** Ranks the members of every branch that `actor` manages. */
export async function listCandidates(context, actor, shift) {
  const membershipIds = await listBranchMemberIds(context, actor.orgId, actor.accessibleBranchIds);
  const schedules = await loadSchedules(context, actor.organisation, {
    membershipIds,
    fromDate: shift.date,
    toDate: shift.date,
  });
  return rankCandidates([...schedules.values()], shift);
}

/** Staff without an account cannot claim a shift, and the sender needs no offer. */
export const canReceiveOffer = (actor, member) => member.userId !== null && member.id !== actor.membershipId;

function describeShiftValues({ branchId, date, startTime, endTime, breakMin, label }) {
  return { branchId, date, startTime, endTime, breakMin, label };
}

export async function searchCover(context, actor, target) {
  const { shift, branch } = await resolveCoverTarget(context, actor, target);
  const status = await getCoverStatus(context, shift);
  const candidates = status === 'needed' ? await listCandidates(context, actor, shift) : [];
  const offeredIds =
    shift.id && shift.membershipId === null ? await listOfferRecipientIds(context, shift.id) : [];
  const [assignee] = await listMembersByIds(context, actor.orgId, [
    (shift.interruptedShift ?? shift).membershipId,
  ]);
  const branches = await listBranches(context, actor.orgId);
  const findOtherBranchName = ({ branchIds }) =>
    branchIds.includes(branch.id) ? null : branches.find(({ id }) => branchIds.includes(id)).name;
  const recipients = candidates.filter(({ member }) => canReceiveOffer(actor, member));

  return {
    shiftId: shift.id ?? null,
    shift: describeShiftValues(shift),
    branchName: branch.name,
    assigneeName: assignee?.name ?? null,
    status,
    candidates: candidates.map(({ member, reason, hasWarning }) => ({
      id: member.id,
      name: member.name,
      otherBranchName: findOtherBranchName(member),
      reason,
      hasWarning,
      isOffered: offeredIds.includes(member.id),
    })),
    canOffer:
      isSwappable(shift, context.getCurrentTime()) &&
      recipients.some(({ member }) => !offeredIds.includes(member.id)),
    recipientCount: recipients.length,
  };
}

export async function listDayGaps(context, actor, branchId, date) {
  await getEditableBranch(context, actor, branchId);
  const covers = await loadBranchCovers(context, actor.organisation, {
    branchIds: [branchId],
    fromDate: date,
    toDate: date,
  });
  return covers
    .flatMap((cover) => listGaps(cover, context.getCurrentTime()))
    .map(({ id, title, shift }) => ({
      id,
      title,
      shiftId: shift.id ?? null,
      shift: describeShiftValues({ branchId, date, ...shift }),
    }));
}
