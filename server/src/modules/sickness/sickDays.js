import { listDates } from '../../lib/dates.js';
import { isWorkingWeekday } from '../absences/workingPattern.js';

/**
 * Lists the contract's working days from `fromDate` to `toDate` that fall in one member's `episodes`.
 * An episode with no `endDate` runs to `toDate`.
 */
export function listSickDates(episodes, contractVersions, fromDate, toDate) {
  return episodes
    .flatMap(({ startDate, endDate }) =>
      listDates(startDate > fromDate ? startDate : fromDate, endDate && endDate < toDate ? endDate : toDate),
    )
    .filter((date) => isWorkingWeekday(contractVersions, date))
    .sort();
}
