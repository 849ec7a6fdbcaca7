import { beforeEach, expect, it } from 'vitest';
import { createPeriodLock, putPayRules } from '../factories/payroll.js';
import { createTeam } from '../factories/teams.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server);
});

it('stores typed numbers, and blank text as no threshold', async () => {
  await putPayRules(team, {
    weeklyThresholdHours: ' 37,5 ',
    dailyThresholdHours: ' ',
    overtimeMultiplier: '1.5',
  });

  const response = await team.owner.client.get('/pay-rules');

  expect(response.body).toMatchObject({
    weeklyThresholdHours: 37.5,
    dailyThresholdHours: null,
    overtimeMultiplier: 1.5,
  });
});

it('returns a field error for each value out of range', async () => {
  const response = await putPayRules(team, {
    dailyThresholdHours: '25',
    overtimeMultiplier: '0.5',
    payPeriod: { type: 'weekly', weekCount: 3, anchorDate: '2027-01-04' },
  });

  expect(response.body.fieldErrors).toEqual({
    dailyThresholdHours: 'Enter a number from 0 to 24.',
    overtimeMultiplier: 'Enter a number from 1 to 10.',
    'payPeriod.weekCount': 'Choose 1, 2 or 4 weeks.',
  });
});

it('previews a shortened period after a locked one', async () => {
  const { lockId } = await createPeriodLock(team);

  const response = await team.owner.client.post('/pay-rules/preview', {
    payPeriod: { type: 'monthly', startDay: 26 },
  });

  expect(response.body).toEqual([
    { startDate: '2026-12-01', endDate: '2026-12-31', hasEnded: true, lockId },
    { startDate: '2027-01-01', endDate: '2027-01-25', hasEnded: false, lockId: null },
    { startDate: '2027-01-26', endDate: '2027-02-25', hasEnded: false, lockId: null },
  ]);
});
