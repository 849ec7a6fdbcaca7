import { listBranchMemberIds } from '../assignments/branchMembers.js';
import { loadSchedules } from '../assignments/scheduleLookup.js';
import { listBranches } from '../branches/branchLookup.js';
import { getEditableBranch } from '../rota/rotaWeekLookup.js';
import { listActiveSwaps } from '../swaps/swapLookup.js';
import { isSwappable } from '../swaps/swapRules.js';
import { rankCandidates } from './candidates.js';
import { loadBranchCovers } from './coverLookup.js';
import { resolveCoverTarget } from './coverTarget.js';
import { listGaps } from './gaps.js';
import { listOfferRecipientIds } from './shiftOffers.js';

/** Ranks the members of every branch that `actor` manages. */
export async function listCandidates(context, actor, shift) {
  const membershipIds = await listBranchMemberIds(context, actor.orgId, actor.accessibleBranchIds);
  const schedules = await loadSchedules(context, actor.organisation, {
    membershipIds: membershipIds.filter((id) => id !== shift.membershipId),
    fromDate: shift.date,
    toDate: shift.date,
  });
  return rankCandidates(actor, [...schedules.values()], shift);
}

/** Staff without an account cannot claim a shift, and the sender needs no offer. */
export const canReceiveOffer = (actor, member) => member.userId !== null && member.id !== actor.membershipId;

function describeShiftValues({ branchId, date, startTime, endTime, breakMin, label }) {
  return { branchId, date, startTime, endTime, breakMin, label };
}

/** Returns the claim of an open shift that awaits a manager's approval, or null. */
async function findPendingClaim(context, actor, shiftId) {
  const swaps = await listActiveSwaps(context, actor.orgId);
  const claim = swaps.find((swap) => swap.toShiftId === shiftId && swap.toMembershipId === null);
  return claim ? { swapId: claim.id, memberName: claim.fromMemberName } : null;
}

export async function searchCover(context, actor, target) {
  const { shift, branch, status, assignee } = await resolveCoverTarget(context, actor, target);
  const candidates = status === 'needed' ? await listCandidates(context, actor, shift) : [];
  const offeredIds = shift.id ? await listOfferRecipientIds(context, shift.id) : [];
  const pendingClaim = shift.id ? await findPendingClaim(context, actor, shift.id) : null;
  const hasStarted = !isSwappable(shift, context.getCurrentTime());
  const branches = await listBranches(context, actor.orgId);
  const findOtherBranchName = ({ branchIds }) =>
    branchIds.includes(branch.id) ? null : branches.find(({ id }) => branchIds.includes(id)).name;
  const recipients = candidates.filter(
    ({ member }) => canReceiveOffer(actor, member) && !offeredIds.includes(member.id),
  );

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
    hasStarted,
    pendingClaim,
    canOffer: !hasStarted && !pendingClaim && recipients.length > 0,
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
      shift: describeShiftValues({ ...shift, branchId }),
    }));
}
