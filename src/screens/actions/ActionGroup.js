import { useLinkTo } from '@react-navigation/native';
import { Button, RowGroup } from '../../components';
import { ActionRow, ApproveButton, LeaveActionCard } from '../../features/actions';
import { useApproveExpenseMutation } from '../../features/expenses';
import { LeaveDecisionButtons } from '../../features/leave';
import { useApproveJoinRequestMutation } from '../../features/members';
import { useApproveSwapMutation } from '../../features/swaps';
import { useApproveAmendmentMutation, useApproveEntriesMutation } from '../../features/timeEntries';

function PlainApproval({ item, debounce }) {
  const buttonPropsByKind = {
    swap: { mutation: useApproveSwapMutation() },
    amendment: { mutation: useApproveAmendmentMutation() },
    flaggedEntry: { mutation: useApproveEntriesMutation(), variables: [item.id] },
    expense: { mutation: useApproveExpenseMutation() },
    joinRequest: { mutation: useApproveJoinRequestMutation() },
  };
  return <ApproveButton item={item} debounce={debounce} {...buttonPropsByKind[item.kind]} />;
}

/** One card of the Action Centre, with the buttons of the features that own its `items`. */
export function ActionGroup({ items, debounce }) {
  const openPath = useLinkTo();
  const [firstItem] = items;

  function renderButton(item) {
    if (item.kind === 'gap' && item.urgency === 'urgent') {
      return <Button isCompact variant="tinted" label="Find cover" onPress={() => openPath(item.path)} />;
    }
    return item.canApprove && <PlainApproval item={item} debounce={debounce} />;
  }

  if (firstItem.kind === 'leave') {
    return (
      <LeaveActionCard item={firstItem}>
        <LeaveDecisionButtons requestId={firstItem.id} />
      </LeaveActionCard>
    );
  }
  return (
    <RowGroup>
      {items.map((item) => (
        <ActionRow key={`${item.kind}:${item.id}`} item={item} action={renderButton(item)} />
      ))}
    </RowGroup>
  );
}
