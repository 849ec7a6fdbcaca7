import { formatTimezone, listSupportedTimezones, matchDeviceTimezone } from './supportedTimezones.js';

// Money is calculated in hundredths, so each currency must have two decimal places.
export const CURRENCIES = ['GBP', 'EUR', 'USD', 'AUD', 'CAD', 'NZD', 'CHF', 'INR', 'PLN', 'SEK', 'ZAR'];

const HOLIDAY_REGION_OPTIONS = [
  { value: 'england-and-wales', label: 'England and Wales' },
  { value: 'scotland', label: 'Scotland' },
  { value: 'northern-ireland', label: 'Northern Ireland' },
  { value: 'ireland', label: 'Ireland' },
  { value: 'none', label: 'None' },
];

const currencyNames = new Intl.DisplayNames('en-GB', { type: 'currency' });

export async function getOrganisationOptions(context, deviceTimezone) {
  const timezones = await listSupportedTimezones(context);
  return {
    defaultTimezone: matchDeviceTimezone(timezones, deviceTimezone),
    timezones: timezones
      .map(({ name }) => ({ value: name, label: formatTimezone(name) }))
      .sort((first, second) => first.label.localeCompare(second.label)),
    holidayRegions: HOLIDAY_REGION_OPTIONS,
    currencies: CURRENCIES.map((value) => ({ value, label: currencyNames.of(value) })),
  };
}
