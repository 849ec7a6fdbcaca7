// Here `member` is a membership row with its `role` row.
import { canViewMemberRecords, hasPermission } from '../../lib/permissions.js';
import { toLocalDate } from '../../lib/timeZones.js';
import { canGrantRole } from '../roles/roleRules.js';
import {
  canGrantMembership,
  canIssuePersonalCode,
  canManageMember,
  canOpenProfile,
  isLinkable,
  isOwnerRole,
} from './memberAccess.js';

const nameCollator = new Intl.Collator('en-GB');

/** Orders by name. The database's collation depends on how it was created, so it is not used. */
export const compareByName = (first, second) => nameCollator.compare(first.name, second.name);

/** Converts `member` to `memberSummarySchema`. */
export function summarizeMember(actor, member) {
  const { id, name, status, branchIds, roleLabels } = member;
  return {
    id,
    name,
    status,
    branchIds,
    roleLabels,
    roleName: member.role.name,
    hasAccount: member.userId !== null,
    canOpenProfile: canOpenProfile(actor, member),
    canAdmit: status === 'pending' && canManageMember(actor, member),
  };
}

function listAllowedActions(actor, member) {
  const canManage = canManageMember(actor, member);
  const isActive = member.status === 'active';
  return {
    canEditDetails: canManage,
    canEditAccess: hasPermission(actor, 'org.admin') && canGrantRole(actor, member.role),
    canRemove: canManage && isActive && member.id !== actor.membershipId,
    canReinstate:
      canGrantMembership(actor, member) && member.status === 'removed' && member.removedAt !== null,
    canIssuePersonalCode: isLinkable(member) && canIssuePersonalCode(actor, member),
    canIssueResetCode: actor.isOwner && isActive && member.userId !== null && !isOwnerRole(member.role),
  };
}

/** Converts `member` to `memberProfileSchema`. */
export function describeProfile(actor, member, branches) {
  const { timezone } = actor.organisation;
  const { phone, email, payrollNumber, dateOfBirth } = member;
  return {
    ...summarizeMember(actor, member),
    ...listAllowedActions(actor, member),
    roleId: member.roleId,
    isLinkable: isLinkable(member),
    branchNames: branches.filter(({ id }) => member.branchIds.includes(id)).map(({ name }) => name),
    joinedDate: toLocalDate(member.createdAt, timezone),
    removedDate: member.removedAt && toLocalDate(member.removedAt, timezone),
    details: canViewMemberRecords(actor, 'staff.view', member)
      ? { phone, email, payrollNumber, dateOfBirth }
      : null,
  };
}
