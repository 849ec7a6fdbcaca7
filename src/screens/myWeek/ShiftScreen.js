import { ListPlaceholder, Placeholder, QueryView, Screen, SectionHeader, TopBar } from '../../components';
import { ShiftColleagues, ShiftSummary, useShiftDetailQuery } from '../../features/myWeek';
import { useProfile } from '../../features/session';
import { ShiftSwapActions } from '../../features/swaps';

function getTitle(shift, ownMembershipId) {
  if (!shift) return 'Shift';
  if (shift.membershipId === ownMembershipId) return 'Your shift';
  return shift.memberName ?? 'Open shift';
}

export function ShiftScreen({ route }) {
  const { membership } = useProfile();
  const shiftQuery = useShiftDetailQuery(route.params.id);

  return (
    <Screen isRefreshable topBar={<TopBar title={getTitle(shiftQuery.data, membership.id)} />}>
      <QueryView
        query={shiftQuery}
        placeholder={
          <>
            <Placeholder height={122} />
            <Placeholder height={106} />
            <ListPlaceholder rowCount={3} />
          </>
        }
      >
        {(shift) => (
          <>
            <ShiftSummary shift={shift} />
            <ShiftSwapActions shift={shift} />
            <SectionHeader title="Who else is on" />
            <ShiftColleagues colleagues={shift.colleagues} isLoading={shiftQuery.isFetching} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
