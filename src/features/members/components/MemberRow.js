import { useNavigation } from '@react-navigation/native';
import { ListRow, MemberAvatar, StatusLabel } from '../../../components';
import { formatCount } from '../../../lib/numberFormats';
import { joinDetails } from '../../../lib/textFormats';
import { useProfile } from '../../session';

function describeStatus(member, ownMembershipId) {
  if (member.status === 'pending') return { label: 'Waiting', tone: 'warning' };
  if (member.status === 'removed') return { label: 'Left' };
  if (!member.hasAccount) return { label: 'No account' };
  return member.id === ownMembershipId
    ? { label: 'You', tone: 'brand' }
    : { label: 'Active', tone: 'success' };
}

function describeBranches(member, branches) {
  if (branches.length < 2) return null;
  const memberBranches = branches.filter(({ id }) => member.branchIds.includes(id));
  return memberBranches.length > 1
    ? formatCount(memberBranches.length, 'branch', 'branches')
    : memberBranches[0]?.name;
}

export function MemberRow({ member }) {
  const navigation = useNavigation();
  const { membership, branches } = useProfile();
  return (
    <ListRow
      title={member.name}
      subtitle={joinDetails(member.roleName, describeBranches(member, branches) ?? member.roleLabels[0])}
      leading={<MemberAvatar name={member.name} />}
      trailing={<StatusLabel {...describeStatus(member, membership.id)} />}
      onPress={member.canOpenProfile ? () => navigation.navigate('Member', { id: member.id }) : undefined}
    />
  );
}
