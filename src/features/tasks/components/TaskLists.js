import ListChecks from 'lucide-react-native/icons/list-checks';
import { CardList, EmptyState, Placeholder, showToast } from '../../../components';
import { useCurrentTime } from '../../session';
import { useDoneTasksQuery, useOpenTasksQuery } from '../hooks/taskQueries';
import { usePendingTickOverlay, useTickMutation } from '../hooks/taskTicks';
import { DUE_FILTERS, filterOpenTasks } from '../lib/taskFilters';
import { TaskCard } from './TaskCard';

const PLACEHOLDER = [0, 1, 2].map((cardIndex) => <Placeholder key={cardIndex} height={104} />);

function TaskList({ query, selectTasks, empty }) {
  const now = useCurrentTime();
  const applyPendingTicks = usePendingTickOverlay();
  const tickMutation = useTickMutation();

  function tickTask(taskId, done) {
    const undoAction = { label: 'Undo', onPress: () => tickMutation.mutate({ taskId, done: !done }) };
    tickMutation.mutate(
      { taskId, done },
      { onSuccess: () => showToast(done ? 'Task done' : 'Task reopened', undoAction) },
    );
  }

  return (
    <CardList
      isGrouped={false}
      query={query}
      items={selectTasks(query.data?.map(applyPendingTicks) ?? [], now)}
      renderItem={(task) => <TaskCard task={task} now={now} onTick={tickTask} />}
      placeholder={PLACEHOLDER}
      empty={empty}
    />
  );
}

export function OpenTaskList({ branchId, ownerId, due }) {
  const message = ownerId ? 'Your own tasks appear here.' : "The team's tasks appear here.";
  return (
    <TaskList
      query={useOpenTasksQuery()}
      selectTasks={(tasks, now) => filterOpenTasks(tasks, { branchId, ownerId, due }, now)}
      empty={
        <EmptyState icon={ListChecks} tone="info" title={DUE_FILTERS[due].emptyTitle} message={message} />
      }
    />
  );
}

export function DoneTaskList({ branchId, ownerId }) {
  return (
    <TaskList
      query={useDoneTasksQuery({ branchId, ownerId })}
      selectTasks={(tasks) => tasks}
      empty={
        <EmptyState
          icon={ListChecks}
          tone="success"
          title="Nothing finished yet"
          message="Tasks appear here once they're done."
        />
      }
    />
  );
}
