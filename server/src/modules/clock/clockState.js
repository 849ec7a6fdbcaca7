import { toLocalDate } from '../../lib/timeZones.js';
import { listBranches } from '../branches/branchLookup.js';
import { describeShift } from '../shifts/shiftResponses.js';
import { listNearbyShifts } from '../timeEntries/memberShiftLookup.js';
import { addMatchWindows } from '../timeEntries/shiftMatching.js';
import { listNearbyEntries } from '../timeEntries/timeEntryLookup.js';
import { describeEntry } from '../timeEntries/timeEntryResponses.js';

// A phone that stays offline for this long still knows the branch of each shift.
const SHIFT_DAY_COUNT = 14;

export async function getClockState(context, actor) {
  const currentTime = context.getCurrentTime();
  const today = toLocalDate(currentTime, actor.organisation.timezone);
  const entries = await listNearbyEntries(context, actor.membershipId, currentTime);
  const shifts = await listNearbyShifts(context, actor.membershipId, today, SHIFT_DAY_COUNT);
  const branchIds = new Set([...entries, ...shifts].map(({ branchId }) => branchId));

  return {
    entries: entries.map((entry) => describeEntry(actor, entry)),
    shifts: addMatchWindows(shifts).map((shift) => ({
      ...describeShift(shift),
      branchId: shift.branchId,
      matchFrom: shift.matchFrom,
    })),
    branches: (await listBranches(context, actor.orgId)).filter(({ id }) => branchIds.has(id)),
  };
}
