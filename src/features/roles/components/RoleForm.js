import { Controller, useForm } from 'react-hook-form';
import { Banner, FormScreen, showToast, TextField } from '../../../components';
import { formatCount } from '../../../lib/numberFormats';
import { useSaveRoleMutation } from '../hooks/roleQueries';
import { PermissionSwitches } from './PermissionSwitches';
import { RoleDeleteControl } from './RoleDeleteControl';

const NEW_ROLE = { name: '', permissions: [], memberCount: 0 };

/** Edits `role`, or creates one when it is undefined. `onDone` is called after a save or a deletion. */
export function RoleForm({ role = NEW_ROLE, onDone }) {
  const form = useForm({
    values: { name: role.name, permissions: role.permissions },
    resetOptions: { keepDirtyValues: true },
  });
  const saveMutation = useSaveRoleMutation();
  const { isDirty } = form.formState;
  const holdersText = formatCount(role.memberCount, 'person', 'people');

  async function saveRole(values) {
    await saveMutation.mutateAsync({ ...values, id: role.id });
    showToast('Role saved');
    onDone();
  }

  return (
    <FormScreen
      form={form}
      title={role.name || 'New role'}
      submitLabel="Save role"
      notice={
        isDirty &&
        role.memberCount > 0 && <Banner message={`This applies to ${holdersText} straight away.`} />
      }
      onSubmit={saveRole}
    >
      <TextField
        control={form.control}
        name="name"
        label="Role name"
        placeholder="Such as Supervisor"
        requiredMessage="Give the role a name."
        autoCapitalize="words"
      />
      <Controller
        control={form.control}
        name="permissions"
        render={({ field }) => <PermissionSwitches permissions={field.value} onChange={field.onChange} />}
      />
      {role.preset === null && !isDirty && <RoleDeleteControl role={role} onDeleted={onDone} />}
    </FormScreen>
  );
}
