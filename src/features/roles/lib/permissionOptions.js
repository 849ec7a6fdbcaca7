import Banknote from 'lucide-react-native/icons/banknote';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import IdCard from 'lucide-react-native/icons/id-card';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Settings from 'lucide-react-native/icons/settings';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { formatList } from '../../../lib/textFormats';

export const PERMISSION_OPTIONS = [
  {
    value: 'rota.edit',
    label: 'Rotas',
    icon: CalendarDays,
    tone: 'brand',
    description: 'Build and publish rotas, approve swaps, set tasks and post announcements.',
  },
  {
    value: 'leave.approve',
    label: 'Leave',
    icon: TreePalm,
    tone: 'teal',
    description: 'Decide leave requests, and see and adjust balances.',
  },
  {
    value: 'time.approve',
    label: 'Timesheets',
    icon: ClipboardCheck,
    tone: 'info',
    description: "Check, correct and approve the team's hours.",
  },
  {
    value: 'expense.approve',
    label: 'Expenses',
    icon: ReceiptText,
    tone: 'success',
    description: 'See receipts, and approve or reject claims.',
  },
  {
    value: 'staff.view',
    label: 'Staff records',
    icon: IdCard,
    tone: 'violet',
    description:
      'See profiles, contracts, documents and sickness. With Rotas, also edit, add and remove staff.',
  },
  {
    value: 'reports.view',
    label: 'Pay',
    icon: Banknote,
    tone: 'success',
    description: "See reports, payroll and everyone's hourly rate.",
  },
  {
    value: 'org.admin',
    label: 'Settings',
    icon: Settings,
    tone: 'brand',
    description:
      'Change the organisation, branches, roles, join codes and overtime rules. Their other permissions then cover every branch.',
  },
];

const formatLabels = (options) => formatList(options.map(({ label }) => label.toLowerCase()));

/** `Manages expenses and pay`, or `Manages everything but settings` */
export function summarizePermissions(permissions) {
  const grantedOptions = PERMISSION_OPTIONS.filter(({ value }) => permissions.includes(value));
  const missingOptions = PERMISSION_OPTIONS.filter(({ value }) => !permissions.includes(value));
  if (grantedOptions.length === 0) return 'Sees the rota and their own records';
  if (missingOptions.length === 0) return 'Manages everything';
  if (missingOptions.length < grantedOptions.length)
    return `Manages everything but ${formatLabels(missingOptions)}`;
  return `Manages ${formatLabels(grantedOptions)}`;
}
