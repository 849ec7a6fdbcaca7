import { useLinkTo } from '@react-navigation/native';
import CalendarMinus from 'lucide-react-native/icons/calendar-minus';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Thermometer from 'lucide-react-native/icons/thermometer';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { IconTile, ListRow, RowGroup, SectionHeader } from '../../../components';
import { formatDateRange } from '../../../lib/dateFormats';
import { formatCount, formatMoney } from '../../../lib/numberFormats';

const RECORD_KINDS = {
  annualLeave: { label: 'Annual leave', icon: TreePalm, tone: 'teal' },
  unpaidLeave: { label: 'Unpaid leave', icon: CalendarMinus, tone: 'violet' },
  otherLeave: { label: 'Other leave', icon: CalendarRange, tone: 'info' },
  sickness: { label: 'Sickness', icon: Thermometer, tone: 'brand' },
  expense: { label: 'Expense', icon: ReceiptText, tone: 'success' },
};

export function PayrollRecords({ title, detail, records }) {
  const linkTo = useLinkTo();
  if (records.length === 0) return null;

  return (
    <>
      <SectionHeader title={title} detail={detail} />
      <RowGroup>
        {records.map(({ id, kind, startDate, endDate, quantity, currency, path }) => (
          <ListRow
            key={id}
            leading={<IconTile icon={RECORD_KINDS[kind].icon} tone={RECORD_KINDS[kind].tone} />}
            title={RECORD_KINDS[kind].label}
            subtitle={formatDateRange(startDate, endDate)}
            value={currency ? formatMoney(quantity, currency) : formatCount(quantity, 'day')}
            onPress={path ? () => linkTo(path) : undefined}
          />
        ))}
      </RowGroup>
    </>
  );
}
