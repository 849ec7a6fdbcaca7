import { getQueryStatus, QueryFallback, Screen, TopBar } from '../../components';
import { TaskForm, useTaskQuery } from '../../features/tasks';

export function EditTaskScreen({ navigation, route }) {
  const taskQuery = useTaskQuery(route.params.id);

  if (getQueryStatus(taskQuery) === 'ready')
    return <TaskForm task={taskQuery.data} onSaved={() => navigation.goBack()} />;
  return (
    <Screen topBar={<TopBar title="Edit task" />}>
      <QueryFallback query={taskQuery} />
    </Screen>
  );
}
