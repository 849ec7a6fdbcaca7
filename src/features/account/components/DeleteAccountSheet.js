import { useForm } from 'react-hook-form';
import { AppText, Banner, FormSheet, PasswordField, showToast } from '../../../components';
import { UnsentEventsBanner } from '../../clock';
import { useProfile } from '../../session';
import { useDeleteAccountMutation } from '../hooks/accountMutations';

export function DeleteAccountSheet({ onClose }) {
  const { membership } = useProfile();
  const form = useForm({ defaultValues: { currentPassword: '' } });
  const deleteMutation = useDeleteAccountMutation();

  async function deleteAccount(values) {
    await deleteMutation.mutateAsync(values);
    showToast('Your account has been deleted');
  }

  return (
    <FormSheet
      form={form}
      title="Delete your account?"
      subtitle="This can't be undone"
      submitLabel="Delete my account"
      submitVariant="danger"
      notice={<UnsentEventsBanner />}
      onSubmit={deleteAccount}
      onClose={onClose}
    >
      <AppText color="textMuted">
        You'll leave every organisation. Your password, email address and phone number will be erased.
      </AppText>
      <AppText color="textMuted">
        Your employers keep your name and work records, such as hours, leave and documents, for payroll.
      </AppText>
      {membership?.isOwner && (
        <Banner
          tone="warning"
          message="If you're the only Owner, your organisation closes too. Export any payroll you need first."
        />
      )}
      <PasswordField control={form.control} name="currentPassword" />
    </FormSheet>
  );
}
