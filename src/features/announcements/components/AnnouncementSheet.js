import { useForm } from 'react-hook-form';
import { ChipsField, FormSheet, showToast, TextField } from '../../../components';
import { useBranchOptions } from '../../branches';
import { useHasPermission } from '../../session';
import { usePostAnnouncementMutation } from '../hooks/announcementQueries';

const EVERYONE_OPTION = { value: null, label: 'Everyone' };

export function AnnouncementSheet({ onClose }) {
  const branchOptions = useBranchOptions();
  // The first option is the default, so a branch manager does not post to every branch by accident.
  const options = useHasPermission('org.admin')
    ? [EVERYONE_OPTION, ...branchOptions]
    : [...branchOptions, EVERYONE_OPTION];
  const form = useForm({ defaultValues: { branchId: options[0].value, body: '' } });
  const postMutation = usePostAnnouncementMutation();

  async function postAnnouncement(values) {
    const { branchName } = await postMutation.mutateAsync(values);
    showToast(`Posted to ${branchName ?? 'everyone'}`);
  }

  return (
    <FormSheet
      form={form}
      title="New announcement"
      submitLabel="Post"
      onSubmit={postAnnouncement}
      onClose={onClose}
    >
      <ChipsField control={form.control} name="branchId" label="Send to" options={options} />
      <TextField
        multiline
        control={form.control}
        name="body"
        label="Message"
        hint="They'll get a notification, and you'll see who has read it."
        requiredMessage="Write your message."
      />
    </FormSheet>
  );
}
