import { Button, showErrorToast, showToast } from '../../../components';
import { useRemoveCachedAction } from '../hooks/actionQueries';

/** Approves `item` with its own feature's `mutation`, which takes `variables`. */
export function ApproveButton({ item, mutation, variables = item.id }) {
  const removeCachedAction = useRemoveCachedAction();

  async function approveItem() {
    try {
      await mutation.mutateAsync(variables);
      removeCachedAction(item);
      showToast('Approved');
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <Button
      isCompact
      variant="tinted"
      label="Approve"
      aria-label={`Approve ${item.title}`}
      isLoading={mutation.isPending}
      onPress={approveItem}
    />
  );
}
