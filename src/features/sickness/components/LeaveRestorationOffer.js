import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useState } from 'react';
import { Banner, ConfirmSheet, showToast } from '../../../components';
import { formatCount } from '../../../lib/numberFormats';
import { getFirstName } from '../../../lib/textFormats';
import { useRestoreLeaveMutation } from '../hooks/sicknessQueries';

export function LeaveRestorationOffer({ episode: { id, memberName, restorableLeaveDays, canRestoreLeave } }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const restoreMutation = useRestoreLeaveMutation();
  const daysText = formatCount(restorableLeaveDays, 'day');

  async function restoreLeave() {
    await restoreMutation.mutateAsync(id);
    showToast(`${daysText} given back`);
  }

  return (
    <>
      <Banner
        tone="teal"
        icon={TreePalm}
        title={`This covers ${daysText} of annual leave.`}
        message={canRestoreLeave ? undefined : 'A manager who approves leave can give it back.'}
        actionLabel={canRestoreLeave ? 'Give back' : undefined}
        onActionPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`Give back ${daysText}?`}
          message={`The sick days will no longer count as leave, and go back into ${getFirstName(memberName)}'s balance.`}
          confirmLabel={`Give back ${daysText}`}
          onConfirm={restoreLeave}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
