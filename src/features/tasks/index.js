export { DueFilterBar } from './components/DueFilterBar';
export { DeleteTaskButton, TaskStatusButton } from './components/TaskButtons';
export { TaskDetail } from './components/TaskDetail';
export { TaskForm } from './components/TaskForm';
export { DoneTaskList, OpenTaskList } from './components/TaskLists';
export { useTaskQuery, useTasksPrefetch } from './hooks/taskQueries';
export { usePendingTickOverlay } from './hooks/taskTicks';
