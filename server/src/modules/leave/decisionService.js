// The changes of status that an existing request can go through.
import { runTransaction } from '../../db/transaction.js';
import { createConflictError, createForbiddenError, createValidationError } from '../../lib/errors.js';
import { requireDecisionPermission } from '../../lib/permissions.js';
import { notifyAbsentMember, notifyManagers } from '../absences/absenceNotifications.js';
import { sumCharges } from './leaveDays.js';
import { lockLeaveRequest } from './leaveLookup.js';
import { buildLeaveMessage, describeStatusConflict } from './leaveMessages.js';
import { describeLeaveRequest } from './leaveResponses.js';
import { containsRange, getAllowedActions, isSameRange } from './leaveRules.js';
import { ACTIVE_STATUSES } from './leaveStatuses.js';
import { approveLeave, reduceApprovedLeave, updateLeaveRequest } from './leaveStorage.js';
import { countAvailableRange } from './rangeChecks.js';

const DECISION_TITLES = {
  approve: 'Leave approved',
  decline: 'Leave declined',
  propose: 'Other dates proposed for your leave',
};

function requireStatus(request, allowedStatuses) {
  if (!allowedStatuses.includes(request.status)) {
    throw createConflictError('leave_status_changed', describeStatusConflict(request));
  }
}

/** Runs `applyChange(tx, member, request)` under the membership lock, and describes the row that it returns. */
function changeLeaveRequest(context, actor, requestId, applyChange) {
  return runTransaction(context, async (tx) => {
    const { member, request } = await lockLeaveRequest(tx, actor, requestId);
    return describeLeaveRequest(tx, actor, member, await applyChange(tx, member, request));
  });
}

async function proposeDates(tx, actor, member, request, { reason, ...range }) {
  if (isSameRange(request, range)) throw createValidationError({ endDate: 'Choose different dates.' });
  const charges = await countAvailableRange(tx, actor, member, range, request.id);
  const values = {
    status: 'proposed',
    proposedStart: range.startDate,
    proposedEnd: range.endDate,
    proposedHalfStart: range.halfStart,
    proposedHalfEnd: range.halfEnd,
    proposedDays: sumCharges(charges),
    reason,
    deciderId: actor.membershipId,
  };
  return updateLeaveRequest(tx, request, values, charges);
}

function applyDecision(tx, actor, member, request, { decision, ...values }) {
  if (decision === 'approve') return approveLeave(tx, actor, member, request, actor.membershipId);
  if (decision === 'propose') return proposeDates(tx, actor, member, request, values);
  return updateLeaveRequest(tx, request, {
    status: 'declined',
    reason: values.reason,
    deciderId: actor.membershipId,
  });
}

export function decideLeave(context, actor, requestId, body) {
  return changeLeaveRequest(context, actor, requestId, async (tx, member, request) => {
    requireDecisionPermission(actor, 'leave.approve', member);
    requireStatus(request, ['pending']);
    const decidedRequest = await applyDecision(tx, actor, member, request, body);
    await notifyAbsentMember(
      tx,
      actor,
      member,
      buildLeaveMessage(DECISION_TITLES[body.decision], decidedRequest),
    );
    return decidedRequest;
  });
}

export function answerProposal(context, actor, requestId, { isAccepted }) {
  return changeLeaveRequest(context, actor, requestId, async (tx, member, request) => {
    if (member.id !== actor.membershipId) throw createForbiddenError();
    requireStatus(request, ['proposed']);
    const title = `${member.name} ${isAccepted ? 'accepted' : 'rejected'} the new dates`;
    await notifyManagers(tx, actor, 'leave.approve', member, buildLeaveMessage(title, request));
    return isAccepted
      ? approveLeave(tx, actor, member, request, request.deciderId)
      : updateLeaveRequest(tx, request, { status: 'declined' });
  });
}

export function cancelLeave(context, actor, requestId) {
  return changeLeaveRequest(context, actor, requestId, async (tx, member, request) => {
    requireStatus(request, ACTIVE_STATUSES);
    if (!getAllowedActions(actor, member, request, tx.getCurrentTime()).canCancel) {
      throw createConflictError('leave_begun', 'This leave has already begun. Ask a manager to change it.');
    }

    if (member.id === actor.membershipId) {
      const message = buildLeaveMessage(`${member.name} cancelled their leave`, request);
      await notifyManagers(tx, actor, 'leave.approve', member, message);
    } else {
      await notifyAbsentMember(tx, actor, member, buildLeaveMessage('Leave cancelled', request));
    }
    return request.status === 'approved'
      ? reduceApprovedLeave(tx, actor, member, request, [])
      : updateLeaveRequest(tx, request, { status: 'cancelled' });
  });
}

export function shortenLeave(context, actor, requestId, range) {
  return changeLeaveRequest(context, actor, requestId, async (tx, member, request) => {
    requireDecisionPermission(actor, 'leave.approve', member);
    requireStatus(request, ['approved']);
    if (!containsRange(request, range) || isSameRange(request, range)) {
      throw createValidationError({ endDate: 'Choose a shorter part of the booked dates.' });
    }
    const shortenedRequest = await reduceApprovedLeave(tx, actor, member, request, [range]);
    await notifyAbsentMember(tx, actor, member, buildLeaveMessage('Leave shortened', shortenedRequest));
    return shortenedRequest;
  });
}
