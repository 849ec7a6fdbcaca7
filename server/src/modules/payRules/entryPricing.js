import { groupBy } from '../../lib/collections.js';
import { findContractOn, getWeeklyThresholdMinutes } from '../contracts/contractTerms.js';
import { allocateOvertime } from './overtime.js';
import { toHundredths } from './payTotals.js';

/**
 * @typedef {object} PricedEntry The unit that timesheets, payroll, reports and statistics add up.
 * @property {string} [id]
 * @property {string} membershipId
 * @property {string} branchId
 * @property {string} date
 * @property {string} payDate Selects the pay period. It is after `date` for an entry that arrived after a lock.
 * @property {number} workedMinutes
 * @property {number} dailyOvertimeMinutes
 * @property {number} weeklyOvertimeMinutes
 * @property {number | null} ratePence
 * @property {number} overtimePercent The overtime multiplier times 100.
 * @property {boolean} isBankHoliday
 */

export function getRatePence(contractVersions, date) {
  const hourlyRate = findContractOn(contractVersions, date)?.hourlyRate ?? null;
  return hourlyRate === null ? null : toHundredths(hourlyRate);
}

/**
 * Adds the overtime and the rate to one member's `entries`: whole weeks from all branches, in time order.
 *
 * @returns {PricedEntry[]}
 */
export function priceEntries(entries, { organisation, calendar, contractVersions, lockedEntries = [] }) {
  const getWeek = (entry) => calendar.days.get(entry.date)?.week;
  const lockedEntriesByWeek = groupBy(lockedEntries, getWeek);
  const dailyMinutes = organisation.dailyThresholdHours
    ? Math.round(organisation.dailyThresholdHours * 60)
    : null;
  const overtimePercent = toHundredths(organisation.overtimeMultiplier);
  const pricedEntries = [];

  for (const [week, weekEntries] of groupBy(entries, getWeek)) {
    const weeklyMinutes = getWeeklyThresholdMinutes(organisation, contractVersions, week.endDate);
    const overtimes = allocateOvertime(
      weekEntries,
      { dailyMinutes, weeklyMinutes },
      lockedEntriesByWeek.get(week),
    );

    weekEntries.forEach(({ id, membershipId, branchId, date, payDate = date, workedMinutes }, index) => {
      pricedEntries.push({
        id,
        membershipId,
        branchId,
        date,
        payDate,
        workedMinutes,
        dailyOvertimeMinutes: overtimes[index].dailyOvertimeMinutes,
        weeklyOvertimeMinutes: overtimes[index].weeklyOvertimeMinutes,
        ratePence: getRatePence(contractVersions, date),
        overtimePercent,
        isBankHoliday: calendar.days.get(date).isBankHoliday,
      });
    });
  }
  return pricedEntries;
}
