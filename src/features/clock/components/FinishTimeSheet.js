import { useForm, useWatch } from 'react-hook-form';
import { AppText, Button, FormSheet, TimeField } from '../../../components';
import { formatDate } from '../../../lib/dateFormats';
import { formatDuration } from '../../../lib/numberFormats';
import { useCurrentTime, useProfile } from '../../session';
import { countElapsedMinutes } from '../../timeEntries';
import { useClock } from '../hooks/useClock';
import { resolveFinishTime } from '../lib/resolveFinishTime';

/** Asks when a forgotten `entry` ended. `onFinish` receives that time, or nothing when it ends now. */
export function FinishTimeSheet({ entry, onFinish, onClose }) {
  const { utcOffsets } = useProfile().organisation;
  const { instantMs } = useCurrentTime();
  const { shift } = useClock();
  const form = useForm({ defaultValues: { time: shift?.endTime ?? null } });
  const time = useWatch({ control: form.control, name: 'time' });
  const finishedAt = time && resolveFinishTime(entry, time, utcOffsets);
  const isFuture = Boolean(finishedAt) && Date.parse(finishedAt.instant) > instantMs;

  function describeFinishTime() {
    if (isFuture) return "That time hasn't happened yet.";
    return `${formatDate(finishedAt.date)}, ${formatDuration(countElapsedMinutes(entry.clockIn, finishedAt.instant))} after you clocked in`;
  }

  return (
    <FormSheet
      form={form}
      title="When did you finish?"
      subtitle={`You clocked in at ${entry.startTime} on ${formatDate(entry.date)}.`}
      submitLabel="Save finish time"
      isSubmitDisabled={isFuture}
      onSubmit={() => onFinish(finishedAt)}
      onClose={onClose}
    >
      <AppText color="textMuted">
        Your manager will check the time you give. You can clock in again straight afterwards.
      </AppText>
      <TimeField
        control={form.control}
        name="time"
        label="Finish time"
        initialValue="17:00"
        hint={finishedAt && describeFinishTime()}
        requiredMessage="Choose the time you finished."
      />
      <Button isCompact variant="secondary" label="I'm only finishing now" onPress={() => onFinish()} />
    </FormSheet>
  );
}
