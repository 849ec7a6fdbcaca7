import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import { Banner, SectionHeader } from '../../../components';
import { formatTimeRange } from '../../../lib/dateFormats';
import { formatHoursMinutes } from '../../../lib/numberFormats';
import { hasOverlap } from '../lib/entryFlags';
import { EntryFlags } from './EntryFlags';
import { EntryHistory } from './EntryHistory';
import { EntryMarks } from './EntryMarks';
import { EntryTimeline } from './EntryTimeline';
import { SummaryCard, SummaryFigure } from './SummaryCard';

function getStatusProps({ isVoided, needsReview, status }) {
  if (isVoided) return { label: 'Removed', tone: 'danger' };
  if (needsReview) return { label: 'Flagged', tone: 'warning' };
  if (status === 'approved') return { label: 'Approved', tone: 'success', icon: Check };
  return status === 'open' ? { label: 'On shift', tone: 'success' } : { label: 'Recorded', tone: 'info' };
}

function getFigureProps(entry) {
  const { status, startTime, workedMinutes, isVoided } = entry;
  if (status === 'open') return { value: startTime, label: 'start, no clock-out yet' };
  const isCounted = !isVoided && !hasOverlap(entry);
  return { value: formatHoursMinutes(workedMinutes), label: isCounted ? 'worked' : 'counted for pay' };
}

export function EntryDetail({ entry }) {
  const navigation = useNavigation();
  const { shift, pendingAmendmentId } = entry;

  return (
    <>
      <SummaryCard record={entry} date={entry.date} statusProps={getStatusProps(entry)}>
        <SummaryFigure {...getFigureProps(entry)}>
          <EntryMarks entry={entry} />
        </SummaryFigure>
      </SummaryCard>
      {pendingAmendmentId && (
        <Banner
          tone="violet"
          icon={Pencil}
          message="An amendment is waiting for a decision."
          actionLabel="View"
          onActionPress={() => navigation.navigate('Amendment', { id: pendingAmendmentId })}
        />
      )}
      {entry.isLocked && (
        <Banner
          tone="neutral"
          icon={Lock}
          title="Payroll is locked."
          message="This entry can't be changed."
        />
      )}
      {entry.flagged && !entry.isVoided && <EntryFlags entry={entry} />}
      {!entry.isVoided && (
        <>
          <SectionHeader
            title="Times"
            detail={shift ? `Shift ${formatTimeRange(shift)}` : 'Not on the rota'}
          />
          <EntryTimeline entry={entry} shift={shift} />
        </>
      )}
      {entry.history.length > 0 && <EntryHistory history={entry.history} />}
    </>
  );
}
