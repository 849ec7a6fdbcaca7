import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { ChipsField, IconButton, TextField } from '../../../components';
import { useMembersQuery } from '../hooks/memberQueries';

/** Returns `roleLabels` with the text that is still in the `newRoleLabel` field. */
export const collectRoleLabels = ({ roleLabels, newRoleLabel }) =>
  [...new Set([...roleLabels, newRoleLabel.trim()])].filter(Boolean);

/** The fields `roleLabels` and `newRoleLabel` of `form`. The choices are the labels that the team already uses. */
export function RoleLabelFields({ form }) {
  const { data: members = [] } = useMembersQuery();
  const [ownLabels, setOwnLabels] = useState(() => form.getValues('roleLabels'));
  const labels = [...new Set([...members.flatMap((member) => member.roleLabels), ...ownLabels])].sort();

  function addLabel() {
    const roleLabels = collectRoleLabels(form.getValues());
    setOwnLabels([...ownLabels, ...roleLabels]);
    form.setValue('roleLabels', roleLabels, { shouldDirty: true });
    form.resetField('newRoleLabel');
  }

  return (
    <>
      <ChipsField
        isMultiple
        control={form.control}
        name="roleLabels"
        label="Can work as"
        options={labels.map((label) => ({ value: label, label }))}
      />
      <TextField
        control={form.control}
        name="newRoleLabel"
        label="Add a job"
        placeholder="As it appears on shifts"
        autoCapitalize="words"
        maxLength={120}
        onSubmitEditing={addLabel}
        accessory={<IconButton isPlain icon={Plus} label="Add this job" onPress={addLabel} />}
      />
    </>
  );
}
