// Reads a list of people as it is typed, or pasted from notes, a message or a spreadsheet.
import { nameSchema } from '../../lib/schemas.js';

const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
// Excludes the zero-width joiners, which are part of the spelling in some scripts.
const INVISIBLE_CHARACTERS = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;
// Everything before the first letter (bullets, numbering, quotes), then `a)`, `[x]`, or a cell of just `a.` or `o`.
const LIST_MARKER = /^\P{L}*(?:[A-Za-z][)\]] ?|[a-z]\.?$)?/u;
const TRAILING_PUNCTUATION = /[ ,;"”*_\p{Dash}]+$/u;
const MARKUP_OR_CONTROL_CHARACTER = /[<>\p{Cc}]/u;
const CONTACT_DETAIL = /@|\d{3}/;
const SEPARATOR = /[,;|]| \p{Dash} /u;
// Bounds the backtracking of `TRAILING_PUNCTUATION`. A cell this long still fails `nameSchema`.
const MAX_CELL_LENGTH = 200;

const FIRST_NAME_HEADING = /^(?:first|given|fore)[ _-]?names?(?:\(s\))?$/i;
const LAST_NAME_HEADING = /^(?:last|family|sur)[ _-]?names?$/i;
const NAME_HEADING = /^(?:(?:full|staff|employee)[ _-]?)?names?$|^(?:staff|employees?)(?: members?| list)?$/i;
// The headings of the columns that make up a name, in order of preference.
const NAME_COLUMN_HEADINGS = [
  [FIRST_NAME_HEADING, LAST_NAME_HEADING],
  [NAME_HEADING, LAST_NAME_HEADING],
  [NAME_HEADING],
  [FIRST_NAME_HEADING],
  [LAST_NAME_HEADING],
];

const HEADING_REASON = 'This looks like a heading.';
const REASONS_BY_STATUS = {
  active: 'Already on the team.',
  pending: 'Already waiting to join.',
  removed: 'Former staff. Reinstate them from their profile.',
};

const hasLetter = (text) => /\p{L}/u.test(text);

/** Names that differ only in case, accents or apostrophes have the same key. */
const getNameKey = (name) =>
  name
    .normalize('NFD')
    .replace(/[\u0300-\u036F'’]/g, '')
    .toLowerCase();

function cleanCell(cell) {
  return cell
    .replace(/\s+/g, ' ')
    .slice(0, MAX_CELL_LENGTH)
    .replace(LIST_MARKER, '')
    .replace(TRAILING_PUNCTUATION, '');
}

function splitRows(text) {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .normalize()
    .split(LINE_BREAK)
    .map((line, index) => ({ lineNumber: index + 1, line, cells: line.split('\t').map(cleanCell) }))
    .filter(({ line }) => /[\p{L}\p{N}]/u.test(line));
}

/** Returns the indexes of the columns that make up a name, or undefined when `cells` is not a heading row. */
function findNameColumns(cells) {
  const findColumn = (heading) => cells.findIndex((cell) => heading.test(cell));
  return NAME_COLUMN_HEADINGS.map((headings) => headings.map(findColumn)).find(
    (columnIndexes) => !columnIndexes.includes(-1),
  );
}

/** Leaves out empty cells and, where other text remains, those with a payroll number or an email address. */
function listTextCells(cells) {
  const filledCells = cells.filter(hasLetter);
  const textCells = filledCells.filter((cell) => !/[@\d]/.test(cell));
  return textCells.length > 0 ? textCells : filledCells;
}

/** Without headings, a name is the first text cell when most rows have several words there, or else the first two. */
function countNameCells(rows) {
  const tableRows = rows.map(({ cells }) => listTextCells(cells)).filter((cells) => cells.length > 1);
  const fullNameCount = tableRows.filter(([firstCell]) => firstCell.includes(' ')).length;
  return fullNameCount * 2 > tableRows.length ? 1 : 2;
}

function findSkipReason(name) {
  if (name.endsWith(':')) return HEADING_REASON;
  if (CONTACT_DETAIL.test(name)) return 'Leave out phone numbers and email addresses.';
  if (!hasLetter(name) || MARKUP_OR_CONTROL_CHARACTER.test(name)) return "This doesn't look like a name.";
  // `Hale, Tom` can be one person or two, and `Tom Hale - Counter` includes a job.
  if (SEPARATOR.test(name)) return 'Put just one name on the line, like Tom Hale.';
  return nameSchema.safeParse(name).error?.issues[0].message;
}

/** Adds `name` to each row, and `reason` to a row that holds no usable name. */
function extractNames(rows) {
  const nameCellCount = countNameCells(rows);
  const tableHeading = rows.find(({ cells }) => listTextCells(cells).length > 1 && findNameColumns(cells));
  const columnIndexes = tableHeading && findNameColumns(tableHeading.cells);

  return rows.map((row) => {
    const { cells, lineNumber } = row;
    const isTableTitle = tableHeading && lineNumber < tableHeading.lineNumber;
    if (isTableTitle || findNameColumns(cells)) return { ...row, reason: HEADING_REASON };

    const nameCells =
      columnIndexes && cells.length > 1
        ? columnIndexes.map((columnIndex) => cells[columnIndex])
        : listTextCells(cells).slice(0, nameCellCount);
    const name = nameCells.filter(Boolean).join(' ');
    return { ...row, name, reason: findSkipReason(name) };
  });
}

/**
 * @param {string} text
 * @param {{ name: string, status: string }[]} existingMembers Their names are skipped.
 * @returns {{ names: string[], skippedLines: { lineNumber: number, text: string, reason: string }[] }}
 */
export function parseNameList(text, existingMembers) {
  const reasonsByKey = new Map(
    existingMembers.map(({ name, status }) => [getNameKey(name), REASONS_BY_STATUS[status]]),
  );
  const names = [];
  const skippedLines = [];

  for (const row of extractNames(splitRows(text))) {
    const reason = row.reason ?? reasonsByKey.get(getNameKey(row.name));
    if (reason) {
      skippedLines.push({ lineNumber: row.lineNumber, text: row.line.replace(/\s+/g, ' ').trim(), reason });
    } else {
      names.push(row.name);
      reasonsByKey.set(getNameKey(row.name), `Same as line ${row.lineNumber}.`);
    }
  }
  return { names, skippedLines };
}
