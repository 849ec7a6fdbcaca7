import { FormSheet, TextField } from '../../../components';
import { formatDate, formatLongDate } from '../../../lib/dateFormats';
import { getWeekday } from '../../../lib/dates';
import { formatDuration } from '../../../lib/numberFormats';
import { joinDetails } from '../../../lib/textFormats';
import { useShiftForm } from '../hooks/useShiftForm';
import { ShiftActions } from './ShiftActions';
import { ShiftFields } from './ShiftFields';
import { getPreviewRefusal, ShiftPreviewNotice } from './ShiftPreviewNotice';
import { ShiftStatusBanner } from './ShiftStatusBanner';

/** Edits `shift`, or adds a shift to `cell` (`{ membershipId, weekday }`). */
export function ShiftEditorSheet({ rotaWeek, shift, cell, onAddAnother, onFindCover, onClose }) {
  const { form, date, previewQuery, latestShift, isStale, reloadForm, saveShift } = useShiftForm({
    rotaWeek,
    shift,
    cell,
  });
  const durationText = previewQuery.data && formatDuration(previewQuery.data.minutes);
  // The actions that replace this sheet would discard unsaved input.
  const canLeave = !form.formState.isDirty;

  return (
    <FormSheet
      form={form}
      title={shift ? 'Edit shift' : 'New shift'}
      subtitle={formatLongDate(date)}
      submitLabel={joinDetails(shift ? 'Save shift' : 'Add shift', durationText)}
      isSubmitDisabled={Boolean(getPreviewRefusal(previewQuery))}
      notice={<ShiftPreviewNotice previewQuery={previewQuery} />}
      onSubmit={saveShift}
      onClose={onClose}
    >
      {shift && (
        <ShiftStatusBanner
          shift={latestShift}
          isStale={isStale}
          onReload={reloadForm}
          canLeave={canLeave}
          onFindCover={() => onFindCover(shift)}
        />
      )}
      <ShiftFields
        form={form}
        branchId={rotaWeek.branchId}
        members={rotaWeek.members}
        dayOptions={rotaWeek.days.map((day) => ({
          value: getWeekday(day.date),
          label: formatDate(day.date),
        }))}
        isNew={!shift}
        canReassign={latestShift?.canReassign}
      />
      <TextField
        control={form.control}
        name="note"
        label="Note"
        placeholder="Optional"
        multiline={Boolean(shift?.note)}
      />
      {shift && (
        <ShiftActions
          shift={latestShift}
          canLeave={canLeave}
          onAddAnother={() => onAddAnother(form.getValues())}
          onDeleted={onClose}
        />
      )}
    </FormSheet>
  );
}
