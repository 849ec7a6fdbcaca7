import { useWatch } from 'react-hook-form';
import { ChipBar, Placeholder } from '../../../components';
import { formatTimeRange } from '../../../lib/dateFormats';
import { MIN_TOUCH_SIZE } from '../../../theme';
import { useShiftSuggestionsQuery } from '../hooks/shiftQueries';

/** Chips that fill the times and the break of `form` from the branch's recent shifts. */
export function RecentTimes({ form, branchId }) {
  const suggestionsQuery = useShiftSuggestionsQuery(branchId);
  const [startTime, endTime] = useWatch({ control: form.control, name: ['startTime', 'endTime'] });
  const timesByText = new Map(suggestionsQuery.data?.times.map((times) => [formatTimeRange(times), times]));

  function selectTimes(text) {
    for (const [name, value] of Object.entries(timesByText.get(text))) {
      form.setValue(name, String(value), { shouldDirty: true, shouldValidate: true });
    }
  }

  if (suggestionsQuery.isPending) return <Placeholder width="70%" height={MIN_TOUCH_SIZE} />;
  if (timesByText.size === 0) return null;
  return (
    <ChipBar
      options={[...timesByText.keys()].map((text) => ({ value: text, label: text }))}
      value={formatTimeRange({ startTime, endTime })}
      onChange={selectTimes}
    />
  );
}
