import { useState } from 'react';
import { Button, Columns, ConfirmSheet, showToast } from '../../../components';
import { useIssueCalendarFeedMutation, useRevokeCalendarFeedMutation } from '../hooks/calendarFeedQueries';

export function CalendarRevocationButtons() {
  const issueMutation = useIssueCalendarFeedMutation();
  const revokeMutation = useRevokeCalendarFeedMutation();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  async function replaceLink() {
    await issueMutation.mutateAsync();
    showToast('New link ready');
  }

  return (
    <>
      <Columns>
        <Button
          isCompact
          variant="secondary"
          label="Get a new link"
          onPress={() => setOpenSheet('replace')}
        />
        <Button isCompact variant="danger" label="Turn off" onPress={() => setOpenSheet('revoke')} />
      </Columns>
      {openSheet === 'replace' && (
        <ConfirmSheet
          isDestructive
          title="Get a new link?"
          message="The old link stops working, so you'll need to add the new one to your calendar."
          confirmLabel="Replace link"
          onConfirm={replaceLink}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'revoke' && (
        <ConfirmSheet
          isDestructive
          title="Turn off calendar sync?"
          message="The link stops working, and calendars that use it no longer update."
          confirmLabel="Turn off sync"
          onConfirm={revokeMutation.mutateAsync}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
