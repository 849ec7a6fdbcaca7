import { expect, it } from 'vitest';
import { findWarning, UNDER_18_MEMBER } from './findWarning.js';

const otherShifts = [{ startTime: '18:00', endTime: '19:00' }];

it("sums an under-18's shifts of the day", () => {
  expect(findWarning('daily_hours', { member: UNDER_18_MEMBER, otherShifts })).toBe(
    'Takes Tom to 9 h that day. The limit for under-18s is 8 h.',
  );
});

it('does not warn about exactly 8 h', () => {
  expect(findWarning('daily_hours', { member: UNDER_18_MEMBER })).toBeNull();
});

it('applies until the day before the 18th birthday', () => {
  expect(findWarning('daily_hours', { member: { dateOfBirth: '2009-01-14' }, otherShifts })).not.toBeNull();
  expect(findWarning('daily_hours', { member: { dateOfBirth: '2009-01-13' }, otherShifts })).toBeNull();
});
