// The app's links to the records behind payroll. A path is null when the actor cannot open the record.
import { canViewMemberRecords, hasBranchPermission } from '../../lib/permissions.js';

const LEAVE_SCREEN = { permission: 'leave.approve', path: '/leave/requests' };
const EXPENSE_SCREEN = { permission: 'expense.approve', path: '/expenses' };

// By the kind of a `PayrollItem`, or of a check.
const SCREENS_BY_KIND = {
  annualLeave: LEAVE_SCREEN,
  unpaidLeave: LEAVE_SCREEN,
  otherLeave: LEAVE_SCREEN,
  pendingLeave: LEAVE_SCREEN,
  leaveAfterRemoval: LEAVE_SCREEN,
  expense: EXPENSE_SCREEN,
  pendingExpense: EXPENSE_SCREEN,
  sickness: { permission: 'staff.view', path: '/sickness' },
  missingRate: { permission: 'staff.view', path: '/members' },
};

export function getMemberRecordPath(actor, member, { kind, id }) {
  const { permission, path } = SCREENS_BY_KIND[kind];
  return canViewMemberRecords(actor, permission, member) ? `${path}/${id}` : null;
}

export function getTimeRecordPath(actor, { kind, id, membershipId, branchId }) {
  if (!hasBranchPermission(actor, 'time.approve', [branchId])) return null;
  if (kind === 'missingEntry') return `/time-entries/new?membershipId=${membershipId}&shiftId=${id}`;
  return kind === 'amendment' ? `/amendments/${id}` : `/time-entries/${id}`;
}
