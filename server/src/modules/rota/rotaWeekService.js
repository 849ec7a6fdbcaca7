import { and, eq, ne, or, sql } from 'drizzle-orm';
import { defineBatchStatement, defineBulkStatement } from '../../db/jsonStatements.js';
import { memberships } from '../../db/schema/memberships.js';
import { addDays } from '../../lib/dates.js';
import { createForbiddenError } from '../../lib/errors.js';
import { hasBranchPermission } from '../../lib/permissions.js';
import { buildAbsenceQuery } from '../absences/absenceLookup.js';
import { buildScheduleShiftQuery } from '../assignments/scheduleLookup.js';
import { getBranch } from '../branches/branchLookup.js';
import { buildContractQuery } from '../contracts/contractLookup.js';
import { loadDisplayedDraft } from './draftLookup.js';
import { ensureRotaWeek, findRotaWeek, listPublishedShifts } from './rotaWeekLookup.js';
import { buildRotaWeekView } from './rotaWeekView.js';

// The branch's active members, and anyone else who has a shift in the week.
const selectRotaMembers = defineBulkStatement('select_rota_members', (db) => {
  const { id, orgId, userId, name, status, branchIds, roleLabels } = memberships;
  const isBranchMember = and(eq(status, 'active'), sql`${sql.placeholder('branchId')} = any(${branchIds})`);
  return db
    .select({ id, userId, name, status, branchIds, roleLabels })
    .from(memberships)
    .where(
      and(
        eq(orgId, sql.placeholder('orgId')),
        or(isBranchMember, sql`${id} = any(${sql.placeholder('assigneeIds')})`),
      ),
    )
    .orderBy(name, id);
});

const selectMemberRecords = defineBatchStatement('select_rota_member_records', (db) => ({
  contractVersions: buildContractQuery(db),
  absences: buildAbsenceQuery(db),
  otherBranchShifts: buildScheduleShiftQuery(db, (table) => ne(table.branchId, sql.placeholder('branchId'))),
}));

async function loadWorkingCopy(context, branch, weekStart) {
  const rotaWeek = await ensureRotaWeek(context, branch, weekStart);
  const { workingShifts, membershipIds, changes } = await loadDisplayedDraft(context, rotaWeek.id);
  return { rotaWeek, shifts: workingShifts, assigneeIds: membershipIds, changes };
}

async function loadPublishedCopy(context, branch, weekStart) {
  const rotaWeek = await findRotaWeek(context, branch.id, weekStart);
  const weekShifts = rotaWeek ? await listPublishedShifts(context, rotaWeek.id) : [];
  return {
    rotaWeek,
    shifts: weekShifts,
    assigneeIds: weekShifts.map((shift) => shift.membershipId),
    changes: [],
  };
}

/** Returns the working copy to a holder of `rota.edit` at the branch, and the published copy to its other members. */
export async function getRotaWeekView(context, actor, { branchId, weekStart }) {
  const branch = await getBranch(context, actor, branchId);
  if (!actor.accessibleBranchIds.includes(branchId))
    throw createForbiddenError("That isn't one of your branches.");
  const canEdit = hasBranchPermission(actor, 'rota.edit', [branchId]);

  const loadCopy = canEdit ? loadWorkingCopy : loadPublishedCopy;
  const copy = await loadCopy(context, branch, weekStart);
  const members = await selectRotaMembers(context, {
    orgId: actor.orgId,
    branchId,
    assigneeIds: copy.assigneeIds,
  });

  const { contractVersions, absences, otherBranchShifts } = await selectMemberRecords(context, {
    branchId,
    membershipIds: members.map(({ id }) => id),
    fromDate: weekStart,
    toDate: addDays(weekStart, 6),
  });
  return buildRotaWeekView(actor, {
    ...copy,
    branch,
    weekStart,
    canEdit,
    members,
    contractVersions,
    absences,
    otherBranchShifts: otherBranchShifts.filter((shift) => canEdit || shift.isPublishedCopy),
  });
}

/** Replaces the `rotaWeek` row in the result of a change with the week's current view. */
export async function attachRotaWeekView(context, actor, result) {
  return { ...result, rotaWeek: await getRotaWeekView(context, actor, result.rotaWeek) };
}
