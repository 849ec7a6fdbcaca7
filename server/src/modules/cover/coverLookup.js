import { and, between, eq, isNull, sql } from 'drizzle-orm';
import { defineBulkStatement } from '../../db/jsonStatements.js';
import { coverRules } from '../../db/schema/cover.js';
import { memberships } from '../../db/schema/memberships.js';
import { branches } from '../../db/schema/organisations.js';
import { publishedShifts, shifts } from '../../db/schema/rota.js';
import { defineStatement } from '../../db/statements.js';
import { groupBy } from '../../lib/collections.js';
import { addDays } from '../../lib/dates.js';
import { listAbsences } from '../absences/absenceLookup.js';
import { isCoveringShift } from '../rota/coverage.js';

/**
 * @typedef {object} BranchCover Everything that decides a branch's gaps from `fromDate` to `toDate`.
 * @property {{ id: string, name: string, minCover: object }} branch
 * @property {object[]} rules
 * @property {object[]} shifts With `isCovering`, `assigneeName` and `assigneeRoleLabels`. Includes one more day
 *   on each side.
 * @property {object[]} absences
 * @property {string} fromDate
 * @property {string} toDate
 * @property {string} timezone
 */

const NO_ASSIGNEE = { name: null, roleLabels: [], absences: [] };

const selectBranchRules = defineStatement('select_branch_cover_rules', (db) =>
  db
    .select({
      branch: { id: branches.id, name: branches.name, minCover: branches.minCover },
      rule: coverRules,
    })
    .from(branches)
    .leftJoin(coverRules, eq(coverRules.branchId, branches.id))
    .where(and(sql`${branches.id} = any(${sql.placeholder('branchIds')})`, isNull(branches.archivedAt)))
    .orderBy(branches.name, coverRules.id),
);

// Most shifts share their times with others, so grouping them leaves far fewer rows and instants to parse.
function defineShiftGroupStatement(name, table) {
  const { branchId, date, start, end, startTime, endTime, breakMin } = table;
  const groupColumns = { start, end, branchId, date, startTime, endTime, breakMin };
  return defineBulkStatement(name, (db) =>
    db
      .select({
        ...groupColumns,
        ids: sql`json_agg(${table.id})`,
        membershipIds: sql`json_agg(${table.membershipId})`,
        labels: sql`json_agg(${table.label})`,
      })
      .from(table)
      .where(
        and(
          sql`${branchId} = any(${sql.placeholder('branchIds')})`,
          between(date, sql.placeholder('fromDate'), sql.placeholder('toDate')),
        ),
      )
      .groupBy(...Object.values(groupColumns))
      .orderBy(start, end),
  );
}

const selectWorkingGroups = defineShiftGroupStatement('select_working_shift_groups', shifts);
const selectPublishedGroups = defineShiftGroupStatement('select_published_shift_groups', publishedShifts);

const selectAssignees = defineBulkStatement('select_cover_assignees', (db) =>
  db
    .select({ id: memberships.id, name: memberships.name, roleLabels: memberships.roleLabels })
    .from(memberships)
    .where(sql`${memberships.id} = any(${sql.placeholder('membershipIds')})`),
);

function expandShiftGroup(group, assigneesById) {
  const { date, start, end, startTime, endTime, breakMin } = group;
  return group.membershipIds.map((membershipId, index) => {
    const assignee = assigneesById.get(membershipId) ?? NO_ASSIGNEE;
    return {
      id: group.ids[index],
      label: group.labels[index],
      membershipId,
      assigneeName: assignee.name,
      assigneeRoleLabels: assignee.roleLabels,
      isCovering: isCoveringShift({ membershipId, date, startTime, endTime }, assignee.absences),
      date,
      start,
      end,
      startTime,
      endTime,
      breakMin,
    };
  });
}

/**
 * Loads the working copy, or the published one with `isPublishedCopy`. Archived branches are left out.
 *
 * @returns {Promise<BranchCover[]>}
 */
export async function loadBranchCovers(
  context,
  { timezone },
  { branchIds, fromDate, toDate, isPublishedCopy = false },
) {
  const range = { fromDate: addDays(fromDate, -1), toDate: addDays(toDate, 1) };
  const selectGroups = isPublishedCopy ? selectPublishedGroups : selectWorkingGroups;
  const ruleRows = await selectBranchRules(context, { branchIds });
  const groups = await selectGroups(context, { branchIds, ...range });

  const membershipIds = [...new Set(groups.flatMap((group) => group.membershipIds))];
  const assignees = await selectAssignees(context, { membershipIds });
  const absences = await listAbsences(context, { membershipIds, ...range });
  const absencesByMember = groupBy(absences, (absence) => absence.membershipId);
  const assigneesById = new Map(
    assignees.map(({ id, name, roleLabels }) => [
      id,
      { name, roleLabels, absences: absencesByMember.get(id) ?? [] },
    ]),
  );

  return [...groupBy(ruleRows, ({ branch }) => branch.id)].map(([branchId, rows]) => ({
    branch: rows[0].branch,
    rules: rows.map(({ rule }) => rule).filter(Boolean),
    shifts: groups
      .filter((group) => group.branchId === branchId)
      .flatMap((group) => expandShiftGroup(group, assigneesById)),
    absences,
    fromDate,
    toDate,
    timezone,
  }));
}
