import { beforeEach, describe, expect, it } from 'vitest';
import { recountUndecidedLeave } from '../../src/modules/leave/leaveStorage.js';
import { createLeaveRequest } from '../factories/absences.js';
import { createContract, createTeam } from '../factories/teams.js';
import { setUpServer } from '../support/setUpServer.js';
import { bookLeave, getBalance } from './leaveClient.js';

const server = await setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server, { organisation: { leaveYearStartMonth: 4 } });
});

function updateOrganisation(overrides) {
  const { name, timezone, holidayRegion, leaveYearStartMonth, currency } = {
    ...team.organisation,
    ...overrides,
  };
  return team.owner.client.put('/organisations/current', {
    name,
    timezone,
    holidayRegion,
    leaveYearStartMonth,
    currency,
  });
}

describe('GET /members/:id/leave-balance', () => {
  it('charges each date to its own leave year', async () => {
    await createContract(team, team.staff);

    const request = await bookLeave(team, { startDate: '2027-03-25', endDate: '2027-04-06' });

    const balances = [await getBalance(team.staff), await getBalance(team.staff, '2027-04-01')];
    expect([request.days, ...balances.map(({ approvedDays }) => approvedDays)]).toEqual([7, 3, 4]);
  });

  it('leaves exactly 13.8 of 16.8 days after a week off a Tuesday to Thursday contract', async () => {
    await createContract(team, team.staff, { workingWeekdays: [2, 3, 4], annualLeaveDays: 16.8 });

    await bookLeave(team, { startDate: '2027-06-07', endDate: '2027-06-13' });

    expect(await getBalance(team.staff, '2027-06-07')).toMatchObject({
      approvedDays: 3,
      remainingDays: 13.8,
    });
  });

  it('counts leave but sets no allowance without a contract', async () => {
    await createLeaveRequest(team);

    expect(await getBalance(team.staff)).toMatchObject({
      allowanceDays: null,
      approvedDays: 1,
      remainingDays: null,
    });
  });

  it('recounts only undecided leave after a contract change', async () => {
    await createLeaveRequest(team, { startDate: '2027-02-01', endDate: '2027-02-07' });
    await createLeaveRequest(team, { startDate: '2027-02-08', endDate: '2027-02-14', status: 'pending' });
    await createContract(team, team.staff, { workingWeekdays: [6, 7] });

    await recountUndecidedLeave(server.context, team.organisation, [team.staff.id]);

    expect(await getBalance(team.staff)).toMatchObject({ approvedDays: 5, pendingDays: 2 });
  });

  it('recounts undecided leave after a change of bank holiday region', async () => {
    await createLeaveRequest(team, { startDate: '2027-03-22', endDate: '2027-03-26', status: 'pending' });

    await updateOrganisation({ holidayRegion: 'none' });

    expect((await getBalance(team.staff)).pendingDays).toBe(5);
  });
});

describe('POST /members/:id/leave-adjustments', () => {
  const postAdjustment = (overrides, member = team.staff) =>
    team.manager.client.post(`/members/${member.id}/leave-adjustments`, {
      date: '2027-01-12',
      days: 2,
      reason: 'Carry-over',
      ...overrides,
    });

  it('applies typed values to one leave year only', async () => {
    await createContract(team, team.staff, { annualLeaveDays: 11.2 });
    await postAdjustment({ days: '2,5' });

    const response = await postAdjustment({ days: ' −0.1 ' });

    expect([response.body.remainingDays, (await getBalance(team.staff, '2027-04-01')).remainingDays]).toEqual(
      [13.6, 11.2],
    );
  });

  it('stays in the current leave year when the start month changes', async () => {
    await createContract(team, team.staff);
    await postAdjustment({ date: '2026-04-01', days: 3 });

    await updateOrganisation({ leaveYearStartMonth: 1 });

    expect(await getBalance(team.staff)).toMatchObject({
      leaveYear: { startDate: '2027-01-01' },
      allowanceDays: 28,
    });
  });

  it('suggests the part-year figure for a starter until it is applied', async () => {
    await createContract(team, team.staff, { startDate: '2026-10-01' });
    const { body } = await team.manager.client.get(`/members/${team.staff.id}/leave-balance`);

    const response = await postAdjustment({ days: body.suggestedAdjustment.days });

    expect(response.body).toMatchObject({ allowanceDays: 12.5, suggestedAdjustment: null });
  });

  it('does not suggest a second part-year deduction after a contract change', async () => {
    await createContract(team, team.staff, { startDate: '2026-10-01' });
    await postAdjustment({ days: -12.5, reason: 'Part year' });
    await createContract(team, team.staff, { startDate: '2027-01-01', annualLeaveDays: 28 });

    const response = await team.manager.client.get(`/members/${team.staff.id}/leave-balance`);

    expect(response.body.suggestedAdjustment).toBeNull();
  });

  it('returns 409 without a contract', async () => {
    expect((await postAdjustment()).body.code).toBe('contract_missing');
  });

  it("returns 403 for a manager's own allowance", async () => {
    expect((await postAdjustment({}, team.manager)).status).toBe(403);
  });
});

describe('GET /leave-balances', () => {
  it('lists each active member by name with their own balance', async () => {
    await createContract(team, team.staff);
    await createContract(team, team.manager, { annualLeaveDays: 22.4 });
    await createLeaveRequest(team);

    const response = await team.manager.client.get('/leave-balances');

    expect(response.body.balances).toMatchObject([
      { memberName: 'Maya Patel', remainingDays: 22.4 },
      { memberName: 'Olivia Grant', remainingDays: null },
      { memberName: 'Tom Hale', remainingDays: 24 },
    ]);
  });
});
