import { desc, eq } from 'drizzle-orm';
import { shifts } from '../../db/schema/rota.js';
import { groupBy } from '../../lib/collections.js';
import { formatTimeRange } from '../../lib/formatting.js';
import { getEditableBranch } from '../rota/rotaWeekLookup.js';

const SAMPLE_SIZE = 500;
const MAX_TIME_COUNT = 6;

/** Returns the most recent shift for each key, the most frequent key first. */
function listByFrequency(recentShifts, getKey) {
  return [...groupBy(recentShifts, getKey).values()]
    .sort((first, second) => second.length - first.length)
    .map(([shift]) => shift);
}

export async function getShiftSuggestions(context, actor, branchId) {
  await getEditableBranch(context, actor, branchId);
  const recentShifts = await context.db
    .select({
      startTime: shifts.startTime,
      endTime: shifts.endTime,
      breakMin: shifts.breakMin,
      label: shifts.label,
    })
    .from(shifts)
    .where(eq(shifts.branchId, branchId))
    .orderBy(desc(shifts.date), shifts.startTime)
    .limit(SAMPLE_SIZE);

  return {
    times: listByFrequency(recentShifts, formatTimeRange)
      .slice(0, MAX_TIME_COUNT)
      .map(({ label, ...times }) => times),
    labels: listByFrequency(recentShifts, (shift) => shift.label)
      .map((shift) => shift.label)
      .filter(Boolean),
  };
}
