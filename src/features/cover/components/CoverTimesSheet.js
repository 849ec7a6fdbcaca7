import { useForm } from 'react-hook-form';
import { Columns, FormSheet, TextField, TimeField } from '../../../components';
import { formatLongDate } from '../../../lib/dateFormats';
import { useSearchCoverMutation } from '../hooks/coverQueries';
import { toCoverTarget } from '../lib/coverTarget';

/** Edits the suggested times of a shift that has not been saved yet. */
export function CoverTimesSheet({ shift, onTargetChange, onClose }) {
  const form = useForm({ defaultValues: { newShift: { ...shift, breakMin: String(shift.breakMin) } } });
  const searchMutation = useSearchCoverMutation();

  async function applyTimes(target) {
    onTargetChange(toCoverTarget(await searchMutation.mutateAsync(target)));
  }

  return (
    <FormSheet
      form={form}
      title="Times to cover"
      subtitle={formatLongDate(shift.date)}
      submitLabel="See who can cover"
      onSubmit={applyTimes}
      onClose={onClose}
    >
      <Columns>
        <TimeField control={form.control} name="newShift.startTime" label="Start" />
        <TimeField control={form.control} name="newShift.endTime" label="End" />
      </Columns>
      <TextField
        control={form.control}
        name="newShift.breakMin"
        label="Break in minutes"
        inputMode="numeric"
      />
    </FormSheet>
  );
}
