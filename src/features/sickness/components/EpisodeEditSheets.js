import { useForm } from 'react-hook-form';
import { DateField, FormSheet, showToast, TextField } from '../../../components';
import { addDays } from '../../../lib/dates';
import { getFirstName } from '../../../lib/textFormats';
import { useToday } from '../../session';
import {
  useCloseEpisodeMutation,
  useSaveEpisodeDatesMutation,
  useSaveEpisodeNotesMutation,
} from '../hooks/sicknessQueries';
import { EpisodeDateFields } from './EpisodeDateFields';

export function EpisodeDatesSheet({ episode: { id, startDate, endDate }, onClose }) {
  const form = useForm({ defaultValues: { startDate, endDate } });
  const saveMutation = useSaveEpisodeDatesMutation();

  return (
    <FormSheet
      form={form}
      title="Change dates"
      submitLabel="Save dates"
      onSubmit={(dates) => saveMutation.mutateAsync({ id, ...dates })}
      onClose={onClose}
    >
      <EpisodeDateFields form={form} />
    </FormSheet>
  );
}

export function EpisodeNotesSheet({ episode, onClose }) {
  const form = useForm({ defaultValues: { notes: episode.notes } });
  const saveMutation = useSaveEpisodeNotesMutation();

  return (
    <FormSheet
      form={form}
      title="Edit notes"
      subtitle={`${getFirstName(episode.memberName)} can read these too.`}
      submitLabel="Save notes"
      onSubmit={({ notes }) => saveMutation.mutateAsync({ id: episode.id, notes })}
      onClose={onClose}
    >
      <TextField control={form.control} name="notes" label="Notes" multiline maxLength={2000} />
    </FormSheet>
  );
}

function suggestReturnDate({ startDate, endDate, status }, today) {
  if (status === 'ended') return addDays(endDate, 1);
  return today > startDate ? today : addDays(startDate, 1);
}

export function CloseEpisodeSheet({ episode, onClose }) {
  const form = useForm({ defaultValues: { returnDate: suggestReturnDate(episode, useToday()) } });
  const closeMutation = useCloseEpisodeMutation();

  async function closeEpisode({ returnDate }) {
    await closeMutation.mutateAsync({ id: episode.id, returnDate });
    showToast('Return recorded');
  }

  return (
    <FormSheet
      form={form}
      title="Back at work"
      subtitle={episode.memberName}
      submitLabel="Save return"
      onSubmit={closeEpisode}
      onClose={onClose}
    >
      <DateField
        control={form.control}
        name="returnDate"
        label="Return date"
        hint="The first day back. It doesn't count as a sick day."
        minDate={addDays(episode.startDate, 1)}
      />
    </FormSheet>
  );
}
