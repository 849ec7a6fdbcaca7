import Check from 'lucide-react-native/icons/check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { IconTile, ListRow, RowGroup, SectionHeader } from '../../../components';
import { formatDate } from '../../../lib/dateFormats';
import { formatRelativeDateTime } from '../../../lib/relativeDates';
import { formatList } from '../../../lib/textFormats';
import { useToday } from '../../session';
import { formatEntryRange } from '../lib/entryTimes';

const CHANGE_KINDS = {
  added: { label: 'Added', icon: Plus, tone: 'violet' },
  corrected: { label: 'Corrected', icon: Pencil, tone: 'violet' },
  amended: { label: 'Amendment approved', icon: Pencil, tone: 'violet' },
  finished: { label: 'Finish time given', icon: ClockAlert, tone: 'warning' },
  approved: { label: 'Approved', icon: Check, tone: 'success' },
  voided: { label: 'Removed', icon: Trash, tone: 'danger' },
};

const formatBreaks = ({ breaks }) =>
  breaks.length > 0 ? `break ${formatList(breaks.map(formatEntryRange)).toLowerCase()}` : 'no break';

/** The date and breaks appear only when they differ from those of `otherTimes`. */
function formatTimes(times, otherTimes) {
  const isDateChanged = otherTimes && otherTimes.date !== times.date;
  const areBreaksChanged = !otherTimes || formatBreaks(otherTimes) !== formatBreaks(times);
  return [
    isDateChanged && formatDate(times.date),
    formatEntryRange(times).toLowerCase(),
    areBreaksChanged && formatBreaks(times),
  ]
    .filter(Boolean)
    .join(', ');
}

function describeChange({ authorName, date, time, previousTimes, newTimes, reason }, today) {
  const lines = [
    `${authorName} · ${formatRelativeDateTime({ date, time }, today)}`,
    previousTimes && `Was ${formatTimes(previousTimes, newTimes)}`,
    newTimes && `Set to ${formatTimes(newTimes, previousTimes)}`,
    reason && `“${reason}”`,
  ];
  return lines.filter(Boolean).join('\n');
}

export function EntryHistory({ history }) {
  const today = useToday();
  return (
    <>
      <SectionHeader title="History" />
      <RowGroup>
        {history.map((change) => {
          const { label, icon, tone } = CHANGE_KINDS[change.kind];
          return (
            <ListRow
              key={change.id}
              title={label}
              subtitle={describeChange(change, today)}
              leading={<IconTile icon={icon} tone={tone} />}
            />
          );
        })}
      </RowGroup>
    </>
  );
}
