import { formatDateRange } from '../../../lib/dateFormats';
import { addDays } from '../../../lib/dates';

/** `11 – 17 Jan` */
export const formatWeekRange = (weekStart, weekCount = 1) =>
  formatDateRange(weekStart, addDays(weekStart, weekCount * 7 - 1));
