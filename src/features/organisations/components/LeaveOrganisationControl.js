import { useState } from 'react';
import { Button, ConfirmSheet } from '../../../components';
import { UnsentEventsBanner } from '../../clock';
import { useProfile } from '../../session';
import { useLeaveOrganisationMutation } from '../hooks/membershipMutations';

function describeDeparture({ membership, organisation }) {
  if (membership.status === 'pending') {
    return {
      variant: 'secondary',
      label: 'Withdraw request',
      confirmLabel: 'Withdraw',
      title: 'Withdraw your request?',
      message: `You'll need a join code to ask ${organisation.name} again.`,
    };
  }
  return {
    variant: 'danger',
    label: `Leave ${organisation.name}`,
    confirmLabel: 'Leave',
    title: `Leave ${organisation.name}?`,
    message:
      "You'll lose access straight away. Your future shifts become open shifts, and the hours you've worked stay for payroll.",
  };
}

/** Leaves the active organisation, or withdraws the request to join it. */
export function LeaveOrganisationControl() {
  const { variant, label, ...sheetTexts } = describeDeparture(useProfile());
  const leaveMutation = useLeaveOrganisationMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button variant={variant} label={label} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          {...sheetTexts}
          onConfirm={leaveMutation.mutateAsync}
          onClose={() => setIsConfirming(false)}
        >
          <UnsentEventsBanner />
        </ConfirmSheet>
      )}
    </>
  );
}
