import { useState } from 'react';
import { Button, Columns, ConfirmSheet, showErrorToast, showToast } from '../../../components';
import { getFirstName } from '../../../lib/textFormats';
import { useApproveJoinRequestMutation, useDeclineJoinRequestMutation } from '../hooks/memberQueries';

export function JoinDecisionButtons({ member }) {
  const admitMutation = useApproveJoinRequestMutation();
  const declineMutation = useDeclineJoinRequestMutation();
  const [isConfirmingDecline, setIsConfirmingDecline] = useState(false);

  // Admission unmounts these buttons, which would drop the callbacks of `mutate`.
  async function admitMember() {
    try {
      await admitMutation.mutateAsync(member.id);
      showToast(`${getFirstName(member.name)} is on the team`);
    } catch (error) {
      showErrorToast(error);
    }
  }

  async function declineMember() {
    await declineMutation.mutateAsync(member.id);
    showToast('Request declined');
  }

  return (
    <>
      <Columns>
        <Button
          isCompact
          variant="secondary"
          label="Decline"
          aria-label={`Decline ${member.name}`}
          onPress={() => setIsConfirmingDecline(true)}
        />
        <Button
          isCompact
          label="Admit"
          aria-label={`Admit ${member.name}`}
          isLoading={admitMutation.isPending}
          onPress={admitMember}
        />
      </Columns>
      {isConfirmingDecline && (
        <ConfirmSheet
          isDestructive
          title={`Decline ${member.name}?`}
          message="They won't see your rota or your team. They can ask again with a join code."
          confirmLabel="Decline"
          onConfirm={declineMember}
          onClose={() => setIsConfirmingDecline(false)}
        />
      )}
    </>
  );
}
