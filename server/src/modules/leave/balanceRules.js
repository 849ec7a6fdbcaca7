import { countDaysBetween } from '../../lib/dates.js';
import { clipCharges, sumCharges, sumDays, toHundredths } from './leaveDays.js';

const HALF_DAY_HUNDREDTHS = 50;

/** `contractDays` is null for a member with no contract, and so are the figures derived from it. */
export function calculateBalance({ contractDays, adjustmentDays, approvedDays, pendingDays }) {
  const allowanceDays = contractDays === null ? null : sumDays([contractDays, adjustmentDays]);
  const remainingDays = allowanceDays === null ? null : sumDays([allowanceDays, -approvedDays, -pendingDays]);
  return { contractDays, allowanceDays, approvedDays, pendingDays, remainingDays };
}

/** Returns what would remain in the year of `balance` if `addedCharges` replaced `removedCharges`. */
export function projectBalance({ leaveYear, remainingDays }, addedCharges, removedCharges) {
  if (remainingDays === null) return { leaveYear, remainingDays };
  const sumYearCharges = (charges) => sumCharges(clipCharges(charges, leaveYear));
  return {
    leaveYear,
    remainingDays: sumDays([remainingDays, sumYearCharges(removedCharges), -sumYearCharges(addedCharges)]),
  };
}

/**
 * Prorates `contractDays` by calendar days for a member who starts during `leaveYear`, rounding up to a half
 * day. Returns null when that would not reduce the allowance.
 */
export function suggestPartYearAdjustment(leaveYear, contractDays, startDate) {
  const countDaysToYearEnd = (date) => countDaysBetween(date, leaveYear.endDate) + 1;
  const halfDayCount = Math.ceil(
    (toHundredths(contractDays) * countDaysToYearEnd(startDate)) /
      (HALF_DAY_HUNDREDTHS * countDaysToYearEnd(leaveYear.startDate)),
  );
  const allowanceDays = halfDayCount / 2;
  if (allowanceDays >= contractDays) return null;
  return { startDate, allowanceDays, days: sumDays([allowanceDays, -contractDays]), reason: 'Part year' };
}
