import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays } from '../../src/lib/dates.js';
import { expandPattern, getPatternWeekIndex } from '../../src/modules/patterns/patternItems.js';
import { buildPatternItem } from '../factories/patterns.js';
import { PROPERTY_OPTIONS } from '../support/propertyOptions.js';

const anchorWeekStart = '2027-01-11';

it.each([
  ['2027-01-04', 2],
  ['2027-01-11', 0],
  ['2027-01-25', 2],
  ['2027-04-12', 1],
])('maps the week of %s to index %i of a three-week pattern', (weekStart, expectedIndex) => {
  expect(getPatternWeekIndex({ anchorWeekStart, weekCount: 3 }, weekStart)).toBe(expectedIndex);
});

it('expands two consecutive ranges to the same shifts as their union', () => {
  const weekCountArbitrary = fc.integer({ min: 1, max: 8 });
  const property = fc.property(
    weekCountArbitrary,
    weekCountArbitrary,
    weekCountArbitrary,
    fc.integer({ min: -60, max: 60 }),
    (patternWeekCount, firstCount, secondCount, firstOffset) => {
      const items = Array.from({ length: patternWeekCount }, (_, weekIndex) =>
        buildPatternItem({ weekIndex, label: `Week ${weekIndex}` }),
      );
      const expandRange = (weekOffset, weekCount) =>
        expandPattern(
          { anchorWeekStart, weekCount: patternWeekCount, items },
          { weekStart: addDays(anchorWeekStart, weekOffset * 7), weekCount },
        );

      const shifts = expandRange(firstOffset, firstCount + secondCount);

      expect(shifts).toHaveLength(firstCount + secondCount);
      expect(shifts).toEqual([
        ...expandRange(firstOffset, firstCount),
        ...expandRange(firstOffset + firstCount, secondCount),
      ]);
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});
