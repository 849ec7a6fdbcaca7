import { formatDate } from '../../lib/formatting.js';
import { listPermissionHolderIds } from '../members/memberLookup.js';
import { notifyMembers } from '../notifications/notifyMembers.js';

/** Sends `{ title, body, path }` to each of `membershipIds`. Leave and sickness share one kind. */
export function sendAbsenceMessage(tx, membershipIds, message) {
  return notifyMembers(
    tx,
    membershipIds.map((membershipId) => ({ membershipId, kind: 'leave', ...message })),
  );
}

/** Lists the holders of `permission` at the branches of `member`, apart from `actor` and `member`. */
export async function listManagerIds(tx, actor, permission, member) {
  const holderIds = await listPermissionHolderIds(tx, actor, permission, member.branchIds);
  return holderIds.filter((holderId) => holderId !== member.id);
}

/** Does nothing when `member` made the change. */
export function notifyAbsentMember(tx, actor, member, message) {
  return sendAbsenceMessage(tx, member.id === actor.membershipId ? [] : [member.id], message);
}

/**
 * Tells the rota editors who lack `staff.view` about an absence. Approved leave and sickness send the same
 * message, so that receiving it does not disclose which of them it is.
 */
export async function notifyRotaEditors(tx, actor, member, startDate) {
  const viewerIds = await listManagerIds(tx, actor, 'staff.view', member);
  const editorIds = await listManagerIds(tx, actor, 'rota.edit', member);
  await sendAbsenceMessage(
    tx,
    editorIds.filter((editorId) => !viewerIds.includes(editorId)),
    {
      title: `${member.name} is away`,
      body: `From ${formatDate(startDate)}. Check the rota for shifts that need cover.`,
      path: `/rota?branchId=${member.branchIds[0]}&date=${startDate}`,
    },
  );
}
