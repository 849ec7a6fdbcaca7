import { getQueryStatus, ListPlaceholder, Placeholder, QueryView, Screen, TopBar } from '../../components';
import {
  ExpenseDecisionButtons,
  ExpenseDetails,
  useExpenseQuery,
  WithdrawExpenseButton,
} from '../../features/expenses';

const placeholder = (
  <>
    <Placeholder height={200} />
    <ListPlaceholder rowCount={1} />
    <Placeholder height={260} />
  </>
);

export function ExpenseScreen({ navigation, route }) {
  const expenseQuery = useExpenseQuery(route.params.id);
  const canApprove = getQueryStatus(expenseQuery) === 'ready' && expenseQuery.data.canApprove;

  return (
    <Screen
      isRefreshable
      topBar={<TopBar title="Expense" />}
      footer={canApprove && <ExpenseDecisionButtons expense={expenseQuery.data} />}
    >
      <QueryView query={expenseQuery} placeholder={placeholder}>
        {(expense) => (
          <>
            <ExpenseDetails expense={expense} />
            {expense.canWithdraw && (
              <WithdrawExpenseButton expenseId={expense.id} onWithdrawn={() => navigation.goBack()} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
