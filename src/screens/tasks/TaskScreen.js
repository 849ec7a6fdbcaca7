import Pencil from 'lucide-react-native/icons/pencil';
import {
  getQueryStatus,
  IconButton,
  ListPlaceholder,
  Placeholder,
  QueryView,
  Screen,
  TopBar,
} from '../../components';
import {
  DeleteTaskButton,
  TaskDetail,
  TaskStatusButton,
  usePendingTickOverlay,
  useTaskQuery,
} from '../../features/tasks';

const PLACEHOLDER = (
  <>
    <Placeholder height={124} />
    <ListPlaceholder rowCount={3} />
  </>
);

export function TaskScreen({ navigation, route }) {
  const taskQuery = useTaskQuery(route.params.id);
  const applyPendingTicks = usePendingTickOverlay();
  const task = getQueryStatus(taskQuery) === 'ready' ? applyPendingTicks(taskQuery.data) : null;

  return (
    <Screen
      isRefreshable
      topBar={
        <TopBar title="Task">
          {task?.canEdit && (
            <IconButton
              icon={Pencil}
              label="Edit task"
              onPress={() => navigation.navigate('EditTask', { id: task.id })}
            />
          )}
        </TopBar>
      }
      footer={task && <TaskStatusButton task={task} />}
    >
      <QueryView query={taskQuery} placeholder={PLACEHOLDER}>
        {() => <TaskDetail task={task} />}
      </QueryView>
      {task?.canEdit && <DeleteTaskButton task={task} onDeleted={() => navigation.goBack()} />}
    </Screen>
  );
}
