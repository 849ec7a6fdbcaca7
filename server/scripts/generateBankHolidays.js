// Rewrites the bundled bank holidays from the date-holidays package (data licensed CC BY-SA 3.0).
import { writeFile } from 'node:fs/promises';
import Holidays from 'date-holidays';
import { getWeekday } from '../src/lib/dates.js';

const OUTPUT_URL = new URL('../src/modules/bankHolidays/bankHolidays.json', import.meta.url);
const FIRST_YEAR = 2021;
const LAST_YEAR = 2040;

const REGIONS = {
  'england-and-wales': { country: 'GB', state: 'ENG' },
  scotland: { country: 'GB', state: 'SCT', additions: [['2026-06-15', 'World Cup bank holiday']] },
  'northern-ireland': { country: 'GB', state: 'NIR' },
  ireland: { country: 'IE' },
};

function buildTitlesByDate({ country, state, additions = [] }) {
  const calendar = new Holidays({ country, state }, { languages: ['en'], types: ['public'] });
  const years = Array.from({ length: LAST_YEAR - FIRST_YEAR + 1 }, (_, index) => FIRST_YEAR + index);
  const entries = years
    .flatMap((year) => calendar.getHolidays(year))
    .map((holiday) => [holiday.date.slice(0, 10), holiday.name])
    // In the UK a holiday that falls at a weekend is replaced by its substitute day.
    .filter(([date]) => country !== 'GB' || getWeekday(date) <= 5);
  return Object.fromEntries([...entries, ...additions].sort());
}

const regions = Object.fromEntries(
  Object.entries(REGIONS).map(([region, source]) => [region, buildTitlesByDate(source)]),
);
const credit = 'Generated from date-holidays (https://github.com/commenthol/date-holidays), CC BY-SA 3.0.';
await writeFile(
  OUTPUT_URL,
  `${JSON.stringify({ credit, firstYear: FIRST_YEAR, lastYear: LAST_YEAR, regions }, null, 2)}\n`,
);
