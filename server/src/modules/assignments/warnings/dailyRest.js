import { formatHours } from '../../../lib/formatting.js';
import { countMinutesBetween } from '../../../lib/timeZones.js';

/** Shifts that start on the same date form one working day, so a split shift gives no warning. */
export function checkDailyRest({ shift, otherShifts, limits, name }) {
  const restMinutes = Math.min(
    ...otherShifts
      .filter(({ date }) => date !== shift.date)
      .map(({ start, end }) =>
        Math.max(0, countMinutesBetween(end, shift.start), countMinutesBetween(shift.end, start)),
      ),
  );
  if (restMinutes >= limits.minDailyRestMinutes) return null;
  return {
    code: 'daily_rest',
    message: `Leaves ${name} ${formatHours(restMinutes)} of rest between working days. The minimum${limits.qualifier} is ${formatHours(limits.minDailyRestMinutes)}.`,
  };
}
