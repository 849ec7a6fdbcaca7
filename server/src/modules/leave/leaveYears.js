import { addDays, addMonths } from '../../lib/dates.js';

/** Returns the inclusive date range of the leave year that contains `date`. */
export function getLeaveYear({ leaveYearStartMonth }, date) {
  const sameYearStart = `${date.slice(0, 4)}-${String(leaveYearStartMonth).padStart(2, '0')}-01`;
  const startDate = sameYearStart <= date ? sameYearStart : addMonths(sameYearStart, -12);
  return { startDate, endDate: addDays(addMonths(startDate, 12), -1) };
}

/** Lists the leave years that an inclusive date range touches. */
export function listLeaveYears(organisation, { startDate, endDate }) {
  const leaveYears = [getLeaveYear(organisation, startDate)];
  while (leaveYears.at(-1).endDate < endDate) {
    leaveYears.push(getLeaveYear(organisation, addDays(leaveYears.at(-1).endDate, 1)));
  }
  return leaveYears;
}

/** Returns the date of a leave year that is nearest to `date`. */
export function clampToLeaveYear({ startDate, endDate }, date) {
  if (date < startDate) return startDate;
  return date > endDate ? endDate : date;
}

/** `2027`, or `2026/27` for a leave year that does not start in January. */
export function formatLeaveYear({ startDate, endDate }) {
  const startYear = startDate.slice(0, 4);
  return endDate.startsWith(startYear) ? startYear : `${startYear}/${endDate.slice(2, 4)}`;
}
