import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { leaveRequests } from '../../src/db/schema/leave.js';
import { createLeaveRequest } from '../factories/absences.js';
import { buildContractBody } from '../factories/members.js';
import { createContract, createMember, createTeam } from '../factories/teams.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
let team;
let contract;

beforeEach(async () => {
  team = await createTeam(server);
  contract = await createContract(team, team.staff, { startDate: '2026-01-01', hourlyRate: 12.75 });
});

const postContract = (caller, overrides, member = team.staff) =>
  caller.client.post(`/members/${member.id}/contracts`, buildContractBody(overrides));

async function getHistory(caller) {
  const response = await caller.client.get(`/members/${team.staff.id}/contracts`);
  return response.body;
}

describe('contract versions', () => {
  it('lists versions latest first with their status', async () => {
    await postContract(team.manager, { startDate: '2027-01-13' });
    await postContract(team.manager, { startDate: '2027-01-12' });

    expect((await getHistory(team.manager)).versions).toMatchObject([
      { startDate: '2027-01-13', status: 'future' },
      { startDate: '2027-01-12', status: 'current' },
      { startDate: '2026-01-01', status: 'past' },
    ]);
  });

  it('parses typed numbers', async () => {
    const response = await postContract(team.manager, {
      hoursPerWeek: ' 37,5 ',
      annualLeaveDays: '16.8',
      hourlyRate: '£13.10',
    });

    expect(response.body.versions[0]).toMatchObject({
      hoursPerWeek: 37.5,
      annualLeaveDays: 16.8,
      hourlyRate: 13.1,
    });
  });

  it('clears the rate when hourlyRate is null', async () => {
    const response = await postContract(team.manager, { hourlyRate: null });

    expect(response.body.versions).toMatchObject([{ hourlyRate: null }, { hourlyRate: 12.75 }]);
  });

  it('returns 409 for a second version with the same start date', async () => {
    const response = await postContract(team.manager, { startDate: contract.startDate });

    expect(response).toMatchObject({ status: 409, body: { code: 'contract_start_date_taken' } });
  });

  it('recounts a pending leave request with the new working weekdays', async () => {
    const { id } = await createLeaveRequest(team, {
      status: 'pending',
      startDate: '2027-06-07',
      endDate: '2027-06-13',
    });

    await postContract(team.manager, { workingWeekdays: [6, 7] });

    expect(await server.db.select().from(leaveRequests).where(eq(leaveRequests.id, id))).toMatchObject([
      { days: 2 },
    ]);
  });

  it('deletes a version', async () => {
    const response = await team.manager.client.delete(`/contracts/${contract.id}`);

    expect(response.body.versions).toEqual([]);
  });
});

describe('own contract', () => {
  it('includes the rate, read-only', async () => {
    expect(await getHistory(team.staff)).toMatchObject({
      versions: [{ hourlyRate: 12.75 }],
      canEdit: false,
      canEditRate: false,
    });
  });

  it.each([
    [403, 'manager'],
    [201, 'owner'],
  ])('returns %i for an edit by the %s', async (expectedStatus, role) => {
    const response = await postContract(team[role], {}, team[role]);

    expect(response.status).toBe(expectedStatus);
  });
});

describe('an editor without reports.view', () => {
  let editor;

  beforeEach(async () => {
    editor = await createMember(team, { permissions: ['staff.view', 'rota.edit'] });
  });

  it('receives no rate', async () => {
    const response = await postContract(editor);

    expect(response.body).toMatchObject({ canEdit: true, canEditRate: false });
    expect(response.text).not.toContain('hourlyRate');
  });

  it('carries forward the rate in effect on the new start date', async () => {
    await createContract(team, team.staff, { startDate: '2027-04-01', hourlyRate: 14 });

    await postContract(editor, { startDate: '2027-02-01' });

    expect((await getHistory(team.owner)).versions.map(({ hourlyRate }) => hourlyRate)).toEqual([
      14, 12.75, 12.75,
    ]);
  });

  it('keeps the rate of an edited version', async () => {
    await editor.client.put(
      `/contracts/${contract.id}`,
      buildContractBody({ startDate: contract.startDate }),
    );

    expect((await getHistory(team.owner)).versions).toMatchObject([{ hoursPerWeek: 30, hourlyRate: 12.75 }]);
  });

  it('cannot send a rate', async () => {
    expect((await postContract(editor, { hourlyRate: 12.75 })).status).toBe(403);
  });

  it('cannot backdate or delete a pay rise', async () => {
    const { id } = await createContract(team, team.staff, { startDate: '2027-04-01', hourlyRate: 14 });

    const updateResponse = await editor.client.put(
      `/contracts/${id}`,
      buildContractBody({ startDate: '2026-06-01' }),
    );
    const deleteResponse = await editor.client.delete(`/contracts/${id}`);

    expect([updateResponse.status, deleteResponse.status]).toEqual([403, 403]);
    expect((await getHistory(team.owner)).versions[0].startDate).toBe('2027-04-01');
  });
});
