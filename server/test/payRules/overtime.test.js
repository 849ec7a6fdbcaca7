import fc from 'fast-check';
import { expect, it } from 'vitest';
import { groupBy, sumBy } from '../../src/lib/collections.js';
import { addDays } from '../../src/lib/dates.js';
import { allocateOvertime } from '../../src/modules/payRules/overtime.js';
import { getOvertimeMinutes } from '../../src/modules/payRules/payTotals.js';
import { PROPERTY_OPTIONS } from '../support/propertyOptions.js';

const buildEntry = (dayIndex, workedMinutes) => ({ date: addDays('2027-01-04', dayIndex), workedMinutes });
const buildDailyEntries = (dayCount, hours) =>
  Array.from({ length: dayCount }, (_, dayIndex) => buildEntry(dayIndex, hours * 60));
const sumWorkedMinutes = (entries) => sumBy(entries, (entry) => entry.workedMinutes);

const weekArbitrary = fc
  .array(fc.tuple(fc.nat(6), fc.nat(900)), { maxLength: 14, size: 'max' })
  .map((rows) =>
    rows.sort(([firstIndex], [secondIndex]) => firstIndex - secondIndex).map((row) => buildEntry(...row)),
  );
const thresholdsArbitrary = fc.record({
  dailyMinutes: fc.option(fc.integer({ min: 1, max: 720 })),
  weeklyMinutes: fc.option(fc.integer({ min: 1, max: 3000 })),
});

function calculateExpectedOvertime(entries, { dailyMinutes, weeklyMinutes }) {
  const dailyExcess = sumBy([...groupBy(entries, (entry) => entry.date).values()], (dayEntries) =>
    Math.max(0, sumWorkedMinutes(dayEntries) - (dailyMinutes ?? Infinity)),
  );
  return dailyExcess + Math.max(0, sumWorkedMinutes(entries) - dailyExcess - (weeklyMinutes ?? Infinity));
}

it('counts four 12 h days as 8 h of overtime with thresholds of 10 h and 40 h', () => {
  const overtimes = allocateOvertime(buildDailyEntries(4, 12), { dailyMinutes: 600, weeklyMinutes: 2400 });

  expect(sumBy(overtimes, getOvertimeMinutes)).toBe(8 * 60);
});

it('allocates weekly overtime to the entries that cross the threshold', () => {
  const overtimes = allocateOvertime(buildDailyEntries(4, 8), { dailyMinutes: null, weeklyMinutes: 1200 });

  expect(overtimes.map(getOvertimeMinutes)).toEqual([0, 0, 240, 480]);
});

it('sums the entries of a split shift towards the daily threshold', () => {
  const overtimes = allocateOvertime([buildEntry(0, 300), buildEntry(0, 300)], {
    dailyMinutes: 480,
    weeklyMinutes: null,
  });

  expect(overtimes.map(getOvertimeMinutes)).toEqual([0, 120]);
});

it("sums to the whole week's overtime over any split into periods that are locked in turn", () => {
  fc.assert(
    fc.property(
      weekArbitrary,
      thresholdsArbitrary,
      fc.func(fc.nat(3)),
      (entries, thresholds, getPeriodIndex) => {
        const lockedEntries = [];
        for (const periodEntries of groupBy(entries, getPeriodIndex).values()) {
          const overtimes = allocateOvertime(periodEntries, thresholds, lockedEntries);
          lockedEntries.push(...periodEntries.map((entry, index) => ({ ...entry, ...overtimes[index] })));
        }

        expect(sumBy(lockedEntries, getOvertimeMinutes)).toBe(calculateExpectedOvertime(entries, thresholds));
      },
    ),
    PROPERTY_OPTIONS,
  );
});

it('leaves the overtime of the other entries unchanged when any entries are locked', () => {
  fc.assert(
    fc.property(
      weekArbitrary,
      thresholdsArbitrary,
      fc.func(fc.boolean()),
      (entries, thresholds, isLocked) => {
        const allocatedEntries = allocateOvertime(entries, thresholds).map((overtime, index) => ({
          ...entries[index],
          ...overtime,
        }));
        const lockedEntries = allocatedEntries.filter(({ date }) => isLocked(date));
        const openEntries = allocatedEntries.filter(({ date }) => !isLocked(date));

        expect(openEntries).toMatchObject(allocateOvertime(openEntries, thresholds, lockedEntries));
      },
    ),
    PROPERTY_OPTIONS,
  );
});
