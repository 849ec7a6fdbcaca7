import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState } from 'react';
import { Button, ConfirmSheet, showErrorToast, showToast } from '../../../components';
import { useArchiveBranchMutation, useRestoreBranchMutation } from '../hooks/branchQueries';

export function BranchArchiveControl({ branch }) {
  const archiveMutation = useArchiveBranchMutation();
  const restoreMutation = useRestoreBranchMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function archiveBranch() {
    await archiveMutation.mutateAsync(branch.id);
    showToast('Branch archived');
  }

  function restoreBranch() {
    restoreMutation.mutate(branch.id, {
      onSuccess: () => showToast('Branch restored'),
      onError: showErrorToast,
    });
  }

  if (branch.archivedAt) {
    return (
      <Button
        variant="secondary"
        icon={ArchiveRestore}
        label="Restore branch"
        isLoading={restoreMutation.isPending}
        onPress={restoreBranch}
      />
    );
  }
  return (
    <>
      <Button variant="danger" icon={Archive} label="Archive branch" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={`Archive ${branch.name}?`}
          message="It will no longer appear on the rota, so anyone who works only here will need another branch. Its hours stay in payroll, and you can restore it later."
          confirmLabel="Archive"
          onConfirm={archiveBranch}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
