import { useState } from 'react';
import { Button, ButtonRow } from '../../../components';
import { useLeaveAction } from '../hooks/useLeaveAction';
import { DeclineLeaveSheet } from './DeclineLeaveSheet';
import { ProposeDatesSheet } from './ProposeDatesSheet';

export function LeaveDecisionButtons({ requestId }) {
  const [openSheet, setOpenSheet] = useState(null);
  const approveAction = useLeaveAction(
    { id: requestId, action: 'decide', body: { decision: 'approve' } },
    'Leave approved',
  );
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <ButtonRow>
        <Button isCompact variant="secondary" label="Decline" onPress={() => setOpenSheet('decline')} />
        <Button isCompact variant="secondary" label="Propose dates" onPress={() => setOpenSheet('propose')} />
        <Button isCompact label="Approve" {...approveAction} />
      </ButtonRow>
      {openSheet === 'decline' && <DeclineLeaveSheet requestId={requestId} onClose={closeSheet} />}
      {openSheet === 'propose' && <ProposeDatesSheet requestId={requestId} onClose={closeSheet} />}
    </>
  );
}
