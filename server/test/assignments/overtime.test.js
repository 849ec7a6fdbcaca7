import { expect, it } from 'vitest';
import { findWarning } from './findWarning.js';

const otherShifts = [{ date: '2027-01-11' }, { date: '2027-01-12' }];

it('warns about planned hours over the contract', () => {
  const contractVersions = [{ startDate: '2025-01-01', hoursPerWeek: 20 }];

  expect(findWarning('overtime', { otherShifts, contractVersions })).toBe(
    'Takes Tom to 24 h this week, 4 h over contract.',
  );
});

it('does not warn without a threshold', () => {
  expect(findWarning('overtime', { otherShifts })).toBeNull();
});
