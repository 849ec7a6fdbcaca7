import { formatDate, formatTimeRange } from '../../../lib/dateFormats';
import { formatList, getFirstName } from '../../../lib/textFormats';

const MAX_NAME_COUNT = 3;

/** `Was 09:00 – 17:00`, with the day when that changed too. */
export function describePreviousTimes({ date, previousTimes }) {
  const dayText = previousTimes.date === date ? '' : `${formatDate(previousTimes.date)}, `;
  return `Was ${dayText}${formatTimeRange(previousTimes)}`;
}

/** `With Tom, Amara and Leah` or `With Tom, Amara and 5 others` */
export function describeColleagues(colleagues) {
  const names = [...new Set(colleagues.map(({ name }) => name))].map(getFirstName);
  if (names.length <= MAX_NAME_COUNT) return `With ${formatList(names)}`;
  const listedNames = names.slice(0, MAX_NAME_COUNT - 1);
  return `With ${formatList([...listedNames, `${names.length - listedNames.length} others`])}`;
}
