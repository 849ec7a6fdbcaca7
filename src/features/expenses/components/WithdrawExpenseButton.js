import Undo from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { Button, ConfirmSheet, showToast } from '../../../components';
import { useWithdrawExpenseMutation } from '../hooks/expenseQueries';

export function WithdrawExpenseButton({ expenseId, onWithdrawn }) {
  const withdrawMutation = useWithdrawExpenseMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function withdrawExpense() {
    await withdrawMutation.mutateAsync(expenseId);
    showToast('Expense withdrawn');
    onWithdrawn();
  }

  return (
    <>
      <Button
        variant="secondary"
        icon={Undo}
        label="Withdraw expense"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title="Withdraw this expense?"
          message="The claim and its receipt will be deleted. You can submit it again later."
          confirmLabel="Withdraw"
          onConfirm={withdrawExpense}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
