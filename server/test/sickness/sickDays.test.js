import { expect, it } from 'vitest';
import { listSickDates } from '../../src/modules/sickness/sickDays.js';

function listJanuarySickDates(episode, contract) {
  const contractVersions = [{ startDate: '2025-01-01', workingWeekdays: [1, 2, 3, 4, 5], ...contract }];
  return listSickDates([episode], contractVersions, '2027-01-01', '2027-01-11', 'england-and-wales');
}

it("lists only the contract's working weekdays", () => {
  const episode = { startDate: '2027-01-07', endDate: '2027-01-11' };

  expect(listJanuarySickDates(episode, { workingWeekdays: [6, 7] })).toEqual(['2027-01-09', '2027-01-10']);
});

it.each([
  [false, ['2027-01-04']],
  [true, ['2027-01-01', '2027-01-04']],
])(
  'with worksBankHolidays %s lists %j for an episode over a bank holiday',
  (worksBankHolidays, expectedDates) => {
    const episode = { startDate: '2026-12-30', endDate: '2027-01-04' };

    expect(listJanuarySickDates(episode, { worksBankHolidays })).toEqual(expectedDates);
  },
);

it('clips an episode with no end date to the range', () => {
  expect(listJanuarySickDates({ startDate: '2027-01-08', endDate: null })).toEqual([
    '2027-01-08',
    '2027-01-11',
  ]);
});

it('ignores an episode outside the range', () => {
  expect(listJanuarySickDates({ startDate: '2026-12-01', endDate: '2026-12-04' })).toEqual([]);
});
