import { useForm, useWatch } from 'react-hook-form';
import { Banner, ChipsField, FormSheet, Placeholder, QueryView, showToast } from '../../../components';
import { listGrantableRoleOptions, summarizePermissions, useRolesQuery } from '../../roles';
import { useSaveMemberAccessMutation } from '../hooks/memberQueries';
import { useBranchOptions } from '../../branches';

export function MemberAccessSheet({ member, onClose }) {
  const rolesQuery = useRolesQuery();
  const branchOptions = useBranchOptions();
  const form = useForm({ defaultValues: { roleId: member.roleId, branchIds: member.branchIds } });
  const saveMutation = useSaveMemberAccessMutation();
  const { control } = form;
  const roleId = useWatch({ control, name: 'roleId' });
  const role = rolesQuery.data?.find(({ id }) => id === roleId);
  const isNewOwner = roleId !== member.roleId && role?.preset === 'owner';

  async function saveAccess(values) {
    await saveMutation.mutateAsync({ ...values, id: member.id });
    showToast('Role and branches saved');
  }

  return (
    <FormSheet
      form={form}
      title="Role and branches"
      subtitle={member.name}
      submitLabel="Save"
      notice={
        isNewOwner && (
          <Banner tone="warning" message="An Owner can see and change everything, including your own role." />
        )
      }
      onSubmit={saveAccess}
      onClose={onClose}
    >
      <QueryView query={rolesQuery} placeholder={<Placeholder height={64} />}>
        {(roles) => (
          <ChipsField
            control={control}
            name="roleId"
            label="Role"
            hint={role && summarizePermissions(role.permissions)}
            options={listGrantableRoleOptions(roles)}
          />
        )}
      </QueryView>
      <ChipsField
        isMultiple
        control={control}
        name="branchIds"
        label="Works at"
        hint="Shifts that are already on the rota stay as they are."
        requiredMessage="Choose at least one branch."
        options={branchOptions}
      />
    </FormSheet>
  );
}
