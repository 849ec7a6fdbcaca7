import { useForm } from 'react-hook-form';
import { Banner, EmailField, FormIntro, FormScreen, PasswordField, showToast } from '../../components';
import { useResetPasswordMutation } from '../../features/account';
import { CodeField } from '../../features/codes';

export function ResetPasswordScreen() {
  const form = useForm({ defaultValues: { code: '', email: '', password: '' } });
  const resetMutation = useResetPasswordMutation();

  async function resetPassword(values) {
    await resetMutation.mutateAsync(values);
    showToast('Password changed');
  }

  return (
    <FormScreen form={form} title="Reset password" submitLabel="Save and sign in" onSubmit={resetPassword}>
      <FormIntro title="Locked out?" message="Ask your organisation's Owner for a reset code." />
      <CodeField control={form.control} name="code" label="Reset code" />
      <EmailField control={form.control} name="email" />
      <PasswordField control={form.control} name="password" label="New password" isNew />
      <Banner message="If you're an Owner, or you've been in more than one organisation, ask whoever runs your Rotaloom server." />
    </FormScreen>
  );
}
