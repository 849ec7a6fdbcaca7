import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { CardList, EmptyState } from '../../../components';
import { useExpensesQuery } from '../hooks/expenseQueries';
import { ExpenseRow } from './ExpenseRow';

/** The expenses that payroll repays to one member for a date range. */
export function PaidExpenseList({ membershipId, fromDate, toDate }) {
  const expensesQuery = useExpensesQuery({ scope: 'team', membershipId, fromDate, toDate });

  return (
    <CardList
      query={expensesQuery}
      renderItem={(expense) => <ExpenseRow expense={expense} showsMember />}
      empty={<EmptyState icon={ReceiptText} title="No expenses in this period" />}
    />
  );
}
