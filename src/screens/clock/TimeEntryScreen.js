import { getQueryStatus, QueryView, Screen, TopBar } from '../../components';
import {
  EntryActions,
  EntryDetail,
  hasOverlap,
  RecordPlaceholder,
  useEntryQuery,
  VoidEntryButton,
} from '../../features/timeEntries';

export function TimeEntryScreen({ route }) {
  const entryQuery = useEntryQuery(route.params.id);
  const entry = getQueryStatus(entryQuery) === 'ready' ? entryQuery.data : undefined;

  return (
    <Screen
      isRefreshable
      topBar={
        <TopBar title="Time entry">
          {entry?.canCorrect && !hasOverlap(entry) && <VoidEntryButton entry={entry} />}
        </TopBar>
      }
      footer={(entry?.canCorrect || entry?.canRequestAmendment) && <EntryActions entry={entry} />}
    >
      <QueryView query={entryQuery} placeholder={<RecordPlaceholder />}>
        {() => <EntryDetail entry={entry} />}
      </QueryView>
    </Screen>
  );
}
