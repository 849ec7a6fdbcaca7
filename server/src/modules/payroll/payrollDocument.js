import { formatDate } from '../../lib/formatting.js';
import { defineColumn, formatPeriod, listAbsenceColumns, PERIOD_COLUMNS } from '../exports/exportDocument.js';

const getExpenseKey = (currency) => `expenses${currency}`;

function listColumns(totals) {
  return [
    defineColumn('payrollNumber', 'Payroll number'),
    defineColumn('name', 'Name'),
    defineColumn('regularMinutes', 'Regular', 'minutes'),
    defineColumn('overtimeMinutes', 'Overtime', 'minutes'),
    defineColumn('workedMinutes', 'Total', 'minutes'),
    defineColumn('bankHolidayMinutes', 'Of which bank holiday', 'minutes'),
    defineColumn('ratePence', 'Hourly rate', 'pence'),
    defineColumn('overtimeMultiplier', 'Overtime multiplier', 'number'),
    defineColumn('payPence', 'Pay for hours', 'pence'),
    ...listAbsenceColumns(totals),
    ...totals.expenses.map(({ currency }) =>
      defineColumn(getExpenseKey(currency), `Expenses (${currency})`, 'amount'),
    ),
    defineColumn('note', 'Note'),
    { ...defineColumn('branchNames', 'Branch'), isCsvOnly: true },
    ...PERIOD_COLUMNS,
  ];
}

function buildHourCells({ workedMinutes, overtimeMinutes, bankHolidayMinutes, ratePence, payPence }) {
  return {
    regularMinutes: workedMinutes - overtimeMinutes,
    workedMinutes,
    overtimeMinutes,
    bankHolidayMinutes,
    ratePence,
    payPence,
  };
}

function buildItemCells({ annualLeaveDays, unpaidLeaveDays, otherLeaveDays, sickDays, expenses }) {
  const amounts = Object.fromEntries(
    expenses.map(({ currency, amount }) => [getExpenseKey(currency), amount]),
  );
  return { annualLeaveDays, unpaidLeaveDays, otherLeaveDays, sickDays, ...amounts };
}

function describeLine(member, line) {
  const rateLineCount = member.lines.filter(({ lateEntryDate }) => !lateEntryDate).length;
  const notes = [
    member.isLeaver && 'Leaver',
    rateLineCount > 1 && !line.lateEntryDate && 'Rate change',
    line.lateEntryDate && `Carried over from ${formatDate(line.lateEntryDate)}`,
  ];
  return notes.filter(Boolean).join('; ');
}

/** Absence and expenses are on a member's first row only, so that their columns can be summed. */
function listMemberRows(member, { period, branchNames }) {
  return member.lines.map((line, lineIndex) => ({
    payrollNumber: member.payrollNumber,
    name: member.name,
    ...buildHourCells(line),
    overtimeMultiplier: line.overtimeMinutes > 0 ? line.overtimeMultiplier : undefined,
    ...(lineIndex === 0 && buildItemCells(member)),
    note: describeLine(member, line),
    branchNames: branchNames.join('; '),
    ...period,
  }));
}

/** @returns {import('../exports/exportDocument.js').ExportDocument} */
export function buildPayrollDocument(summary) {
  const { period, currency, branchNames, members, totals } = summary;
  return {
    fileName: `payroll-${period.startDate}-to-${period.endDate}`,
    title: 'Payroll summary',
    details: [
      formatPeriod(period.startDate, period.endDate),
      branchNames.join(', '),
      period.lockId ? 'Locked' : 'Not locked yet',
    ],
    currency,
    columns: listColumns(totals),
    rows: members.flatMap((member) => listMemberRows(member, summary)),
    totals: { name: 'Total', ...buildHourCells(totals), ...buildItemCells(totals) },
    notes: [
      'Pay is for hours worked, before deductions. It does not include holiday pay, sick pay or expenses.',
      ...(totals.unpricedMinutes > 0 ? ['The total pay leaves out the hours that have no rate.'] : []),
    ],
  };
}
