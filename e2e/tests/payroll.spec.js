import { readFile } from 'node:fs/promises';
import { createLeaveRequest } from '../../server/test/factories/absences.js';
import { createExpense } from '../../server/test/factories/expenses.js';
import { createDailyEntries } from '../../server/test/factories/payroll.js';
import { createContract, createMember } from '../../server/test/factories/teams.js';
import { createTimeEntry } from '../../server/test/factories/timeEntries.js';
import { parseCsv } from '../../server/test/support/parseCsv.js';
import { expect, test } from '../support/fixtures.js';
import { getText, pressButton } from '../support/interactions.js';

test(
  'exports the CSV after a flag is resolved and the period is locked',
  { tag: '@payroll' },
  async ({ team, openDevice }) => {
    await createContract(team, team.staff, { hourlyRate: 12.75, hoursPerWeek: 20 });
    await createDailyEntries(team, ['2026-12-07', '2026-12-08'], { endTime: '16:20' });
    await createTimeEntry(team, { date: '2026-12-09', endTime: '16:20', flags: ['locationDenied'] });
    await createLeaveRequest(team, { startDate: '2026-12-14', endDate: '2026-12-15' });
    await createExpense(team, { status: 'approved', date: '2026-12-08', amount: 18.4 });
    const leaver = await createMember(team, { name: 'Staff Ł', status: 'removed' });
    await createTimeEntry(team, { membershipId: leaver.id, date: '2026-12-28' });
    const page = await openDevice(team.owner, '/payroll');

    await expect(getText(page, 'Nothing to pay in this period')).toBeVisible();
    await pressButton(page, 'Previous pay period');
    await pressButton(page, /^Flagged entry/);
    await pressButton(page, /^Approve/);
    await pressButton(page, 'Back');
    await expect(getText(page, 'Rate missing')).toBeVisible();
    await expect(getText(page, 'No hourly rate')).toBeVisible();
    await expect(getText(page, 'Flagged entry')).toBeHidden();
    await pressButton(page, 'Lock');
    await pressButton(page, 'Lock period');
    await expect(getText(page, 'Locked by Olivia Grant')).toBeVisible();
    await pressButton(page, 'Export');
    const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, /^Spreadsheet/)]);

    const csv = await readFile(await download.path(), 'utf8');
    expect(download.suggestedFilename()).toBe('Payroll-2026-12-01-to-2026-12-31.csv');
    expect(csv).toMatch(/^\uFEFF"Payroll number"/);
    expect(parseCsv(csv)).toMatchObject([
      {
        Name: 'Staff Ł',
        'Of which bank holiday hours': '8',
        'Pay for hours (GBP)': 'Missing',
        Note: 'Leaver',
      },
      {
        Name: 'Tom Hale',
        'Regular hours': '20',
        'Overtime hours': '2',
        'Total minutes': '1320',
        'Pay for hours (GBP)': '280.5',
        'Annual leave days': '2',
        'Expenses (GBP)': '18.4',
      },
    ]);
  },
);
