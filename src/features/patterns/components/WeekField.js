import { DateField } from '../../../components';
import { formatDateAs, getWeekStart } from '../../../lib/dates';

/** A date that stands for its week, and is shown as that week's Monday. */
export function WeekField(fieldProps) {
  return (
    <DateField formatValue={(date) => formatDateAs(getWeekStart(date), 'ddd D MMM YYYY')} {...fieldProps} />
  );
}
