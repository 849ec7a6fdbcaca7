import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { IconTile, ListRow, RowGroup, SectionHeader } from '../../../components';

export function DueTasks({ tasks }) {
  const navigation = useNavigation();
  if (tasks.length === 0) return null;

  return (
    <>
      <SectionHeader title="Due today" />
      <RowGroup>
        {tasks.map(({ id, title, deadlineTime, isOverdue }) => (
          <ListRow
            key={id}
            title={title}
            subtitle={isOverdue ? 'Overdue' : `By ${deadlineTime}`}
            subtitleColor={isOverdue ? 'danger' : 'textMuted'}
            leading={<IconTile icon={ListChecks} tone={isOverdue ? 'danger' : 'info'} />}
            onPress={() => navigation.navigate('Task', { id })}
          />
        ))}
      </RowGroup>
    </>
  );
}
