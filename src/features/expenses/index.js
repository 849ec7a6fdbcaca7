export { ExpenseDecisionButtons } from './components/ExpenseDecisionButtons';
export { ExpenseDetails } from './components/ExpenseDetails';
export { ExpenseForm } from './components/ExpenseForm';
export { ExpenseList } from './components/ExpenseList';
export { WithdrawExpenseButton } from './components/WithdrawExpenseButton';
export { useApproveExpenseMutation, useExpenseQuery } from './hooks/expenseQueries';
