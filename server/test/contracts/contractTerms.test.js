import { describe, expect, it } from 'vitest';
import { getWeeklyThresholdMinutes } from '../../src/modules/contracts/contractTerms.js';

const organisation = { weeklyThresholdHours: null };
const versions = [
  { startDate: '2026-01-01', hoursPerWeek: 20 },
  { startDate: '2027-01-17', hoursPerWeek: 37.5 },
  { startDate: '2027-06-01', hoursPerWeek: 0 },
];

describe('getWeeklyThresholdMinutes', () => {
  it('uses the latest contract version that starts by the end of the week', () => {
    expect(getWeeklyThresholdMinutes(organisation, versions, '2027-01-17')).toBe(2250);
  });

  it("prefers the organisation's threshold", () => {
    expect(getWeeklyThresholdMinutes({ weeklyThresholdHours: 40 }, versions, '2027-01-10')).toBe(2400);
  });

  it('returns null for a contract of 0 hours', () => {
    expect(getWeeklyThresholdMinutes(organisation, versions, '2027-06-06')).toBeNull();
  });

  it('returns null before the first version', () => {
    expect(getWeeklyThresholdMinutes(organisation, versions, '2025-12-28')).toBeNull();
  });
});
