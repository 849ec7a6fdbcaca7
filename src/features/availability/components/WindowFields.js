// The fields of a recurring time window, which unavailable periods and cover rules share.
import { useWatch } from 'react-hook-form';
import { ChipsField, Columns, TimeField } from '../../../components';
import { WEEKDAYS } from '../../../lib/dateFormats';

export function WeekdaysField({ control }) {
  return <ChipsField isMultiple control={control} name="weekdays" label="Days" options={WEEKDAYS} />;
}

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
