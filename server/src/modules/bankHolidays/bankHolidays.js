import { readFileSync } from 'node:fs';

const { firstYear, lastYear, regions } = JSON.parse(
  readFileSync(new URL('./bankHolidays.json', import.meta.url), 'utf8'),
);

const holidaysByRegion = new Map(
  Object.entries({ ...regions, none: {} }).map(([region, titlesByDate]) => [
    region,
    Object.entries(titlesByDate).map(([date, title]) => ({ date, title })),
  ]),
);

export const BANK_HOLIDAY_YEARS = { firstYear, lastYear };

/** @returns {{ date: string, title: string }[]} The holidays from `fromDate` to `toDate` inclusive. */
export function listBankHolidays(region, fromDate, toDate) {
  return holidaysByRegion.get(region).filter(({ date }) => date >= fromDate && date <= toDate);
}

/** Returns the title of the bank holiday on `date`, or null. */
export const findBankHolidayTitle = (region, date) => regions[region]?.[date] ?? null;
