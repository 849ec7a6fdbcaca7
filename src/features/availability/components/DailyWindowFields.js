import { useWatch } from 'react-hook-form';
import { Columns, TimeField } from '../../../components';

/** The `startTime` and `endTime` of an unavailable period or a cover rule. */
export function DailyWindowFields({ control }) {
  const [startTime, endTime] = useWatch({ control, name: ['startTime', 'endTime'] });
  return (
    <Columns>
      <TimeField control={control} name="startTime" label="From" />
      <TimeField
        control={control}
        name="endTime"
        label="Until"
        hint={endTime <= startTime ? 'The next day' : undefined}
      />
    </Columns>
  );
}
