import { eq } from 'drizzle-orm';
import { publishedShifts, rotaWeeks, shifts } from '../../src/db/schema/rota.js';
import { getWeekStart } from '../../src/lib/dates.js';
import { ensureRotaWeek } from '../../src/modules/rota/rotaWeekLookup.js';
import { resolveShiftInstants } from '../../src/modules/shifts/shiftTimes.js';
import { insertRow } from './rows.js';

/** The request body of a shift for `team.staff` on Wednesday 13 January 2027, 09:00 to 17:00. */
export function buildShiftBody(team, overrides) {
  return {
    branchId: team.branch.id,
    membershipId: team.staff.id,
    date: '2027-01-13',
    startTime: '09:00',
    endTime: '17:00',
    breakMin: 0,
    label: '',
    note: '',
    ...overrides,
  };
}

/** Inserts a shift into the working copy only. */
export async function createDraftShift(team, overrides) {
  const { id: orgId, timezone } = team.organisation;
  const values = buildShiftBody(team, overrides);
  const rotaWeek = await ensureRotaWeek(
    team.server.context,
    { id: values.branchId, orgId },
    getWeekStart(values.date),
  );
  return insertRow(team.server, shifts, {
    ...values,
    ...resolveShiftInstants(values, timezone),
    orgId,
    rotaWeekId: rotaWeek.id,
  });
}

/** Inserts a shift into both copies. */
export async function createPublishedShift(team, overrides) {
  const { server } = team;
  const shift = await createDraftShift(team, overrides);
  await insertRow(server, publishedShifts, shift);
  await server.db
    .update(rotaWeeks)
    .set({ status: 'published', publishedAt: server.context.getCurrentTime() })
    .where(eq(rotaWeeks.id, shift.rotaWeekId));
  return shift;
}
