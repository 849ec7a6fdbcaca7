import Check from 'lucide-react-native/icons/check';
import { Button, ListRow, MemberAvatar, RowGroup, showErrorToast, StatusLabel } from '../../../components';
import { useProfile } from '../../session';
import { useSwitchMembershipMutation } from '../hooks/membershipMutations';

/** The user's organisations, each with a button that switches to it. */
export function MembershipList() {
  const { memberships, membership: activeMembership } = useProfile();
  const switchMutation = useSwitchMembershipMutation();
  const actionLabel = activeMembership ? 'Switch' : 'Open';

  function renderAction({ id, organisationName }) {
    if (id === activeMembership?.id) return <StatusLabel tone="success" icon={Check} label="Current" />;
    return (
      <Button
        isCompact
        variant="tinted"
        label={actionLabel}
        aria-label={`${actionLabel}, ${organisationName}`}
        isDisabled={switchMutation.isPending}
        isLoading={switchMutation.isPending && switchMutation.variables === id}
        onPress={() => switchMutation.mutate(id, { onError: showErrorToast })}
      />
    );
  }

  return (
    <RowGroup>
      {memberships.map((membership) => (
        <ListRow
          key={membership.id}
          title={membership.organisationName}
          subtitle={membership.status === 'pending' ? 'Waiting for approval' : membership.roleName}
          leading={<MemberAvatar name={membership.organisationName} />}
          action={renderAction(membership)}
        />
      ))}
    </RowGroup>
  );
}
