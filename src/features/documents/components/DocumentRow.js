import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { ConfirmSheet, IconButton, showToast } from '../../../components';
import { formatDateWithYear } from '../../../lib/dateFormats';
import { FileRow } from '../../files';
import { useDeleteDocumentMutation } from '../hooks/documentQueries';

export function DocumentRow({ membershipId, document: { id, title, file, uploadedDate, canDelete } }) {
  const deleteMutation = useDeleteDocumentMutation(membershipId);
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteDocument() {
    await deleteMutation.mutateAsync(id);
    showToast('Document deleted');
  }

  return (
    <>
      <FileRow
        file={file}
        title={title}
        subtitle={`Added ${formatDateWithYear(uploadedDate)}`}
        action={
          canDelete && (
            <IconButton
              isPlain
              icon={Trash}
              label={`Delete ${title}`}
              onPress={() => setIsConfirming(true)}
            />
          )
        }
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={`Delete ${title}?`}
          message="It will be deleted for everyone. This can't be undone."
          confirmLabel="Delete"
          onConfirm={deleteDocument}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
