import { useForm } from 'react-hook-form';
import { FormScreen, RowGroup, SectionHeader, showToast, SwitchField, TextField } from '../../../components';
import { useSaveBranchMutation } from '../hooks/branchQueries';
import { BranchArchiveControl } from './BranchArchiveControl';
import { BranchPositionFields } from './BranchPositionFields';

const NEW_BRANCH = {
  name: '',
  lat: null,
  lng: null,
  radiusM: 150,
  requireLocation: false,
  swapNeedsApproval: false,
};

function buildFormValues({ name, lat, lng, radiusM, requireLocation, swapNeedsApproval }) {
  return {
    name,
    lat: String(lat ?? ''),
    lng: String(lng ?? ''),
    radiusM: String(radiusM),
    requireLocation,
    swapNeedsApproval,
  };
}

/** Edits `branch`, or creates one when it is undefined. */
export function BranchForm({ branch, onSaved }) {
  const form = useForm({ defaultValues: buildFormValues(branch ?? NEW_BRANCH) });
  const saveMutation = useSaveBranchMutation();
  const { control } = form;

  async function saveBranch(values) {
    await saveMutation.mutateAsync({ ...values, id: branch?.id });
    showToast('Branch saved');
    onSaved();
  }

  return (
    <FormScreen
      form={form}
      title={branch?.name ?? 'New branch'}
      submitLabel="Save branch"
      onSubmit={saveBranch}
    >
      <TextField
        control={control}
        name="name"
        label="Branch name"
        requiredMessage="Give the branch a name."
        autoCapitalize="words"
      />
      <SectionHeader title="Position" />
      <BranchPositionFields form={form} />
      <SectionHeader title="Rules" />
      <RowGroup>
        <SwitchField
          control={control}
          name="requireLocation"
          label="Check location at clock-in"
          hint="Clock-ins from further away are flagged."
        />
        <SwitchField
          control={control}
          name="swapNeedsApproval"
          label="Swaps need approval"
          hint="A manager agrees before shifts change hands."
        />
      </RowGroup>
      {branch && <BranchArchiveControl branch={branch} />}
    </FormScreen>
  );
}
