import { useForm, useWatch } from 'react-hook-form';
import { EmailField, FormSheet, PasswordField, showToast, TextField } from '../../../components';
import { useProfile } from '../../session';
import { useSaveAccountMutation } from '../hooks/accountMutations';

export function AccountDetailsSheet({ onClose }) {
  const { user, membership, organisation } = useProfile();
  const form = useForm({
    defaultValues: {
      name: user.name,
      email: user.email,
      phone: membership?.phone ?? '',
      currentPassword: '',
    },
  });
  const saveMutation = useSaveAccountMutation();
  const { control } = form;
  const hasNewEmail = useWatch({ control, name: 'email' }).trim().toLowerCase() !== user.email;

  async function saveAccount({ currentPassword, ...values }) {
    await saveMutation.mutateAsync({ ...values, ...(hasNewEmail && { currentPassword }) });
    showToast('Details saved');
  }

  return (
    <FormSheet
      form={form}
      title="Your details"
      submitLabel="Save details"
      onSubmit={saveAccount}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label="Full name"
        requiredMessage="Enter your name."
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
      />
      <EmailField control={control} name="email" hint="You sign in with this." />
      {hasNewEmail && (
        <PasswordField control={control} name="currentPassword" hint="Needed to change your email." />
      )}
      {membership && (
        <TextField
          control={control}
          name="phone"
          label="Phone"
          placeholder="Optional"
          hint={`For your managers at ${organisation.name}.`}
          inputMode="tel"
          autoComplete="tel"
        />
      )}
    </FormSheet>
  );
}
