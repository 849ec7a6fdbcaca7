import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import {
  Button,
  Columns,
  ConfirmSheet,
  DateField,
  FormSheet,
  RowGroup,
  SegmentedControl,
  SwitchField,
  TextField,
  WeekdaysField,
} from '../../../components';
import { useToday } from '../../session';
import {
  useDeleteUnavailablePeriodMutation,
  useSaveUnavailablePeriodMutation,
} from '../hooks/availabilityQueries';
import { DailyWindowFields } from './DailyWindowFields';

const RECURRENCE_OPTIONS = [
  { value: 'weekly', label: 'Every week' },
  { value: 'once', label: 'One-off' },
];

function buildFormValues(period, today) {
  const isAllDay = period.isAllDay ?? true;
  return {
    recurrence: period.startDate ? 'once' : 'weekly',
    weekdays: period.weekdays ?? [],
    startDate: period.startDate ?? today,
    endDate: period.endDate === period.startDate ? null : period.endDate,
    isAllDay,
    startTime: isAllDay ? '09:00' : period.startTime,
    endTime: isAllDay ? '17:00' : period.endTime,
    note: period.note ?? '',
  };
}

function buildRequestBody({ recurrence, weekdays, startDate, endDate, isAllDay, startTime, endTime, note }) {
  return {
    ...(recurrence === 'weekly' ? { weekdays } : { startDate, endDate: endDate ?? startDate }),
    ...(!isAllDay && { startTime, endTime }),
    note,
  };
}

/** `period` is an empty object for a new period. */
export function UnavailablePeriodSheet({ period, onClose }) {
  const form = useForm({ defaultValues: buildFormValues(period, useToday()) });
  const { control } = form;
  const [recurrence, startDate, isAllDay] = useWatch({
    control,
    name: ['recurrence', 'startDate', 'isAllDay'],
  });
  const saveMutation = useSaveUnavailablePeriodMutation();
  const deleteMutation = useDeleteUnavailablePeriodMutation();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  const savePeriod = (values) => saveMutation.mutateAsync({ id: period.id, ...buildRequestBody(values) });

  async function deletePeriod() {
    await deleteMutation.mutateAsync(period.id);
    onClose();
  }

  return (
    <>
      <FormSheet
        form={form}
        title="When can't you work?"
        submitLabel="Save"
        onSubmit={savePeriod}
        onClose={onClose}
      >
        <SegmentedControl
          options={RECURRENCE_OPTIONS}
          value={recurrence}
          onChange={(value) => form.setValue('recurrence', value)}
        />
        {recurrence === 'weekly' ? (
          <WeekdaysField control={control} name="weekdays" label="Days" />
        ) : (
          <Columns>
            <DateField control={control} name="startDate" label="First day" />
            <DateField
              isClearable
              control={control}
              name="endDate"
              label="Last day"
              placeholder="Same day"
              initialValue={startDate}
            />
          </Columns>
        )}
        <RowGroup>
          <SwitchField control={control} name="isAllDay" label="All day" />
        </RowGroup>
        {!isAllDay && <DailyWindowFields control={control} />}
        <TextField
          control={control}
          name="note"
          label="Note"
          placeholder="Optional"
          hint="Only you see this note."
        />
        {period.id && (
          <Button
            isCompact
            variant="danger"
            label="Delete this time"
            onPress={() => setIsConfirmingDelete(true)}
          />
        )}
      </FormSheet>
      {isConfirmingDelete && (
        <ConfirmSheet
          isDestructive
          title="Delete this time?"
          message="Your manager will see you as free to work then."
          confirmLabel="Delete"
          onConfirm={deletePeriod}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
}
