import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState } from 'react';
import { IconTile, ListRow, RowGroup, SectionHeader } from '../../components';
import { ResetCodeSheet } from '../../features/account';
import { MemberAccessSheet } from '../../features/members';
import { formatList, joinDetails } from '../../lib/textFormats';

export function MemberAccessSection({ member }) {
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);

  return (
    <>
      <SectionHeader title="Access" />
      <RowGroup>
        <ListRow
          title="Role and branches"
          subtitle={joinDetails(member.roleName, formatList(member.branchNames))}
          leading={<IconTile icon={KeyRound} tone="violet" />}
          onPress={() => setOpenSheetName('access')}
        />
        {member.canIssueResetCode && (
          <ListRow
            title="Forgotten password"
            subtitle="Give them a one-time code."
            leading={<IconTile icon={LockKeyhole} tone="info" />}
            onPress={() => setOpenSheetName('resetCode')}
          />
        )}
      </RowGroup>
      {openSheetName === 'access' && <MemberAccessSheet member={member} onClose={closeSheet} />}
      {openSheetName === 'resetCode' && <ResetCodeSheet member={member} onClose={closeSheet} />}
    </>
  );
}
