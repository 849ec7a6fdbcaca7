import { expect, it } from 'vitest';
import { findWarning } from './findWarning.js';

const otherShifts = [11, 12, 14, 15, 16, 17].map((day) => ({ date: `2027-01-${day}` }));

it('warns about seven working days in a row', () => {
  expect(findWarning('weekly_rest', { otherShifts })).toBe('Leaves Tom without 24 h off in a row this week.');
});

it('does not warn when Monday is free', () => {
  expect(findWarning('weekly_rest', { otherShifts: otherShifts.slice(1) })).toBeNull();
});

it('counts 24 h between an early and a late shift as rest', () => {
  expect(
    findWarning('weekly_rest', { otherShifts, shift: { startTime: '17:00', endTime: '21:00' } }),
  ).toBeNull();
});
