import { groupBy } from '../../lib/collections.js';
import { hasPermission } from '../../lib/permissions.js';
import { canViewSickness } from '../absences/absenceRules.js';
import { listPayLines, sumPayLines } from '../payRules/payTotals.js';
import { findHomeBranchId, listItemRecords, sumAbsenceDays, sumExpenses } from './payrollItems.js';
import { getMemberRecordPath } from './recordPaths.js';

/** Lists a line for each rate, then the late entries. Absence alone still gets a line, to show the rate. */
function listMemberLines(entries, items) {
  const lines = listPayLines(entries);
  const rateLines = lines.filter((line) => !line.lateEntryDate);
  if (rateLines.length === 0 && items.length > 0) {
    const { ratePence } = items.reduce((latestItem, item) =>
      item.date > latestItem.date ? item : latestItem,
    );
    const payPence = ratePence === null ? null : 0;
    rateLines.push({
      ratePence,
      lateEntryDate: null,
      workedMinutes: 0,
      overtimeMinutes: 0,
      overtimeMultiplier: 1,
      bankHolidayMinutes: 0,
      payPence,
    });
  }
  return [...rateLines, ...lines.filter((line) => line.lateEntryDate)];
}

function describeMember(actor, member, { branches, entries = [], items = [] }) {
  const lines = listMemberLines(entries, items);
  const homeBranchId = items[0]?.branchId ?? findHomeBranchId(member, branches);
  return {
    id: member.id,
    name: member.name,
    payrollNumber: member.payrollNumber,
    isLeaver: member.status !== 'active',
    homeBranchName: member.branchIds.length > 1 ? branches.find(({ id }) => id === homeBranchId).name : null,
    ...sumPayLines(lines),
    ...sumAbsenceDays(items, canViewSickness(actor, member)),
    expenses: sumExpenses(items),
    lines,
    records: listItemRecords(items).map((record) => ({
      ...record,
      path: getMemberRecordPath(actor, member, record),
    })),
  };
}

/** Returns the figures of each of `members` who has an entry or an item, and their totals. */
export function buildPayrollFigures(actor, { members, branches, entries, items }) {
  const entriesByMember = groupBy(entries, (entry) => entry.membershipId);
  const itemsByMember = groupBy(items, (item) => item.membershipId);
  const paidMembers = members
    .filter(({ id }) => entriesByMember.has(id) || itemsByMember.has(id))
    .map((member) =>
      describeMember(actor, member, {
        branches,
        entries: entriesByMember.get(member.id),
        items: itemsByMember.get(member.id),
      }),
    );

  return {
    members: paidMembers,
    totals: {
      ...sumPayLines(paidMembers.flatMap((member) => member.lines)),
      ...sumAbsenceDays(items, hasPermission(actor, 'staff.view')),
      expenses: sumExpenses(items),
    },
  };
}
