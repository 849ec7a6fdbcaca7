import { and, between, eq, getTableColumns, sql } from 'drizzle-orm';
import { memberships } from '../../db/schema/memberships.js';
import { branches } from '../../db/schema/organisations.js';
import { publishedShifts } from '../../db/schema/rota.js';
import { defineStatement } from '../../db/statements.js';

// The other assigned shifts at the branch that overlap this one. The date range selects the index entries.
const overlappingColleagues = sql`(
  select coalesce(json_agg(json_build_array(
    other.id, colleague.id, colleague.name, other.label, other.date, other.start_time, other.end_time
  ) order by other.start, colleague.name), '[]')
  from published_shifts other
  join memberships colleague on colleague.id = other.membership_id and colleague.org_id = ${publishedShifts.orgId}
  where other.branch_id = ${publishedShifts.branchId}
    and other.date between ${publishedShifts.date} - 1 and ${publishedShifts.date} + 1
    and other.start < ${publishedShifts.end} and other."end" > ${publishedShifts.start}
    and other.id <> ${publishedShifts.id})`;

/** Names the values of a row's `colleagues`, which arrive as arrays because those parse faster than objects. */
export function readColleagues({ colleagues }) {
  return (colleagues ?? []).map(([shiftId, membershipId, name, label, date, startTime, endTime]) => ({
    shiftId,
    membershipId,
    name,
    label,
    date,
    startTime,
    endTime,
  }));
}

const workedMinutes = sql`(
  select sum(worked_minutes)::int from time_entries
  where time_entries.shift_id = ${publishedShifts.id} and time_entries.status <> 'open')`;

const shiftColumns = { ...getTableColumns(publishedShifts), branchName: branches.name };

const isUpcoming = sql`${publishedShifts.end} > ${sql.placeholder('currentTime')}
  and ${publishedShifts.date} <= ${sql.placeholder('colleaguesToDate')}`;

/** The published shifts of `membershipId`. `colleagues` is null once a shift has ended, and after `colleaguesToDate`. */
export const buildMemberShiftQuery = (db) =>
  db
    .select({
      ...shiftColumns,
      workedMinutes,
      colleagues: sql`case when ${isUpcoming} then ${overlappingColleagues} end`,
    })
    .from(publishedShifts)
    .innerJoin(branches, eq(branches.id, publishedShifts.branchId))
    .where(
      and(
        eq(publishedShifts.membershipId, sql.placeholder('membershipId')),
        between(publishedShifts.date, sql.placeholder('fromDate'), sql.placeholder('toDate')),
      ),
    )
    .orderBy(publishedShifts.start);

const selectShiftDetail = defineStatement('select_shift_detail', (db) =>
  db
    .select({ ...shiftColumns, memberName: memberships.name, colleagues: overlappingColleagues })
    .from(publishedShifts)
    .innerJoin(branches, eq(branches.id, publishedShifts.branchId))
    .leftJoin(memberships, eq(memberships.id, publishedShifts.membershipId))
    .where(
      and(
        eq(publishedShifts.id, sql.placeholder('shiftId')),
        eq(publishedShifts.orgId, sql.placeholder('orgId')),
      ),
    ),
);

export async function findShiftDetail(context, orgId, shiftId) {
  const [shift] = await selectShiftDetail(context, { orgId, shiftId });
  return shift ?? null;
}
