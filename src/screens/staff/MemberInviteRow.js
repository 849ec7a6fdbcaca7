import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { Button, IconTile, ListRow, RowGroup } from '../../components';
import { PersonalCodeSheet } from '../../features/joinCodes';

export function MemberInviteRow({ member }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          title="Not using the app yet"
          subtitle={
            member.canIssuePersonalCode
              ? 'Their own code links them to this profile.'
              : 'An Owner can invite them.'
          }
          leading={<IconTile icon={Smartphone} />}
          action={
            member.canIssuePersonalCode && (
              <Button isCompact variant="tinted" label="Invite" onPress={() => setIsOpen(true)} />
            )
          }
        />
      </RowGroup>
      {isOpen && <PersonalCodeSheet member={member} onClose={() => setIsOpen(false)} />}
    </>
  );
}
