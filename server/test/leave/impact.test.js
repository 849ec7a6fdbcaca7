import { beforeEach, describe, expect, it } from 'vitest';
import { listLeaveActions } from '../../src/modules/leave/leaveActions.js';
import { createLeaveRequest, createSicknessEpisode } from '../factories/absences.js';
import { createCoverRule } from '../factories/cover.js';
import { createDraftShift, createPublishedShift } from '../factories/shifts.js';
import { createBranch, createContract, createMember, createTeam } from '../factories/teams.js';
import { getActor } from '../support/actors.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server);
  await createContract(team, team.staff);
});

const createPendingWeek = (overrides) =>
  createLeaveRequest(team, {
    startDate: '2027-02-15',
    endDate: '2027-02-19',
    status: 'pending',
    ...overrides,
  });

describe('GET /leave/:id', () => {
  async function getImpact(member = team.manager) {
    const request = await createPendingWeek();
    return (await member.client.get(`/leave/${request.id}`)).body.impact;
  }

  it('lists the balance, the shifts that will open and the new shortfalls', async () => {
    await createCoverRule(team, { weekdays: [2] });
    const shift = await createPublishedShift(team, { date: '2027-02-16', label: 'Pharmacist' });

    expect(await getImpact()).toMatchObject({
      balanceEffect: { message: 'Leaves 20 days.' },
      openedShifts: [{ id: shift.id, branchName: 'High Street' }],
      shortfalls: [{ date: '2027-02-16' }],
    });
  });

  it('lists the absences of colleagues who share a branch', async () => {
    const otherBranchMember = await createMember(team, { branchIds: [(await createBranch(team)).id] });
    await createLeaveRequest(team, { membershipId: otherBranchMember.id, startDate: '2027-02-15' });
    await createSicknessEpisode(team, {
      membershipId: team.manager.id,
      startDate: '2027-02-08',
      endDate: null,
    });

    expect((await getImpact(team.owner)).colleagueAbsences).toMatchObject([
      { name: 'Maya Patel', kind: 'sickness', endDate: null },
    ]);
  });

  it('omits draft shifts for an approver without rota.edit', async () => {
    await createDraftShift(team, { date: '2027-02-16' });

    const impact = await getImpact(await createMember(team, { permissions: ['leave.approve'] }));

    expect(impact.openedShifts).toEqual([]);
  });

  it('omits the impact for the requester', async () => {
    expect(await getImpact(team.staff)).toBeNull();
  });
});

describe('listLeaveActions', () => {
  const listActions = async (member) =>
    listLeaveActions(server.context, await getActor(server, member), [team.branch.id]);

  it('summarises a pending request', async () => {
    await createPendingWeek();

    expect(await listActions(team.manager)).toMatchObject([
      {
        title: 'Tom Hale',
        detail: 'Annual leave · 15 – 19 Feb',
        days: 5,
        summary: 'Leaves 20 days. Nobody else is off that week.',
      },
    ]);
  });

  it("names the colleagues who are off or have asked, and omits the approver's own request", async () => {
    await createPendingWeek();
    await createPendingWeek({ membershipId: team.manager.id });
    await createLeaveRequest(team, { membershipId: team.owner.id, startDate: '2027-02-19' });

    expect(await listActions(team.manager)).toMatchObject([
      { summary: 'Leaves 20 days. Olivia is also off. Maya has also asked.' },
    ]);
  });

  it('returns nothing without leave.approve', async () => {
    await createPendingWeek({ membershipId: team.manager.id });

    expect(await listActions(team.staff)).toEqual([]);
  });
});

describe('GET /absences', () => {
  it('lists each date of the month with its bank holiday and absences', async () => {
    await createLeaveRequest(team, { startDate: '2027-04-30', endDate: '2027-05-03', halfEnd: true });
    await createLeaveRequest(team, {
      membershipId: team.owner.id,
      startDate: '2027-05-03',
      status: 'pending',
    });

    const { body: days } = await team.manager.client.get('/absences', { date: '2027-05-20' });

    expect(days).toHaveLength(31);
    expect(days[2]).toMatchObject({
      bankHoliday: expect.any(String),
      absences: [
        { name: 'Olivia Grant', kind: 'pending', part: 'day' },
        { name: 'Tom Hale', kind: 'leave', part: 'morning' },
      ],
    });
  });
});
