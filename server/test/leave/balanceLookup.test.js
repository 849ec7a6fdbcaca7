import { beforeEach, expect, it } from 'vitest';
import { loadBalances } from '../../src/modules/leave/balanceLookup.js';
import { getLeaveYear } from '../../src/modules/leave/leaveYears.js';
import { cancelPendingLeave } from '../../src/modules/leave/removal.js';
import { createLeaveRequest } from '../factories/absences.js';
import { createContract, createTeam } from '../factories/teams.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server);
});

async function getRemainingDays(date = '2027-01-12') {
  const leaveYear = getLeaveYear(team.organisation, date);
  const [balance] = await loadBalances(server.context, [{ membershipId: team.staff.id, leaveYear }]);
  return balance.remainingDays;
}

it('returns null for a member with no contract', async () => {
  expect(await getRemainingDays()).toBeNull();
});

it('subtracts only approved and pending annual leave', async () => {
  await createContract(team, team.staff);
  await createLeaveRequest(team, { startDate: '2027-02-01', endDate: '2027-02-02' });
  await createLeaveRequest(team, { startDate: '2027-02-03', halfEnd: true, status: 'pending' });
  await createLeaveRequest(team, { startDate: '2027-02-04', status: 'declined' });
  await createLeaveRequest(team, { startDate: '2027-02-05', type: 'unpaid' });

  expect(await getRemainingDays()).toBe(22.5);
});

it('takes the allowance from the latest contract version that starts by the end of the year', async () => {
  await createContract(team, team.staff);
  await createContract(team, team.staff, { startDate: '2027-12-31', annualLeaveDays: 28 });

  expect([await getRemainingDays('2026-12-31'), await getRemainingDays('2027-01-01')]).toEqual([25, 28]);
});

it('releases pending days and keeps approved days when pending leave is cancelled', async () => {
  await createContract(team, team.staff);
  await createLeaveRequest(team);
  await createLeaveRequest(team, { startDate: '2027-02-01', status: 'pending' });

  await cancelPendingLeave(server.context, team.staff);

  expect(await getRemainingDays()).toBe(24);
});
