import { useNavigation } from '@react-navigation/native';
import UserCheck from 'lucide-react-native/icons/user-check';
import { Banner, DateTile, EmptyState, ListRow, RowGroup, StatusLabel } from '../../../components';
import { formatTimeRange } from '../../../lib/dateFormats';
import { getFirstName, joinDetails } from '../../../lib/textFormats';

const STATUS_LABELS = {
  needed: { label: 'Needs cover', tone: 'danger' },
  covered: { label: 'Covered', tone: 'success' },
  ended: { label: 'Ended', tone: 'neutral' },
};

function ProgressBanner({ search }) {
  const navigation = useNavigation();
  const { status, assigneeName, candidates, hasStarted, pendingClaim } = search;
  const awayTitle = assigneeName && `${getFirstName(assigneeName)} is away.`;

  if (status === 'ended') return <Banner message="This shift is over, so it no longer needs cover." />;
  if (hasStarted) {
    return (
      <Banner
        title={awayTitle}
        message="Cover is needed now, so it's too late to offer this. Ring round, then assign whoever can come in."
      />
    );
  }
  if (pendingClaim) {
    return (
      <Banner
        tone="warning"
        title={`${getFirstName(pendingClaim.memberName)} has claimed it.`}
        message="A manager needs to approve."
        actionLabel="Review"
        onActionPress={() => navigation.navigate('Swap', { id: pendingClaim.swapId })}
      />
    );
  }
  if (candidates.some((candidate) => candidate.isOffered)) {
    return <Banner title="Offer sent." message="The first to claim it gets it, and we'll tell you who." />;
  }
  return (
    <Banner
      title={awayTitle}
      message="Assigning or offering publishes this shift, and none of your other changes."
    />
  );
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
        <ProgressBanner search={search} />
      )}
    </>
  );
}
