import { addMonths } from '../../src/lib/dates.js';
import { toInstant } from '../../src/lib/timeZones.js';
import { lockPeriod } from '../../src/modules/payroll/lockService.js';
import { findPayPeriod } from '../../src/modules/payRules/payPeriods.js';

/** Locks the month before last, on the morning after it ended. Last month is left ready to check and export. */
export async function seedPayroll(tx, demo) {
  const { payPeriod, timezone } = demo.organisation;
  const { startDate, endDate } = findPayPeriod(payPeriod, [], addMonths(demo.today, -2));
  const getCurrentTime = () => toInstant(addMonths(startDate, 1), '10:15', timezone);
  await lockPeriod({ ...tx, getCurrentTime }, demo.members.grace.actor, { startDate, endDate });
}
