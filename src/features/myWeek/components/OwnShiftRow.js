import Check from 'lucide-react-native/icons/check';
import { DateTile, ListRow, StatusLabel } from '../../../components';
import { formatTimeRange } from '../../../lib/dateFormats';
import { formatHoursMinutes } from '../../../lib/numberFormats';
import { joinDetails } from '../../../lib/textFormats';
import { describeColleagues, describePreviousTimes } from '../lib/shiftTexts';

const isRecentlyChanged = (shift, today) => shift.previousTimes !== null && shift.date >= today;

function getStatus(shift, { date: today, instantMs }) {
  if (shift.workedMinutes !== null) return { label: 'Done', tone: 'success', icon: Check };
  if (shift.isAway) return { label: 'Away', tone: 'neutral' };
  if (Date.parse(shift.start) <= instantMs && instantMs < Date.parse(shift.end))
    return { label: 'Now', tone: 'brand' };
  if (shift.date === today) return { label: 'Today', tone: 'brand' };
  return isRecentlyChanged(shift, today) ? { label: 'Changed', tone: 'info' } : null;
}

function describeShift(shift, today, usualBranchId) {
  const branchText = shift.branchId !== usualBranchId && shift.branchName;
  if (shift.workedMinutes !== null) return `${formatHoursMinutes(shift.workedMinutes)} worked`;
  if (isRecentlyChanged(shift, today)) return joinDetails(branchText, describePreviousTimes(shift));
  if (branchText) return branchText;
  return shift.colleagues?.length > 0
    ? describeColleagues(shift.colleagues)
    : joinDetails(shift.label, shift.branchName);
}

/** A shift outside `usualBranchId` always names its branch. */
export function OwnShiftRow({ shift, currentTime, usualBranchId, onPress }) {
  const status = getStatus(shift, currentTime);
  return (
    <ListRow
      title={formatTimeRange(shift)}
      subtitle={describeShift(shift, currentTime.date, usualBranchId)}
      leading={<DateTile date={shift.date} />}
      trailing={status && <StatusLabel {...status} />}
      onPress={onPress}
    />
  );
}
