import { expect, it } from 'vitest';
import { findWarning, UNDER_18_MEMBER } from './findWarning.js';

const findRestWarning = (otherShift, member) =>
  findWarning('daily_rest', { otherShifts: [otherShift], member });

it('warns about under 11 h after the previous working day', () => {
  expect(findRestWarning({ date: '2027-01-12', endTime: '22:30' })).toBe(
    'Leaves Tom 10.5 h of rest between working days. The minimum is 11 h.',
  );
});

it('warns about under 11 h before the next working day', () => {
  expect(findRestWarning({ date: '2027-01-14', startTime: '03:00' })).toContain('10 h of rest');
});

it('does not warn about exactly 11 h', () => {
  expect(findRestWarning({ date: '2027-01-12', endTime: '22:00' })).toBeNull();
});

it('does not warn about a split shift', () => {
  expect(findRestWarning({ startTime: '19:00', endTime: '21:00' })).toBeNull();
});

it('requires 12 h for an under-18', () => {
  expect(findRestWarning({ date: '2027-01-12', endTime: '22:00' }, UNDER_18_MEMBER)).toContain(
    'The minimum for under-18s is 12 h.',
  );
});

it('measures elapsed time when the clocks go forward', () => {
  const otherShifts = [{ date: '2027-03-27', endTime: '22:00' }];

  expect(findWarning('daily_rest', { shift: { date: '2027-03-28' }, otherShifts })).toContain('10 h of rest');
});
