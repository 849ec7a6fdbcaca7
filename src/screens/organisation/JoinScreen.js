import { useForm } from 'react-hook-form';
import { FormIntro, FormScreen, showToast } from '../../components';
import { UnsentEventsBanner } from '../../features/clock';
import { CodeField, extractCode } from '../../features/codes';
import { useJoinOrganisationMutation } from '../../features/joinCodes';

export function JoinScreen({ route }) {
  const linkedCode = extractCode(String(route.params?.code ?? ''));
  const form = useForm({ values: { code: linkedCode } });
  const joinMutation = useJoinOrganisationMutation();

  async function joinOrganisation(values) {
    const { membership, organisation } = await joinMutation.mutateAsync(values);
    if (membership.status === 'active') showToast(`Welcome to ${organisation.name}`);
  }

  return (
    <FormScreen
      form={form}
      title="Join with a code"
      submitLabel="Join"
      notice={<UnsentEventsBanner />}
      onSubmit={joinOrganisation}
    >
      <FormIntro
        title="Join your team"
        message={
          linkedCode
            ? "We've filled in the code from your invitation."
            : 'Type or paste the code from your manager.'
        }
      />
      <CodeField
        control={form.control}
        name="code"
        label="Join code"
        hint="The team's managers will see your name and email."
        autoFocus={!linkedCode}
      />
    </FormScreen>
  );
}
