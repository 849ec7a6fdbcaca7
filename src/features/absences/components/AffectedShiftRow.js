import { DateTile, ListRow } from '../../../components';
import { formatTimeRange } from '../../../lib/dateFormats';
import { joinDetails } from '../../../lib/textFormats';

export function AffectedShiftRow({ shift, action }) {
  return (
    <ListRow
      leading={<DateTile date={shift.date} />}
      title={formatTimeRange(shift)}
      subtitle={joinDetails(shift.label, shift.branchName)}
      action={action}
    />
  );
}
