import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays } from '../../src/lib/dates.js';
import { calculateBalance, suggestPartYearAdjustment } from '../../src/modules/leave/balanceRules.js';
import { calculateCharges, clipCharges, sumCharges, sumDays } from '../../src/modules/leave/leaveDays.js';
import { subtractDates } from '../../src/modules/leave/leaveRules.js';
import { getLeaveYear, listLeaveYears } from '../../src/modules/leave/leaveYears.js';
import { PROPERTY_OPTIONS } from '../support/propertyOptions.js';

const REGION = 'england-and-wales';

const buildContract = (overrides) => ({
  startDate: '2025-01-01',
  workingWeekdays: [1, 2, 3, 4, 5],
  worksBankHolidays: false,
  ...overrides,
});

const countDays = (range, versions = [buildContract()], region = REGION) =>
  sumCharges(calculateCharges(range, versions, region));

const rangeArbitrary = fc
  .record({
    offset: fc.nat(1000),
    length: fc.integer({ min: 1, max: 60 }),
    halfStart: fc.boolean(),
    halfEnd: fc.boolean(),
  })
  .map(({ offset, length, ...flags }) => ({
    startDate: addDays('2026-01-01', offset),
    endDate: addDays('2026-01-01', offset + length),
    ...flags,
  }));

const sumParts = (charges, parts) => sumCharges(parts.flatMap((part) => clipCharges(charges, part)));

describe('calculateCharges', () => {
  const bankHolidayWeek = { startDate: '2027-05-03', endDate: '2027-05-07' };

  it('excludes a bank holiday', () => {
    expect(countDays(bankHolidayWeek)).toBe(4);
  });

  it('counts a bank holiday for a contract that works them', () => {
    expect(countDays(bankHolidayWeek, [buildContract({ worksBankHolidays: true })])).toBe(5);
  });

  it("uses the bank holidays of the organisation's region", () => {
    const range = { startDate: '2027-08-02', endDate: '2027-08-02' };

    expect([countDays(range), countDays(range, undefined, 'scotland')]).toEqual([1, 0]);
  });

  it.each([
    ['2027-05-03', '2027-05-05', 2],
    ['2027-05-08', '2027-05-08', 0],
  ])('subtracts nothing for halfStart on the uncounted date %s', (startDate, endDate, expectedDays) => {
    expect(countDays({ startDate, endDate, halfStart: true })).toBe(expectedDays);
  });

  it('subtracts half a day for each flag', () => {
    expect(
      countDays({ startDate: '2027-06-07', endDate: '2027-06-09', halfStart: true, halfEnd: true }),
    ).toBe(2);
  });

  it('counts each date by the contract version in effect on it', () => {
    const versions = [buildContract(), buildContract({ startDate: '2027-06-09', workingWeekdays: [6] })];

    expect(countDays({ startDate: '2027-06-07', endDate: '2027-06-13' }, versions)).toBe(3);
  });

  it('counts Monday to Friday for a member with no contract', () => {
    expect(countDays({ startDate: '2027-06-07', endDate: '2027-06-13' }, [])).toBe(5);
  });

  it('charges each date to exactly one leave year', () => {
    fc.assert(
      fc.property(rangeArbitrary, fc.integer({ min: 1, max: 12 }), (range, leaveYearStartMonth) => {
        const charges = calculateCharges(range, [], REGION);

        expect(sumParts(charges, listLeaveYears({ leaveYearStartMonth }, range))).toBe(sumCharges(charges));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('preserves the total when dates are subtracted from a range', () => {
    fc.assert(
      fc.property(rangeArbitrary, fc.nat(), fc.nat(10), (range, index, length) => {
        const charges = calculateCharges(range, [], REGION);
        const startDate = charges[index % charges.length].date;
        const endDate = addDays(startDate, length);

        const parts = [...subtractDates(range, startDate, endDate), { startDate, endDate }];

        expect(sumParts(charges, parts)).toBe(sumCharges(charges));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('balance arithmetic', () => {
  it('has no floating-point error', () => {
    expect(sumDays([16.8, -14.5])).toBe(2.3);
  });

  it('gives at most two decimal places for any allowance', () => {
    const daysArbitrary = fc.nat(4000).map((hundredths) => hundredths / 100);
    const totalsArbitrary = fc.record({
      contractDays: daysArbitrary,
      adjustmentDays: daysArbitrary,
      approvedDays: daysArbitrary,
      pendingDays: daysArbitrary,
    });

    fc.assert(
      fc.property(totalsArbitrary, (totals) => {
        expect(String(calculateBalance(totals).remainingDays)).toMatch(/^-?\d+(\.\d\d?)?$/);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('ends a March leave year on 29 February in a leap year', () => {
    expect(getLeaveYear({ leaveYearStartMonth: 3 }, '2028-02-29')).toEqual({
      startDate: '2027-03-01',
      endDate: '2028-02-29',
    });
  });
});

describe('suggestPartYearAdjustment', () => {
  const leaveYear = { startDate: '2027-01-01', endDate: '2027-12-31' };

  it('prorates by calendar days and rounds up to a half day', () => {
    expect(suggestPartYearAdjustment(leaveYear, 16.8, '2027-07-01')).toMatchObject({
      allowanceDays: 8.5,
      days: -8.3,
    });
  });

  it.each(['2025-06-01', '2027-01-01', '2027-01-02'])('returns null for a start on %s', (startDate) => {
    expect(suggestPartYearAdjustment(leaveYear, 16.8, startDate)).toBeNull();
  });
});
