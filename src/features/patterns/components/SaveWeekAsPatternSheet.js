import { useForm } from 'react-hook-form';
import { FormSheet, showToast, TextField } from '../../../components';
import { formatCount } from '../../../lib/numberFormats';
import { joinDetails } from '../../../lib/textFormats';
import { formatWeekRange } from '../../rota';
import { useSaveWeekAsPatternMutation } from '../hooks/patternQueries';

export function SaveWeekAsPatternSheet({ rotaWeek, onClose }) {
  const form = useForm({ defaultValues: { name: '' } });
  const saveMutation = useSaveWeekAsPatternMutation();

  async function saveWeek({ name }) {
    await saveMutation.mutateAsync({ rotaWeekId: rotaWeek.id, name });
    showToast('Pattern saved');
  }

  return (
    <FormSheet
      form={form}
      title="Save as a pattern"
      subtitle={joinDetails(
        formatWeekRange(rotaWeek.weekStart),
        formatCount(rotaWeek.shifts.length, 'shift'),
      )}
      submitLabel="Save pattern"
      onSubmit={saveWeek}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label="Pattern name"
        placeholder="Such as Term time"
        requiredMessage="Give the pattern a name."
        returnKeyType="go"
      />
    </FormSheet>
  );
}
