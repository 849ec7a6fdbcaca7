import { ExpenseForm } from '../../features/expenses';

export function NewExpenseScreen({ navigation }) {
  return <ExpenseForm onSubmitted={() => navigation.goBack()} />;
}
