import { and, eq, gte, isNull, lte, or, sql } from 'drizzle-orm';
import { leaveRequests } from '../../db/schema/leave.js';
import { sicknessEpisodes } from '../../db/schema/sickness.js';
import { defineStatement } from '../../db/statements.js';

function buildTableQuery(db, table, columns, condition) {
  return db
    .select({
      membershipId: table.membershipId,
      startDate: table.startDate,
      endDate: table.endDate,
      ...columns,
    })
    .from(table)
    .where(
      and(
        sql`${table.membershipId} = any(${sql.placeholder('membershipIds')})`,
        lte(table.startDate, sql.placeholder('toDate')),
        condition,
      ),
    );
}

export function buildAbsenceQuery(db) {
  const fromDate = sql.placeholder('fromDate');
  const leaveQuery = buildTableQuery(
    db,
    leaveRequests,
    { kind: sql`'leave'`, halfStart: leaveRequests.halfStart, halfEnd: leaveRequests.halfEnd },
    and(eq(leaveRequests.status, 'approved'), gte(leaveRequests.endDate, fromDate)),
  );
  const sicknessQuery = buildTableQuery(
    db,
    sicknessEpisodes,
    { kind: sql`'sickness'`, halfStart: sql`false`, halfEnd: sql`false` },
    or(isNull(sicknessEpisodes.endDate), gte(sicknessEpisodes.endDate, fromDate)),
  );
  return leaveQuery.unionAll(sicknessQuery);
}

const selectAbsences = defineStatement('select_absences', buildAbsenceQuery);

/**
 * Lists the approved leave and the sickness episodes that touch an inclusive date range.
 * `kind` is confidential: check `canViewSickness` before it reaches a response.
 */
export function listAbsences(context, { membershipIds, fromDate, toDate }) {
  return selectAbsences(context, { membershipIds, fromDate, toDate });
}
