import { ChipBar } from '../../../components';
import { useCurrentTime } from '../../session';
import { useOpenTasksQuery } from '../hooks/taskQueries';
import { DUE_FILTERS, filterOpenTasks } from '../lib/taskFilters';

/** `value` is a key of `DUE_FILTERS`, or `done`. */
export function DueFilterBar({ branchId, ownerId, value, onChange }) {
  const now = useCurrentTime();
  const { data: tasks = [] } = useOpenTasksQuery();
  // A count on every chip would push Done off the screen.
  const overdueCount = filterOpenTasks(tasks, { branchId, ownerId, due: 'overdue' }, now).length;
  const dueOptions = Object.entries(DUE_FILTERS).map(([due, { label }]) => ({
    value: due,
    label: due === 'overdue' && overdueCount > 0 ? `${label} ${overdueCount}` : label,
  }));
  return (
    <ChipBar options={[...dueOptions, { value: 'done', label: 'Done' }]} value={value} onChange={onChange} />
  );
}
