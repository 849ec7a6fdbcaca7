import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Screen, SegmentedControl, TopBar } from '../../components';
import { useBranchPicker } from '../../features/branches';
import { useProfile } from '../../features/session';
import { DoneTaskList, DueFilterBar, OpenTaskList } from '../../features/tasks';
import { GUTTER } from '../../theme';

const SCOPE_OPTIONS = [
  { value: 'mine', label: 'My tasks' },
  { value: 'team', label: 'Everyone' },
];

export function TasksScreen({ navigation }) {
  const { membership } = useProfile();
  const { branchId, topBarProps, sheet } = useBranchPicker({ allowsAll: true });
  const [scope, setScope] = useState('mine');
  const [due, setDue] = useState('all');
  const filters = { branchId, ownerId: scope === 'mine' ? membership.id : null };

  return (
    <Screen
      isScrollable={false}
      topBar={<TopBar title="Tasks" {...topBarProps} />}
      footer={
        <Button
          icon={Plus}
          label="New task"
          onPress={() => navigation.navigate('NewTask', { branchId: branchId ?? undefined })}
        />
      }
    >
      <View style={styles.filters}>
        <SegmentedControl options={SCOPE_OPTIONS} value={scope} onChange={setScope} />
        <DueFilterBar {...filters} value={due} onChange={setDue} />
      </View>
      {due === 'done' ? <DoneTaskList {...filters} /> : <OpenTaskList {...filters} due={due} />}
      {sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ filters: { gap: 8, paddingHorizontal: GUTTER, paddingBottom: 6 } });
