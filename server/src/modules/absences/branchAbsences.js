import { and, eq, gte, inArray, isNull, lte, or, sql } from 'drizzle-orm';
import { leaveRequests } from '../../db/schema/leave.js';
import { memberships } from '../../db/schema/memberships.js';
import { sicknessEpisodes } from '../../db/schema/sickness.js';
import { defineStatement } from '../../db/statements.js';
import { groupBy } from '../../lib/collections.js';
import { getToday } from '../../lib/timeZones.js';
import { ACTIVE_STATUSES } from '../leave/leaveStatuses.js';
import { canListAbsence, projectEndDate } from './absenceRules.js';

function buildBranchQuery(db, table, columns, condition) {
  return db
    .select({
      membershipId: table.membershipId,
      name: memberships.name,
      branchIds: memberships.branchIds,
      ...columns,
    })
    .from(memberships)
    .innerJoin(table, eq(table.membershipId, memberships.id))
    .where(
      and(
        eq(memberships.orgId, sql.placeholder('orgId')),
        eq(memberships.status, 'active'),
        sql`${memberships.branchIds} && ${sql.placeholder('branchIds')}`,
        lte(columns.startDate, sql.placeholder('toDate')),
        or(isNull(columns.endDate), gte(columns.endDate, sql.placeholder('fromDate'))),
        condition,
      ),
    );
}

const selectCurrentValue = (proposedColumn, column) =>
  sql`case when ${leaveRequests.status} = 'proposed' then ${proposedColumn} else ${column} end`;

const selectBranchAbsences = defineStatement('select_branch_absences', (db) => {
  const leaveQuery = buildBranchQuery(
    db,
    leaveRequests,
    {
      kind: sql`case when ${leaveRequests.status} = 'approved' then 'leave' else 'pending' end`,
      startDate: selectCurrentValue(leaveRequests.proposedStart, leaveRequests.startDate),
      endDate: selectCurrentValue(leaveRequests.proposedEnd, leaveRequests.endDate),
      halfStart: selectCurrentValue(leaveRequests.proposedHalfStart, leaveRequests.halfStart),
      halfEnd: selectCurrentValue(leaveRequests.proposedHalfEnd, leaveRequests.halfEnd),
    },
    inArray(leaveRequests.status, ACTIVE_STATUSES),
  );
  const sicknessQuery = buildBranchQuery(db, sicknessEpisodes, {
    kind: sql`'sickness'`,
    startDate: sicknessEpisodes.startDate,
    endDate: sicknessEpisodes.endDate,
    halfStart: sql`false`,
    halfEnd: sql`false`,
  });
  return leaveQuery.unionAll(sicknessQuery);
});

/**
 * Lists by name the active members of `branchIds` who have absences in an inclusive range, with those of the
 * absences that pass `canListAbsence`. Undecided leave has the kind `pending`. An `isOpenEnded` absence has a
 * projected `endDate`, because one that filled every future month could only be sickness.
 */
export async function listAbsentMembers(context, actor, { branchIds, fromDate, toDate }) {
  const rows = await selectBranchAbsences(context, { orgId: actor.orgId, branchIds, fromDate, toDate });
  const today = getToday(context, actor.organisation);
  const boundedRows = rows.map((row) => ({
    ...row,
    endDate: projectEndDate(row, today),
    isOpenEnded: row.endDate === null,
  }));
  return [...groupBy(boundedRows, (row) => row.membershipId)]
    .map(([id, memberRows]) => {
      const member = { id, name: memberRows[0].name, branchIds: memberRows[0].branchIds };
      return { member, absences: memberRows.filter((absence) => canListAbsence(actor, member, absence)) };
    })
    .filter(({ absences }) => absences.length > 0)
    .sort((first, second) => first.member.name.localeCompare(second.member.name));
}
