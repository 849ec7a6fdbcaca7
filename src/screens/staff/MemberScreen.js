import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ListPlaceholder, Placeholder, QueryView, Screen, TopBar } from '../../components';
import { MemberContracts } from '../../features/contracts';
import { MemberDocuments } from '../../features/documents';
import {
  MemberDetails,
  MemberDetailsSheet,
  MemberHero,
  MemberStatusCard,
  RemoveMemberButton,
  useMemberQuery,
} from '../../features/members';
import { MemberStatistics } from '../../features/reports';
import { useProfile } from '../../features/session';
import { MemberSickness } from '../../features/sickness';
import { MemberAccessSection } from './MemberAccessSection';
import { MemberInviteRow } from './MemberInviteRow';
import { MemberRecordLinks } from './MemberRecordLinks';

const PLACEHOLDER = (
  <>
    <Placeholder height={164} radius={28} />
    <Placeholder height={104} />
    <ListPlaceholder rowCount={4} />
  </>
);

function DetailsSection({ member, isOwn }) {
  const navigation = useNavigation();
  const [isEditing, setIsEditing] = useState(false);
  // A member who cannot edit their profile changes their name and phone number under Account.
  const editDetails = () => (member.canEditDetails ? setIsEditing(true) : navigation.navigate('Account'));

  return (
    <>
      <MemberDetails member={member} onEdit={member.canEditDetails || isOwn ? editDetails : undefined} />
      {isEditing && <MemberDetailsSheet member={member} onClose={() => setIsEditing(false)} />}
    </>
  );
}

function MemberProfile({ member, isOwn }) {
  const navigation = useNavigation();
  const hasBeenActive = member.status === 'active' || member.removedDate !== null;
  const showsRecords = hasBeenActive && member.details !== null;

  return (
    <>
      <MemberHero member={member} isOwn={isOwn} />
      {member.status !== 'active' && <MemberStatusCard member={member} />}
      {member.isLinkable && <MemberInviteRow member={member} />}
      {hasBeenActive && !isOwn && <MemberRecordLinks membershipId={member.id} />}
      {showsRecords && <MemberStatistics membershipId={member.id} />}
      {member.details && <DetailsSection member={member} isOwn={isOwn} />}
      {showsRecords && (
        <>
          <MemberContracts member={member} />
          <MemberDocuments membershipId={member.id} />
          <MemberSickness membershipId={member.id} />
        </>
      )}
      {member.canEditAccess && <MemberAccessSection member={member} />}
      {member.canRemove && <RemoveMemberButton member={member} onRemoved={() => navigation.goBack()} />}
    </>
  );
}

/** The profile of the member in the `id` parameter, or without one the user's own. */
export function MemberScreen({ route }) {
  const ownMembershipId = useProfile().membership.id;
  const membershipId = route.params?.id ?? ownMembershipId;
  const memberQuery = useMemberQuery(membershipId);
  const isOwn = membershipId === ownMembershipId;

  return (
    <Screen
      isRefreshable
      topBar={<TopBar title={isOwn ? 'My profile' : (memberQuery.data?.name ?? 'Profile')} />}
    >
      <QueryView query={memberQuery} placeholder={PLACEHOLDER}>
        {(member) => <MemberProfile member={member} isOwn={isOwn} />}
      </QueryView>
    </Screen>
  );
}
