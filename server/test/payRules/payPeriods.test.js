import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays } from '../../src/lib/dates.js';
import { findFirstOpenDate, findPayPeriod } from '../../src/modules/payRules/payPeriods.js';
import { PROPERTY_OPTIONS } from '../support/propertyOptions.js';

const NOVEMBER = { startDate: '2026-11-01', endDate: '2026-11-30' };
const DECEMBER = { startDate: '2026-12-01', endDate: '2026-12-31' };

const buildMonthlyRule = (startDay) => ({ type: 'monthly', startDay });
const buildWeeklyRule = (weekCount, anchorDate = '2027-01-04') => ({ type: 'weekly', weekCount, anchorDate });

it.each([
  [buildMonthlyRule(1), '2028-02-29', '2028-02-01', '2028-02-29'],
  [buildMonthlyRule(26), '2027-01-25', '2026-12-26', '2027-01-25'],
  [buildMonthlyRule(26), '2027-12-26', '2027-12-26', '2028-01-25'],
  [buildMonthlyRule(31), '2027-03-01', '2027-02-28', '2027-03-30'],
  [buildWeeklyRule(1), '2027-03-28', '2027-03-22', '2027-03-28'],
  [buildWeeklyRule(2), '2027-01-18', '2027-01-18', '2027-01-31'],
  [buildWeeklyRule(4), '2027-01-03', '2026-12-07', '2027-01-03'],
])('resolves %o on %s to %s – %s', (rule, date, startDate, endDate) => {
  expect(findPayPeriod(rule, [], date)).toEqual({ startDate, endDate, lock: null });
});

it.each([
  ['2026-11-28', '2026-11-26', '2026-11-30'],
  ['2026-12-28', '2026-12-01', '2026-12-31'],
  ['2027-01-02', '2027-01-01', '2027-01-25'],
])('fits the period of %s around a lock from an earlier rule', (date, startDate, endDate) => {
  expect(findPayPeriod(buildMonthlyRule(26), [DECEMBER], date)).toMatchObject({ startDate, endDate });
});

it('skips adjoining locks to find the first open date', () => {
  expect(findFirstOpenDate([NOVEMBER, DECEMBER], '2026-11-10')).toBe('2027-01-01');
});

it('puts every date in exactly one period after any sequence of rule changes and locks', () => {
  const dateArbitrary = fc.nat(120).map((dayCount) => addDays('2027-01-01', dayCount));
  const ruleArbitrary = fc.oneof(
    fc.integer({ min: 1, max: 31 }).map(buildMonthlyRule),
    fc.tuple(fc.constantFrom(1, 2, 4), dateArbitrary).map((values) => buildWeeklyRule(...values)),
  );

  fc.assert(
    fc.property(
      fc.array(fc.tuple(ruleArbitrary, dateArbitrary)),
      ruleArbitrary,
      (lockRequests, finalRule) => {
        const locks = [];
        for (const [rule, date] of lockRequests) {
          const period = findPayPeriod(rule, locks, date);
          if (!period.lock) locks.push(period);
          locks.sort((first, second) => first.startDate.localeCompare(second.startDate));
        }

        let period = findPayPeriod(finalRule, locks, '2026-11-01');
        while (period.endDate < '2027-07-01') {
          const nextDate = addDays(period.endDate, 1);
          expect(findPayPeriod(finalRule, locks, period.endDate)).toEqual(period);
          period = findPayPeriod(finalRule, locks, nextDate);
          expect(period.startDate).toBe(nextDate);
        }
      },
    ),
    PROPERTY_OPTIONS,
  );
});
