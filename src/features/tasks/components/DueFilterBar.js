import { ChipBar } from '../../../components';
import { useCurrentTime } from '../../session';
import { useOpenTasksQuery } from '../hooks/taskQueries';
import { DUE_FILTERS, filterOpenTasks } from '../lib/taskFilters';

const DONE_OPTION = { value: 'done', label: 'Done' };

/** `value` is a key of `DUE_FILTERS`, or `done`. */
export function DueFilterBar({ branchId, ownerId, value, onChange }) {
  const now = useCurrentTime();
  const { data: tasks = [] } = useOpenTasksQuery();
  const overdueCount = filterOpenTasks(tasks, { branchId, ownerId, due: 'overdue' }, now).length;
  const [allOption, ...dueOptions] = Object.entries(DUE_FILTERS).map(([due, { label }]) => ({
    value: due,
    label: due === 'overdue' && overdueCount > 0 ? `${label} ${overdueCount}` : label,
  }));
  return <ChipBar options={[allOption, DONE_OPTION, ...dueOptions]} value={value} onChange={onChange} />;
}
