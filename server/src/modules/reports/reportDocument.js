import { defineColumn, formatPeriod, listAbsenceColumns, PERIOD_COLUMNS } from '../exports/exportDocument.js';

/** @returns {import('../exports/exportDocument.js').ExportDocument} */
export function buildReportDocument({ fromDate, toDate, currency, totals, branches, members }) {
  return {
    fileName: `hours-${fromDate}-to-${toDate}`,
    title: 'Hours and overtime',
    details: [formatPeriod(fromDate, toDate), branches.map(({ name }) => name).join(', ')],
    currency,
    columns: [
      defineColumn('name', 'Name'),
      defineColumn('plannedMinutes', 'Planned', 'minutes'),
      defineColumn('workedMinutes', 'Worked', 'minutes'),
      defineColumn('overtimeMinutes', 'Of which overtime', 'minutes'),
      defineColumn('payPence', 'Cost', 'pence'),
      defineColumn('unpricedMinutes', 'Unpriced', 'minutes'),
      ...listAbsenceColumns(totals),
      ...PERIOD_COLUMNS,
    ],
    rows: members.map((member) => ({ ...member, startDate: fromDate, endDate: toDate })),
    totals: { ...totals, name: 'Total' },
    notes: [
      'Planned time is from the shifts that have finished.',
      'Cost is pay for hours worked, before deductions. It leaves out the hours that have no rate.',
    ],
  };
}
