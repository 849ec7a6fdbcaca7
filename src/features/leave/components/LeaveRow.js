import { useNavigation } from '@react-navigation/native';
import { DateTile, ListRow, StatusLabel } from '../../../components';
import { joinDetails } from '../../../lib/textFormats';
import {
  describeHalfDays,
  formatDays,
  formatLeaveDates,
  formatLeaveType,
  LEAVE_STATUS_LABELS,
} from '../lib/leaveFormats';
import { getDisplayedRange } from '../lib/leaveRanges';

const MAX_INLINE_REASON_LENGTH = 60;

function describeRequest(request) {
  const { status, reason, type, canAnswer } = request;
  if (status === 'proposed') return `${canAnswer ? 'You asked' : 'Asked'} for ${formatLeaveDates(request)}`;
  if (status === 'declined' && reason && reason.length <= MAX_INLINE_REASON_LENGTH) return reason;
  return joinDetails(formatLeaveType(type), describeHalfDays(request));
}

/** A request in the list of `leaveYear`. One that lies outside that year says which year it is in. */
export function LeaveRow({ request, leaveYear }) {
  const navigation = useNavigation();
  const range = getDisplayedRange(request);
  const isOtherYear = range.startDate > leaveYear.endDate || range.endDate < leaveYear.startDate;

  return (
    <ListRow
      leading={<DateTile date={range.startDate} showsMonth />}
      title={joinDetails(formatLeaveDates(range, { showsYear: isOtherYear }), formatDays(range.days))}
      subtitle={describeRequest(request)}
      trailing={<StatusLabel {...LEAVE_STATUS_LABELS[request.status]} />}
      onPress={() => navigation.navigate('LeaveRequest', { id: request.id })}
    />
  );
}
