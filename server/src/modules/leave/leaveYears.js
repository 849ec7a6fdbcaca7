import { addDays, addMonths } from '../../lib/dates.js';

/** Returns the inclusive date range of the leave year that contains `date`. */
export function getLeaveYear({ leaveYearStartMonth }, date) {
  const anniversary = `${date.slice(0, 4)}-${String(leaveYearStartMonth).padStart(2, '0')}-01`;
  const startDate = anniversary <= date ? anniversary : addMonths(anniversary, -12);
  return { startDate, endDate: addDays(addMonths(startDate, 12), -1) };
}
