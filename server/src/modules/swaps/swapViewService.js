import { createForbiddenError } from '../../lib/errors.js';
import { getToday } from '../../lib/timeZones.js';
import {
  assessSwap,
  listSwapWarnings,
  loadShiftSchedules,
  loadSwapSchedules,
  requireWorkableSwap,
} from './swapAssessment.js';
import { getSwap, listActiveSwaps, listMemberSwaps } from './swapLookup.js';
import { canTakeShift, resolveProposal } from './swapProposal.js';
import { describeSwap, describeSwapShift } from './swapResponses.js';
import {
  involvesShift,
  isParticipant,
  isSwapManager,
  isSwappable,
  isUnclaimed,
  needsApproval,
} from './swapRules.js';
import { attachCurrentShifts, getSwapShift, listOpenShifts } from './swapShiftLookup.js';

const describeOwnSwaps = (actor, swaps) =>
  swaps.filter((swap) => isParticipant(actor, swap)).map((swap) => describeSwap(actor, swap));

export async function listOwnSwaps(context, actor, cursor) {
  const page = await listMemberSwaps(context, actor.membershipId, cursor);
  return { ...page, items: describeOwnSwaps(actor, page.items) };
}

async function listCurrentWarnings(context, actor, storedSwap) {
  const swap = await attachCurrentShifts(context, actor, storedSwap);
  return listSwapWarnings(context, actor, swap, await loadSwapSchedules(context, actor, swap));
}

export async function getSwapDetail(context, actor, swapId) {
  const swap = await getSwap(context, actor, swapId);
  if (!isParticipant(actor, swap) && !isSwapManager(actor, swap)) throw createForbiddenError();
  return {
    ...describeSwap(actor, swap),
    warnings: swap.isActive ? await listCurrentWarnings(context, actor, swap) : [],
  };
}

export async function previewSwap(context, actor, terms) {
  const swap = await resolveProposal(context, actor, terms);
  const schedules = await loadSwapSchedules(context, actor, swap);
  requireWorkableSwap(actor, swap, schedules);
  return {
    needsApproval: needsApproval(swap),
    warnings: await listSwapWarnings(context, actor, swap, schedules),
  };
}

/** Keeps the shifts that `actor` is free for and has the role for. */
async function filterWorkableShifts(context, actor, shifts) {
  if (shifts.length === 0) return [];
  const schedules = await loadShiftSchedules(context, actor, [actor.membershipId], shifts);
  return shifts.filter((toShift) => {
    const { blockedAssessment, isRoleMismatch } = assessSwap(
      { fromMembershipId: actor.membershipId, toShift },
      schedules,
    );
    return !blockedAssessment && !isRoleMismatch;
  });
}

export async function getSwapOverview(context, actor) {
  const today = getToday(context, actor.organisation);
  const activeSwaps = await listActiveSwaps(context, actor.orgId);
  const unclaimedShifts = (await listOpenShifts(context, actor, today)).filter((shift) =>
    isUnclaimed(shift, activeSwaps),
  );
  const openShifts = await filterWorkableShifts(context, actor, unclaimedShifts);
  return {
    activeSwaps: describeOwnSwaps(actor, activeSwaps),
    openShifts: openShifts.map((shift) => ({ ...describeSwapShift(shift), isOffered: shift.isOffered })),
  };
}

export async function getShiftSwapState(context, actor, shiftId) {
  const shift = await getSwapShift(context, actor, shiftId);
  const isOwn = shift.membershipId === actor.membershipId;
  if (!isOwn && !shift.isOffered && !actor.accessibleBranchIds.includes(shift.branchId)) {
    throw createForbiddenError("That isn't one of your branches.");
  }
  const activeSwaps = (await listActiveSwaps(context, actor.orgId)).filter((swap) =>
    involvesShift(swap, shiftId),
  );
  const canSwap = isSwappable(shift, context.getCurrentTime());
  return {
    shift: describeSwapShift(shift),
    canOffer: canSwap && isOwn,
    canClaim: canSwap && isUnclaimed(shift, activeSwaps) && canTakeShift(actor, shift),
    activeSwaps: describeOwnSwaps(actor, activeSwaps),
  };
}
