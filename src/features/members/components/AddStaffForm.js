import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Banner, ChipsField, FormScreen, TextField } from '../../../components';
import { useAddMembersMutation, usePreviewNameListMutation } from '../hooks/memberQueries';
import { useBranchOptions } from '../../branches';
import { NameListSheet } from './NameListSheet';

/** Calls `onAdded(members)` once the pasted names have been previewed, confirmed and saved. */
export function AddStaffForm({ initialBranchId, onAdded }) {
  const branchOptions = useBranchOptions();
  const form = useForm({
    defaultValues: { names: '', branchIds: [initialBranchId ?? branchOptions[0]?.value] },
  });
  const previewMutation = usePreviewNameListMutation();
  const addMutation = useAddMembersMutation();
  const [preview, setPreview] = useState(null);

  const previewNames = async (values) => setPreview(await previewMutation.mutateAsync(values));
  const addMembers = async () => onAdded(await addMutation.mutateAsync(previewMutation.variables));

  return (
    <FormScreen form={form} title="Add staff" submitLabel="Continue" onSubmit={previewNames}>
      <TextField
        multiline
        rows={10}
        control={form.control}
        name="names"
        label="Names, one on each line"
        placeholder={'Alex Morgan\nJo Patel'}
        hint="You can paste a list from a message or a spreadsheet."
        requiredMessage="Type or paste some names."
        autoCapitalize="words"
        autoCorrect={false}
      />
      {branchOptions.length > 1 && (
        <ChipsField
          isMultiple
          control={form.control}
          name="branchIds"
          label="They work at"
          requiredMessage="Choose at least one branch."
          options={branchOptions}
        />
      )}
      <Banner
        title="They don't need the app."
        message="You can put them on the rota now, and invite each person from their profile later."
      />
      {preview && <NameListSheet preview={preview} onConfirm={addMembers} onClose={() => setPreview(null)} />}
    </FormScreen>
  );
}
