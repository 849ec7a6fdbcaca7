import { expect, it } from 'vitest';
import { listSickDates } from '../../src/modules/sickness/sickDays.js';

it("lists only the contract's working weekdays", () => {
  const episodes = [{ startDate: '2027-01-07', endDate: '2027-01-12' }];
  const contractVersions = [{ startDate: '2025-01-01', workingWeekdays: [6, 7] }];

  expect(listSickDates(episodes, contractVersions, '2027-01-01', '2027-01-31')).toEqual([
    '2027-01-09',
    '2027-01-10',
  ]);
});

it('clips an episode with no end date to the range', () => {
  const episodes = [{ startDate: '2026-12-01', endDate: null }];

  expect(listSickDates(episodes, [], '2027-01-08', '2027-01-11')).toEqual(['2027-01-08', '2027-01-11']);
});

it('ignores an episode outside the range', () => {
  const episodes = [{ startDate: '2026-12-01', endDate: '2026-12-04' }];

  expect(listSickDates(episodes, [], '2027-01-01', '2027-01-31')).toEqual([]);
});
