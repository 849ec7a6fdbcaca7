import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Banknote from 'lucide-react-native/icons/banknote';
import Bell from 'lucide-react-native/icons/bell';
import Building from 'lucide-react-native/icons/building';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileClock from 'lucide-react-native/icons/file-clock';
import IdCard from 'lucide-react-native/icons/id-card';
import KeyRound from 'lucide-react-native/icons/key-round';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Megaphone from 'lucide-react-native/icons/megaphone';
import QrCode from 'lucide-react-native/icons/qr-code';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Repeat from 'lucide-react-native/icons/repeat';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Store from 'lucide-react-native/icons/store';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Timer from 'lucide-react-native/icons/timer';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import UserCheck from 'lucide-react-native/icons/user-check';

const defineItem = (routeName, title, icon, tone) => ({ routeName, title, icon, tone });

const MENU_SECTIONS = [
  {
    title: 'Your work',
    items: [
      defineItem('Clock', 'Clock', Timer, 'brand'),
      defineItem('Leave', 'Leave', TreePalm, 'teal'),
      defineItem('OwnTimesheet', 'My timesheet', FileClock, 'info'),
      defineItem('Swaps', 'Swaps and open shifts', ArrowLeftRight, 'violet'),
      defineItem('Availability', 'Availability', CalendarOff, 'teal'),
      defineItem('Tasks', 'Tasks', ListChecks, 'info'),
      defineItem('Announcements', 'Announcements', Megaphone, 'violet'),
      defineItem('Expenses', 'Expenses', ReceiptText, 'success'),
    ],
  },
  {
    title: 'Manage',
    items: [
      defineItem('TeamTimesheets', 'Team timesheets', ClipboardCheck, 'info'),
      defineItem('TeamLeave', 'Team leave', CalendarRange, 'teal'),
      defineItem('TeamSickness', 'Sickness', Thermometer, 'brand'),
      defineItem('Payroll', 'Payroll', Banknote, 'success'),
      defineItem('Reports', 'Reports', ChartColumn, 'info'),
      defineItem('Patterns', 'Patterns', Repeat, 'violet'),
      defineItem('CoverRules', 'Cover rules', UserCheck, 'teal'),
    ],
  },
  {
    title: 'Settings',
    items: [
      defineItem('OrganisationSettings', 'Organisation', Building, 'brand'),
      defineItem('Branches', 'Branches', Store, 'info'),
      defineItem('Roles', 'Roles and permissions', KeyRound, 'violet'),
      defineItem('JoinCodes', 'Join codes', QrCode, 'teal'),
      defineItem('PayRules', 'Overtime and pay period', TrendingUp, 'success'),
      defineItem('NotificationSettings', 'Notifications', Bell, 'brand'),
      defineItem('CalendarFeed', 'Calendar sync', CalendarSync, 'info'),
    ],
  },
  {
    title: 'You',
    items: [
      defineItem('OwnProfile', 'My profile and documents', IdCard, 'info'),
      defineItem('Organisations', 'Your organisations', Shuffle, 'violet'),
      defineItem('Privacy', 'Your data', ShieldCheck, 'teal'),
    ],
  },
];

/** Lists the sections with only the items in `routeNames`, the stack routes that the member may open. */
export function listMenuSections(routeNames) {
  return MENU_SECTIONS.map(({ title, items }) => ({
    title,
    items: items.filter((item) => routeNames.includes(item.routeName)),
  })).filter(({ items }) => items.length > 0);
}
