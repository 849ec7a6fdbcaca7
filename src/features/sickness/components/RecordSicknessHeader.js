import { useState } from 'react';
import { SectionHeader } from '../../../components';
import { useMembersQuery } from '../../members';
import { RecordSicknessSheet } from './NewEpisodeSheets';

/** The header of another member's sickness section. Only an active member can have sickness recorded. */
export function RecordSicknessHeader({ membershipId }) {
  const member = useMembersQuery().data?.find(({ id }) => id === membershipId);
  const [isRecording, setIsRecording] = useState(false);

  return (
    <>
      <SectionHeader
        title="Sickness"
        actionLabel={member && 'Record sickness'}
        onActionPress={() => setIsRecording(true)}
      />
      {isRecording && <RecordSicknessSheet member={member} onClose={() => setIsRecording(false)} />}
    </>
  );
}
