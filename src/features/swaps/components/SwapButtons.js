import { useState } from 'react';
import { Button, Columns, ConfirmSheet, showErrorToast, showToast } from '../../../components';
import {
  useAcceptSwapMutation,
  useApproveSwapMutation,
  useCancelSwapMutation,
  useDeclineSwapMutation,
} from '../hooks/swapQueries';
import { formatSwapOutcome } from '../lib/swapFormats';

function AgreeButton({ label, mutation, swapId }) {
  async function agreeToSwap() {
    showToast(formatSwapOutcome(await mutation.mutateAsync(swapId)));
  }
  return (
    <Button
      label={label}
      isLoading={mutation.isPending}
      onPress={() => agreeToSwap().catch(showErrorToast)}
    />
  );
}

function RefuseButton({ label, question, mutation, swapId }) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button variant="secondary" label={label} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={question}
          message="The rota stays as it is."
          confirmLabel={label}
          cancelLabel="Not now"
          onConfirm={() => mutation.mutateAsync(swapId)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function SwapButtons({ swap }) {
  const acceptMutation = useAcceptSwapMutation();
  const approveMutation = useApproveSwapMutation();
  const declineMutation = useDeclineSwapMutation();
  const cancelMutation = useCancelSwapMutation();
  const subject = swap.kind === 'claim' ? 'claim' : 'swap';

  return (
    <Columns>
      {swap.canDecline && (
        <RefuseButton
          label="Decline"
          question={`Decline this ${subject}?`}
          mutation={declineMutation}
          swapId={swap.id}
        />
      )}
      {swap.canCancel && !swap.canDecline && (
        <RefuseButton
          label={`Cancel ${subject}`}
          question={`Cancel this ${subject}?`}
          mutation={cancelMutation}
          swapId={swap.id}
        />
      )}
      {swap.canAccept && <AgreeButton label="Accept" mutation={acceptMutation} swapId={swap.id} />}
      {swap.canApprove && <AgreeButton label="Approve" mutation={approveMutation} swapId={swap.id} />}
    </Columns>
  );
}
