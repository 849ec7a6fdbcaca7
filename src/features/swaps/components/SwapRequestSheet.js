import { getErrorMessage } from '../../../api/ApiError';
import { AppText, Banner, Button, Placeholder, Sheet, showToast } from '../../../components';
import { getFirstName } from '../../../lib/textFormats';
import { useProfile } from '../../session';
import { useRequestSwapMutation, useSwapPreviewQuery } from '../hooks/swapQueries';
import { formatSwapOutcome } from '../lib/swapFormats';
import { SwapTerms } from './SwapTerms';
import { SwapWarnings } from './SwapWarnings';

function getLabels({ fromShift, toShift, toMember }) {
  if (!fromShift) return { title: 'Claim this shift?', submitLabel: 'Claim shift' };
  if (!toMember) return { title: 'Swap for this open shift?', submitLabel: 'Swap shifts' };
  const firstName = getFirstName(toMember.name);
  return {
    title: toShift ? `Swap with ${firstName}?` : `Give this shift to ${firstName}?`,
    submitLabel: 'Send offer',
  };
}

function formatNextStep(toMember, needsApproval) {
  const conditions = [
    toMember && `${getFirstName(toMember.name)} accepts`,
    needsApproval && 'a manager approves',
  ].filter(Boolean);
  return conditions.length > 0
    ? `Nothing changes until ${conditions.join(' and ')}.`
    : 'The rota changes straight away.';
}

/** Confirms a swap or, without `fromShift`, the claim of an open shift. */
export function SwapRequestSheet({
  fromShift = null,
  toShift,
  toMember = null,
  onClose,
  onRequested = onClose,
}) {
  const { membership } = useProfile();
  const terms = { fromShiftId: fromShift?.id, toShiftId: toShift?.id, toMembershipId: toMember?.id };
  const previewQuery = useSwapPreviewQuery(terms);
  const requestMutation = useRequestSwapMutation();
  const swap = { fromMember: membership, fromShift, toMember, toShift };
  const { title, submitLabel } = getLabels(swap);
  const preview = previewQuery.data;
  const error = requestMutation.error ?? previewQuery.error;

  function sendRequest() {
    requestMutation.mutate(terms, {
      onSuccess(savedSwap) {
        showToast(formatSwapOutcome(savedSwap));
        onRequested();
      },
    });
  }

  const footer = (
    <>
      {error && (
        <Banner
          tone="danger"
          message={getErrorMessage(error)}
          actionLabel={previewQuery.error?.isRetryable && 'Retry'}
          onActionPress={() => previewQuery.refetch()}
        />
      )}
      <Button
        label={submitLabel}
        isDisabled={!preview}
        isLoading={requestMutation.isPending}
        onPress={sendRequest}
      />
    </>
  );

  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <SwapTerms swap={swap} viewerId={membership.id} />
      {previewQuery.isPending && <Placeholder height={18} />}
      {preview && (
        <>
          <SwapWarnings warnings={preview.warnings} />
          <AppText variant="caption" color="textMuted" align="center">
            {formatNextStep(toMember, preview.needsApproval)}
          </AppText>
        </>
      )}
    </Sheet>
  );
}
