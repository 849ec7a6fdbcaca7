import { Button, showErrorToast, showToast } from '../../../components';
import { useRemoveCachedAction } from '../hooks/actionQueries';

/**
 * Approves `item` with its own feature's `mutation`, which takes `variables`. All rows share `debounce`, from
 * `usePressDebounce`, because the next row's button moves to the position of an approved one.
 */
export function ApproveButton({ item, mutation, variables = item.id, debounce }) {
  const removeCachedAction = useRemoveCachedAction();

  async function approveItem() {
    if (debounce.isDebouncing) return;
    debounce.startDebounce();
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
