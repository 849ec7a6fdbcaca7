import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { ConfirmSheet, IconButton, showToast } from '../../../components';
import { useDeleteEpisodeMutation } from '../hooks/sicknessQueries';

export function DeleteEpisodeButton({ episodeId, onDeleted }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteMutation = useDeleteEpisodeMutation();

  async function deleteEpisode() {
    await deleteMutation.mutateAsync(episodeId);
    showToast('Record removed');
    onDeleted();
  }

  return (
    <>
      <IconButton icon={Trash} label="Remove record" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title="Remove this record?"
          message="Do this only if it was recorded by mistake. Its notes and fit notes are deleted too."
          confirmLabel="Remove"
          onConfirm={deleteEpisode}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
