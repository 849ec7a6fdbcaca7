import { useNavigation } from '@react-navigation/native';
import { ListRow, MemberAvatar, StatusLabel } from '../../../components';
import { formatDate, formatTimeRange } from '../../../lib/dateFormats';
import { formatDuration } from '../../../lib/numberFormats';
import { joinDetails } from '../../../lib/textFormats';

export const ATTENDANCE_STATUS_PROPS = {
  working: { label: 'On shift', tone: 'success' },
  onBreak: { label: 'On a break', tone: 'info' },
  late: { label: 'Late', tone: 'danger' },
  due: { label: 'Due', tone: 'violet' },
  missed: { label: 'No clock-in', tone: 'warning' },
  finished: { label: 'Finished', tone: 'neutral' },
};

function describeTime({ status, shift, sinceDate, sinceTime }, today) {
  if (status === 'finished') return `Left at ${sinceTime}`;
  if (status !== 'working' && status !== 'onBreak') return formatTimeRange(shift);
  return sinceDate === today ? `Since ${sinceTime}` : `Since ${formatDate(sinceDate)}, ${sinceTime}`;
}

export function AttendanceRow({ attendance, today, branchName }) {
  const navigation = useNavigation();
  const { name, status, lateMinutes, entryId, shift } = attendance;
  const { label, tone } = ATTENDANCE_STATUS_PROPS[status];
  const latenessText = lateMinutes > 0 && `${formatDuration(lateMinutes)} late`;
  const openRecord = () =>
    entryId
      ? navigation.navigate('TimeEntry', { id: entryId })
      : navigation.navigate('Shift', { id: shift.id });

  return (
    <ListRow
      leading={<MemberAvatar name={name} />}
      title={name}
      subtitle={joinDetails(describeTime(attendance, today), status !== 'late' && latenessText, branchName)}
      trailing={<StatusLabel label={status === 'late' ? latenessText : label} tone={tone} />}
      onPress={entryId || shift ? openRecord : undefined}
    />
  );
}
