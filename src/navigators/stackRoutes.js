import { accountRoutes } from '../screens/account/routes';
import { announcementRoutes } from '../screens/announcements/routes';
import { authRoutes } from '../screens/auth/routes';
import { availabilityRoutes } from '../screens/availability/routes';
import { branchRoutes } from '../screens/branches/routes';
import { calendarFeedRoutes } from '../screens/calendarFeed/routes';
import { clockRoutes } from '../screens/clock/routes';
import { coverRoutes } from '../screens/cover/routes';
import { expenseRoutes } from '../screens/expenses/routes';
import { fileRoutes } from '../screens/files/routes';
import { leaveRoutes } from '../screens/leave/routes';
import { myWeekRoutes } from '../screens/myWeek/routes';
import { notificationRoutes } from '../screens/notifications/routes';
import { organisationRoutes } from '../screens/organisation/routes';
import { patternRoutes } from '../screens/patterns/routes';
import { payrollRoutes } from '../screens/payroll/routes';
import { reportRoutes } from '../screens/reports/routes';
import { sicknessRoutes } from '../screens/sickness/routes';
import { staffRoutes } from '../screens/staff/routes';
import { swapRoutes } from '../screens/swaps/routes';
import { taskRoutes } from '../screens/tasks/routes';
import { timesheetRoutes } from '../screens/timesheets/routes';

/** @type {import('./resolveRoutes').RouteDefinition[]} */
export const STACK_ROUTES = [
  ...accountRoutes,
  ...announcementRoutes,
  ...authRoutes,
  ...availabilityRoutes,
  ...branchRoutes,
  ...calendarFeedRoutes,
  ...clockRoutes,
  ...coverRoutes,
  ...expenseRoutes,
  ...fileRoutes,
  ...leaveRoutes,
  ...myWeekRoutes,
  ...notificationRoutes,
  ...organisationRoutes,
  ...patternRoutes,
  ...payrollRoutes,
  ...reportRoutes,
  ...sicknessRoutes,
  ...staffRoutes,
  ...swapRoutes,
  ...taskRoutes,
  ...timesheetRoutes,
];
