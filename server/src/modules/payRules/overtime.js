const countExcessMinutes = (minutes, usedMinutes, thresholdMinutes) =>
  thresholdMinutes === null ? 0 : Math.min(minutes, Math.max(0, usedMinutes + minutes - thresholdMinutes));

/**
 * Splits one member's overtime for one week over the entries that cross a threshold. Minutes over the daily
 * threshold do not count towards the weekly one.
 *
 * @param {{ date: string, workedMinutes: number }[]} entries From all branches, in time order.
 * @param {{ dailyMinutes: number | null, weeklyMinutes: number | null }} thresholds
 * @param {object[]} [lockedEntries] The week's other entries, whose stored regular minutes are counted first.
 * @returns {{ dailyOvertimeMinutes: number, weeklyOvertimeMinutes: number }[]} In the order of `entries`.
 */
export function allocateOvertime(entries, thresholds, lockedEntries = []) {
  const usedMinutesByDate = new Map();
  let usedWeekMinutes = 0;

  function addUsedMinutes({ date, workedMinutes }, { dailyOvertimeMinutes, weeklyOvertimeMinutes }) {
    usedMinutesByDate.set(date, (usedMinutesByDate.get(date) ?? 0) + workedMinutes - dailyOvertimeMinutes);
    usedWeekMinutes += workedMinutes - dailyOvertimeMinutes - weeklyOvertimeMinutes;
  }

  for (const entry of lockedEntries) addUsedMinutes(entry, entry);

  return entries.map((entry) => {
    const usedDayMinutes = usedMinutesByDate.get(entry.date) ?? 0;
    const dailyOvertimeMinutes = countExcessMinutes(
      entry.workedMinutes,
      usedDayMinutes,
      thresholds.dailyMinutes,
    );
    const remainingMinutes = entry.workedMinutes - dailyOvertimeMinutes;
    const weeklyOvertimeMinutes = countExcessMinutes(
      remainingMinutes,
      usedWeekMinutes,
      thresholds.weeklyMinutes,
    );
    const overtime = { dailyOvertimeMinutes, weeklyOvertimeMinutes };
    addUsedMinutes(entry, overtime);
    return overtime;
  });
}
