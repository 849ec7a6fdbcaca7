import UserCheck from 'lucide-react-native/icons/user-check';
import { Banner, DateTile, EmptyState, ListRow, RowGroup, StatusLabel } from '../../../components';
import { formatTimeRange } from '../../../lib/dateFormats';
import { getFirstName, joinDetails } from '../../../lib/textFormats';

const STATUS_LABELS = {
  needed: { label: 'Needs cover', tone: 'danger' },
  covered: { label: 'Covered', tone: 'success' },
  ended: { label: 'Ended', tone: 'neutral' },
};

function describeProgress({ status, assigneeName, candidates }) {
  if (status === 'ended') return { message: 'This shift is over, so it no longer needs cover.' };
  if (candidates.some((candidate) => candidate.isOffered)) {
    return { title: 'Offer sent.', message: "The first to claim it gets it, and we'll tell you who." };
  }
  return {
    title: assigneeName && `${getFirstName(assigneeName)} is away.`,
    message: 'Assigning or offering publishes this shift, and none of your other changes.',
  };
}

export function CoverSummary({ search }) {
  const { shift, branchName, status } = search;
  return (
    <>
      <RowGroup>
        <ListRow
          leading={<DateTile date={shift.date} />}
          title={formatTimeRange(shift)}
          subtitle={joinDetails(shift.label, branchName)}
          trailing={<StatusLabel {...STATUS_LABELS[status]} />}
        />
      </RowGroup>
      {status === 'covered' ? (
        <EmptyState
          icon={UserCheck}
          tone="success"
          title="That's covered"
          message={`${search.assigneeName} is working this shift.`}
        />
      ) : (
        <Banner {...describeProgress(search)} />
      )}
    </>
  );
}
