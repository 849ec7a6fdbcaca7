import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { Button, ConfirmSheet, showErrorToast, showToast } from '../../../components';
import { formatCount } from '../../../lib/numberFormats';
import { useApproveEntriesMutation } from '../../timeEntries';
import { useMarkEntriesApproved } from '../hooks/timesheetQueries';

/** Approves `entryIds`. It asks first when there is a `confirmMessage`. */
export function ApproveEntriesButton({ entryIds, confirmMessage }) {
  const approveMutation = useApproveEntriesMutation();
  const markEntriesApproved = useMarkEntriesApproved();
  const [isConfirming, setIsConfirming] = useState(false);
  const countText = formatCount(entryIds.length, 'entry', 'entries');

  async function approveEntries() {
    await approveMutation.mutateAsync(entryIds);
    markEntriesApproved(entryIds);
    showToast(`${countText} approved`);
  }

  return (
    <>
      <Button
        icon={Check}
        label={`Approve ${countText}`}
        isLoading={approveMutation.isPending}
        onPress={() => (confirmMessage ? setIsConfirming(true) : approveEntries().catch(showErrorToast))}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`Approve ${countText}?`}
          message={confirmMessage}
          confirmLabel="Approve"
          onConfirm={approveEntries}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
