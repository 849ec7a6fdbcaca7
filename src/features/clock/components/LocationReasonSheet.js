import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useForm } from 'react-hook-form';
import { Banner, Button, ButtonRow, FormSheet, showToast, TextField } from '../../../components';
import { toLocalDateTime } from '../../../lib/dates';
import { useServices } from '../../../services/ServicesContext';
import { useProfile } from '../../session';
import { useClockQueue, useQueuedEvents } from '../hooks/queueHooks';
import { findLocationProblem } from '../lib/findLocationProblem';

const MAX_REASON_LENGTH = 200;

/** Asks why a stored clock-in failed the location check. Closing the sheet keeps the clock-in. */
export function LocationReasonSheet({ event, branch, onRetry }) {
  const { openSettings } = useServices();
  const { utcOffsets } = useProfile().organisation;
  const { waitingEvents } = useQueuedEvents();
  const queue = useClockQueue();
  const form = useForm({ defaultValues: { reason: '' } });

  // The branch's settings can change while the sheet is open.
  const problem = branch?.requireLocation && findLocationProblem(branch, event.position);
  if (!problem) return null;

  function cancelClockIn() {
    queue.discardEvents(waitingEvents.filter(({ entryId }) => entryId === event.entryId));
  }

  // A new position belongs to a new time, so the retry is a new tap.
  function retryClockIn() {
    cancelClockIn();
    onRetry(branch);
  }

  function confirmClockIn() {
    queue.completeEvent(event.eventId);
    showToast('Clocked in. Your manager will check the location.');
  }

  return (
    <FormSheet
      form={form}
      title={problem.title}
      subtitle={`Your ${toLocalDateTime(event.occurredAt, utcOffsets).time} clock-in will be flagged.`}
      submitLabel="Clock in anyway"
      onSubmit={(values) => queue.completeEvent(event.eventId, values)}
      onClose={confirmClockIn}
    >
      <Banner
        tone="warning"
        icon={MapPinOff}
        message={problem.message}
        actionLabel="Settings"
        onActionPress={openSettings}
      />
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        placeholder="Such as collecting a delivery"
        requiredMessage="Tell your manager why."
        maxLength={MAX_REASON_LENGTH}
        returnKeyType="go"
      />
      <ButtonRow>
        <Button isCompact variant="secondary" label="Check again" onPress={retryClockIn} />
        <Button isCompact variant="secondary" label="Don't clock in" onPress={cancelClockIn} />
      </ButtonRow>
    </FormSheet>
  );
}
