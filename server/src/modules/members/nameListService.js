// Adds staff who have no account.
import { lockMemberships } from '../../db/locks.js';
import { memberships } from '../../db/schema/memberships.js';
import { runTransaction } from '../../db/transaction.js';
import { createValidationError } from '../../lib/errors.js';
import { broadcastToOrganisation } from '../liveUpdates/broadcasts.js';
import { getStaffRole } from '../roles/roleLookup.js';
import { requireGrantableRole } from '../roles/roleRules.js';
import { listMembers } from './directoryService.js';
import { requireAssignableBranches } from './memberBranches.js';
import { summarizeMember } from './memberResponses.js';
import { parseNameList } from './nameList.js';

const MAX_LINE_COUNT = 500;

export async function previewNameList(context, actor, { names: text, branchIds }) {
  await requireAssignableBranches(context, actor, branchIds);
  const { names, skippedLines } = parseNameList(text, await listMembers(context, actor));
  const lineCount = names.length + skippedLines.length;
  if (lineCount === 0) throw createValidationError({ names: 'Type or paste some names.' });
  if (lineCount > MAX_LINE_COUNT) {
    throw createValidationError({ names: `Add ${MAX_LINE_COUNT} people or fewer at a time.` });
  }
  return { names, skippedLines };
}

export function addMembers(context, actor, values) {
  return runTransaction(context, async (tx) => {
    // The lock makes a resent request wait for the first, and then skip the names that it added.
    await lockMemberships(tx, [actor.membershipId]);
    const { names } = await previewNameList(tx, actor, values);
    if (names.length === 0) return [];

    const role = await getStaffRole(tx, actor.orgId);
    requireGrantableRole(actor, role);
    const commonValues = {
      orgId: actor.orgId,
      roleId: role.id,
      branchIds: values.branchIds,
      status: 'active',
      createdAt: tx.getCurrentTime(),
    };
    const members = await tx.db
      .insert(memberships)
      .values(names.map((name) => ({ ...commonValues, name })))
      .returning();
    broadcastToOrganisation(tx, actor.orgId, ['members']);
    return members.map((member) => summarizeMember(actor, { ...member, role }));
  });
}
