import { ExpenseScreen } from './ExpenseScreen';
import { ExpensesScreen } from './ExpensesScreen';
import { NewExpenseScreen } from './NewExpenseScreen';

export const expenseRoutes = [
  { name: 'Expenses', path: 'expenses', component: ExpensesScreen },
  { name: 'NewExpense', path: 'expenses/new', component: NewExpenseScreen },
  { name: 'Expense', path: 'expenses/:id', component: ExpenseScreen },
];
