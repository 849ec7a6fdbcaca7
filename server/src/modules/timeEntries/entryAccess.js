// Access follows the branch where the time was worked. `record` is a time entry or an amendment.
import { createForbiddenError } from '../../lib/errors.js';
import {
  canDecideForMember,
  canViewMemberRecords,
  requireDecisionPermission,
} from '../../lib/permissions.js';
import { hasOverlap } from './entryFlags.js';

const toMemberAtBranch = ({ membershipId, branchId }) => ({ id: membershipId, branchIds: [branchId] });

/** `reports.view` is enough to read, because each payroll figure opens the entries behind it. */
export const canViewTime = (actor, record) =>
  ['time.approve', 'reports.view'].some((permission) =>
    canViewMemberRecords(actor, permission, toMemberAtBranch(record)),
  );

export function requireTimeViewPermission(actor, record) {
  if (!canViewTime(actor, record)) throw createForbiddenError();
}

export const canDecideTime = (actor, record) =>
  canDecideForMember(actor, 'time.approve', toMemberAtBranch(record));

export function requireTimeDecisionPermission(actor, record) {
  requireDecisionPermission(actor, 'time.approve', toMemberAtBranch(record));
}

export const canApproveEntry = (actor, entry) =>
  entry.status === 'closed' && !entry.isLocked && !hasOverlap(entry) && canDecideTime(actor, entry);
