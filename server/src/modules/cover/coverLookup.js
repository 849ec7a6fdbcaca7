import { and, between, isNull, sql } from 'drizzle-orm';
import { defineBatchStatement } from '../../db/jsonStatements.js';
import { coverRules } from '../../db/schema/cover.js';
import { memberships } from '../../db/schema/memberships.js';
import { branches } from '../../db/schema/organisations.js';
import { publishedShifts, shifts } from '../../db/schema/rota.js';
import { concatMap, groupBy } from '../../lib/collections.js';
import { addDays } from '../../lib/dates.js';
import { buildAbsenceQuery } from '../absences/absenceLookup.js';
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

const isListedBranch = (column) => sql`${column} = any(${sql.placeholder('branchIds')})`;

// Most shifts share their times with others, so grouping them leaves far fewer rows and instants to parse.
function buildShiftGroupQuery(db, table) {
  const { branchId, date, start, end, startTime, endTime, breakMin } = table;
  const groupColumns = { start, end, branchId, date, startTime, endTime, breakMin };
  return db
    .select({
      ...groupColumns,
      ids: sql`json_agg(${table.id})`,
      membershipIds: sql`json_agg(${table.membershipId})`,
      labels: sql`json_agg(${table.label})`,
    })
    .from(table)
    .where(
      and(isListedBranch(branchId), between(date, sql.placeholder('fromDate'), sql.placeholder('toDate'))),
    )
    .groupBy(...Object.values(groupColumns))
    .orderBy(start, end);
}

const defineCoverStatement = (name, table) =>
  defineBatchStatement(name, (db) => ({
    activeBranches: db
      .select({ id: branches.id, name: branches.name, minCover: branches.minCover })
      .from(branches)
      .where(and(isListedBranch(branches.id), isNull(branches.archivedAt)))
      .orderBy(branches.name),
    rules: db.select().from(coverRules).where(isListedBranch(coverRules.branchId)).orderBy(coverRules.id),
    groups: buildShiftGroupQuery(db, table),
  }));

const selectWorkingCover = defineCoverStatement('select_working_cover', shifts);
const selectPublishedCover = defineCoverStatement('select_published_cover', publishedShifts);

const selectAssignees = defineBatchStatement('select_cover_assignees', (db) => ({
  assignees: db
    .select({ id: memberships.id, name: memberships.name, roleLabels: memberships.roleLabels })
    .from(memberships)
    .where(sql`${memberships.id} = any(${sql.placeholder('membershipIds')})`),
  absences: buildAbsenceQuery(db),
}));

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
  const selectCover = isPublishedCopy ? selectPublishedCover : selectWorkingCover;
  const { activeBranches, rules, groups } = await selectCover(context, { branchIds, ...range });

  const membershipIds = [...new Set(concatMap(groups, (group) => group.membershipIds))];
  const { assignees, absences } = await selectAssignees(context, { membershipIds, ...range });
  const absencesByMember = groupBy(absences, (absence) => absence.membershipId);
  const assigneesById = new Map(
    assignees.map(({ id, name, roleLabels }) => [
      id,
      { name, roleLabels, absences: absencesByMember.get(id) ?? [] },
    ]),
  );

  return activeBranches.map((branch) => ({
    branch,
    rules: rules.filter((rule) => rule.branchId === branch.id),
    shifts: concatMap(
      groups.filter((group) => group.branchId === branch.id),
      (group) => expandShiftGroup(group, assigneesById),
    ),
    absences,
    fromDate,
    toDate,
    timezone,
  }));
}
