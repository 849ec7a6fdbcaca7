import { createValidationError } from '../../lib/errors.js';
import { listAbsences } from '../absences/absenceLookup.js';
import { includesLabel } from '../assignments/roleLabels.js';
import { listMembersByIds } from '../members/memberLookup.js';
import { isCoveringShift } from '../rota/coverage.js';
import { getEditableBranch } from '../rota/rotaWeekLookup.js';
import { getWorkingShift } from '../shifts/shiftLookup.js';
import { findLengthErrors, getShiftEndDate, resolveShiftInstants } from '../shifts/shiftTimes.js';
import { listCoverRules } from './coverRuleService.js';
import { trimElapsedTime } from './elapsedTime.js';

/**
 * @typedef {object} ResolvedTarget
 * @property {object} branch
 * @property {'needed' | 'covered' | 'ended'} status
 * @property {object} originalShift The working shift, or a new one without an `id`.
 * @property {object | null} assignee The membership row of `originalShift`.
 * @property {object} shift `originalShift` with the times and role that its cover would work.
 */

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

async function getCoverStatus(context, shift) {
  const absences = await listAbsences(context, {
    membershipIds: [shift.membershipId],
    fromDate: shift.date,
    toDate: getShiftEndDate(shift),
  });
  if (isCoveringShift(shift, absences)) return 'covered';
  return shift.end > context.getCurrentTime() ? 'needed' : 'ended';
}

/** A shift without a label meets cover rules through its assignee's roles, so its cover needs that role too. */
async function getRequiredLabel(context, actor, shift, assignee) {
  if (shift.label || !assignee) return shift.label;
  const rules = await listCoverRules(context, actor, shift.branchId);
  return rules.find(({ label }) => includesLabel(assignee.roleLabels, label))?.label ?? '';
}

/** @returns {Promise<ResolvedTarget>} */
export async function resolveCoverTarget(context, actor, { shiftId, newShift }) {
  const originalShift = shiftId
    ? await getWorkingShift(context, actor, shiftId)
    : buildOpenShift(actor, newShift);
  const branch = await getEditableBranch(context, actor, originalShift.branchId);
  const status = await getCoverStatus(context, originalShift);
  const [assignee = null] = await listMembersByIds(context, actor.orgId, [originalShift.membershipId]);
  const target = { branch, status, originalShift, assignee };
  if (!shiftId || status !== 'needed') return { ...target, shift: originalShift };

  const shift = trimElapsedTime(originalShift, context.getCurrentTime(), actor.organisation.timezone);
  return { ...target, shift: { ...shift, label: await getRequiredLabel(context, actor, shift, assignee) } };
}
