import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { Button, ButtonRow, ConfirmSheet, showErrorToast, showToast } from '../../../components';
import {
  useApproveAmendmentMutation,
  useRejectAmendmentMutation,
  useWithdrawAmendmentMutation,
} from '../hooks/timeQueries';
import { ReasonSheet } from './ReasonSheet';

export function AmendmentDecisionButtons({ amendment }) {
  const approveMutation = useApproveAmendmentMutation();
  const rejectMutation = useRejectAmendmentMutation();
  const [isRejecting, setIsRejecting] = useState(false);

  // The buttons unmount on success, which would drop the callbacks of `mutate`.
  const approveAmendment = () =>
    approveMutation.mutateAsync(amendment.id).then(() => showToast('Timesheet updated'), showErrorToast);

  return (
    <>
      <ButtonRow>
        <Button variant="secondary" label="Reject" onPress={() => setIsRejecting(true)} />
        <Button
          icon={Check}
          label="Approve"
          isLoading={approveMutation.isPending}
          onPress={approveAmendment}
        />
      </ButtonRow>
      {isRejecting && (
        <ReasonSheet
          memberName={amendment.memberName}
          title="Reject this request?"
          subtitle="The timesheet stays as it is."
          submitLabel="Reject request"
          onSubmit={({ reason }) => rejectMutation.mutateAsync({ id: amendment.id, reason })}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </>
  );
}

export function WithdrawAmendmentButton({ amendment, onWithdrawn }) {
  const withdrawMutation = useWithdrawAmendmentMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function withdrawAmendment() {
    await withdrawMutation.mutateAsync(amendment.id);
    showToast('Request withdrawn');
    onWithdrawn();
  }

  return (
    <>
      <Button variant="secondary" label="Withdraw request" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title="Withdraw this request?"
          message="Your timesheet stays as it is. You can send a new request afterwards."
          confirmLabel="Withdraw"
          cancelLabel="Keep request"
          onConfirm={withdrawAmendment}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
