import { createTimeEntry } from './timeEntries.js';

/** Locks a pay period through the API, and returns it. The default is December 2026. */
export async function createPeriodLock(team, period = { startDate: '2026-12-01', endDate: '2026-12-31' }) {
  const response = await team.owner.client.post('/payroll/locks', period);
  if (!response.ok) throw new Error(`POST /payroll/locks returned ${response.status}: ${response.text}`);
  return response.body;
}

/** Replaces the pay rules with the defaults and `overrides`, and returns the response. */
export function putPayRules(team, overrides) {
  return team.owner.client.put('/pay-rules', {
    weeklyThresholdHours: null,
    dailyThresholdHours: null,
    overtimeMultiplier: 1,
    payPeriod: { type: 'monthly', startDay: 1 },
    ...overrides,
  });
}

/** Inserts the same time entry on each of `dates`. */
export async function createDailyEntries(team, dates, overrides) {
  for (const date of dates) await createTimeEntry(team, { date, ...overrides });
}
