import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import Inbox from 'lucide-react-native/icons/inbox';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Timer from 'lucide-react-native/icons/timer';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Users from 'lucide-react-native/icons/users';
import { ActionCentreScreen } from '../screens/actions/ActionCentreScreen';
import { ClockScreen } from '../screens/clock/ClockScreen';
import { LeaveScreen } from '../screens/leave/LeaveScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { MyWeekScreen } from '../screens/myWeek/MyWeekScreen';
import { PendingScreen } from '../screens/organisation/PendingScreen';
import { RotaScreen } from '../screens/rota/RotaScreen';
import { TeamScreen } from '../screens/staff/TeamScreen';

const myWeekRoute = {
  name: 'MyWeek',
  path: 'my-week',
  title: 'My Week',
  icon: House,
  component: MyWeekScreen,
};
const rotaRoute = { name: 'Rota', path: 'rota', title: 'Rota', icon: CalendarDays, component: RotaScreen };
const moreRoute = { name: 'More', path: 'more', title: 'More', icon: LayoutGrid, component: MoreScreen };

/** Tabs for staff, and stack screens for managers. */
export const PERSONAL_ROUTES = [
  { name: 'Clock', path: 'clock', title: 'Clock', icon: Timer, component: ClockScreen },
  { name: 'Leave', path: 'leave', title: 'Leave', icon: TreePalm, component: LeaveScreen },
];

export const STAFF_TAB_ROUTES = [myWeekRoute, rotaRoute, ...PERSONAL_ROUTES, moreRoute];

export const MANAGER_TAB_ROUTES = [
  myWeekRoute,
  rotaRoute,
  {
    name: 'Actions',
    path: 'actions',
    title: 'Actions',
    icon: Inbox,
    component: ActionCentreScreen,
    anyPermission: ['rota.edit', 'leave.approve', 'time.approve', 'expense.approve', 'staff.view'],
  },
  {
    name: 'Team',
    path: 'team',
    title: 'Team',
    icon: Users,
    component: TeamScreen,
    anyPermission: ['staff.view', 'time.approve', 'org.admin'],
  },
  moreRoute,
];

export const PENDING_TAB_ROUTES = [{ ...myWeekRoute, component: PendingScreen }, moreRoute];
