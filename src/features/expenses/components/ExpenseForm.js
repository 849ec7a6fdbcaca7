import { useForm } from 'react-hook-form';
import { Columns, DateField, FormScreen, SelectField, showToast, TextField } from '../../../components';
import { formatMoney } from '../../../lib/numberFormats';
import { FileField } from '../../files';
import { useProfile, useToday } from '../../session';
import { useSubmitExpenseMutation } from '../hooks/expenseQueries';
import { CATEGORY_OPTIONS } from '../lib/expenseLabels';

export function ExpenseForm({ onSubmitted }) {
  const { currency } = useProfile().organisation;
  const today = useToday();
  const form = useForm({
    defaultValues: { receipt: null, amount: '', date: today, category: null, note: '' },
  });
  const submitMutation = useSubmitExpenseMutation();
  const { control } = form;

  async function submitExpense({ receipt, ...values }) {
    await submitMutation.mutateAsync({ ...values, receiptFileId: receipt.id });
    showToast('Expense sent for approval');
    onSubmitted();
  }

  return (
    <FormScreen form={form} title="New expense" submitLabel="Submit expense" onSubmit={submitExpense}>
      <FileField
        control={control}
        name="receipt"
        label="Receipt"
        requiredMessage="Add a photo of the receipt."
      />
      <Columns>
        <TextField
          control={control}
          name="amount"
          label="Amount"
          placeholder={formatMoney(0, currency)}
          requiredMessage="Enter the amount."
          inputMode="decimal"
        />
        <DateField control={control} name="date" label="Date" maxDate={today} />
      </Columns>
      <SelectField
        control={control}
        name="category"
        label="Category"
        requiredMessage="Choose a category."
        options={CATEGORY_OPTIONS}
      />
      <TextField control={control} name="note" label="Note" placeholder="What was it for?" multiline />
    </FormScreen>
  );
}
