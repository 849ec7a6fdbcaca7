import { useForm } from 'react-hook-form';
import { Button, EmailField, FormIntro, FormScreen, PasswordField, TextField } from '../../components';
import { useSignUpMutation } from '../../features/session';

export function SignUpScreen({ navigation }) {
  const form = useForm({ defaultValues: { name: '', email: '', password: '' } });
  const signUpMutation = useSignUpMutation();

  return (
    <FormScreen
      form={form}
      title="Create account"
      submitLabel="Create account"
      onSubmit={signUpMutation.mutateAsync}
    >
      <FormIntro title="About you" message="Then set up your team, or join one with a code." />
      <TextField
        control={form.control}
        name="name"
        label="Full name"
        requiredMessage="Enter your name."
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
      />
      <EmailField control={form.control} name="email" />
      <PasswordField control={form.control} name="password" isNew />
      <Button
        variant="text"
        isCompact
        label="What data Rotaloom collects"
        onPress={() => navigation.navigate('Privacy')}
      />
    </FormScreen>
  );
}
