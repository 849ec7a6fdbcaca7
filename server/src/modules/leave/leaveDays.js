import { sumBy } from '../../lib/collections.js';
import { listDates } from '../../lib/dates.js';
import { getAbsentPart } from '../absences/absenceRules.js';
import { isWorkingDate } from '../absences/workingPattern.js';
import { findBankHolidayTitle } from '../bankHolidays/bankHolidays.js';

/**
 * @typedef {object} LeaveRange
 * @property {string} startDate
 * @property {string} endDate Inclusive.
 * @property {boolean} halfStart The first date starts at 12:00.
 * @property {boolean} halfEnd The last date ends at 12:00.
 */

export const toHundredths = (days) => Math.round(days * 100);

/** Adds in integer hundredths, because in floating point 16.8 - 14.5 is 2.3000000000000007. */
export const sumDays = (dayCounts) => sumBy(dayCounts, toHundredths) / 100;

export const sumCharges = (charges) => sumDays(charges.map(({ chargedDays }) => chargedDays));

/** Returns the fraction of `date` that `range` takes, given that it includes the date. */
const getDayFraction = (range, date) => (getAbsentPart(range, date) === 'day' ? 1 : 0.5);

/**
 * Lists every date of `range` with the days that it is charged.
 *
 * @param {LeaveRange} range
 * @returns {{ date: string, chargedDays: number, bankHoliday: string | null }[]}
 */
export function calculateCharges(range, contractVersions, holidayRegion) {
  return listDates(range.startDate, range.endDate).map((date) => ({
    date,
    chargedDays: isWorkingDate(contractVersions, holidayRegion, date) ? getDayFraction(range, date) : 0,
    bankHoliday: findBankHolidayTitle(holidayRegion, date),
  }));
}

/** Returns the part of `charges` that lies in `range`. No date is recounted against the current contract. */
export function clipCharges(charges, range) {
  return charges
    .filter(({ date }) => date >= range.startDate && date <= range.endDate)
    .map(({ date, chargedDays }) => ({
      date,
      chargedDays: Math.min(chargedDays, getDayFraction(range, date)),
    }));
}
