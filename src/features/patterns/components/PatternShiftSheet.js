import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useForm, useWatch } from 'react-hook-form';
import { Button, ButtonRow, FormSheet } from '../../../components';
import { WEEKDAYS } from '../../../lib/dateFormats';
import { formatDuration } from '../../../lib/numberFormats';
import { joinDetails } from '../../../lib/textFormats';
import {
  getPreviewRefusal,
  normaliseBreakText,
  ShiftFields,
  ShiftPreviewNotice,
  toShiftFormValues,
  useShiftPreviewQuery,
} from '../../rota';

const DAY_OPTIONS = WEEKDAYS.map(({ value, name }) => ({ value, label: name }));
// A pattern's shift has no date, so its length is previewed on one without a clock change.
const PREVIEW_DATE = '2001-01-15';

/** Edits one shift of the pattern form. A `shift` without an `id` is new. */
export function PatternShiftSheet({
  shift,
  branchId,
  members,
  subtitle,
  onSave,
  onAddAnother,
  onRemove,
  onClose,
}) {
  const isNew = shift.id === undefined;
  const form = useForm({ defaultValues: toShiftFormValues(shift) });
  const [startTime, endTime, breakText] = useWatch({
    control: form.control,
    name: ['startTime', 'endTime', 'breakMin'],
  });
  const breakMin = normaliseBreakText(breakText);
  const previewQuery = useShiftPreviewQuery({ branchId, date: PREVIEW_DATE, startTime, endTime, breakMin });

  return (
    <FormSheet
      form={form}
      title={isNew ? 'New shift' : 'Edit shift'}
      subtitle={subtitle}
      submitLabel={joinDetails(
        isNew ? 'Add to pattern' : 'Update shift',
        previewQuery.data && formatDuration(previewQuery.data.minutes),
      )}
      isSubmitDisabled={Boolean(getPreviewRefusal(previewQuery))}
      notice={<ShiftPreviewNotice previewQuery={previewQuery} />}
      onSubmit={(values) => onSave({ ...shift, ...values, breakMin })}
      onClose={onClose}
    >
      <ShiftFields form={form} branchId={branchId} members={members} dayOptions={DAY_OPTIONS} isNew={isNew} />
      {!isNew && (
        <ButtonRow>
          <Button
            isCompact
            variant="secondary"
            icon={Plus}
            label="Add another"
            isDisabled={form.formState.isDirty}
            onPress={onAddAnother}
          />
          <Button isCompact variant="danger" icon={Trash} label="Remove shift" onPress={onRemove} />
        </ButtonRow>
      )}
    </FormSheet>
  );
}
