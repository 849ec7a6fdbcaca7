import { useForm } from 'react-hook-form';
import { FormSheet, PasswordField, showToast } from '../../../components';
import { useChangePasswordMutation } from '../hooks/accountMutations';

export function ChangePasswordSheet({ onClose }) {
  const form = useForm({ defaultValues: { currentPassword: '', newPassword: '' } });
  const changeMutation = useChangePasswordMutation();

  async function changePassword(values) {
    await changeMutation.mutateAsync(values);
    showToast('Password changed');
  }

  return (
    <FormSheet
      form={form}
      title="Change password"
      subtitle="Your other devices will be signed out"
      submitLabel="Save password"
      onSubmit={changePassword}
      onClose={onClose}
    >
      <PasswordField
        control={form.control}
        name="currentPassword"
        label="Current password"
        returnKeyType="next"
      />
      <PasswordField control={form.control} name="newPassword" label="New password" isNew />
    </FormSheet>
  );
}
