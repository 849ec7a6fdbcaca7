import { useForm } from 'react-hook-form';
import { Button, EmailField, FormIntro, FormScreen, PasswordField } from '../../components';
import { useSignInMutation } from '../../features/session';

export function SignInScreen({ navigation }) {
  const form = useForm({ defaultValues: { email: '', password: '' } });
  const signInMutation = useSignInMutation();

  return (
    <FormScreen form={form} title="Sign in" submitLabel="Sign in" onSubmit={signInMutation.mutateAsync}>
      <FormIntro title="Welcome back" message="Sign in to see your shifts and your team." />
      <EmailField control={form.control} name="email" />
      <PasswordField control={form.control} name="password" />
      <Button
        variant="text"
        isCompact
        label="Forgotten your password?"
        onPress={() => navigation.navigate('ResetPassword')}
      />
    </FormScreen>
  );
}
