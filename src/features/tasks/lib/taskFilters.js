// These run on the phone, so that they stay correct for a cached list. `now` comes from `useCurrentTime`.
import { addDays, getWeekStart } from '../../../lib/dates';

export const isTaskOverdue = (task, now) =>
  task.status === 'open' && Date.parse(task.deadline) <= now.instantMs;

/** Overdue tasks still need doing, so Today and This week include them. */
export const DUE_FILTERS = {
  all: { label: 'To do', emptyTitle: 'Nothing to do', isMatch: () => true },
  overdue: { label: 'Overdue', emptyTitle: 'Nothing is overdue', isMatch: isTaskOverdue },
  today: {
    label: 'Today',
    emptyTitle: 'Nothing is due today',
    isMatch: (task, now) => task.deadlineDate <= now.date,
  },
  week: {
    label: 'This week',
    emptyTitle: 'Nothing is due this week',
    isMatch: (task, now) => task.deadlineDate <= addDays(getWeekStart(now.date), 6),
  },
};

const getSortKey = (task) => `${task.deadline} ${task.id}`;

/** Lists the matching open tasks, earliest deadline first. A null `branchId` or `ownerId` matches all. */
export function filterOpenTasks(tasks, { branchId, ownerId, due }, now) {
  return tasks
    .filter((task) => task.status === 'open' && DUE_FILTERS[due].isMatch(task, now))
    .filter((task) => (!branchId || task.branchId === branchId) && (!ownerId || task.ownerId === ownerId))
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
}
