import UserCheck from 'lucide-react-native/icons/user-check';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText, Button, Card, ConfirmSheet, showToast } from '../../../components';
import { formatDateWithYear } from '../../../lib/dateFormats';
import { formatList, getFirstName } from '../../../lib/textFormats';
import { useReinstateMemberMutation } from '../hooks/memberQueries';
import { JoinDecisionButtons } from './JoinDecisionButtons';

function describeStatus({ status, removedDate, canReinstate }) {
  if (status === 'pending') {
    return {
      title: removedDate ? 'Asking to rejoin' : 'Asking to join',
      message: "They can't see anything until they're admitted.",
    };
  }
  if (!removedDate) return { title: "Didn't join", message: 'Their request was declined or withdrawn.' };
  return {
    title: `Left on ${formatDateWithYear(removedDate)}`,
    message: canReinstate
      ? 'Their hours and expenses are kept for payroll.'
      : 'Their hours are kept for payroll. An Owner can reinstate them.',
  };
}

/** The state of a pending or removed member, with the decision that it allows. */
export function MemberStatusCard({ member }) {
  const reinstateMutation = useReinstateMemberMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { title, message } = describeStatus(member);

  async function reinstateMember() {
    await reinstateMutation.mutateAsync(member.id);
    showToast(`${getFirstName(member.name)} is back on the team`);
  }

  return (
    <Card>
      <View>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {message}
        </AppText>
      </View>
      {member.canAdmit && <JoinDecisionButtons member={member} />}
      {member.canReinstate && (
        <Button
          isCompact
          variant="tinted"
          icon={UserCheck}
          label="Reinstate"
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          title={`Reinstate ${member.name}?`}
          message={`They return as ${member.roleName} at ${formatList(member.branchNames)}, with their history. You'll need to put them back on the rota.`}
          confirmLabel="Reinstate"
          onConfirm={reinstateMember}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
