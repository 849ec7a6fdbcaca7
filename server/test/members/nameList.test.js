import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { nameSchema } from '../../src/lib/schemas.js';
import { parseNameList } from '../../src/modules/members/nameList.js';
import { PROPERTY_OPTIONS } from '../support/propertyOptions.js';

const listReasons = (text, existingMembers = []) =>
  parseNameList(text, existingMembers).skippedLines.map(({ reason }) => reason);

describe('parseNameList', () => {
  it.each([
    ['CRLF and blank lines', '\r\nTom Hale\r\n\r\n  \r\nZoë Carter\r\n'],
    ['CR line breaks', 'Tom Hale\rZoë Carter'],
    ['a BOM, no-break spaces and zero-width spaces', '\uFEFFTom\u00A0Hale\u200B\n Zoë   Carter '],
    ['decomposed accents', 'Tom Hale\nZoe\u0308 Carter'],
    ['bullets', '• Tom Hale\n-\tZoë Carter'],
    ['numbering', '1. Tom Hale\n(2)Zoë Carter'],
    ['lettering and check boxes', 'a) Tom Hale\n- [x] Zoë Carter'],
    ['lettered list markers from a word processor', 'a.\tTom Hale\no\tZoë Carter'],
    ['quotes and trailing commas', '"Tom Hale",\n“Zoë Carter”;'],
    ['a title and a rule', 'Saturday team:\n-----\nTom Hale\nZoë Carter'],
    ['a single column with a heading', 'Name\nTom Hale\nZoë Carter'],
    ['first and last name columns', 'Tom\tHale\nZoë\tCarter\t'],
    [
      'full names beside other columns',
      'LP1\tTom Hale\tDispenser\t07700 900123\nLP2\tZoë Carter\tCounter\tzoe@example.com',
    ],
    [
      'headings with the surname first',
      'Rota staff\nNo.\tSurname\tFirst name\tJob\n1\tHale\tTom\tDispenser\n2\tCarter\tZoë\tCounter',
    ],
    ['the headings Name and Surname', 'Name\tSurname\nTom\tHale\nZoë\tCarter'],
    [
      'a name column that is not the first',
      'Branch\tFull name\nHigh Street\tTom Hale\nHigh Street\tZoë Carter',
    ],
  ])('parses a list with %s', (_description, text) => {
    expect(parseNameList(text, []).names).toEqual(['Tom Hale', 'Zoë Carter']);
  });

  it.each([
    "Siobhán O'Neill",
    'Anne-Marie de la Cruz',
    'J. Smith',
    'Tom H.',
    'Tom 2',
    'Sam (Saturdays)',
    '李明',
    'Łukasz',
  ])('preserves the name %s', (name) => {
    expect(parseNameList(name, []).names).toEqual([name]);
  });

  it('joins a two-word first name to its surname column', () => {
    expect(parseNameList('Mary Jane\tSmith\nTom\tHale', []).names).toEqual(['Mary Jane Smith', 'Tom Hale']);
  });

  it('reads only the surname column when no heading names another part of the name', () => {
    expect(parseNameList('Job\tSurname\nDispenser\tHale\nCounter\tCarter', []).names).toEqual([
      'Hale',
      'Carter',
    ]);
  });

  it('skips a duplicate that differs in case and accents, and reports both line numbers', () => {
    expect(parseNameList('Zoë Carter\n\nZOE CARTER', [])).toEqual({
      names: ['Zoë Carter'],
      skippedLines: [{ lineNumber: 3, text: 'ZOE CARTER', reason: 'Same as line 1.' }],
    });
  });

  it('skips existing members with a reason for their status', () => {
    const existingMembers = [
      { name: 'Tom Hale', status: 'active' },
      { name: "Ruth O'Dea", status: 'removed' },
    ];

    expect(listReasons('tom hale\nRuth O’Dea', existingMembers)).toEqual([
      'Already on the team.',
      'Former staff. Reinstate them from their profile.',
    ]);
  });

  it.each([
    ['Hale, Tom', 'Put just one name on the line, like Tom Hale.'],
    ['Tom Hale - Dispenser', 'Put just one name on the line, like Tom Hale.'],
    ['Tom Hale 07700 900123', 'Leave out phone numbers and email addresses.'],
    ['tom@example.com', 'Leave out phone numbers and email addresses.'],
    ['42', "This doesn't look like a name."],
    ['Tom\0Hale', "This doesn't look like a name."],
    ['<b>Tom</b> Hale', "This doesn't look like a name."],
    ['T'.repeat(121), 'Use 120 characters or fewer.'],
  ])('skips the line %j with a reason', (line, expectedReason) => {
    expect(listReasons(line)).toEqual([expectedReason]);
  });

  it('returns only names that pass nameSchema unchanged', () => {
    const fragment = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 4 }),
      fc.constantFrom('\t', '\n', ' ', 'Tom', '1.', '\u200B', '\u0301'),
    );
    const property = fc.property(fc.array(fragment, { maxLength: 40 }), (fragments) => {
      const { names } = parseNameList(fragments.join(''), []);

      expect(names.map((name) => nameSchema.parse(name))).toEqual(names);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
