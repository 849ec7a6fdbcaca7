import { AmendmentScreen } from './AmendmentScreen';
import { EditTimeEntryScreen } from './EditTimeEntryScreen';
import { NewTimeEntryScreen } from './NewTimeEntryScreen';
import { TimeEntryScreen } from './TimeEntryScreen';

export const clockRoutes = [
  { name: 'NewTimeEntry', path: 'time-entries/new', component: NewTimeEntryScreen },
  { name: 'TimeEntry', path: 'time-entries/:id', component: TimeEntryScreen },
  { name: 'EditTimeEntry', path: 'time-entries/:id/edit', component: EditTimeEntryScreen },
  { name: 'Amendment', path: 'amendments/:id', component: AmendmentScreen },
];
