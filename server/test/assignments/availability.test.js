import { expect, it } from 'vitest';
import { findWarning } from './findWarning.js';

const findAvailabilityWarning = (period, shift) =>
  findWarning('unavailable', { unavailablePeriods: [period], shift });

it('warns about an overlapping recurring period', () => {
  expect(findAvailabilityWarning({ weekdays: [3], startTime: '15:00', endTime: '18:00' })).toBe(
    "Falls when Tom can't work: Wed 13 Jan, 15:00 – 18:00.",
  );
});

it('does not warn about a touching period', () => {
  expect(findAvailabilityWarning({ weekdays: [3], startTime: '17:00', endTime: '21:00' })).toBeNull();
});

it('warns about an overnight period from the previous day', () => {
  expect(findAvailabilityWarning({ weekdays: [2], startTime: '22:00', endTime: '10:00' })).toContain(
    'Tue 12 Jan',
  );
});

it('warns when a night shift runs into a one-off day', () => {
  const period = { startDate: '2027-01-14', endDate: '2027-01-14', startTime: '00:00', endTime: '00:00' };

  expect(findAvailabilityWarning(period, { startTime: '22:00', endTime: '06:00' })).toContain(
    'Thu 14 Jan, all day',
  );
});
