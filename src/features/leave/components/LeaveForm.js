import { useForm, useWatch } from 'react-hook-form';
import { FormScreen, showToast, TextField } from '../../../components';
import { AbsentMemberField } from '../../absences';
import { useProfile, useToday } from '../../session';
import { useCreateLeaveMutation } from '../hooks/leaveQueries';
import { useRangePreview } from '../hooks/useRangePreview';
import { LEAVE_TYPE_OPTIONS } from '../lib/leaveFormats';
import { EMPTY_RANGE } from '../lib/leaveRanges';
import { ChargeList } from './ChargeList';
import { LeaveRangeFields } from './LeaveRangeFields';
import { PreviewNotice } from './PreviewNotice';
import { SegmentedField } from './SegmentedField';

const REQUEST_TEXTS = { title: 'Request leave', submitLabel: 'Send request', successMessage: 'Request sent' };
const RECORD_TEXTS = {
  title: 'Record leave',
  submitLabel: 'Book as approved',
  successMessage: 'Leave booked',
};

/** The user's own request, or with `isRecording` approved leave for `initialMembershipId` or another member. */
export function LeaveForm({ isRecording = false, initialMembershipId = null, onSaved }) {
  const { membership } = useProfile();
  const today = useToday();
  const form = useForm({
    defaultValues: { ...EMPTY_RANGE, membershipId: initialMembershipId, type: 'annual', note: '' },
  });
  const [membershipId, type] = useWatch({ control: form.control, name: ['membershipId', 'type'] });
  const { previewQuery, isBlocked } = useRangePreview(form, {
    membershipId: isRecording ? membershipId : membership.id,
    type,
  });
  const createMutation = useCreateLeaveMutation();
  const { title, submitLabel, successMessage } = isRecording ? RECORD_TEXTS : REQUEST_TEXTS;

  async function saveLeave(values) {
    await createMutation.mutateAsync(values);
    showToast(successMessage);
    onSaved();
  }

  return (
    <FormScreen
      form={form}
      title={title}
      submitLabel={submitLabel}
      isSubmitDisabled={isBlocked}
      notice={<PreviewNotice query={previewQuery} />}
      onSubmit={saveLeave}
    >
      {isRecording && <AbsentMemberField control={form.control} />}
      <SegmentedField control={form.control} name="type" options={LEAVE_TYPE_OPTIONS} />
      <LeaveRangeFields form={form} initialDate={today} />
      {previewQuery.data && <ChargeList dates={previewQuery.data.dates} days={previewQuery.data.days} />}
      <TextField control={form.control} name="note" label="Note (optional)" multiline maxLength={2000} />
    </FormScreen>
  );
}
