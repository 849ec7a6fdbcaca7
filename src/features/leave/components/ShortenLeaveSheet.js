import { useForm } from 'react-hook-form';
import { FormSheet, showToast } from '../../../components';
import { useChangeLeaveMutation } from '../hooks/leaveQueries';
import { formatDays, formatLeaveDates } from '../lib/leaveFormats';
import { EMPTY_RANGE } from '../lib/leaveRanges';
import { LeaveRangeFields } from './LeaveRangeFields';

export function ShortenLeaveSheet({ request, onClose }) {
  const form = useForm({ defaultValues: EMPTY_RANGE });
  const changeMutation = useChangeLeaveMutation();

  async function shortenLeave(range) {
    const { days } = await changeMutation.mutateAsync({ id: request.id, action: 'shorten', body: range });
    showToast(`Leave shortened to ${formatDays(days)}`);
  }

  return (
    <FormSheet
      form={form}
      title="Shorten leave"
      subtitle={`Choose the part of ${formatLeaveDates(request)} to keep.`}
      submitLabel="Keep these dates"
      onSubmit={shortenLeave}
      onClose={onClose}
    >
      <LeaveRangeFields form={form} initialDate={request.startDate} limits={request} />
    </FormSheet>
  );
}
