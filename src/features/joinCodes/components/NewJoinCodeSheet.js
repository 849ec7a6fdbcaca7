import { useForm, useWatch } from 'react-hook-form';
import {
  Banner,
  ChipsField,
  FormSheet,
  Placeholder,
  QueryView,
  RowGroup,
  SelectField,
  SwitchField,
} from '../../../components';
import { useBranchOptions } from '../../branches';
import { listGrantableRoleOptions, summarizePermissions, useRolesQuery } from '../../roles';
import { useCreateJoinCodeMutation } from '../hooks/joinCodeQueries';

const LIFETIME_OPTIONS = [
  { value: 1, label: '1 day' },
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
  { value: null, label: 'Never' },
];

export function NewJoinCodeSheet({ onCreated, onClose }) {
  const branchOptions = useBranchOptions();
  const rolesQuery = useRolesQuery();
  const createMutation = useCreateJoinCodeMutation();
  const grantableRoles = rolesQuery.data?.filter((role) => role.canGrant) ?? [];

  const form = useForm({
    values: {
      branchId: branchOptions[0].value,
      roleId: grantableRoles.find(({ preset }) => preset === 'staff')?.id ?? null,
      lifetimeDays: 7,
      autoApprove: false,
    },
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;
  const { roleId, autoApprove } = useWatch({ control });
  const selectedRole = grantableRoles.find(({ id }) => id === roleId);
  const grantsUncheckedAccess = autoApprove && selectedRole?.permissions.length > 0;

  return (
    <FormSheet
      form={form}
      title="New join code"
      subtitle="One code works for any number of people"
      submitLabel="Create code"
      isSubmitDisabled={!rolesQuery.data}
      notice={
        grantsUncheckedAccess && (
          <Banner
            tone="warning"
            message={`Anyone with this code gets the ${selectedRole.name} role straight away.`}
          />
        )
      }
      onSubmit={async (values) => onCreated(await createMutation.mutateAsync(values))}
      onClose={onClose}
    >
      <SelectField control={control} name="branchId" label="Branch" options={branchOptions} />
      <QueryView query={rolesQuery} placeholder={<Placeholder height={80} />}>
        {(roles) => (
          <SelectField
            control={control}
            name="roleId"
            label="Role"
            hint={selectedRole && summarizePermissions(selectedRole.permissions)}
            requiredMessage="Choose a role."
            options={listGrantableRoleOptions(roles)}
          />
        )}
      </QueryView>
      <ChipsField control={control} name="lifetimeDays" label="Expires after" options={LIFETIME_OPTIONS} />
      <RowGroup>
        <SwitchField
          control={control}
          name="autoApprove"
          label="Auto-approve"
          hint="People get in without waiting for a manager."
        />
      </RowGroup>
    </FormSheet>
  );
}
