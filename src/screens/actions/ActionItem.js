import { useLinkTo } from '@react-navigation/native';
import { Button } from '../../components';
import { ActionCard, ApproveButton } from '../../features/actions';
import { useApproveExpenseMutation } from '../../features/expenses';
import { LeaveDecisionButtons } from '../../features/leave';
import { useApproveJoinRequestMutation } from '../../features/members';
import { useApproveSwapMutation } from '../../features/swaps';
import { useApproveAmendmentMutation, useApproveEntriesMutation } from '../../features/timeEntries';

function PlainApproval({ item }) {
  const buttonPropsByKind = {
    swap: { mutation: useApproveSwapMutation() },
    amendment: { mutation: useApproveAmendmentMutation() },
    flaggedEntry: { mutation: useApproveEntriesMutation(), variables: [item.id] },
    expense: { mutation: useApproveExpenseMutation() },
    joinRequest: { mutation: useApproveJoinRequestMutation() },
  };
  return <ApproveButton item={item} {...buttonPropsByKind[item.kind]} />;
}

/** An Action Centre card with the buttons of the feature that owns the item. */
export function ActionItem({ item }) {
  const openPath = useLinkTo();

  if (item.kind === 'gap') {
    return (
      <ActionCard
        item={item}
        action={<Button isCompact variant="tinted" label="Find cover" onPress={() => openPath(item.path)} />}
      />
    );
  }
  if (item.kind === 'leave') {
    return (
      <ActionCard item={item}>
        <LeaveDecisionButtons requestId={item.id} />
      </ActionCard>
    );
  }
  return <ActionCard item={item} action={item.canApprove && <PlainApproval item={item} />} />;
}
