import { beforeEach, describe, expect, it } from 'vitest';
import { createSicknessEpisode } from '../factories/absences.js';
import { createPeriodLock } from '../factories/payroll.js';
import { createBranch, createMember, createTeam } from '../factories/teams.js';
import { createTimeEntry } from '../factories/timeEntries.js';
import { parseCsv } from '../support/parseCsv.js';
import { setUpServer } from '../support/setUpServer.js';

const QUERY = { date: '2026-12-01', fromDate: '2026-12-01', toDate: '2026-12-31' };

const server = await setUpServer();
let team;
let southMember;

// A member of South, who was sick for two days and also worked one day at North.
beforeEach(async () => {
  team = await createTeam(server, { branch: { name: 'North' } });
  southMember = await createMember(team, { branchIds: [(await createBranch(team, { name: 'South' })).id] });
  await createSicknessEpisode(team, {
    membershipId: southMember.id,
    startDate: '2026-12-08',
    endDate: '2026-12-09',
  });
  await createTimeEntry(team, { membershipId: southMember.id, date: '2026-12-01' });
});

describe.each([
  ['/payroll', 'open'],
  ['/payroll', 'locked'],
  ['/reports/hours', 'open'],
  ['/reports/hours', 'locked'],
])('%s when the period is %s', (path, periodState) => {
  async function fetchFigures(caller) {
    if (periodState === 'locked') await createPeriodLock(team);
    const { body, text } = await caller.client.get(path, QUERY);
    const csvResponse = await caller.client.get(`${path}/export`, QUERY);
    const htmlResponse = await caller.client.get(`${path}/export`, { ...QUERY, format: 'html' });
    return {
      body,
      text,
      csvRows: parseCsv(csvResponse.text),
      exportedText: csvResponse.text + htmlResponse.text,
    };
  }

  it("returns sick days to a holder of staff.view at the member's branch", async () => {
    expect(await fetchFigures(team.owner)).toMatchObject({
      body: { totals: { sickDays: 2 }, members: [{ sickDays: 2 }] },
      csvRows: [{ 'Sick days': '2' }],
    });
  });

  it('hides them from a holder of staff.view at another branch', async () => {
    expect(await fetchFigures(team.manager)).toMatchObject({
      body: { totals: { sickDays: 0 }, members: [{ sickDays: null }] },
      csvRows: [{ 'Sick days': '' }],
    });
  });

  it('has no sickness figure, record, row or column without staff.view', async () => {
    await createSicknessEpisode(team, { startDate: '2026-12-08' });

    const { body, text, exportedText } = await fetchFigures(
      await createMember(team, { permissions: ['reports.view', 'org.admin'] }),
    );

    expect(body.members).toMatchObject([{ id: southMember.id }]);
    expect(text).not.toMatch(/"sickDays":\d|sickness/);
    expect(exportedText).not.toContain('Sick days');
  });
});

it('refuses the statistics of a member of another branch', async () => {
  expect((await team.manager.client.get(`/members/${southMember.id}/statistics`)).status).toBe(403);
});
