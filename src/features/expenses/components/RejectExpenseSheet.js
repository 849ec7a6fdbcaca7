import { useForm } from 'react-hook-form';
import { FormSheet, showToast, TextField } from '../../../components';
import { formatMoney } from '../../../lib/numberFormats';
import { getFirstName, joinDetails } from '../../../lib/textFormats';
import { useRejectExpenseMutation } from '../hooks/expenseQueries';

export function RejectExpenseSheet({ expense: { id, memberName, amount, currency }, onClose }) {
  const form = useForm({ defaultValues: { reason: '' } });
  const rejectMutation = useRejectExpenseMutation();

  async function rejectExpense({ reason }) {
    await rejectMutation.mutateAsync({ id, reason });
    showToast('Expense rejected');
  }

  return (
    <FormSheet
      form={form}
      title="Reject this expense?"
      subtitle={joinDetails(memberName, formatMoney(amount, currency))}
      submitLabel="Reject expense"
      submitVariant="danger"
      onSubmit={rejectExpense}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        hint={`${getFirstName(memberName)} will see this.`}
        requiredMessage="Give a reason."
        multiline
      />
    </FormSheet>
  );
}
