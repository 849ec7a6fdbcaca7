import { addDays } from '../../lib/dates.js';
import { findPayPeriod } from '../payRules/payPeriods.js';

/**
 * Returns a date in the pay period that repays an expense approved `today`. That is `expenseDate` only while
 * its payroll is still to be run: a locked period has been paid, and so has any before the previous one.
 */
export function getPayDate(expenseDate, { periodRule, locks, today }) {
  const currentPeriod = findPayPeriod(periodRule, locks, today);
  const previousPeriod = findPayPeriod(periodRule, locks, addDays(currentPeriod.startDate, -1));
  const firstUnpaidPeriod = previousPeriod.lock ? currentPeriod : previousPeriod;
  return expenseDate >= firstUnpaidPeriod.startDate ? expenseDate : today;
}
