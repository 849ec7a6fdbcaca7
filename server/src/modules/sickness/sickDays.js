import { listDates } from '../../lib/dates.js';
import { isWorkingDate } from '../absences/workingPattern.js';

/**
 * Lists the contract's working days from `fromDate` to `toDate` that fall in one member's `episodes`.
 * An episode with no `endDate` runs to `toDate`.
 */
export function listSickDates(episodes, contractVersions, fromDate, toDate, holidayRegion) {
  return episodes
    .flatMap(({ startDate, endDate }) =>
      listDates(startDate > fromDate ? startDate : fromDate, endDate && endDate < toDate ? endDate : toDate),
    )
    .filter((date) => isWorkingDate(contractVersions, holidayRegion, date))
    .sort();
}
