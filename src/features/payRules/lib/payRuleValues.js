import { getWeekStart } from '../../../lib/dates';

/** The form's `payPeriod.frequency` is this, or a count of weeks. */
export const MONTHLY = 'monthly';

export function buildFormValues(
  { weeklyThresholdHours, dailyThresholdHours, overtimeMultiplier, payPeriod },
  today,
) {
  const { weekCount = MONTHLY, startDay = 1, anchorDate = getWeekStart(today) } = payPeriod;
  return {
    weeklyThresholdHours: String(weeklyThresholdHours ?? ''),
    dailyThresholdHours: String(dailyThresholdHours ?? ''),
    overtimeMultiplier: String(overtimeMultiplier),
    payPeriod: { frequency: weekCount, startDay, anchorDate },
  };
}

export function toPayPeriodRule({ frequency, startDay, anchorDate }) {
  return frequency === MONTHLY
    ? { type: 'monthly', startDay }
    : { type: 'weekly', weekCount: frequency, anchorDate };
}
