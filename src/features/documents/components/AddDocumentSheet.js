import { useForm } from 'react-hook-form';
import { FormSheet, showToast, TextField } from '../../../components';
import { FileField } from '../../files';
import { useCreateDocumentMutation } from '../hooks/documentQueries';

export function AddDocumentSheet({ membershipId, onClose }) {
  const form = useForm({ defaultValues: { title: '', file: null } });
  const createMutation = useCreateDocumentMutation(membershipId);
  const { control } = form;

  async function saveDocument({ title, file }) {
    await createMutation.mutateAsync({ title, fileId: file.id });
    showToast('Document saved');
  }

  return (
    <FormSheet
      form={form}
      title="New document"
      submitLabel="Save document"
      onSubmit={saveDocument}
      onClose={onClose}
    >
      <FileField control={control} name="file" label="Photo or PDF" requiredMessage="Add a photo or a PDF." />
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder="Contract, certificate, right to work…"
        requiredMessage="Give the document a title."
        returnKeyType="go"
      />
    </FormSheet>
  );
}
