import FileText from 'lucide-react-native/icons/file-text';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import {
  ConfirmSheet,
  FormSheet,
  IconButton,
  IconTile,
  ListRow,
  RowGroup,
  SectionHeader,
} from '../../../components';
import { formatDate } from '../../../lib/dateFormats';
import { FileField, FileRow } from '../../files';
import { useAddFitNoteMutation, useDeleteFitNoteMutation } from '../hooks/sicknessQueries';

function AddFitNoteSheet({ episode, onClose }) {
  const form = useForm({ defaultValues: { file: null } });
  const addMutation = useAddFitNoteMutation();

  return (
    <FormSheet
      form={form}
      title="Add a fit note"
      submitLabel="Save fit note"
      onSubmit={({ file }) => addMutation.mutateAsync({ id: episode.id, fileId: file.id })}
      onClose={onClose}
    >
      <FileField
        control={form.control}
        name="file"
        label="Photo or PDF"
        requiredMessage="Add a photo or file of the fit note."
      />
    </FormSheet>
  );
}

function MissingFitNoteRow({ episode: { isFitNoteDue, fitNoteDate } }) {
  return (
    <ListRow
      leading={<IconTile icon={FileText} tone={isFitNoteDue ? 'warning' : 'neutral'} />}
      title={isFitNoteDue ? 'A fit note is due' : 'No fit note'}
      subtitle={
        fitNoteDate
          ? `Needed from ${formatDate(fitNoteDate)}, the eighth day`
          : 'Not needed for seven days or fewer'
      }
      subtitleColor={isFitNoteDue ? 'warning' : undefined}
    />
  );
}

export function FitNotes({ episode }) {
  const [isAdding, setIsAdding] = useState(false);
  const [fileToDelete, setFileToDelete] = useState(null);
  const deleteMutation = useDeleteFitNoteMutation();

  return (
    <>
      <SectionHeader title="Fit notes" actionLabel="Add fit note" onActionPress={() => setIsAdding(true)} />
      <RowGroup>
        {episode.fitNotes.map((file) => (
          <FileRow
            key={file.id}
            file={file}
            action={
              episode.canManage && (
                <IconButton
                  isPlain
                  icon={Trash}
                  label={`Delete ${file.name}`}
                  onPress={() => setFileToDelete(file)}
                />
              )
            }
          />
        ))}
        {episode.fitNotes.length === 0 && <MissingFitNoteRow episode={episode} />}
      </RowGroup>
      {isAdding && <AddFitNoteSheet episode={episode} onClose={() => setIsAdding(false)} />}
      {fileToDelete && (
        <ConfirmSheet
          isDestructive
          title="Delete this fit note?"
          message={`${fileToDelete.name} will be deleted for good.`}
          confirmLabel="Delete"
          onConfirm={() => deleteMutation.mutateAsync({ id: episode.id, fileId: fileToDelete.id })}
          onClose={() => setFileToDelete(null)}
        />
      )}
    </>
  );
}
