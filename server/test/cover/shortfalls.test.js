import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays, getWeekday, listDates } from '../../src/lib/dates.js';
import { toInstant } from '../../src/lib/timeZones.js';
import { formatShortfall, isNewShortfall, listShortfalls } from '../../src/modules/cover/shortfalls.js';
import { resolveShiftInstants } from '../../src/modules/shifts/shiftTimes.js';
import { PROPERTY_OPTIONS } from '../support/propertyOptions.js';

const TIMEZONE = 'Europe/London';
const MINUTE_MS = 60_000;
const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const buildRule = (overrides) => ({
  id: 'rule-1',
  weekdays: ALL_WEEKDAYS,
  startTime: '09:00',
  endTime: '20:00',
  label: 'Pharmacist',
  minCount: 1,
  ...overrides,
});

function buildShift(overrides) {
  const shift = {
    isCovering: true,
    date: '2027-01-13',
    startTime: '09:00',
    endTime: '17:00',
    label: 'Pharmacist',
    assigneeRoleLabels: [],
    ...overrides,
  };
  return { ...shift, ...resolveShiftInstants(shift, TIMEZONE) };
}

const buildCover = (overrides) => ({
  rules: [buildRule()],
  shifts: [],
  fromDate: '2027-01-13',
  toDate: '2027-01-13',
  timezone: TIMEZONE,
  ...overrides,
});

const listMessages = (overrides) => listShortfalls(buildCover(overrides)).map(formatShortfall);

describe('listShortfalls', () => {
  it('reports the uncovered part of a window', () => {
    expect(listMessages({ shifts: [buildShift()] })).toEqual(['No pharmacist 17:00 – 20:00']);
  });

  it('reports nothing between touching shifts', () => {
    expect(
      listMessages({ shifts: [buildShift(), buildShift({ startTime: '17:00', endTime: '20:00' })] }),
    ).toEqual([]);
  });

  it('counts a shift from the previous night', () => {
    const shifts = [buildShift({ date: '2027-01-12', startTime: '22:00', endTime: '10:00' })];

    expect(listMessages({ shifts })).toEqual(['No pharmacist 10:00 – 20:00']);
  });

  it("evaluates the previous night's window after midnight", () => {
    const rules = [buildRule({ weekdays: [2], startTime: '22:00', endTime: '07:00' })];
    const shifts = [buildShift({ date: '2027-01-12', startTime: '22:00', endTime: '06:00' })];

    expect(listMessages({ rules, shifts })).toEqual(['No pharmacist 06:00 – 07:00']);
  });

  it.each([
    ['the label in another case', { label: 'pharmacist' }, 0],
    ['no label and an assignee with the role', { label: '', assigneeRoleLabels: ['Pharmacist'] }, 0],
    ['no label and an assignee without roles', { label: '' }, 1],
    ['another label', { label: 'Counter', assigneeRoleLabels: ['Pharmacist'] }, 1],
    ['an assignee who lacks the role', { assigneeRoleLabels: ['Counter'] }, 1],
    ['no assignee at work', { isCovering: false }, 1],
  ])('evaluates a shift with %s', (_description, overrides, expectedCount) => {
    expect(listMessages({ shifts: [buildShift({ endTime: '20:00', ...overrides })] })).toHaveLength(
      expectedCount,
    );
  });
});

describe('formatShortfall', () => {
  it.each([
    ['', 0, 'No staff 22:00 – 07:00'],
    ['Senior HCA', 0, 'No senior HCA 22:00 – 07:00'],
    ['Counter', 1, 'Only 1 of 2 counter staff 22:00 – 07:00'],
  ])('formats the label "%s" with %i assigned', (label, assignedCount, expectedMessage) => {
    expect(
      formatShortfall({ label, assignedCount, requiredCount: 2, startTime: '22:00', endTime: '07:00' }),
    ).toBe(expectedMessage);
  });
});

describe('isNewShortfall', () => {
  const listPairShortfalls = (shifts) =>
    listShortfalls(buildCover({ rules: [buildRule({ minCount: 2 })], shifts }));

  it('is true when a shortfall deepens', () => {
    expect(isNewShortfall(listPairShortfalls([])[0], listPairShortfalls([buildShift()]))).toBe(true);
  });

  it('is false when an improvement merges two shortfalls', () => {
    const [mergedShortfall] = listPairShortfalls([buildShift({ endTime: '20:00' })]);

    expect(isNewShortfall(mergedShortfall, listPairShortfalls([buildShift()]))).toBe(false);
  });
});

describe('minute-by-minute count', () => {
  const formatMinute = (minute) => new Date(minute * MINUTE_MS).toISOString().slice(11, 16);
  // Whole hours make boundaries coincide, and the early minutes fall in a clock change.
  const timeArbitrary = fc
    .oneof(
      fc.nat(23).map((hour) => hour * 60),
      fc.integer({ min: 30, max: 150 }),
      fc.nat(1439),
    )
    .map(formatMinute);
  const windowFields = {
    startTime: timeArbitrary,
    endTime: timeArbitrary,
    label: fc.constantFrom('', 'Pharmacist', 'Counter'),
  };
  const ruleArbitrary = fc.record({
    ...windowFields,
    weekdays: fc.subarray(ALL_WEEKDAYS, { minLength: 3 }),
    minCount: fc.integer({ min: 1, max: 3 }),
  });
  const shiftArbitrary = fc.record({
    ...windowFields,
    dayOffset: fc.integer({ min: -1, max: 3 }),
    isCovering: fc.constantFrom(true, true, false),
  });

  function listMinutes({ start, end }) {
    return Array.from(
      { length: (end - start) / MINUTE_MS },
      (_, index) => start.getTime() + index * MINUTE_MS,
    );
  }

  function listShortMinutes(rule, shifts, dates) {
    const countedShifts = shifts.filter(
      (shift) => shift.isCovering && [shift.label, ''].includes(rule.label),
    );
    return dates
      .filter((date) => rule.weekdays.includes(getWeekday(date)))
      .flatMap((date) =>
        listMinutes({
          start: toInstant(date, rule.startTime, TIMEZONE),
          end: toInstant(addDays(date, rule.endTime > rule.startTime ? 0 : 1), rule.endTime, TIMEZONE),
        }),
      )
      .map((minute) => [
        minute,
        countedShifts.filter(({ start, end }) => start.getTime() <= minute && minute < end.getTime()).length,
      ])
      .filter(([, count]) => count < rule.minCount);
  }

  it.each([
    ['without a clock change', '2027-01-16'],
    ['when the clocks go forward', '2027-03-27'],
    ['when the clocks go back', '2027-10-30'],
  ])('equals the shortfalls %s', (_description, fromDate) => {
    const toDate = addDays(fromDate, 2);
    // A shortfall lasts at most a day, so every short minute of the last two days is in one that starts in the range.
    const comparedMinutes = new Set(
      listMinutes({
        start: toInstant(addDays(fromDate, 1), '00:00', TIMEZONE),
        end: toInstant(addDays(toDate, 1), '00:00', TIMEZONE),
      }),
    );
    const formatCounts = (counts) => counts.filter(([minute]) => comparedMinutes.has(minute)).join(' ');

    fc.assert(
      fc.property(
        ruleArbitrary,
        fc.array(shiftArbitrary, { maxLength: 16, size: 'max' }),
        (rule, shiftValues) => {
          const shifts = shiftValues
            .map((values) => buildShift({ ...values, date: addDays(fromDate, values.dayOffset) }))
            .filter(({ start, end }) => start < end);

          const shortfalls = listShortfalls(buildCover({ rules: [rule], shifts, fromDate, toDate }));

          const actualCounts = shortfalls.flatMap((shortfall) =>
            listMinutes(shortfall).map((minute) => [minute, shortfall.assignedCount]),
          );
          expect(formatCounts(actualCounts)).toBe(
            formatCounts(listShortMinutes(rule, shifts, listDates(fromDate, toDate))),
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
