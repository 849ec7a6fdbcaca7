import { useForm, useWatch } from 'react-hook-form';
import {
  Banner,
  Columns,
  FormScreen,
  QueryView,
  SelectField,
  showToast,
  TextField,
} from '../../../components';
import { getWeekStart } from '../../../lib/dates';
import { formatCount } from '../../../lib/numberFormats';
import { GridPlaceholder, useRotaWeekQuery } from '../../rota';
import { useProfile, useToday } from '../../session';
import { useSavePatternMutation } from '../hooks/patternQueries';
import { formatRepeatInterval } from '../lib/patternFormats';
import { listPatternMembers, toPatternBody, toPatternFormValues } from '../lib/patternFormValues';
import { DeletePatternButton } from './DeletePatternButton';
import { PatternShiftsField } from './PatternShiftsField';
import { WeekField } from './WeekField';

const WEEK_COUNT_OPTIONS = [1, 2, 3, 4, 5, 6, 7, 8].map((value) => ({
  value,
  label: formatRepeatInterval(value),
}));

/** Edits `pattern`, or creates one when it is undefined. `onDone` follows a save or a deletion. */
export function PatternForm({ branchId, pattern, onDone }) {
  const branch = useProfile().branches.find(({ id }) => id === branchId);
  const weekStart = getWeekStart(useToday());
  const rotaQuery = useRotaWeekQuery({ branchId, weekStart });
  const saveMutation = useSavePatternMutation();
  const form = useForm({
    defaultValues: toPatternFormValues(
      pattern ?? { name: '', weekCount: 1, anchorWeekStart: weekStart, items: [] },
    ),
  });
  const { control } = form;
  const [weekCount, shifts] = useWatch({ control, name: ['weekCount', 'shifts'] });
  const excessShiftCount = shifts.filter(({ weekIndex }) => weekIndex >= weekCount).length;

  async function savePattern(values) {
    await saveMutation.mutateAsync({ ...toPatternBody(values), id: pattern?.id, branchId });
    showToast('Pattern saved');
    onDone();
  }

  return (
    <FormScreen
      form={form}
      title={pattern ? 'Edit pattern' : 'New pattern'}
      subtitle={branch?.name}
      // The form is marked clean so that leaving a deleted pattern does not ask about unsaved changes.
      topBarActions={
        pattern && (
          <DeletePatternButton
            pattern={pattern}
            onConfirm={() => form.reset(form.getValues())}
            onDeleted={onDone}
          />
        )
      }
      notice={
        excessShiftCount > 0 && (
          <Banner
            tone="warning"
            message={`Saving removes ${formatCount(excessShiftCount, 'shift')} after week ${weekCount}.`}
          />
        )
      }
      submitLabel="Save pattern"
      onSubmit={savePattern}
    >
      <TextField
        control={control}
        name="name"
        label="Pattern name"
        requiredMessage="Give the pattern a name."
      />
      <Columns>
        <SelectField control={control} name="weekCount" label="Repeats" options={WEEK_COUNT_OPTIONS} />
        {weekCount > 1 && <WeekField control={control} name="anchorWeekStart" label="Week 1 starts" />}
      </Columns>
      <QueryView query={rotaQuery} placeholder={<GridPlaceholder />}>
        {({ members }) => (
          <PatternShiftsField
            control={control}
            branchId={branchId}
            members={listPatternMembers(members, pattern?.members ?? [])}
          />
        )}
      </QueryView>
    </FormScreen>
  );
}
