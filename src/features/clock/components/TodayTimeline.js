import { useNavigation } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import { IconTile, ListRow, RowGroup, SectionHeader } from '../../../components';
import { formatDate } from '../../../lib/dateFormats';
import { EntryTimeline } from '../../timeEntries';

export function TodayTimeline({ clock }) {
  const navigation = useNavigation();
  const { todayEntries, openEntry, isOverdue, query } = clock;

  return (
    <>
      <SectionHeader
        title={isOverdue ? formatDate(openEntry.date) : 'Today'}
        actionLabel="Add missing hours"
        onActionPress={() => navigation.navigate('NewTimeEntry')}
      />
      {todayEntries.length === 0 && (
        <RowGroup>
          <ListRow
            title="Nothing recorded yet"
            subtitle="Your clock-in and breaks will appear here."
            leading={<IconTile icon={Timer} tone="neutral" />}
          />
        </RowGroup>
      )}
      {todayEntries.map((entry) => (
        <EntryTimeline
          key={entry.id}
          entry={entry}
          shift={query.data?.shifts.find(({ id }) => id === entry.shiftId)}
          onPress={entry.isUnsent ? undefined : () => navigation.navigate('TimeEntry', { id: entry.id })}
        />
      ))}
    </>
  );
}
