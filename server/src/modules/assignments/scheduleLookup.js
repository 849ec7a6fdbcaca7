import { and, between, eq, sql } from 'drizzle-orm';
import { defineBulkStatement } from '../../db/jsonStatements.js';
import { branches } from '../../db/schema/organisations.js';
import { publishedShifts, shifts } from '../../db/schema/rota.js';
import { groupBy } from '../../lib/collections.js';
import { addDays, getWeekStart } from '../../lib/dates.js';
import { listAbsences } from '../absences/absenceLookup.js';
import { listUnavailablePeriods } from '../availability/availabilityLookup.js';
import { loadContractVersions } from '../contracts/contractLookup.js';
import { listMembersByIds } from '../members/memberLookup.js';

/**
 * @typedef {object} Schedule Everything that decides whether a member can work a shift.
 * @property {object} organisation
 * @property {object} member The membership row.
 * @property {object[]} contractVersions
 * @property {object[]} absences
 * @property {object[]} unavailablePeriods
 * @property {object[]} shifts From all branches and both copies; `isPublishedCopy` tells the copies apart.
 */

function buildShiftQuery(db, table, isPublishedCopy, buildCondition) {
  const { id, membershipId, branchId, rotaWeekId, date, startTime, endTime, start, end, breakMin } = table;
  return db
    .select({
      id,
      membershipId,
      branchId,
      rotaWeekId,
      date,
      startTime,
      endTime,
      start,
      end,
      breakMin,
      branchName: branches.name,
      isPublishedCopy,
    })
    .from(table)
    .innerJoin(branches, eq(branches.id, branchId))
    .where(
      and(
        sql`${membershipId} = any(${sql.placeholder('membershipIds')})`,
        between(date, sql.placeholder('fromDate'), sql.placeholder('toDate')),
        buildCondition?.(table),
      ),
    );
}

/** The shifts of `membershipIds` in both copies, optionally limited by `buildCondition(table)`. */
export const buildScheduleShiftQuery = (db, buildCondition) =>
  buildShiftQuery(db, shifts, sql`false`, buildCondition).unionAll(
    buildShiftQuery(db, publishedShifts, sql`true`, buildCondition),
  );

const selectScheduleShifts = defineBulkStatement('select_schedule_shifts', buildScheduleShiftQuery);

/**
 * Loads the schedules needed to assess shifts dated `fromDate` to `toDate`: their whole weeks, and two days
 * on each side for the shifts of neighbouring weeks. Ids from another organisation are left out.
 *
 * @returns {Promise<Map<string, Schedule>>} By membership id.
 */
export async function loadSchedules(context, organisation, { membershipIds, fromDate, toDate }) {
  const members = await listMembersByIds(context, organisation.id, membershipIds);
  const range = {
    membershipIds: members.map(({ id }) => id),
    fromDate: addDays(getWeekStart(fromDate), -2),
    toDate: addDays(getWeekStart(toDate), 8),
  };
  const versionsByMember = await loadContractVersions(context, range.membershipIds);
  const absencesByMember = groupBy(await listAbsences(context, range), (absence) => absence.membershipId);
  const periodsByMember = groupBy(
    await listUnavailablePeriods(context, range),
    (period) => period.membershipId,
  );
  const shiftsByMember = groupBy(await selectScheduleShifts(context, range), (shift) => shift.membershipId);

  const buildSchedule = (member) => ({
    organisation,
    member,
    contractVersions: versionsByMember.get(member.id),
    absences: absencesByMember.get(member.id) ?? [],
    unavailablePeriods: periodsByMember.get(member.id) ?? [],
    shifts: shiftsByMember.get(member.id) ?? [],
  });
  return new Map(members.map((member) => [member.id, buildSchedule(member)]));
}
