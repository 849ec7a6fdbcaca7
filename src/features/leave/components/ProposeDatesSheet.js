import { useForm } from 'react-hook-form';
import { FormSheet, Placeholder, QueryView, showToast, TextField } from '../../../components';
import { getFirstName, joinDetails } from '../../../lib/textFormats';
import { useChangeLeaveMutation, useLeaveRequestQuery } from '../hooks/leaveQueries';
import { useRangePreview } from '../hooks/useRangePreview';
import { formatDays, formatLeaveDates } from '../lib/leaveFormats';
import { EMPTY_RANGE } from '../lib/leaveRanges';
import { LeaveRangeFields } from './LeaveRangeFields';
import { PreviewNotice } from './PreviewNotice';

const CALENDAR_HEIGHT = 320;

const describeRequest = (request) =>
  joinDetails(
    `${getFirstName(request.memberName)} asked for ${formatLeaveDates(request)}`,
    formatDays(request.days),
  );

export function ProposeDatesSheet({ requestId, onClose }) {
  const form = useForm({ defaultValues: { ...EMPTY_RANGE, reason: '' } });
  const requestQuery = useLeaveRequestQuery(requestId);
  const request = requestQuery.data;
  const { previewQuery, isBlocked } = useRangePreview(form, {
    membershipId: request?.membershipId,
    type: request?.type,
    replacedRequestId: requestId,
  });
  const changeMutation = useChangeLeaveMutation();

  async function proposeDates(values) {
    await changeMutation.mutateAsync({
      id: requestId,
      action: 'decide',
      body: { decision: 'propose', ...values },
    });
    showToast('New dates sent');
  }

  return (
    <FormSheet
      form={form}
      title="Propose dates"
      subtitle={request && describeRequest(request)}
      submitLabel="Send new dates"
      isSubmitDisabled={!request || isBlocked}
      notice={<PreviewNotice query={previewQuery} />}
      onSubmit={proposeDates}
      onClose={onClose}
    >
      <QueryView query={requestQuery} placeholder={<Placeholder height={CALENDAR_HEIGHT} />}>
        {({ startDate }) => <LeaveRangeFields form={form} initialDate={startDate} />}
      </QueryView>
      <TextField control={form.control} name="reason" label="Message (optional)" maxLength={2000} />
    </FormSheet>
  );
}
