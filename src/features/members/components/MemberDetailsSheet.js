import { useForm } from 'react-hook-form';
import { DateField, EmailField, Columns, FormSheet, showToast, TextField } from '../../../components';
import { addMonths } from '../../../lib/dates';
import { useToday } from '../../session';
import { useSaveMemberDetailsMutation } from '../hooks/memberQueries';
import { collectRoleLabels, RoleLabelFields } from './RoleLabelFields';

const INITIAL_AGE_MONTHS = 18 * 12;

function buildFormValues({ name, roleLabels, details }) {
  return {
    name,
    phone: details.phone ?? '',
    email: details.email ?? '',
    payrollNumber: details.payrollNumber ?? '',
    dateOfBirth: details.dateOfBirth,
    roleLabels,
    newRoleLabel: '',
  };
}

export function MemberDetailsSheet({ member, onClose }) {
  const today = useToday();
  const form = useForm({ defaultValues: buildFormValues(member) });
  const saveMutation = useSaveMemberDetailsMutation();
  const { control } = form;

  async function saveDetails({ roleLabels, newRoleLabel, ...values }) {
    await saveMutation.mutateAsync({
      ...values,
      id: member.id,
      roleLabels: collectRoleLabels({ roleLabels, newRoleLabel }),
    });
    showToast('Details saved');
  }

  return (
    <FormSheet
      form={form}
      title="Edit details"
      submitLabel="Save details"
      onSubmit={saveDetails}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        requiredMessage="Enter their name."
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Columns>
        <TextField control={control} name="phone" label="Phone" placeholder="Optional" inputMode="tel" />
        <TextField
          control={control}
          name="payrollNumber"
          label="Payroll number"
          placeholder="Optional"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Columns>
      {!member.hasAccount && (
        <EmailField
          control={control}
          name="email"
          placeholder="Optional"
          requiredMessage={undefined}
          autoComplete="off"
        />
      )}
      <DateField
        isClearable
        control={control}
        name="dateOfBirth"
        label="Date of birth"
        placeholder="Optional"
        hint="Used to warn about the hours of under-18s."
        initialValue={addMonths(today, -INITIAL_AGE_MONTHS)}
        maxDate={today}
      />
      <RoleLabelFields form={form} />
    </FormSheet>
  );
}
