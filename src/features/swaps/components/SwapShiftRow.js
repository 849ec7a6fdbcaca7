import { DateTile, ListRow } from '../../../components';
import { formatDate, formatTimeRange } from '../../../lib/dateFormats';
import { formatDateAs } from '../../../lib/dates';
import { joinDetails } from '../../../lib/textFormats';

export function SwapShiftRow({ shift, subtitle = joinDetails(shift.label, shift.branchName), ...rowProps }) {
  return (
    <ListRow
      accessible
      aria-label={`${formatDate(shift.date)}, ${formatTimeRange(shift)}, ${subtitle}`}
      leading={<DateTile showsMonth date={shift.date} />}
      title={`${formatDateAs(shift.date, 'ddd')} ${formatTimeRange(shift)}`}
      subtitle={subtitle}
      {...rowProps}
    />
  );
}
