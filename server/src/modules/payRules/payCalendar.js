import { addDays, getWeekStart, listDates } from '../../lib/dates.js';
import { listBankHolidays } from '../bankHolidays/bankHolidays.js';

/**
 * Describes each date of the whole weeks from `fromDate` to `toDate`, so that code that loops over entries
 * needs no date arithmetic. The dates of one week share one `week` object.
 *
 * @returns {{ weeks: object[], days: Map<string, { week: { startDate: string, endDate: string }, isBankHoliday: boolean }> }}
 */
export function buildPayCalendar(organisation, fromDate, toDate) {
  const dates = listDates(getWeekStart(fromDate), addDays(getWeekStart(toDate), 6));
  const holidays = listBankHolidays(organisation.holidayRegion, dates[0], dates.at(-1));
  const weeks = Array.from({ length: dates.length / 7 }, (_, weekIndex) => ({
    startDate: dates[weekIndex * 7],
    endDate: dates[weekIndex * 7 + 6],
  }));
  const describeDay = (date, dateIndex) => ({
    week: weeks[Math.floor(dateIndex / 7)],
    isBankHoliday: holidays.some((holiday) => holiday.date === date),
  });
  return { weeks, days: new Map(dates.map((date, dateIndex) => [date, describeDay(date, dateIndex)])) };
}
