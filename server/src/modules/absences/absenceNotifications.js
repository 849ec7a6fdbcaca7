import { publishedShifts } from '../../db/schema/rota.js';
import { formatDate } from '../../lib/formatting.js';
import { getToday } from '../../lib/timeZones.js';
import { listPermissionHolderIds } from '../members/memberLookup.js';
import { notifyMembers } from '../notifications/notifyMembers.js';
import { projectEndDate } from './absenceRules.js';
import { listMemberShifts } from './memberShifts.js';

/** Sends `{ title, body, path }` to each of `membershipIds`. Leave and sickness share one kind. */
export function sendAbsenceMessage(tx, membershipIds, message) {
  return notifyMembers(
    tx,
    membershipIds.map((membershipId) => ({ membershipId, kind: 'leave', ...message })),
  );
}

/** Lists the holders of `permission` at the branches of `member`, apart from `actor` and `member`. */
async function listManagerIds(tx, actor, permission, member) {
  const holderIds = await listPermissionHolderIds(tx, actor, permission, member.branchIds);
  return holderIds.filter((holderId) => holderId !== member.id);
}

/** Sends `message` to the other holders of `permission` at the branches of `member`. */
export async function notifyManagers(tx, actor, permission, member, message) {
  await sendAbsenceMessage(tx, await listManagerIds(tx, actor, permission, member), message);
}

/** Does nothing when `member` made the change. */
export function notifyAbsentMember(tx, actor, member, message) {
  return sendAbsenceMessage(tx, member.id === actor.membershipId ? [] : [member.id], message);
}

/**
 * Notifies the rota editors who cannot see the member's sickness about `absence`, at the member's branches and at any
 * other where they have a shift during it. Approved leave and sickness send the same message, so that receiving
 * it does not disclose which of them it is.
 */
export async function notifyRotaEditors(tx, actor, member, absence) {
  const { startDate } = absence;
  const endDate = projectEndDate(absence, getToday(tx, actor.organisation));
  const memberShifts = await listMemberShifts(tx, publishedShifts, member.id, startDate, endDate);
  const excludedIds = [member.id, ...(await listManagerIds(tx, actor, 'staff.view', member))];

  for (const branchId of new Set([...memberShifts.map((shift) => shift.branchId), ...member.branchIds])) {
    const editorIds = await listPermissionHolderIds(tx, actor, 'rota.edit', [branchId]);
    const recipientIds = editorIds.filter((editorId) => !excludedIds.includes(editorId));
    excludedIds.push(...recipientIds);
    await sendAbsenceMessage(tx, recipientIds, {
      title: `${member.name} is away`,
      body: `From ${formatDate(startDate)}. Check the rota for shifts that need cover.`,
      path: `/rota?branchId=${branchId}&date=${startDate}`,
    });
  }
}
