import { useForm } from 'react-hook-form';
import { AppText, FormScreen, SectionHeader, TextField } from '../../../components';
import { BranchPositionFields } from '../../branches';
import { UnsentEventsBanner } from '../../clock';
import { useCreateOrganisationMutation } from '../hooks/membershipMutations';
import { OrganisationFields } from './OrganisationFields';

export function NewOrganisationForm({ options }) {
  const form = useForm({
    defaultValues: {
      name: '',
      timezone: options.defaultTimezone,
      holidayRegion: options.holidayRegions[0].value,
      leaveYearStartMonth: 1,
      branch: { name: '', lat: '', lng: '', radiusM: '150' },
    },
  });
  const createMutation = useCreateOrganisationMutation();

  return (
    <FormScreen
      form={form}
      title="Create organisation"
      submitLabel="Create organisation"
      notice={<UnsentEventsBanner />}
      onSubmit={createMutation.mutateAsync}
    >
      <OrganisationFields control={form.control} options={options} />
      <SectionHeader title="Your first branch" detail="Add more later" />
      <TextField
        control={form.control}
        name="branch.name"
        label="Branch name"
        placeholder="Such as High Street"
        requiredMessage="Give the branch a name."
        autoCapitalize="words"
      />
      <SectionHeader title="Branch position" detail="Optional" />
      <AppText variant="caption" color="textMuted">
        Only needed if you'll check where staff clock in.
      </AppText>
      <BranchPositionFields form={form} namePrefix="branch." />
    </FormScreen>
  );
}
