import { useForm } from 'react-hook-form';
import { FormSheet, showToast, TextField } from '../../../components';
import { useChangeLeaveMutation } from '../hooks/leaveQueries';

export function DeclineLeaveSheet({ requestId, onClose }) {
  const form = useForm({ defaultValues: { reason: '' } });
  const changeMutation = useChangeLeaveMutation();

  async function declineLeave({ reason }) {
    await changeMutation.mutateAsync({
      id: requestId,
      action: 'decide',
      body: { decision: 'decline', reason },
    });
    showToast('Leave declined');
  }

  return (
    <FormSheet
      form={form}
      title="Decline this request?"
      subtitle="They'll see your reason."
      submitLabel="Decline request"
      submitVariant="danger"
      onSubmit={declineLeave}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        requiredMessage="Give a reason."
        multiline
        maxLength={2000}
      />
    </FormSheet>
  );
}
