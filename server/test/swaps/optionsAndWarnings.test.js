import { beforeEach, describe, expect, it } from 'vitest';
import { createSicknessEpisode } from '../factories/absences.js';
import { createCoverRule, createUnavailablePeriod } from '../factories/cover.js';
import { createPublishedShift } from '../factories/shifts.js';
import { createExchangeShifts } from '../factories/swaps.js';
import { createContract, createMember, createTeam } from '../factories/teams.js';
import { listMemberNotifications } from '../support/inbox.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server);
});

const getWarnings = async (member, swap) => (await member.client.get(`/swaps/${swap.id}`)).body.warnings;

describe('GET /shifts/:id/swap-options', () => {
  const getOptions = async (shift) => (await team.staff.client.get(`/shifts/${shift.id}/swap-options`)).body;

  it("lists colleagues' shifts and open shifts", async () => {
    const { fromShift, toShift, colleague } = await createExchangeShifts(team);
    const openShift = await createPublishedShift(team, { membershipId: null, date: '2027-01-16' });

    expect((await getOptions(fromShift)).exchanges).toMatchObject([
      { toShift: { id: toShift.id }, toMember: { id: colleague.id } },
      { toShift: { id: openShift.id }, toMember: null },
    ]);
  });

  it('omits a shift that overlaps another shift of the requester', async () => {
    const { fromShift } = await createExchangeShifts(team);
    await createPublishedShift(team, { date: '2027-01-14' });

    expect((await getOptions(fromShift)).exchanges).toEqual([]);
  });

  it('omits a colleague who is absent during the offered shift', async () => {
    const { fromShift, colleague } = await createExchangeShifts(team);
    await createSicknessEpisode(team, { membershipId: colleague.id });

    expect(await getOptions(fromShift)).toMatchObject({
      exchanges: [],
      giveAways: [{ toMember: { id: team.manager.id } }, { toMember: { id: team.owner.id } }],
    });
  });

  it('omits a colleague who is unavailable during the offered shift', async () => {
    const { fromShift, colleague } = await createExchangeShifts(team);
    await createUnavailablePeriod(team, { membershipId: colleague.id });

    expect((await getOptions(fromShift)).exchanges).toEqual([]);
  });

  it('sorts a colleague without the role last', async () => {
    const colleague = await createMember(team, { roleLabels: ['Counter'] });
    const shift = await createPublishedShift(team, { label: 'Pharmacist' });

    expect((await getOptions(shift)).giveAways.at(-1)).toMatchObject({
      toMember: { id: colleague.id },
      isRoleMismatch: true,
    });
  });
});

describe('personal warnings', () => {
  let colleague;
  let terms;

  beforeEach(async () => {
    colleague = await createMember(team, { dateOfBirth: '2010-06-01' });
    await createContract(team, colleague, { hoursPerWeek: 4 });
    await createUnavailablePeriod(team, { membershipId: colleague.id });
    terms = {
      fromShiftId: (await createPublishedShift(team, { endTime: '14:00' })).id,
      toMembershipId: colleague.id,
    };
  });

  it("hides the colleague's warnings from the requester", async () => {
    const { body: preview } = await team.staff.client.post('/swaps/preview', terms);
    const { body: swap } = await team.staff.client.post('/swaps', terms);

    expect([...preview.warnings, ...swap.warnings]).toEqual([]);
  });

  it('shows the colleague their own warnings in the second person', async () => {
    const { body: swap } = await team.staff.client.post('/swaps', terms);

    expect(await getWarnings(colleague, swap)).toEqual([
      "Falls when you can't work: Wed 13 Jan, all day.",
      'A shift over 4.5 h needs a 30 min break for under-18s.',
      'Takes you to 5 h this week, 1 h over contract.',
    ]);
  });

  it("shows a manager the participants' warnings", async () => {
    const { body: swap } = await team.staff.client.post('/swaps', terms);

    expect(await getWarnings(team.manager, swap)).toContain(
      'Takes Amara to 5 h this week, 1 h over contract.',
    );
  });
});

describe('a swap that creates a shortfall', () => {
  const expectedWarning = 'No pharmacist 09:00 – 17:00 on Wed 13 Jan.';
  let colleague;
  let swap;

  beforeEach(async () => {
    await createCoverRule(team);
    colleague = await createMember(team, { roleLabels: ['Counter'] });
    const shift = await createPublishedShift(team, { label: 'Pharmacist' });
    ({ body: swap } = await team.staff.client.post('/swaps', {
      fromShiftId: shift.id,
      toMembershipId: colleague.id,
    }));
  });

  it('warns both participants', async () => {
    expect(await getWarnings(team.staff, swap)).toContain(expectedWarning);
    expect(await getWarnings(colleague, swap)).toContain(expectedWarning);
  });

  it('notifies the manager on completion', async () => {
    await colleague.client.post(`/swaps/${swap.id}/accept`);

    expect(await listMemberNotifications(server, team.manager)).toMatchObject([
      { title: 'A swap has left a gap in cover', body: expect.stringContaining(expectedWarning) },
    ]);
  });
});
