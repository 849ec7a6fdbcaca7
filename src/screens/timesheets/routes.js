import { TeamTimesheetsScreen } from './TeamTimesheetsScreen';
import { TimesheetScreen } from './TimesheetScreen';

export const timesheetRoutes = [
  { name: 'OwnTimesheet', path: 'timesheet', component: TimesheetScreen },
  {
    name: 'TeamTimesheets',
    path: 'timesheets',
    component: TeamTimesheetsScreen,
    anyPermission: ['time.approve'],
  },
  {
    name: 'Timesheet',
    path: 'timesheets/:membershipId',
    component: TimesheetScreen,
    anyPermission: ['time.approve', 'reports.view'],
  },
];
