// Reads a list of people as it is typed, or pasted from notes, a message or a spreadsheet.
import { nameSchema } from '../../lib/schemas.js';

const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
// Excludes the zero-width joiners, which are part of the spelling in some scripts.
const INVISIBLE_CHARACTERS = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;
// Bullets, numbering, check boxes and opening quotes: everything before the first letter, and `a)` or `[x]`.
const LIST_MARKER = /^\P{L}*(?:[a-z][)\]]\s+)?/iu;
const TRAILING_PUNCTUATION = /[ ,;"”*_\p{Dash}]+$/u;
const CONTACT_DETAIL = /@|\d{3}/;
const SEPARATOR = /[,;|]| \p{Dash} /u;
const MAX_CELL_LENGTH = 200;

const FIRST_NAME_HEADING = /^(?:first|given|fore)[ _-]?names?(?:\(s\))?$/i;
const LAST_NAME_HEADING = /^(?:last|family|sur)[ _-]?names?$/i;
const FULL_NAME_HEADING =
  /^(?:(?:full|staff|employee)[ _-]?)?names?$|^(?:staff|team|employees?)(?: members?| list)?$/i;

const hasLetter = (text) => /\p{L}/u.test(text);

/** Names that differ only in case, accents or the form of an apostrophe have the same key. */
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
    .normalize()
    .replace(INVISIBLE_CHARACTERS, '')
    .split(LINE_BREAK)
    .map((line, index) => ({ lineNumber: index + 1, line, cells: line.split('\t').map(cleanCell) }))
    .filter(({ line }) => /[\p{L}\p{N}]/u.test(line));
}

/** Returns the indexes of the columns that make up a name when `cells` is a heading row, or else null. */
function findNameColumns(cells) {
  const findColumn = (heading) => cells.findIndex((cell) => heading.test(cell));
  const candidates = [
    [findColumn(FIRST_NAME_HEADING), findColumn(LAST_NAME_HEADING)],
    [findColumn(FULL_NAME_HEADING)],
    [findColumn(FIRST_NAME_HEADING)],
  ];
  return candidates.find((columnIndexes) => !columnIndexes.includes(-1)) ?? null;
}

const listTextCells = (cells) => cells.filter((cell) => hasLetter(cell) && !CONTACT_DETAIL.test(cell));

/** Without headings, a name is the first text cell, or the first two when most rows start with a single word. */
function countNameCells(rows) {
  const firstCells = rows
    .map(({ cells }) => listTextCells(cells))
    .filter((cells) => cells.length > 1)
    .map(([firstCell]) => firstCell);
  const fullNameCount = firstCells.filter((cell) => cell.includes(' ')).length;
  return fullNameCount * 2 > firstCells.length ? 1 : 2;
}

function findNameProblem(name, line) {
  if (CONTACT_DETAIL.test(name || line) && hasLetter(line))
    return 'Leave out phone numbers and email addresses.';
  if (!hasLetter(name)) return "This doesn't look like a name.";
  if (name.endsWith(':')) return 'This looks like a heading.';
  // `Hale, Tom` can be one person or two, and `Tom Hale - Counter` has a job in it.
  if (SEPARATOR.test(name)) return 'Put just one name on the line, like Tom Hale.';
  return nameSchema.safeParse(name).error?.issues[0].message;
}

/** Returns each row with its `name`, and a `reason` when it holds no usable name. */
function readNames(rows) {
  const nameCellCount = countNameCells(rows);
  const tableStartIndex = rows.findIndex(({ cells }) => cells.length > 1 && findNameColumns(cells));
  const columnIndexes = tableStartIndex === -1 ? null : findNameColumns(rows[tableStartIndex].cells);

  return rows.map(({ lineNumber, line, cells }, rowIndex) => {
    if (rowIndex < tableStartIndex || findNameColumns(cells))
      return { lineNumber, line, reason: 'This looks like a heading.' };
    const nameCells =
      columnIndexes && cells.length > 1
        ? columnIndexes.map((columnIndex) => cells[columnIndex])
        : listTextCells(cells).slice(0, nameCellCount);
    const name = nameCells.filter(Boolean).join(' ');
    return { lineNumber, line, name, reason: findNameProblem(name, line) };
  });
}

/**
 * @param {string} text
 * @param {{ name: string, status: string }[]} existingMembers Their names are skipped.
 * @returns {{ names: string[], skippedLines: { lineNumber: number, text: string, reason: string }[] }}
 */
export function parseNameList(text, existingMembers) {
  const reasonsByStatus = {
    active: 'Already on the team.',
    pending: 'Already waiting to join.',
    removed: 'Former staff. Reinstate them from their profile.',
  };
  const reasonsByKey = new Map(
    existingMembers.map(({ name, status }) => [getNameKey(name), reasonsByStatus[status]]),
  );
  const names = [];
  const skippedLines = [];

  for (const row of readNames(splitRows(text))) {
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
