import { createConflictError, createValidationError } from '../../lib/errors.js';
import { loadContractVersions } from '../contracts/contractLookup.js';
import { calculateCharges } from './leaveDays.js';
import { listActiveRequests } from './leaveLookup.js';
import { describeOverlap } from './leaveMessages.js';
import { doLeaveRangesOverlap, findHolidayDataErrors, getCurrentRange } from './leaveRules.js';

/** Returns the charge for each date of `range` under the member's contract as it is now. */
export async function countRange(context, organisation, membershipId, range) {
  const versionsByMember = await loadContractVersions(context, [membershipId]);
  return calculateCharges(range, versionsByMember.get(membershipId), organisation.holidayRegion);
}

/** Returns the error that stops `member` from reserving `range`, or null. */
export async function findRangeError(context, actor, member, range, ignoredRequestId) {
  const fieldErrors = findHolidayDataErrors(range, actor.organisation.holidayRegion);
  if (fieldErrors) return createValidationError(fieldErrors);

  const activeRequests = await listActiveRequests(context, member.id, range);
  const overlappingRequest = activeRequests.find(
    (request) => request.id !== ignoredRequestId && doLeaveRangesOverlap(getCurrentRange(request), range),
  );
  return overlappingRequest
    ? createConflictError('leave_overlap', describeOverlap(actor, member, overlappingRequest))
    : null;
}

/** Returns the charges of `range`, or throws when it cannot be reserved. The caller holds the membership lock. */
export async function countAvailableRange(tx, actor, member, range, ignoredRequestId) {
  const rangeError = await findRangeError(tx, actor, member, range, ignoredRequestId);
  if (rangeError) throw rangeError;
  return countRange(tx, actor.organisation, member.id, range);
}
