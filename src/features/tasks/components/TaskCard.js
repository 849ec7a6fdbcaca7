import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, MemberAvatar, Touchable } from '../../../components';
import { joinDetails } from '../../../lib/textFormats';
import { useProfile } from '../../session';
import { ChecklistProgress } from './ChecklistProgress';
import { DeadlineLabel } from './DeadlineLabel';
import { TickMark } from './TickMark';

export function TaskCard({ task, now, onTick }) {
  const navigation = useNavigation();
  const { membership, branches } = useProfile();
  const isDone = task.status === 'done';
  const isOwn = task.ownerId === membership.id;
  const detail = joinDetails(
    !isOwn && task.ownerName,
    task.hasOwnerLeft && 'Has left',
    branches.length > 1 && task.branchName,
  );

  return (
    <Card style={styles.card}>
      <Touchable
        role="checkbox"
        aria-checked={isDone}
        aria-label={task.title}
        onPress={() => onTick(task.id, !isDone)}
        style={styles.checkbox}
      >
        <TickMark isTicked={isDone} />
      </Touchable>
      <Touchable onPress={() => navigation.navigate('Task', { id: task.id })} style={styles.content}>
        <View style={styles.titleLine}>
          <View style={styles.texts}>
            <AppText variant="bodyStrong" color={isDone ? 'textMuted' : 'text'}>
              {task.title}
            </AppText>
            {Boolean(detail) && (
              <AppText variant="caption" color="textMuted" numberOfLines={2}>
                {detail}
              </AppText>
            )}
          </View>
          {!isOwn && <MemberAvatar name={task.ownerName} size={36} />}
        </View>
        <View style={styles.deadline}>
          <DeadlineLabel task={task} now={now} />
        </View>
        <ChecklistProgress checklist={task.checklist} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: 0, padding: 0 },
  checkbox: { padding: 14, paddingRight: 12 },
  content: { flex: 1, gap: 10, padding: 14, paddingLeft: 0 },
  titleLine: { flexDirection: 'row', gap: 10 },
  texts: { flex: 1, paddingTop: 2 },
  deadline: { alignItems: 'flex-start' },
});
