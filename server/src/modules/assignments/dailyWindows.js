import { addDays } from '../../lib/dates.js';

/** The window of a cover rule or an unavailable period can run overnight. Unlike a shift, it lasts a whole day when its two times are equal. */
export const getWindowEndDate = ({ date, startTime, endTime }) =>
  endTime <= startTime ? addDays(date, 1) : date;
