import { expect, it } from 'vitest';
import { findWarning, UNDER_18_MEMBER } from './findWarning.js';

// 40 h in the assessed week, and 8 h on the Sunday before it.
const otherShifts = [10, 11, 12, 14, 15, 16].map((day) => ({ date: `2027-01-${day}` }));

it('does not warn about exactly 48 h', () => {
  expect(findWarning('weekly_hours', { otherShifts })).toBeNull();
});

it('warns about over 48 h', () => {
  expect(findWarning('weekly_hours', { otherShifts, shift: { endTime: '17:01' } })).toBe(
    'Takes Tom past the limit of 48 h a week.',
  );
});

it('warns about over 40 h for an under-18', () => {
  expect(findWarning('weekly_hours', { otherShifts, member: UNDER_18_MEMBER })).toBe(
    'Takes Tom past the limit of 40 h a week for under-18s.',
  );
});
