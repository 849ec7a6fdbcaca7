import { beforeEach, describe, expect, it } from 'vitest';
import { createLeaveRequest } from '../factories/absences.js';
import { createDailyEntries, putPayRules } from '../factories/payroll.js';
import { createContract, createMember, createTeam } from '../factories/teams.js';
import { createTimeEntry } from '../factories/timeEntries.js';
import { parseCsv } from '../support/parseCsv.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server, { branch: { name: 'Café, "North"' } });
});

const fetchExport = async (path, query) => (await team.owner.client.get(`${path}/export`, query)).text;

async function createWorkingMember(name, entryValues) {
  const member = await createMember(team, { name });
  await createTimeEntry(team, { membershipId: member.id, ...entryValues });
  return member;
}

describe('payroll CSV', () => {
  it('has a byte order mark, CRLF line ends, quoted fields and no formula', async () => {
    await createWorkingMember('Staff Ł');
    await createWorkingMember('=1+1');

    const csv = await fetchExport('/payroll');

    expect(csv).toMatch(/^\uFEFF(?:[^\r\n]+\r\n){3}$/);
    expect(csv).toContain('"Staff Ł"');
    expect(csv).toContain('"Café, ""North"""');
    expect(csv).toContain(`"'=1+1"`);
  });

  it('gives decimal hours beside exact minutes', async () => {
    await createContract(team, team.staff, { hourlyRate: 12.75 });
    await createTimeEntry(team, { endTime: '16:20' });

    expect(parseCsv(await fetchExport('/payroll'))).toMatchObject([
      {
        'Total hours': '7.33',
        'Total minutes': '440',
        'Hourly rate (GBP)': '12.75',
        'Pay for hours (GBP)': '93.5',
      },
    ]);
  });

  it('gives the multiplier that priced the overtime', async () => {
    await createContract(team, team.staff, { hourlyRate: 10, hoursPerWeek: 6 });
    await putPayRules(team, { overtimeMultiplier: 1.5 });
    await createTimeEntry(team);

    expect(parseCsv(await fetchExport('/payroll'))).toMatchObject([
      { 'Overtime hours': '2', 'Overtime multiplier': '1.5', 'Pay for hours (GBP)': '90' },
    ]);
  });

  it('writes a missing rate and its pay as text', async () => {
    await createTimeEntry(team);

    expect(parseCsv(await fetchExport('/payroll'))).toMatchObject([
      { 'Hourly rate (GBP)': 'Missing', 'Pay for hours (GBP)': 'Missing' },
    ]);
  });

  it("writes leave on only the first of a member's rows", async () => {
    await createContract(team, team.staff, { hourlyRate: 13, startDate: '2027-01-05' });
    await createDailyEntries(team, ['2027-01-04', '2027-01-05']);
    await createLeaveRequest(team);

    expect(parseCsv(await fetchExport('/payroll'))).toMatchObject([
      { 'Annual leave days': '1' },
      { 'Annual leave days': '' },
    ]);
  });

  it('has a row with the rate for a member who was on leave all period', async () => {
    await createContract(team, team.staff, { hourlyRate: 13 });
    await createLeaveRequest(team);

    expect(parseCsv(await fetchExport('/payroll'))).toMatchObject([
      { 'Total minutes': '0', 'Hourly rate (GBP)': '13', 'Annual leave days': '1' },
    ]);
  });
});

it('exports a timesheet row for each entry, keeping a multi-line note in one field', async () => {
  await createTimeEntry(team, { breakMin: 30, flagReason: '=SUM(A1)\n"Late", sorry' });

  expect(parseCsv(await fetchExport(`/timesheets/${team.staff.id}`))).toMatchObject([
    {
      Date: '2027-01-11',
      In: '09:00',
      Out: '17:00',
      'Worked hours': '7.5',
      Note: `'=SUM(A1)\n"Late", sorry`,
    },
  ]);
});

it('escapes names and notes in every printed export', async () => {
  const member = await createWorkingMember('<b>Ann & Co</b>', { flagReason: '<b>note</b>' });
  const query = { format: 'html', fromDate: '2027-01-01', toDate: '2027-01-31' };

  for (const path of ['/payroll', `/timesheets/${member.id}`, '/reports/hours']) {
    const html = await fetchExport(path, query);

    expect(html).toContain('&#60;b&#62;Ann &#38; Co');
    expect(html).not.toContain('<b>');
  }
});
