import { useState } from 'react';
import { Button, Columns, ConfirmSheet, showToast } from '../../../components';
import { useChangeLeaveMutation } from '../hooks/leaveQueries';
import { useLeaveAction } from '../hooks/useLeaveAction';
import { formatLeaveDates } from '../lib/leaveFormats';

export function ProposalButtons({ request }) {
  const [isRejecting, setIsRejecting] = useState(false);
  const acceptAction = useLeaveAction({ id: request.id, action: 'accept' }, 'Leave booked');
  const changeMutation = useChangeLeaveMutation();

  async function rejectDates() {
    await changeMutation.mutateAsync({ id: request.id, action: 'reject' });
    showToast('New dates rejected');
  }

  return (
    <>
      <Columns>
        <Button isCompact variant="secondary" label="Reject" onPress={() => setIsRejecting(true)} />
        <Button isCompact variant="tinted" label="Accept dates" {...acceptAction} />
      </Columns>
      {isRejecting && (
        <ConfirmSheet
          isDestructive
          title="Reject the new dates?"
          message={`Your request for ${formatLeaveDates(request)} will be declined too. You can ask for other dates afterwards.`}
          confirmLabel="Reject dates"
          onConfirm={rejectDates}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </>
  );
}
