import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Megaphone from 'lucide-react-native/icons/megaphone';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Timer from 'lucide-react-native/icons/timer';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Users from 'lucide-react-native/icons/users';

export const NOTIFICATION_KINDS = {
  rota: { label: 'Rota', hint: 'New and changed shifts', icon: CalendarDays, tone: 'brand' },
  leave: { label: 'Leave and absence', hint: 'Requests and decisions', icon: TreePalm, tone: 'teal' },
  swap: { label: 'Swaps', hint: 'Offers and open shifts', icon: ArrowLeftRight, tone: 'violet' },
  time: { label: 'Clock and timesheets', hint: 'Flags and amendments', icon: Timer, tone: 'info' },
  task: { label: 'Tasks', hint: 'Tasks given to you', icon: ListChecks, tone: 'info' },
  announcement: { label: 'Announcements', hint: 'News from your managers', icon: Megaphone, tone: 'violet' },
  expense: { label: 'Expenses', hint: 'Claims and decisions', icon: ReceiptText, tone: 'success' },
  team: { label: 'Team', hint: 'People joining', icon: Users, tone: 'teal' },
};
