import { formatDateRange } from '../../lib/formatting.js';

/**
 * @typedef {object} ExportDocument One table, which `renderCsv` and `renderHtml` both read.
 * @property {string} fileName ASCII, without an extension.
 * @property {string} title
 * @property {string[]} details Shown under the title.
 * @property {string} currency The currency of the `pence` columns.
 * @property {ExportColumn[]} columns
 * @property {object[]} rows Values by column key. An undefined value is blank, and null pence are missing.
 * @property {object} totals A row. The CSV leaves it out, so that a column can be summed or imported.
 * @property {string[]} notes Shown under the table.
 *
 * @typedef {object} ExportColumn
 * @property {string} key
 * @property {string} title
 * @property {'text' | 'date' | 'number' | 'minutes' | 'pence' | 'amount'} type An `amount` is in major units.
 * @property {boolean} [isCsvOnly] True for a value that the printed heading already shows.
 */

export const MISSING_TEXT = 'Missing';

export const defineColumn = (key, title, type = 'text') => ({ key, title, type });

export const PERIOD_COLUMNS = [
  { ...defineColumn('startDate', 'From', 'date'), isCsvOnly: true },
  { ...defineColumn('endDate', 'To', 'date'), isCsvOnly: true },
];

export function listAbsenceColumns({ sickDays }) {
  return [
    defineColumn('annualLeaveDays', 'Annual leave days', 'number'),
    defineColumn('unpaidLeaveDays', 'Unpaid leave days', 'number'),
    defineColumn('otherLeaveDays', 'Other leave days', 'number'),
    ...(sickDays === null ? [] : [defineColumn('sickDays', 'Sick days', 'number')]),
  ];
}

/** `1 – 31 Dec 2026`, or `26 Dec 2026 – 25 Jan 2027` */
export function formatPeriod(startDate, endDate) {
  const formatWithYear = (fromDate, toDate) => `${formatDateRange(fromDate, toDate)} ${toDate.slice(0, 4)}`;
  if (startDate.slice(0, 4) === endDate.slice(0, 4)) return formatWithYear(startDate, endDate);
  return `${formatWithYear(startDate, startDate)} – ${formatWithYear(endDate, endDate)}`;
}
