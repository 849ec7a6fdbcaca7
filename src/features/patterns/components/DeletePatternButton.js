import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { ConfirmSheet, IconButton, showToast } from '../../../components';
import { useDeletePatternMutation } from '../hooks/patternQueries';

export function DeletePatternButton({ pattern, onConfirm, onDeleted }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteMutation = useDeletePatternMutation();

  async function deletePattern() {
    onConfirm();
    await deleteMutation.mutateAsync(pattern.id);
    showToast('Pattern deleted');
    onDeleted();
  }

  return (
    <>
      <IconButton icon={Trash} label="Delete pattern" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={`Delete ${pattern.name}?`}
          message="Shifts that are already on the rota will stay."
          confirmLabel="Delete"
          onConfirm={deletePattern}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
