import { sumBy } from '../../lib/collections.js';
import { formatTimeRange } from '../../lib/formatting.js';
import { defineColumn, formatPeriod } from '../exports/exportDocument.js';

const COLUMNS = [
  { ...defineColumn('name', 'Name'), isCsvOnly: true },
  defineColumn('date', 'Date', 'date'),
  defineColumn('startTime', 'In'),
  defineColumn('endTime', 'Out'),
  defineColumn('breakMinutes', 'Break', 'minutes'),
  defineColumn('workedMinutes', 'Worked', 'minutes'),
  defineColumn('dailyOvertimeMinutes', 'Daily overtime', 'minutes'),
  defineColumn('weeklyOvertimeMinutes', 'Weekly overtime', 'minutes'),
  defineColumn('lateMinutes', 'Minutes late', 'number'),
  defineColumn('statusText', 'Status'),
  defineColumn('note', 'Note'),
];

const STATUS_TEXTS = { open: 'No clock-out', closed: 'Not approved', approved: 'Approved' };

function describeEntry(entry, period) {
  const notes = [
    entry.date < period.startDate && 'Paid in this period',
    entry.offline && 'Offline',
    entry.originalTimes?.endTime && `Was ${formatTimeRange(entry.originalTimes)}`,
    ...entry.flags.map(({ title }) => title),
    entry.flagReason,
  ];
  return notes.filter(Boolean).join('; ');
}

function sumMinuteColumns(entries) {
  const keys = COLUMNS.filter(({ type }) => type === 'minutes').map(({ key }) => key);
  return Object.fromEntries(keys.map((key) => [key, sumBy(entries, (entry) => entry[key])]));
}

function listPayNotes({ pay, currency }) {
  if (!pay) return [];
  if (pay.payPence === null) return ['Pay is not shown, because the hourly rate is missing.'];
  return [
    `Pay for hours worked, before deductions: ${(pay.payPence / 100).toLocaleString('en-GB', { style: 'currency', currency })}.`,
    ...(pay.unpricedMinutes > 0 ? ['It leaves out the hours that have no rate.'] : []),
  ];
}

/** @returns {import('../exports/exportDocument.js').ExportDocument} */
export function buildTimesheetDocument(timesheet) {
  const { member, period, currency } = timesheet;
  const entries = [...timesheet.lateEntries, ...timesheet.entries].filter(
    (entry) => !entry.isVoided && !entry.isPaidLater,
  );
  return {
    fileName: `timesheet-${period.startDate}-to-${period.endDate}`,
    title: `Timesheet for ${member.name}`,
    details: [formatPeriod(period.startDate, period.endDate)],
    currency,
    columns: COLUMNS,
    rows: entries.map((entry) => ({
      ...entry,
      name: member.name,
      statusText: STATUS_TEXTS[entry.status],
      note: describeEntry(entry, period),
    })),
    totals: { endTime: 'Total', ...sumMinuteColumns(entries) },
    notes: listPayNotes(timesheet),
  };
}
