import { EditTaskScreen } from './EditTaskScreen';
import { NewTaskScreen } from './NewTaskScreen';
import { TaskScreen } from './TaskScreen';
import { TasksScreen } from './TasksScreen';

export const taskRoutes = [
  { name: 'Tasks', path: 'tasks', component: TasksScreen },
  { name: 'NewTask', path: 'tasks/new', component: NewTaskScreen },
  { name: 'Task', path: 'tasks/:id', component: TaskScreen },
  { name: 'EditTask', path: 'tasks/:id/edit', component: EditTaskScreen },
];
