import Plus from 'lucide-react-native/icons/plus';
import { Button, Screen, TopBar } from '../../components';
import { ExpenseList, PaidExpenseList } from '../../features/expenses';
import { formatDateRange } from '../../lib/dateFormats';

/** With the parameters `membershipId`, `fromDate` and `toDate`, it lists the expenses behind a payroll figure. */
export function ExpensesScreen({ navigation, route }) {
  const { membershipId, fromDate, toDate } = route.params ?? {};

  if (membershipId) {
    return (
      <Screen
        isScrollable={false}
        topBar={<TopBar title="Expenses" subtitle={`Payroll for ${formatDateRange(fromDate, toDate)}`} />}
      >
        <PaidExpenseList membershipId={membershipId} fromDate={fromDate} toDate={toDate} />
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable={false}
      topBar={<TopBar title="Expenses" />}
      footer={<Button icon={Plus} label="New expense" onPress={() => navigation.navigate('NewExpense')} />}
    >
      <ExpenseList />
    </Screen>
  );
}
