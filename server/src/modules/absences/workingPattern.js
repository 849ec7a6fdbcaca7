import { getWeekday } from '../../lib/dates.js';
import { findContractOn } from '../contracts/contractTerms.js';

const DEFAULT_WORKING_PATTERN = { workingWeekdays: [1, 2, 3, 4, 5], worksBankHolidays: false };

/** The first version also covers earlier dates, so that backdated absence uses the member's own weekdays. */
export function getWorkingPattern(contractVersions, date) {
  return findContractOn(contractVersions, date) ?? contractVersions[0] ?? DEFAULT_WORKING_PATTERN;
}

export function isWorkingWeekday(contractVersions, date) {
  return getWorkingPattern(contractVersions, date).workingWeekdays.includes(getWeekday(date));
}
