// Builds the response of the rota grid from loaded rows.
import { groupBy } from '../../lib/collections.js';
import { addDays, listDates } from '../../lib/dates.js';
import { hasBranchPermission } from '../../lib/permissions.js';
import { describeAbsentDates, isAssigneeAway } from '../absences/absenceRules.js';
import { calculatePlannedHours, removeDuplicateCopies } from '../assignments/plannedHours.js';
import { listBankHolidays } from '../bankHolidays/bankHolidays.js';
import { getWeeklyThresholdMinutes } from '../contracts/contractTerms.js';
import { describeShift } from '../shifts/shiftResponses.js';
import { calculateCoverage } from './coverage.js';
import { listRecipients } from './publishMessages.js';

function describeDays(actor, dates, { branch, shifts, absences }) {
  const bankHolidays = listBankHolidays(actor.organisation.holidayRegion, dates[0], dates.at(-1));
  return dates.map((date) => ({
    date,
    bankHoliday: bankHolidays.find((holiday) => holiday.date === date)?.title ?? null,
    ...calculateCoverage({ date, minCover: branch.minCover, shifts, absences }),
  }));
}

function describeMembers(actor, dates, week) {
  const groupByMember = (rows) => groupBy(rows, (row) => row.membershipId);
  const shiftsByMember = groupByMember(week.shifts);
  const otherShiftsByMember = groupByMember(week.otherBranchShifts);
  const versionsByMember = groupByMember(week.contractVersions);
  const absencesByMember = groupByMember(week.absences);

  return week.members.map((member) => {
    const otherBranchShifts = removeDuplicateCopies(otherShiftsByMember.get(member.id) ?? []);
    const hours = calculatePlannedHours(
      [...(shiftsByMember.get(member.id) ?? []), ...otherBranchShifts],
      getWeeklyThresholdMinutes(actor.organisation, versionsByMember.get(member.id) ?? [], dates.at(-1)),
    );
    // Colleagues see neither a member's contracted hours nor their shifts at other branches.
    const canViewHours = week.canEdit || member.id === actor.membershipId;
    return {
      id: member.id,
      name: member.name,
      roleLabel: member.roleLabels[0] ?? '',
      isAssignable: member.status === 'active' && hasBranchPermission(actor, 'rota.edit', member.branchIds),
      hours: canViewHours ? hours : null,
      absences: describeAbsentDates(actor, dates, member, absencesByMember.get(member.id) ?? []),
      otherBranchShifts: canViewHours
        ? otherBranchShifts.map(({ id, date, startTime, endTime, branchName }) => ({
            id,
            date,
            startTime,
            endTime,
            branchName,
          }))
        : [],
    };
  });
}

/** `toISOString` is slow, and most shifts of a week share their instants with others. */
function createInstantFormatter() {
  const textsByEpochMs = new Map();
  return function formatInstant(instant) {
    const epochMs = instant.getTime();
    if (!textsByEpochMs.has(epochMs)) textsByEpochMs.set(epochMs, instant.toISOString());
    return textsByEpochMs.get(epochMs);
  };
}

export function buildRotaWeekView(actor, week) {
  const { rotaWeek, branch, weekStart, canEdit, shifts, changes, members, absences } = week;
  const dates = listDates(weekStart, addDays(weekStart, 6));
  const draftShiftIds = new Set(changes.map(({ after }) => after?.id));
  const formatInstant = createInstantFormatter();

  return {
    id: rotaWeek?.id ?? null,
    branchId: branch.id,
    weekStart,
    status: rotaWeek?.status ?? 'draft',
    publishedAt: rotaWeek?.publishedAt ?? null,
    canEdit,
    days: describeDays(actor, dates, week),
    members: describeMembers(actor, dates, week),
    shifts: shifts.map((shift) => ({
      state: draftShiftIds.has(shift.id) ? 'draft' : 'published',
      version: shift.version ?? null,
      canReassign: canEdit && !shift.hasTimeEntry,
      isAssigneeAway: isAssigneeAway(shift, absences),
      // Not first, because V8 in Node 20 is many times slower to add properties after a leading spread.
      ...describeShift(shift),
      start: formatInstant(shift.start),
      end: formatInstant(shift.end),
    })),
    draft: { changeCount: changes.length, notifiedCount: listRecipients(changes, members).length },
  };
}
