import { useForm, useWatch } from 'react-hook-form';
import { ChipBar, FieldMessage, FormSheet, RowGroup, StepperField } from '../../../components';
import { getWeekStart } from '../../../lib/dates';
import { formatCount } from '../../../lib/numberFormats';
import { formatWeekRange } from '../../rota';
import { useApplyPatternMutation } from '../hooks/patternQueries';
import { formatPatternSummary } from '../lib/patternFormats';
import { WeekField } from './WeekField';

const MAX_WEEK_COUNT = 26;
const WEEK_COUNT_OPTIONS = [1, 4, 12, MAX_WEEK_COUNT].map((value) => ({
  value,
  label: formatCount(value, 'week'),
}));

export function ApplyPatternSheet({ pattern, initialWeekStart, onApplied, onClose }) {
  const form = useForm({ defaultValues: { weekStart: initialWeekStart, weekCount: pattern.weekCount } });
  const { control } = form;
  const [startDate, weekCount] = useWatch({ control, name: ['weekStart', 'weekCount'] });
  const weekStart = getWeekStart(startDate);
  const applyMutation = useApplyPatternMutation();

  return (
    <FormSheet
      form={form}
      title={`Apply ${pattern.name}`}
      subtitle={formatPatternSummary(pattern)}
      submitLabel={`Apply to ${formatWeekRange(weekStart, weekCount)}`}
      onSubmit={async () =>
        onApplied(await applyMutation.mutateAsync({ id: pattern.id, weekStart, weekCount }))
      }
      onClose={onClose}
    >
      <WeekField control={control} name="weekStart" label="Starting" />
      <RowGroup>
        <StepperField control={control} name="weekCount" label="Weeks to fill" min={1} max={MAX_WEEK_COUNT} />
      </RowGroup>
      <ChipBar
        options={WEEK_COUNT_OPTIONS}
        value={weekCount}
        onChange={(value) => form.setValue('weekCount', value)}
      />
      <FieldMessage hint="Shifts are added as drafts, for you to publish week by week. If someone is on leave or already working, their shift is left open." />
    </FormSheet>
  );
}
