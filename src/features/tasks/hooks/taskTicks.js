// Pending ticks are overlaid on the cached tasks instead of being written to them. A refetch therefore
// cannot undo a tick that is still being sent, and a refused tick needs no rollback.
import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { showErrorToast } from '../../../components';
import { saveTick } from '../api/taskRequests';
import { setCachedTask, taskKeys } from '../lib/taskCache';

/** `mutate` takes `{ taskId, itemId, done }`. Without `itemId` it completes or reopens the task. */
export function useTickMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: taskKeys.tick,
    mutationFn: saveTick,
    // The scope sends ticks one at a time, so a tick and an untick arrive in order.
    scope: { id: 'taskTicks' },
    meta: { topics: ['tasks'] },
    onSuccess: (task) => setCachedTask(queryClient, task),
    onError: showErrorToast,
  });
}

function applyTick(task, { taskId, itemId, done }) {
  if (taskId !== task.id) return task;
  if (!itemId) return { ...task, status: done ? 'done' : 'open' };
  return {
    ...task,
    checklist: task.checklist.map((item) => (item.id === itemId ? { ...item, done } : item)),
  };
}

/** Returns a function that overlays the pending ticks on a task. */
export function usePendingTickOverlay() {
  const pendingTicks = useMutationState({
    filters: { mutationKey: taskKeys.tick, status: 'pending' },
    select: (mutation) => mutation.state.variables,
  });
  return (task) => pendingTicks.reduce(applyTick, task);
}
