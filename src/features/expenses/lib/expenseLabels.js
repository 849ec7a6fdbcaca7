import Car from 'lucide-react-native/icons/car';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Package from 'lucide-react-native/icons/package';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Shirt from 'lucide-react-native/icons/shirt';
import Utensils from 'lucide-react-native/icons/utensils';

export const EXPENSE_CATEGORIES = {
  travel: { label: 'Travel', icon: Car, tone: 'info' },
  meals: { label: 'Meals', icon: Utensils, tone: 'brand' },
  supplies: { label: 'Supplies', icon: Package, tone: 'teal' },
  uniform: { label: 'Uniform', icon: Shirt, tone: 'violet' },
  training: { label: 'Training', icon: GraduationCap, tone: 'violet' },
  other: { label: 'Other', icon: ReceiptText, tone: 'neutral' },
};

export const EXPENSE_STATUSES = {
  pending: { label: 'Pending', tone: 'warning' },
  approved: { label: 'Approved', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'danger' },
};

const toOptions = (definitions) =>
  Object.entries(definitions).map(([value, { label }]) => ({ value, label }));

export const CATEGORY_OPTIONS = toOptions(EXPENSE_CATEGORIES);
export const STATUS_OPTIONS = toOptions(EXPENSE_STATUSES);
