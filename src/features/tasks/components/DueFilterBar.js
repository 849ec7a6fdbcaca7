import { ChipBar } from '../../../components';
import { useCurrentTime } from '../../session';
import { useOpenTasksQuery } from '../hooks/taskQueries';
import { DUE_FILTERS, filterOpenTasks } from '../lib/taskFilters';

/** `value` is a key of `DUE_FILTERS`, or `done`. */
export function DueFilterBar({ branchId, ownerId, value, onChange }) {
  const now = useCurrentTime();
  const { data: tasks = [] } = useOpenTasksQuery();
  const dueOptions = Object.entries(DUE_FILTERS).map(([due, { label }]) => {
    const taskCount = filterOpenTasks(tasks, { branchId, ownerId, due }, now).length;
    return { value: due, label: taskCount > 0 ? `${label} ${taskCount}` : label };
  });
  return (
    <ChipBar options={[...dueOptions, { value: 'done', label: 'Done' }]} value={value} onChange={onChange} />
  );
}
