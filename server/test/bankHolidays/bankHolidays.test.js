import { describe, expect, it } from 'vitest';
import { listBankHolidays } from '../../src/modules/bankHolidays/bankHolidays.js';

const listHolidayDates = (region, year) =>
  listBankHolidays(region, `${year}-01-01`, `${year}-12-31`).map(({ date }) => date.slice(5));

describe('listBankHolidays', () => {
  it('lists substitute days instead of weekend dates for England and Wales', () => {
    expect(listHolidayDates('england-and-wales', 2027)).toEqual([
      '01-01',
      '03-26',
      '03-29',
      '05-03',
      '05-31',
      '08-30',
      '12-27',
      '12-28',
    ]);
  });

  it("includes Scotland's additional holiday in 2026", () => {
    expect(listHolidayDates('scotland', 2026)).toContain('06-15');
  });

  it('returns no dates for the region none', () => {
    expect(listHolidayDates('none', 2027)).toEqual([]);
  });
});
