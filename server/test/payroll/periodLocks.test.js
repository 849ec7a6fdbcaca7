import { beforeEach, expect, it } from 'vitest';
import { isDateLocked, requireUnlockedDates } from '../../src/modules/payroll/periodLocks.js';
import { createPeriodLock } from '../factories/payroll.js';
import { createTeam } from '../factories/teams.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server);
  await createPeriodLock(team);
});

it.each([
  ['2026-11-30', false],
  ['2026-12-01', true],
  ['2026-12-31', true],
  ['2027-01-01', false],
])('reports the lock state of %s as %s', async (date, expectedIsLocked) => {
  expect(await isDateLocked(server.context, team.organisation.id, date)).toBe(expectedIsLocked);
});

it("ignores another organisation's lock", async () => {
  const otherTeam = await createTeam(server);

  expect(await isDateLocked(server.context, otherTeam.organisation.id, '2026-12-10')).toBe(false);
});

it('rejects a date range that encloses a locked period', async () => {
  const result = requireUnlockedDates(server.context, team.organisation.id, '2026-11-20', '2027-01-05');

  await expect(result).rejects.toMatchObject({ status: 409, code: 'period_locked' });
});
