import { useForm } from 'react-hook-form';
import { FormSheet, TextField } from '../../../components';
import { getFirstName } from '../../../lib/textFormats';

/** Confirms a refusal with a reason that `memberName` will read. Other props go to `FormSheet`. */
export function ReasonSheet({ memberName, ...sheetProps }) {
  const form = useForm({ defaultValues: { reason: '' } });
  return (
    <FormSheet form={form} submitVariant="danger" {...sheetProps}>
      <TextField
        multiline
        control={form.control}
        name="reason"
        label="Reason"
        hint={`${getFirstName(memberName)} will see this.`}
        requiredMessage="Give a reason."
      />
    </FormSheet>
  );
}
