import { DateTile, ListRow } from '../../../components';
import { formatDate, formatTimeRange } from '../../../lib/dateFormats';
import { joinDetails } from '../../../lib/textFormats';

export function SwapShiftRow({ shift, subtitle = joinDetails(shift.label, shift.branchName), ...rowProps }) {
  return (
    <ListRow
      accessible
      aria-label={`${formatDate(shift.date)}, ${formatTimeRange(shift)}, ${subtitle}`}
      leading={<DateTile date={shift.date} />}
      title={formatTimeRange(shift)}
      subtitle={subtitle}
      {...rowProps}
    />
  );
}
