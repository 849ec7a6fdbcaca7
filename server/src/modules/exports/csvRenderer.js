import { stringify } from 'csv-stringify/sync';
import { MISSING_TEXT } from './exportDocument.js';

const toDecimalHours = (minutes) => Math.round((minutes * 100) / 60) / 100;

/** Decimal hours are rounded, so each has the exact minutes beside it. */
function listCsvColumns({ key, title, type }, currency) {
  if (type === 'minutes') {
    return [
      { key, title: `${title} hours`, convertValue: toDecimalHours },
      { key, title: `${title} minutes` },
    ];
  }
  if (type === 'pence') {
    return [
      {
        key,
        title: `${title} (${currency})`,
        convertValue: (pence) => (pence === null ? MISSING_TEXT : pence / 100),
      },
    ];
  }
  return [{ key, title }];
}

function getCellValue(row, { key, convertValue }) {
  return convertValue && row[key] !== undefined ? convertValue(row[key]) : row[key];
}

/** Renders an `ExportDocument` for Excel, which needs the byte order mark to read UTF-8. */
export function renderCsv({ columns, rows, currency }) {
  const csvColumns = columns.flatMap((column) => listCsvColumns(column, currency));
  const records = rows.map((row) => csvColumns.map((column) => getCellValue(row, column)));
  return stringify([csvColumns.map(({ title }) => title), ...records], {
    bom: true,
    record_delimiter: 'windows',
    quoted_string: true,
    escape_formulas: true,
  });
}
