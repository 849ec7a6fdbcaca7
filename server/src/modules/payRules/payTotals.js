// Sums of `PricedEntry` rows, in integer minutes and pence.
import { groupBy, sumBy } from '../../lib/collections.js';

// Converts minutes × percent × pence an hour to pence.
const PAY_DIVISOR = 60 * 100;

/** Converts a number with two decimal places, such as pounds, to an exact integer. */
export const toHundredths = (decimal) => Math.round(decimal * 100);

export const getOvertimeMinutes = (entry) => entry.dailyOvertimeMinutes + entry.weeklyOvertimeMinutes;

const isLateEntry = (entry) => entry.payDate !== entry.date;

function calculatePayPence(entries, ratePence) {
  const percentMinutes = sumBy(
    entries,
    (entry) => entry.workedMinutes * 100 + getOvertimeMinutes(entry) * (entry.overtimePercent - 100),
  );
  return Math.floor((percentMinutes * ratePence + PAY_DIVISOR / 2) / PAY_DIVISOR);
}

/**
 * Groups one member's entries into a line for each rate, and a line for each late entry.
 * Pay is rounded half up once a line, and is null when the rate is missing.
 */
export function listPayLines(entries) {
  const groups = groupBy(entries, (entry) => (isLateEntry(entry) ? entry : entry.ratePence));

  return [...groups.values()].map((lineEntries) => {
    const [firstEntry] = lineEntries;
    const { ratePence } = firstEntry;
    return {
      ratePence,
      lateEntryDate: isLateEntry(firstEntry) ? firstEntry.date : null,
      workedMinutes: sumBy(lineEntries, (entry) => entry.workedMinutes),
      overtimeMinutes: sumBy(lineEntries, getOvertimeMinutes),
      overtimeMultiplier: firstEntry.overtimePercent / 100,
      bankHolidayMinutes: sumBy(lineEntries, (entry) => (entry.isBankHoliday ? entry.workedMinutes : 0)),
      payPence: ratePence === null ? null : calculatePayPence(lineEntries, ratePence),
    };
  });
}

/** `payPence` leaves out `unpricedMinutes`, and is null when those are the only minutes. */
export function sumPayLines(lines) {
  const workedMinutes = sumBy(lines, (line) => line.workedMinutes);
  const unpricedMinutes = sumBy(lines, (line) => (line.ratePence === null ? line.workedMinutes : 0));
  const isUnpriced = unpricedMinutes > 0 && unpricedMinutes === workedMinutes;
  return {
    workedMinutes,
    overtimeMinutes: sumBy(lines, (line) => line.overtimeMinutes),
    bankHolidayMinutes: sumBy(lines, (line) => line.bankHolidayMinutes),
    unpricedMinutes,
    payPence: isUnpriced ? null : sumBy(lines, (line) => line.payPence ?? 0),
  };
}

/** Totals the entries of any number of members. */
export function sumEntries(entries) {
  const entriesByMember = groupBy(entries, (entry) => entry.membershipId);
  return sumPayLines([...entriesByMember.values()].flatMap(listPayLines));
}
