import { getWeekday } from '../../lib/dates.js';
import { findBankHolidayTitle } from '../bankHolidays/bankHolidays.js';
import { findContractOn } from '../contracts/contractTerms.js';

const DEFAULT_WORKING_PATTERN = { workingWeekdays: [1, 2, 3, 4, 5], worksBankHolidays: false };

/** The first version also covers earlier dates, so that backdated absence uses the member's own weekdays. */
export function getWorkingPattern(contractVersions, date) {
  return findContractOn(contractVersions, date) ?? contractVersions[0] ?? DEFAULT_WORKING_PATTERN;
}

/** Whether `date` counts as a day of leave or sickness for a member with `contractVersions`. */
export function isWorkingDate(contractVersions, holidayRegion, date) {
  const { workingWeekdays, worksBankHolidays } = getWorkingPattern(contractVersions, date);
  return (
    workingWeekdays.includes(getWeekday(date)) &&
    (worksBankHolidays || !findBankHolidayTitle(holidayRegion, date))
  );
}
