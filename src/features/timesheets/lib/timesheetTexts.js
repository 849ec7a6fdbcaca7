import { formatDateWithYear } from '../../../lib/dateFormats';
import { formatCount, formatHoursMinutes } from '../../../lib/numberFormats';
import { joinDetails } from '../../../lib/textFormats';

/** Such as `['1 open entry', '2 flags']`. */
export function listUnresolvedTexts({ openEntry, flaggedEntry, amendment, missingEntry }) {
  return [
    openEntry > 0 && formatCount(openEntry, 'open entry', 'open entries'),
    flaggedEntry > 0 && formatCount(flaggedEntry, 'flag'),
    amendment > 0 && formatCount(amendment, 'amendment'),
    missingEntry > 0 && `${formatCount(missingEntry, 'shift')} with no entry`,
  ].filter(Boolean);
}

/** `1:00 daily and 4:00 weekly overtime`, or null when there is none. No-break spaces keep each figure with its words. */
function describeOvertimeKinds({ dailyOvertimeMinutes, weeklyOvertimeMinutes }) {
  const parts = [
    dailyOvertimeMinutes > 0 && `${formatHoursMinutes(dailyOvertimeMinutes)}\u00A0daily`,
    weeklyOvertimeMinutes > 0 && `${formatHoursMinutes(weeklyOvertimeMinutes)}\u00A0weekly`,
  ].filter(Boolean);
  return parts.length > 0 ? `${parts.join(' and ')}\u00A0overtime` : null;
}

/** `2:00 of breaks` in the entries that this period pays, or null when there are none. */
export function describeBreaks(entries) {
  const breakMinutes = entries
    .filter((entry) => entry.workedMinutes > 0 && !entry.isPaidLater)
    .reduce((sum, entry) => sum + entry.breakMinutes, 0);
  return breakMinutes > 0 ? `${formatHoursMinutes(breakMinutes)} of breaks` : null;
}

export function describeEntryPay(entry, period) {
  if (entry.isPaidLater) return 'Goes in a later pay period';
  return joinDetails(
    entry.date < period.startDate && formatDateWithYear(entry.date),
    describeOvertimeKinds(entry),
  );
}
