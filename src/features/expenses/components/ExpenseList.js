import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { CardList, ChipBar, EmptyState, SegmentedControl } from '../../../components';
import { useHasPermission } from '../../session';
import { useExpensesQuery } from '../hooks/expenseQueries';
import { STATUS_OPTIONS } from '../lib/expenseLabels';
import { ExpenseRow } from './ExpenseRow';
import { PendingTotalCard } from './PendingTotalCard';

const SCOPE_OPTIONS = [
  { value: 'own', label: 'Mine' },
  { value: 'team', label: 'Team' },
];
const FILTER_OPTIONS = [{ value: null, label: 'All' }, ...STATUS_OPTIONS];

const EMPTY_MESSAGES = {
  own: 'Paid for something for work? Photograph the receipt and claim it back.',
  team: 'Claims from people at your branches appear here.',
};

export function ExpenseList() {
  const canViewTeam = useHasPermission('expense.approve');
  const [scope, setScope] = useState('own');
  const [status, setStatus] = useState(null);
  const expensesQuery = useExpensesQuery({ scope, status });
  const hasNoExpenses = status === null && expensesQuery.data?.length === 0;

  return (
    <CardList
      query={expensesQuery}
      header={
        <>
          {canViewTeam && <SegmentedControl options={SCOPE_OPTIONS} value={scope} onChange={setScope} />}
          {!hasNoExpenses && (
            <>
              <PendingTotalCard scope={scope} />
              <ChipBar options={FILTER_OPTIONS} value={status} onChange={setStatus} />
            </>
          )}
        </>
      }
      renderItem={(expense) => <ExpenseRow expense={expense} showsMember={scope === 'team'} />}
      empty={
        <EmptyState
          icon={ReceiptText}
          title={status ? `No ${status} expenses` : 'No expenses yet'}
          message={hasNoExpenses && EMPTY_MESSAGES[scope]}
        />
      }
    />
  );
}
