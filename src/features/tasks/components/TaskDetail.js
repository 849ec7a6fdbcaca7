import Check from 'lucide-react-native/icons/check';
import Store from 'lucide-react-native/icons/store';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Card,
  IconTile,
  ListRow,
  MemberAvatar,
  RowGroup,
  SectionHeader,
  StatusLabel,
  Touchable,
} from '../../../components';
import { getFirstName } from '../../../lib/textFormats';
import { useCurrentTime } from '../../session';
import { useTickMutation } from '../hooks/taskTicks';
import { ChecklistProgress } from './ChecklistProgress';
import { DeadlineLabel } from './DeadlineLabel';
import { TickMark } from './TickMark';

function Checklist({ task }) {
  const tickMutation = useTickMutation();
  return (
    <>
      <SectionHeader title="Checklist" />
      <RowGroup>
        {task.checklist.map(({ id, text, done }) => (
          <Touchable
            key={id}
            role="checkbox"
            aria-checked={done}
            onPress={() => tickMutation.mutate({ taskId: task.id, itemId: id, done: !done })}
            style={styles.item}
          >
            <TickMark isTicked={done} />
            <AppText color={done ? 'textMuted' : 'text'} style={[styles.itemText, done && styles.doneText]}>
              {text}
            </AppText>
          </Touchable>
        ))}
      </RowGroup>
    </>
  );
}

export function TaskDetail({ task }) {
  const now = useCurrentTime();
  return (
    <>
      <Card>
        <View style={styles.deadline}>
          <DeadlineLabel task={task} now={now} />
        </View>
        <AppText variant="subtitle">{task.title}</AppText>
        <ChecklistProgress checklist={task.checklist} />
      </Card>
      {task.checklist.length > 0 && <Checklist task={task} />}
      <SectionHeader title="Details" detail={`Set by ${getFirstName(task.authorName)}`} />
      <RowGroup>
        <ListRow
          title={task.ownerName}
          titleAccessory={task.hasOwnerLeft && <StatusLabel tone="warning" label="Has left" />}
          subtitle="Task owner"
          leading={<MemberAvatar name={task.ownerName} />}
        />
        <ListRow title={task.branchName} subtitle="Branch" leading={<IconTile icon={Store} tone="info" />} />
        {task.status === 'done' && task.completion && (
          <ListRow
            title={task.completion.memberName}
            subtitle="Marked it done"
            leading={<IconTile icon={Check} tone="success" />}
          />
        )}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  deadline: { alignItems: 'flex-start' },
  item: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14 },
  itemText: { flex: 1 },
  doneText: { textDecorationLine: 'line-through' },
});
