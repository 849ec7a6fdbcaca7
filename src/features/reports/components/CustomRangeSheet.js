import { useForm } from 'react-hook-form';
import { DateField, FormSheet } from '../../../components';

/** Awaits `onSelect({ fromDate, toDate })`, and shows its field errors. */
export function CustomRangeSheet({ range, onSelect, onClose }) {
  const form = useForm({ defaultValues: { fromDate: range.fromDate, toDate: range.toDate } });

  return (
    <FormSheet
      form={form}
      title="Choose dates"
      submitLabel="Show report"
      onSubmit={onSelect}
      onClose={onClose}
    >
      <DateField control={form.control} name="fromDate" label="First day" />
      <DateField control={form.control} name="toDate" label="Last day" />
    </FormSheet>
  );
}
