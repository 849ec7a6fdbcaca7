import { useLinkTo } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Flag from 'lucide-react-native/icons/flag';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Timer from 'lucide-react-native/icons/timer';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useState } from 'react';
import {
  Banner,
  getQueryStatus,
  IconTile,
  ListPlaceholder,
  ListRow,
  QueryFallback,
  RowGroup,
  SectionHeader,
} from '../../../components';
import { formatDate } from '../../../lib/dateFormats';
import { joinDetails } from '../../../lib/textFormats';

const COLLAPSED_ROW_COUNT = 3;

const CHECK_KINDS = {
  missingRate: { title: 'No hourly rate', icon: Banknote, tone: 'warning' },
  openEntry: { title: 'Still clocked in', icon: Timer, tone: 'info' },
  flaggedEntry: { title: 'Flagged entry', icon: Flag, tone: 'warning' },
  amendment: { title: 'Amendment waiting', icon: PencilLine, tone: 'violet' },
  pendingLeave: { title: 'Leave request waiting', icon: TreePalm, tone: 'teal' },
  leaveAfterRemoval: { title: 'Leave booked after they left', icon: TreePalm, tone: 'warning' },
  pendingExpense: { title: 'Expense waiting', icon: ReceiptText, tone: 'info' },
  missingEntry: { title: 'Shift with no entry', icon: CalendarX, tone: 'danger' },
};

function CheckRow({ check }) {
  const linkTo = useLinkTo();
  const { title, icon, tone } = CHECK_KINDS[check.kind];
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={title}
      subtitle={joinDetails(check.memberName, formatDate(check.date))}
      onPress={check.path ? () => linkTo(check.path) : undefined}
    />
  );
}

/** With `showsSuccess`, it says so when there is nothing to fix. */
export function PayrollChecks({ query, showsSuccess }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const status = getQueryStatus(query);

  if (status === 'loading')
    return <QueryFallback query={query} placeholder={<ListPlaceholder rowCount={1} />} />;
  if (status === 'failed') {
    return (
      <Banner
        tone="danger"
        message="We couldn't check for open entries and flags."
        actionLabel="Retry"
        onActionPress={() => query.refetch()}
      />
    );
  }

  const { totalCount, items } = query.data;
  if (totalCount === 0) {
    return (
      showsSuccess && (
        <Banner
          tone="success"
          title="Ready to export."
          message="No hours are missing, and nothing is waiting for a decision."
        />
      )
    );
  }
  const expandLabel = isExpanded ? 'Show fewer' : `Show all ${totalCount}`;
  return (
    <>
      <SectionHeader
        title="Before you export"
        actionLabel={totalCount > COLLAPSED_ROW_COUNT && expandLabel}
        onActionPress={() => setIsExpanded(!isExpanded)}
      />
      <RowGroup>
        {(isExpanded ? items : items.slice(0, COLLAPSED_ROW_COUNT)).map((check) => (
          <CheckRow key={check.id} check={check} />
        ))}
      </RowGroup>
      {isExpanded && totalCount > items.length && (
        <Banner message={`${totalCount - items.length} more will appear as you fix these.`} />
      )}
    </>
  );
}
