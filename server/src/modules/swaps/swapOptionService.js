import { addDays } from '../../lib/dates.js';
import { listBranchMemberIds } from '../assignments/branchMembers.js';
import { assessSwap, hasUnavailableParticipant, loadShiftSchedules } from './swapAssessment.js';
import { listActiveSwaps } from './swapLookup.js';
import { requireOwnShift, requireSwappableShifts } from './swapProposal.js';
import { describeSwapShift } from './swapResponses.js';
import { isSwappable, isUnclaimed } from './swapRules.js';
import { getSwapShift, listOwnBranchShifts } from './swapShiftLookup.js';

const SEARCH_RADIUS_DAYS = 14;

const isSameSlot = (first, second) =>
  ['branchId', 'date', 'startTime', 'endTime'].every((field) => first[field] === second[field]);

async function listNearbyShifts(context, actor, fromShift) {
  const shifts = await listOwnBranchShifts(context, actor, {
    fromDate: addDays(fromShift.date, -SEARCH_RADIUS_DAYS),
    toDate: addDays(fromShift.date, SEARCH_RADIUS_DAYS),
  });
  return shifts.filter(
    (shift) => isSwappable(shift, context.getCurrentTime()) && !isSameSlot(shift, fromShift),
  );
}

/** Lists the exchanges and give-aways of the actor's shift that both people could work, those within their roles first. */
export async function getSwapOptions(context, actor, shiftId) {
  const fromShift = await getSwapShift(context, actor, shiftId);
  requireOwnShift(actor, fromShift);
  requireSwappableShifts(context, [fromShift]);

  const shifts = await listNearbyShifts(context, actor, fromShift);
  const activeSwaps = await listActiveSwaps(context, actor.orgId);
  const memberIds = await listBranchMemberIds(context, actor.orgId, [fromShift.branchId]);
  const schedules = await loadShiftSchedules(
    context,
    actor,
    [actor.membershipId, ...memberIds],
    [fromShift, ...shifts],
  );
  // A colleague needs an account to accept.
  const colleagueIds = memberIds.filter((id) => id !== actor.membershipId && schedules.get(id).member.userId);

  function buildOption(toMembershipId, toShift) {
    const swap = { fromMembershipId: actor.membershipId, fromShift, toMembershipId, toShift };
    const { blockedAssessment, isRoleMismatch } = assessSwap(swap, schedules);
    if (blockedAssessment || hasUnavailableParticipant(swap, schedules)) return [];
    return {
      toMember: toMembershipId && { id: toMembershipId, name: schedules.get(toMembershipId).member.name },
      toShift: toShift && describeSwapShift(toShift),
      isRoleMismatch,
    };
  }

  return {
    fromShift: describeSwapShift(fromShift),
    exchanges: shifts
      .filter((shift) => isUnclaimed(shift, activeSwaps) || colleagueIds.includes(shift.membershipId))
      .flatMap((shift) => buildOption(shift.membershipId, shift))
      .sort((first, second) => first.isRoleMismatch - second.isRoleMismatch),
    giveAways: colleagueIds
      .flatMap((id) => buildOption(id, null))
      .sort(
        (first, second) =>
          first.isRoleMismatch - second.isRoleMismatch ||
          first.toMember.name.localeCompare(second.toMember.name),
      ),
  };
}
