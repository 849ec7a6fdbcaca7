import { hasBranchPermission, hasPermission } from '../../lib/permissions.js';

export function canViewReceipts(actor, { branchId }) {
  return branchId ? hasBranchPermission(actor, 'rota.edit', [branchId]) : hasPermission(actor, 'rota.edit');
}

/** An organisation-wide announcement reaches other branches, so only its author or `org.admin` deletes it. */
export function canDeleteAnnouncement(actor, announcement) {
  if (!canViewReceipts(actor, announcement)) return false;
  return (
    announcement.branchId !== null ||
    announcement.authorId === actor.membershipId ||
    hasPermission(actor, 'org.admin')
  );
}
