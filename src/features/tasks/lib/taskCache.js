import { removeListItem, saveListItem } from '../../../api/listCache';

export const taskKeys = {
  open: ['tasks', 'open'],
  getDone: (filters) => ['tasks', 'done', filters],
  getDetail: (taskId) => ['tasks', 'detail', taskId],
  tick: ['tasks', 'tick'],
};

export function setCachedTask(queryClient, task) {
  queryClient.setQueryData(taskKeys.getDetail(task.id), task);
  if (task.status === 'open') saveListItem(queryClient, taskKeys.open, task);
  else removeListItem(queryClient, taskKeys.open, task.id);
}
