import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Flag from 'lucide-react-native/icons/flag';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Thermometer from 'lucide-react-native/icons/thermometer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserPlus from 'lucide-react-native/icons/user-plus';

export const ALL_FILTER = 'All';

export const ACTION_KINDS = {
  gap: { filter: 'Gaps', icon: TriangleAlert, tone: 'danger' },
  leave: { filter: 'Leave' },
  flaggedEntry: { filter: 'Time', icon: Flag, tone: 'warning' },
  amendment: { filter: 'Time', icon: PencilLine, tone: 'warning' },
  swap: { filter: 'Swaps', icon: ArrowLeftRight, tone: 'violet' },
  expense: { filter: 'Expenses', icon: ReceiptText, tone: 'info' },
  joinRequest: { filter: 'Team', icon: UserPlus, tone: 'teal' },
  sickness: { filter: 'Team', icon: Thermometer, tone: 'brand' },
};

export const filterActions = (items, filter) =>
  items.filter((item) => filter === ALL_FILTER || ACTION_KINDS[item.kind].filter === filter);

/** Lists the filters that match at least one of `items`, as chip options with their counts. */
export function listFilterOptions(items) {
  const filters = new Set([ALL_FILTER, ...Object.values(ACTION_KINDS).map(({ filter }) => filter)]);
  return [...filters]
    .map((filter) => ({ filter, count: filterActions(items, filter).length }))
    .filter(({ count }) => count > 0)
    .map(({ filter, count }) => ({ value: filter, label: `${filter} ${count}` }));
}
