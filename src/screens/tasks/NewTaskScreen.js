import { TaskForm } from '../../features/tasks';

export function NewTaskScreen({ navigation, route }) {
  // Opens the saved task, because the list's filters can exclude it.
  return (
    <TaskForm
      initialBranchId={route.params?.branchId}
      onSaved={({ id }) => navigation.replace('Task', { id })}
    />
  );
}
