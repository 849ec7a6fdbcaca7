import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { Button, Columns, showErrorToast, showToast } from '../../../components';
import { useApproveExpenseMutation } from '../hooks/expenseQueries';
import { RejectExpenseSheet } from './RejectExpenseSheet';

export function ExpenseDecisionButtons({ expense }) {
  const approveMutation = useApproveExpenseMutation();
  const [isRejecting, setIsRejecting] = useState(false);

  function approveExpense() {
    approveMutation.mutate(expense.id, {
      onSuccess: () => showToast('Expense approved'),
      onError: showErrorToast,
    });
  }

  return (
    <>
      <Columns>
        <Button
          variant="secondary"
          label="Reject"
          isDisabled={approveMutation.isPending}
          onPress={() => setIsRejecting(true)}
        />
        <Button icon={Check} label="Approve" isLoading={approveMutation.isPending} onPress={approveExpense} />
      </Columns>
      {isRejecting && <RejectExpenseSheet expense={expense} onClose={() => setIsRejecting(false)} />}
    </>
  );
}
