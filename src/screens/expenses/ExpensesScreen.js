import Plus from 'lucide-react-native/icons/plus';
import { Button, Screen, TopBar } from '../../components';
import { ExpenseList } from '../../features/expenses';

export function ExpensesScreen({ navigation }) {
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
