import { useNavigation } from '@react-navigation/native';
import { Banner, DateTile, ListRow, RowGroup, SectionHeader, StatusLabel } from '../../../components';
import { formatTimeRange } from '../../../lib/dateFormats';
import { usePendingAmendmentsQuery } from '../hooks/timeQueries';

/** A timesheet section with the member's undecided requests. Renders nothing when there are none. */
export function PendingAmendments({ membershipId, fromDate, toDate }) {
  const navigation = useNavigation();
  const {
    data: amendments = [],
    isLoadingError,
    refetch,
  } = usePendingAmendmentsQuery({ membershipId, fromDate, toDate });

  if (isLoadingError)
    return (
      <Banner
        tone="warning"
        message="We couldn't check for amendments."
        actionLabel="Retry"
        onActionPress={() => refetch()}
      />
    );
  if (amendments.length === 0) return null;
  return (
    <>
      <SectionHeader title="Amendments" />
      <RowGroup>
        {amendments.map(({ id, proposedTimes, previousTimes }) => (
          <ListRow
            key={id}
            leading={<DateTile date={proposedTimes.date} />}
            title={formatTimeRange(proposedTimes)}
            titleAccessory={<StatusLabel label="Pending" tone="warning" />}
            subtitle={previousTimes ? `Recorded as ${formatTimeRange(previousTimes)}` : 'Missing entry'}
            onPress={() => navigation.navigate('Amendment', { id })}
          />
        ))}
      </RowGroup>
    </>
  );
}
