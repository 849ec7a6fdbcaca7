import { getQueryStatus, QueryFallback, Screen, TopBar } from '../../components';
import { useFailedEntries } from '../../features/clock';
import { EntryForm, toTypedTimes, useEntryQuery } from '../../features/timeEntries';

/** The form starts from the entry's times, with any of its refused taps on this phone added. */
export function EditTimeEntryScreen({ navigation, route }) {
  const entryQuery = useEntryQuery(route.params.id);
  const failedEntry = useFailedEntries().find(({ entryId }) => entryId === route.params.id);

  if (getQueryStatus(entryQuery) !== 'ready') {
    return (
      <Screen topBar={<TopBar title="Time entry" />}>
        <QueryFallback query={entryQuery} />
      </Screen>
    );
  }

  function closeForm() {
    failedEntry?.discardTaps();
    navigation.goBack();
  }

  const entry = entryQuery.data;
  const typedTimes = toTypedTimes(entry);
  return (
    <EntryForm
      // The taps of a voided entry can only be sent as a missing entry.
      entry={entry.isVoided ? undefined : entry}
      isRequest={!entry.canCorrect}
      memberName={entry.memberName}
      initialValues={{
        ...typedTimes,
        ...failedEntry?.values,
        breaks: [...typedTimes.breaks, ...(failedEntry?.values.breaks ?? [])],
        branchId: entry.branchId,
        version: entry.version,
      }}
      onSaved={closeForm}
    />
  );
}
