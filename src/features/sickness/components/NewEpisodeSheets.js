import { useForm } from 'react-hook-form';
import { FormSheet, showToast, TextField } from '../../../components';
import { AbsentMemberField } from '../../absences';
import { useProfile, useToday } from '../../session';
import { useReportSicknessMutation } from '../hooks/sicknessQueries';
import { EpisodeDateFields } from './EpisodeDateFields';

function SicknessFormSheet({ membershipId, notesHint, successMessage, ...sheetProps }) {
  const today = useToday();
  const form = useForm({ defaultValues: { membershipId, startDate: today, endDate: today, notes: '' } });
  const reportMutation = useReportSicknessMutation();

  async function reportSickness(values) {
    await reportMutation.mutateAsync(values);
    showToast(successMessage);
  }

  return (
    <FormSheet {...sheetProps} form={form} onSubmit={reportSickness}>
      {!membershipId && <AbsentMemberField control={form.control} />}
      <EpisodeDateFields form={form} />
      <TextField
        control={form.control}
        name="notes"
        label="Note (optional)"
        hint={notesHint}
        multiline
        maxLength={2000}
      />
    </FormSheet>
  );
}

export function ReportSickSheet({ onClose }) {
  return (
    <SicknessFormSheet
      membershipId={useProfile().membership.id}
      title="Report sick"
      subtitle="Your managers are told straight away."
      notesHint="Only you and your managers can read this. Colleagues just see that you're away."
      submitLabel="Tell my managers"
      successMessage="Your managers have been told. Get well soon."
      onClose={onClose}
    />
  );
}

/** Without `member` (`{ id, name }`), the sheet asks who is off. */
export function RecordSicknessSheet({ member, onClose }) {
  return (
    <SicknessFormSheet
      membershipId={member?.id ?? null}
      title="Record sickness"
      subtitle={member?.name ?? 'Their shifts will show as gaps.'}
      notesHint="They can read this, and so can their managers."
      submitLabel="Save record"
      successMessage="Sickness recorded"
      onClose={onClose}
    />
  );
}
