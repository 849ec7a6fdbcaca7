import { getQueryStatus, QueryFallback, Screen, TopBar } from '../../components';
import { useFailedEntries } from '../../features/clock';
import { EntryForm, toTypedTimes, useEntryDefaultsQuery } from '../../features/timeEntries';

/** The form starts from the planned times of `shiftId`, or from the refused taps of `failedEntryId`. */
export function NewTimeEntryScreen({ navigation, route }) {
  const { membershipId, shiftId, failedEntryId } = route.params ?? {};
  const defaultsQuery = useEntryDefaultsQuery({ membershipId, shiftId });
  const failedEntry = useFailedEntries().find(({ entryId }) => entryId === failedEntryId);

  if (getQueryStatus(defaultsQuery) !== 'ready') {
    return (
      <Screen topBar={<TopBar title="Missing hours" />}>
        <QueryFallback query={defaultsQuery} />
      </Screen>
    );
  }

  function closeForm() {
    failedEntry?.discardTaps();
    navigation.goBack();
  }

  const defaults = defaultsQuery.data;
  // The member may have left the branch of the refused taps.
  const branch =
    defaults.branches.find(({ id }) => id === failedEntry?.values.branchId) ?? defaults.branches[0];
  return (
    <EntryForm
      isRequest={!defaults.canAdd}
      memberName={defaults.memberName}
      branches={defaults.branches}
      initialValues={{
        membershipId: defaults.membershipId,
        ...(defaults.shiftTimes && toTypedTimes(defaults.shiftTimes)),
        ...failedEntry?.values,
        branchId: branch?.id,
      }}
      onSaved={closeForm}
    />
  );
}
