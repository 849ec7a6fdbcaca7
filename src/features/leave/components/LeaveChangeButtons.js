import { useState } from 'react';
import { Button, Columns, ConfirmSheet, showToast } from '../../../components';
import { useChangeLeaveMutation } from '../hooks/leaveQueries';
import { formatDays } from '../lib/leaveFormats';
import { ShortenLeaveSheet } from './ShortenLeaveSheet';

function describeCancellation({ status, type, days }) {
  if (status !== 'approved') return 'It will no longer be waiting for an answer.';
  const balanceText = type === 'annual' ? `${formatDays(days)} will go back into the balance. ` : '';
  return `${balanceText}Shifts that were opened for it stay open until a manager assigns them.`;
}

export function LeaveChangeButtons({ request }) {
  const [openSheet, setOpenSheet] = useState(null);
  const changeMutation = useChangeLeaveMutation();
  const closeSheet = () => setOpenSheet(null);
  const noun = request.status === 'approved' ? 'leave' : 'request';

  async function cancelLeave() {
    await changeMutation.mutateAsync({ id: request.id, action: 'cancel' });
    showToast('Leave cancelled');
  }

  return (
    <>
      <Columns>
        {request.canShorten && (
          <Button variant="secondary" label="Shorten" onPress={() => setOpenSheet('shorten')} />
        )}
        <Button variant="danger" label={`Cancel ${noun}`} onPress={() => setOpenSheet('cancel')} />
      </Columns>
      {openSheet === 'shorten' && <ShortenLeaveSheet request={request} onClose={closeSheet} />}
      {openSheet === 'cancel' && (
        <ConfirmSheet
          isDestructive
          title={`Cancel this ${noun}?`}
          message={describeCancellation(request)}
          confirmLabel={`Cancel ${noun}`}
          cancelLabel="Keep it"
          onConfirm={cancelLeave}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
